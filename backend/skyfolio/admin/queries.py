"""Queries that several page areas share."""

import uuid
from collections.abc import Sequence
from typing import Any

from flask import request
from sqlalchemy import ColumnElement, Row, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import contains_eager

from skyfolio.core.database import db
from skyfolio.guide.models import FormationType, ReferencePhoto
from skyfolio.spottings.models import Spotting
from skyfolio.spottings.reuse import IS_REUSABLE

TYPE_NAME = (
    select(FormationType.name)
    .where(FormationType.id == Spotting.type_id)
    .correlate(Spotting)
    .scalar_subquery()
    .label("type_name")
)
SPOTTINGS = select(Spotting, TYPE_NAME).join(Spotting.owner).options(contains_eager(Spotting.owner))


def get_search_text() -> str:
    return request.args.get("q", "").strip()


def list_types_with_photos(search_text: str = "") -> Sequence[Row[*tuple[Any, ...]]]:
    """Return the types in guide order, each with its photos' `thumb_keys`, or None for none."""
    thumb_keys = (
        select(
            func.array_agg(aggregate_order_by(ReferencePhoto.thumb_key, ReferencePhoto.sort_order))
        )
        .where(ReferencePhoto.type_id == FormationType.id)
        .scalar_subquery()
    )
    return db.session.execute(
        select(FormationType, thumb_keys.label("thumb_keys"))
        .where(FormationType.name.icontains(search_text, autoescape=True))
        .order_by(FormationType.sort_order)
    ).all()


def lock_reusable_spotting(
    spotting_id: uuid.UUID, *conditions: ColumnElement[bool]
) -> Spotting | None:
    """Return the spotting if curators may reuse it.

    The shared locks make a concurrent withdrawal of consent, ban or deletion wait until the reuse
    is committed, so that it is unpublished too.
    """
    return db.session.scalar(
        select(Spotting)
        .join(Spotting.owner)
        .where(Spotting.id == spotting_id, IS_REUSABLE, *conditions)
        .with_for_update(read=True)
    )
