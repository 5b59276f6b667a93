import uuid

import pytest

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.votes.models import StarAward, Vote
from skyfolio.votes.service import withdraw_undecided_votes
from skyfolio.votes.tasks import decide_and_notify
from tests.support.actions import add_vote, create_decided_spotting, post_vote
from tests.support.client import get_error
from tests.support.factories import count_rows, create_spotting


def test_vote_is_stored_and_counted(profile_client):
    spotting = create_spotting()

    response = post_vote(profile_client, spotting.id, verdict="disagree", suggestedTypeId="stratus")

    assert (response.status_code, response.json["suggestedTypeId"]) == (201, "stratus")
    assert (spotting.agree_count, spotting.disagree_count) == (0, 1)


def test_vote_returns_403_for_own_spotting(profile_client, profile):
    response = post_vote(profile_client, create_spotting(profile).id)

    assert get_error(response) == (403, "own_spotting")


def test_vote_returns_409_for_duplicate_vote(profile_client):
    spotting = create_spotting()
    post_vote(profile_client, spotting.id)

    assert get_error(post_vote(profile_client, spotting.id)) == (409, "duplicate_vote")


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"state": "confirmed"}, (409, "voting_closed")),
        ({"agree_count": 5}, (409, "voting_closed")),
        ({"type_id": "stratus"}, (409, "type_changed")),
        ({"state": "uploading"}, (404, "not_found")),
        ({"hidden_at": get_current_time()}, (404, "not_found")),
    ],
)
def test_refused_vote_is_not_stored(profile_client, overrides, expected_error):
    assert get_error(post_vote(profile_client, create_spotting(**overrides).id)) == expected_error
    assert count_rows(Vote) == 0


def test_vote_returns_404_for_missing_spotting(profile_client):
    assert get_error(post_vote(profile_client, uuid.uuid4())) == (404, "not_found")


@pytest.mark.parametrize(
    ("verdict", "suggested_type_id", "expected_code"),
    [
        ("agree", "stratus", "validation_error"),
        ("disagree", "cumulus", "validation_error"),
        ("disagree", "nimbus-2000", "unknown_type"),
    ],
)
def test_invalid_suggestion_is_refused(profile_client, verdict, suggested_type_id, expected_code):
    response = post_vote(
        profile_client, create_spotting().id, verdict=verdict, suggestedTypeId=suggested_type_id
    )

    assert get_error(response) == (400, expected_code)


def test_votes_are_rate_limited(profile_client, settings):
    settings.rate_limit_votes = "1/hour"
    post_vote(profile_client, create_spotting().id)

    assert get_error(post_vote(profile_client, create_spotting().id)) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("verdict", "expected_state"), [("agree", "confirmed"), ("disagree", "disputed")]
)
def test_fifth_vote_breaks_tie(profile_client, verdict, expected_state):
    spotting = create_spotting()
    for earlier_verdict in ("agree", "disagree") * 2:
        add_vote(spotting, earlier_verdict)

    post_vote(profile_client, spotting.id, verdict=verdict)

    assert spotting.state == expected_state


def test_four_votes_do_not_decide(app):
    spotting = create_spotting(agree_count=4)

    decide_and_notify.delay(str(spotting.id))

    db.session.refresh(spotting)
    assert spotting.state == "awaiting_votes"


def test_repeated_decision_awards_nothing_more(app):
    spotting = create_decided_spotting()
    award_count = count_rows(StarAward)

    decide_and_notify.delay(str(spotting.id))

    assert count_rows(StarAward) == award_count


def test_withdrawal_affects_only_undecided_spottings(profile):
    decided, undecided = create_decided_spotting(first_voter=profile), create_spotting()
    add_vote(undecided, "disagree", voter=profile)
    add_vote(undecided, "agree")

    withdraw_undecided_votes(profile.id)

    assert (undecided.agree_count, undecided.disagree_count, decided.vote_count) == (1, 0, 5)
    assert count_rows(Vote, voter_id=profile.id) == 1
