"""Compares the stored stars with a direct statement of the rules, over random histories."""

import uuid
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.spottings.service import delete_spotting
from tests.support.actions import add_vote
from tests.support.factories import create_profile, create_spotting
from tests.support.invariants import assert_stars_equal_awards

BONUS_BY_TYPE_ID = {"cumulus": 1, "lenticularis": 2, "fluctus": 4}
PROFILE_COUNT = 6
# Lower than the real cap, so that short histories reach it.
VOTER_CAP = 2


@dataclass
class Decision:
    spotting_id: uuid.UUID
    owner_id: uuid.UUID
    type_id: str
    is_confirmed: bool
    day: date
    rewarded_voter_ids: list[uuid.UUID]


class StarMachine(RuleBasedStateMachine):
    def __init__(self, time_machine):
        super().__init__()
        self.time_machine = time_machine
        self.profiles = [create_profile() for _ in range(PROFILE_COUNT)]
        self.decisions = []

    @rule(
        owner_index=st.integers(0, 1),
        type_id=st.sampled_from(list(BONUS_BY_TYPE_ID)),
        verdicts=st.lists(st.sampled_from(["agree", "disagree"]), min_size=5, max_size=5),
    )
    def decide_new_spotting(self, owner_index, type_id, verdicts):
        owner = self.profiles[owner_index]
        voters = [profile for profile in self.profiles if profile is not owner]
        spotting = create_spotting(owner, type_id=type_id)
        for voter, verdict in zip(voters, verdicts, strict=True):
            add_vote(spotting, verdict, voter)

        is_confirmed = verdicts.count("agree") >= 3
        today = get_current_time().date()
        rewarded_voter_ids = [
            voter.id
            for voter, verdict in zip(voters, verdicts, strict=True)
            if (verdict == "agree") == is_confirmed
            and self.count_voter_stars(voter.id, today) < VOTER_CAP
        ]
        self.decisions.append(
            Decision(spotting.id, owner.id, type_id, is_confirmed, today, rewarded_voter_ids)
        )

    @precondition(lambda self: self.decisions)
    @rule(index=st.integers(min_value=0))
    def delete_decided_spotting(self, index):
        decision = self.decisions.pop(index % len(self.decisions))
        delete_spotting(decision.owner_id, decision.spotting_id)

    @rule()
    def advance_one_day(self):
        self.time_machine.shift(timedelta(days=1))

    def count_voter_stars(self, profile_id, day=None):
        return sum(
            profile_id in decision.rewarded_voter_ids and day in (None, decision.day)
            for decision in self.decisions
        )

    def compute_expected_stars(self, profile_id):
        confirmed_type_ids = [
            decision.type_id
            for decision in self.decisions
            if decision.owner_id == profile_id and decision.is_confirmed
        ]
        bonus = sum(BONUS_BY_TYPE_ID[type_id] for type_id in set(confirmed_type_ids))
        return len(confirmed_type_ids) + bonus + self.count_voter_stars(profile_id)

    @invariant()
    def check_stars(self):
        db.session.expire_all()
        for profile in self.profiles:
            assert profile.stars == self.compute_expected_stars(profile.id)
        assert_stars_equal_awards()


def test_stars_follow_rules_over_random_histories(app, time_machine, monkeypatch):
    monkeypatch.setattr("skyfolio.votes.stars.MAX_VOTER_STARS_PER_DAY", VOTER_CAP)
    time_machine.move_to(datetime(2024, 6, 1, 12, tzinfo=UTC))

    run_state_machine_as_test(
        lambda: StarMachine(time_machine),
        settings=settings(max_examples=10, stateful_step_count=20),
    )
