"""Stored outcomes, and their delivery to open sockets."""

import uuid
from collections.abc import Collection
from typing import Any

from sqlalchemy import select, update

from skyfolio.auth.sockets import emit_to_profile
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.core.pagination import fetch_page
from skyfolio.media.signing import Audience, create_signed_url
from skyfolio.outcomes.models import OutcomeNotification, OutcomeRole
from skyfolio.outcomes.schemas import Outcome, OutcomePage, OutcomeQuery
from skyfolio.spottings.models import Spotting
from skyfolio.votes.queries import build_visibility_condition

OUTCOME_EVENT = "spotting_decided"

SELECT_OUTCOMES = (
    select(
        OutcomeNotification.id,
        OutcomeNotification.profile_id,
        OutcomeNotification.spotting_id,
        OutcomeNotification.role,
        OutcomeNotification.verdict,
        OutcomeNotification.stars_awarded,
        OutcomeNotification.is_first_of_type,
        OutcomeNotification.read_at.is_not(None).label("is_read"),
        OutcomeNotification.created_at,
        Spotting.type_id,
        Spotting.state,
        Spotting.thumb_key,
        build_visibility_condition(OutcomeNotification.profile_id).label("is_visible"),
    )
    .join_from(OutcomeNotification, Spotting)
    .join(Spotting.owner)
)


def serialize_outcome(values: dict[str, Any]) -> Outcome:
    thumb_url = None
    if values["role"] == OutcomeRole.OWNER:
        thumb_url = create_signed_url(values["thumb_key"], Audience.PRIVATE)
    elif values["is_visible"]:
        thumb_url = create_signed_url(values["thumb_key"])
    return Outcome.model_validate(values | {"thumb_url": thumb_url})


def list_outcomes(profile_id: uuid.UUID, query: OutcomeQuery) -> OutcomePage:
    statement = SELECT_OUTCOMES.where(OutcomeNotification.profile_id == profile_id)
    if query.role:
        statement = statement.where(OutcomeNotification.role == query.role)
    if query.unread:
        statement = statement.where(OutcomeNotification.read_at.is_(None))
    page = fetch_page(statement, OutcomeNotification.created_at, OutcomeNotification.id, query)
    items = [serialize_outcome(values) for values in page.to_dicts()]
    return OutcomePage(items=items, next_cursor=page.next_cursor)


def mark_outcomes_read(profile_id: uuid.UUID, outcome_ids: Collection[uuid.UUID]) -> None:
    db.session.execute(
        update(OutcomeNotification)
        .filter_by(profile_id=profile_id, read_at=None)
        .where(OutcomeNotification.id.in_(outcome_ids))
        .values(read_at=get_current_time())
    )
    db.session.commit()


def send_outcomes(spotting_id: uuid.UUID) -> None:
    """Emit a decided spotting's outcomes. A client that misses one fetches it later."""
    rows = db.session.execute(
        SELECT_OUTCOMES.where(OutcomeNotification.spotting_id == spotting_id).order_by(
            OutcomeNotification.role
        )
    )
    for row in rows:
        emit_to_profile(row.profile_id, OUTCOME_EVENT, serialize_outcome(row._asdict()))
