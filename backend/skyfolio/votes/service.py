"""Casting and withdrawing votes. The spotting's row lock keeps its counts exact."""

import uuid

from sqlalchemy import delete, select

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
    adjust_tally(spotting, values.verdict, 1)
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


def adjust_tally(spotting: Spotting, verdict: Verdict, delta: int) -> None:
    if verdict == Verdict.AGREE:
        spotting.agree_count += delta
    else:
        spotting.disagree_count += delta


def withdraw_undecided_votes(voter_id: uuid.UUID) -> None:
    """Remove a user's votes on undecided spottings, in the caller's transaction.

    This locks spottings, so call it before any change to the profile row.
    """
    spottings = db.session.scalars(
        select(Spotting)
        .join(Vote)
        .where(IS_AWAITING_VOTES, Vote.voter_id == voter_id)
        .order_by(Spotting.id)
        .with_for_update(key_share=True, of=Spotting)
        .execution_options(populate_existing=True)
    )
    spotting_by_id = {spotting.id: spotting for spotting in spottings}
    withdrawn_votes = db.session.execute(
        delete(Vote)
        .where(Vote.voter_id == voter_id, Vote.spotting_id.in_(list(spotting_by_id)))
        .returning(Vote.spotting_id, Vote.verdict)
    )
    for spotting_id, verdict in withdrawn_votes:
        adjust_tally(spotting_by_id[spotting_id], verdict, -1)
