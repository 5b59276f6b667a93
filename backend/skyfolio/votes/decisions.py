"""The decision on a spotting that has all its votes."""

import uuid

from sqlalchemy import select

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.outcomes.models import OutcomeNotification, OutcomeRole
from skyfolio.spottings.models import REQUIRED_VOTE_COUNT, Spotting, SpottingState
from skyfolio.spottings.service import lock_spotting
from skyfolio.votes import stars
from skyfolio.votes.models import Verdict, Vote

MIN_AGREE_COUNT = 3


def decide_spotting(spotting_id: uuid.UUID) -> bool:
    """Set the state, award stars and store the outcomes. Return False if no decision was due."""
    spotting = lock_spotting(spotting_id)
    if spotting is None or spotting.state.is_decided or spotting.vote_count < REQUIRED_VOTE_COUNT:
        db.session.commit()
        return False
    votes = db.session.execute(
        select(Vote.voter_id, Vote.verdict).filter_by(spotting_id=spotting_id)
    )
    verdict_by_voter_id = {voter_id: verdict for voter_id, verdict in votes if voter_id}
    profile_ids = [spotting.user_id, *verdict_by_voter_id]
    stars.lock_profiles(profile_ids)

    is_confirmed = spotting.agree_count >= MIN_AGREE_COUNT
    spotting.state = SpottingState.CONFIRMED if is_confirmed else SpottingState.DISPUTED
    spotting.decided_at = get_current_time()
    record_owner_outcome(spotting)
    for voter_id, verdict in verdict_by_voter_id.items():
        record_voter_outcome(spotting, voter_id, verdict)
    stars.recompute_stars(profile_ids)
    db.session.commit()
    return True


def record_owner_outcome(spotting: Spotting) -> None:
    is_first_of_type = False
    if spotting.state == SpottingState.CONFIRMED:
        stars.award_confirmed_spotting(spotting)
        is_first_of_type = stars.award_first_of_type(spotting)
    db.session.add(
        OutcomeNotification(
            profile_id=spotting.user_id,
            spotting_id=spotting.id,
            role=OutcomeRole.OWNER,
            stars_awarded=spotting.stars_awarded,
            is_first_of_type=is_first_of_type,
        )
    )


def record_voter_outcome(spotting: Spotting, voter_id: uuid.UUID, verdict: Verdict) -> None:
    is_match = (verdict == Verdict.AGREE) == (spotting.state == SpottingState.CONFIRMED)
    db.session.add(
        OutcomeNotification(
            profile_id=voter_id,
            spotting_id=spotting.id,
            role=OutcomeRole.VOTER,
            verdict=verdict,
            stars_awarded=stars.award_matching_vote(voter_id, spotting) if is_match else 0,
        )
    )
