"""Casting and withdrawing votes. The spotting's row lock keeps its counts exact."""

import uuid

from sqlalchemy import delete, select, update

from skyfolio.core.database import db
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.core.jobs import enqueue_task
from skyfolio.spottings.models import IS_AWAITING_VOTES, REQUIRED_VOTE_COUNT, Spotting
from skyfolio.spottings.queries import create_not_found_error
from skyfolio.spottings.service import lock_spotting_of_other_user, validate_type_id
from skyfolio.votes.models import Verdict, Vote
from skyfolio.votes.queries import HAS_VIEWER_VOTE, IS_VISIBLE_TO_VIEWER
from skyfolio.votes.schemas import VoteInput
from skyfolio.votes.tasks import decide_and_notify


def cast_vote(voter_id: uuid.UUID, spotting_id: uuid.UUID, values: VoteInput) -> Vote:
    """Store a vote, and enqueue the decision if it is the last one required."""
    if values.suggested_type_id is not None:
        validate_type_id(values.suggested_type_id)
    spotting = lock_spotting_of_other_user(voter_id, spotting_id)
    validate_vote(voter_id, spotting, values.type_id)
    vote = Vote(
        spotting_id=spotting_id,
        voter_id=voter_id,
        verdict=values.verdict,
        suggested_type_id=values.suggested_type_id,
    )
    db.session.add(vote)
    adjust_tallies([spotting_id], values.verdict, 1)
    db.session.commit()
    if spotting.vote_count == REQUIRED_VOTE_COUNT:
        enqueue_task(decide_and_notify, str(spotting_id))
    return vote


def validate_vote(voter_id: uuid.UUID, spotting: Spotting, judged_type_id: str) -> None:
    is_visible, has_voted = db.session.execute(
        select(IS_VISIBLE_TO_VIEWER, HAS_VIEWER_VOTE)
        .select_from(Spotting)
        .join(Spotting.owner)
        .where(Spotting.id == spotting.id),
        {"viewer_id": voter_id},
    ).one()
    if not is_visible:
        raise create_not_found_error(spotting.id)
    if has_voted:
        raise ApiError(ErrorCode.DUPLICATE_VOTE, f"already voted on spotting_id={spotting.id}")
    if spotting.state.is_decided or spotting.vote_count >= REQUIRED_VOTE_COUNT:
        raise ApiError(ErrorCode.VOTING_CLOSED, f"spotting_id={spotting.id} has all its votes")
    if judged_type_id != spotting.type_id:
        raise ApiError(
            ErrorCode.TYPE_CHANGED,
            f"typeId={judged_type_id!r} was judged, but the claimed type is {spotting.type_id!r}",
        )


def adjust_tallies(spotting_ids: list[uuid.UUID], verdict: Verdict, delta: int) -> None:
    count = Spotting.agree_count if verdict == Verdict.AGREE else Spotting.disagree_count
    db.session.execute(
        update(Spotting).where(Spotting.id.in_(spotting_ids)).values({count: count + delta})
    )


def withdraw_undecided_votes(voter_id: uuid.UUID) -> None:
    """Remove a user's votes on undecided spottings, in the caller's transaction.

    This locks spottings, so call it before any change to the profile row.
    """
    locked_vote_ids = (
        select(Vote.id)
        .join(Spotting)
        .where(IS_AWAITING_VOTES, Vote.voter_id == voter_id)
        .order_by(Spotting.id)
        .with_for_update(key_share=True, of=Spotting)
    )
    withdrawn_votes = db.session.execute(
        delete(Vote).where(Vote.id.in_(locked_vote_ids)).returning(Vote.spotting_id, Vote.verdict)
    ).all()
    for verdict in Verdict:
        spotting_ids = [vote.spotting_id for vote in withdrawn_votes if vote.verdict == verdict]
        adjust_tallies(spotting_ids, verdict, -1)
