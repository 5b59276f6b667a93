"""Reads of a user's own spottings."""

import uuid
from datetime import timedelta, timezone
from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, Select, bindparam, exists, func, select
from sqlalchemy.orm import aliased

from skyfolio.core.database import db
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.core.pagination import fetch_page
from skyfolio.guide.models import FormationType, ReferencePhoto
from skyfolio.media.signing import Audience, UrlSigner
from skyfolio.profiles.models import Profile
from skyfolio.spottings import schemas
from skyfolio.spottings.models import IS_CONFIRMED, IS_PUBLICLY_VISIBLE, IS_PUBLISHED, Spotting
from skyfolio.spottings.reuse import IS_REUSABLE
from skyfolio.votes.models import StarAward, Vote

IS_OWNED = Spotting.user_id == bindparam("profile_id")

SELECT_SPOTTINGS = select(
    Spotting.id,
    Spotting.type_id,
    Spotting.taken_at,
    Spotting.taken_at_offset_minutes,
    Spotting.country,
    Spotting.lat,
    Spotting.lon,
    Spotting.note,
    Spotting.state,
    Spotting.agree_count,
    Spotting.disagree_count,
    Spotting.stars_awarded,
    Spotting.image_key,
    Spotting.thumb_key,
    Spotting.created_at,
    Spotting.updated_at,
).where(IS_OWNED)
SELECT_SPOTTING = SELECT_SPOTTINGS.where(Spotting.id == bindparam("spotting_id"))


def create_not_found_error(spotting_id: uuid.UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"spotting_id={spotting_id} was not found")


@cache
def get_fixed_time_zone(offset_minutes: int) -> timezone:
    return timezone(timedelta(minutes=offset_minutes))


def add_derived_fields(values: dict[str, Any], signer: UrlSigner) -> dict[str, Any]:
    time_zone = get_fixed_time_zone(values["taken_at_offset_minutes"])
    values["taken_at"] = values["taken_at"].astimezone(time_zone)
    values["image_url"] = values["image_key"] and signer.create_url(values["image_key"])
    values["thumb_url"] = values["thumb_key"] and signer.create_url(values["thumb_key"])
    return values


@cache
def select_collection(has_state: bool, has_type_id: bool) -> Select[*tuple[Any, ...]]:
    statement = SELECT_SPOTTINGS.where(
        Spotting.state == bindparam("state") if has_state else IS_PUBLISHED
    )
    return statement.where(Spotting.type_id == bindparam("type_id")) if has_type_id else statement


def list_spottings(profile_id: uuid.UUID, query: schemas.CollectionQuery) -> schemas.SpottingPage:
    page = fetch_page(
        select_collection(query.state is not None, query.type_id is not None),
        Spotting.taken_at,
        Spotting.id,
        query,
        parameters={"profile_id": profile_id, "state": query.state, "type_id": query.type_id},
    )
    signer = UrlSigner(Audience.PRIVATE)
    items = [add_derived_fields(values, signer) for values in page.to_dicts()]
    return schemas.SpottingPage.model_validate({"items": items, "next_cursor": page.next_cursor})


def get_spotting(profile_id: uuid.UUID, spotting_id: uuid.UUID) -> schemas.Spotting:
    parameters = {"profile_id": profile_id, "spotting_id": spotting_id}
    row = db.session.execute(SELECT_SPOTTING, parameters).first()
    if row is None:
        raise create_not_found_error(spotting_id)
    values = add_derived_fields(row._asdict(), UrlSigner(Audience.PRIVATE))
    return schemas.Spotting.model_validate(values)


def get_spotting_detail(profile_id: uuid.UUID, spotting_id: uuid.UUID) -> schemas.SpottingDetail:
    spotting = get_spotting(profile_id, spotting_id)
    awards = db.session.execute(
        select(StarAward.reason, StarAward.amount)
        .filter_by(spotting_id=spotting_id, profile_id=profile_id)
        .order_by(StarAward.reason)
    )
    has_other_confirmed, is_reference_photo = db.session.execute(
        select(
            exists().where(
                IS_OWNED,
                IS_CONFIRMED,
                Spotting.type_id == spotting.type_id,
                Spotting.id != spotting_id,
            ),
            exists().where(ReferencePhoto.spotting_id == spotting_id),
        ),
        {"profile_id": profile_id},
    ).one()
    return schemas.SpottingDetail(
        **dict(spotting),
        awards=[schemas.SpottingAward.model_validate(row) for row in awards],
        suggestions=count_suggestions(spotting_id) if spotting.state.is_decided else [],
        has_other_confirmed_of_type=has_other_confirmed,
        is_reference_photo=is_reference_photo,
    )


def count_suggestions(spotting_id: uuid.UUID) -> list[schemas.TypeSuggestion]:
    rows = db.session.execute(
        select(Vote.suggested_type_id, func.count())
        .where(Vote.spotting_id == spotting_id, Vote.suggested_type_id.is_not(None))
        .group_by(Vote.suggested_type_id)
        .order_by(func.count().desc(), Vote.suggested_type_id)
    )
    return [schemas.TypeSuggestion(type_id=type_id, count=count) for type_id, count in rows]


def select_latest_of_type(state_condition: ColumnElement[bool]) -> ScalarSelect[uuid.UUID]:
    """A subquery on `FormationType`: one index probe per type, whatever the collection's size."""
    return (
        select(Spotting.id)
        .where(IS_OWNED, Spotting.type_id == FormationType.id, state_condition)
        .order_by(Spotting.taken_at.desc(), Spotting.id.desc())
        .limit(1)
        .scalar_subquery()
    )


def get_album(profile_id: uuid.UUID) -> schemas.Album:
    latest = aliased(Spotting)
    rows = db.session.execute(
        select(FormationType.id, latest.id, latest.thumb_key)
        .join_from(FormationType, latest, latest.id == select_latest_of_type(IS_CONFIRMED))
        .order_by(FormationType.sort_order),
        {"profile_id": profile_id},
    )
    signer = UrlSigner(Audience.PRIVATE)
    return schemas.Album(
        items=[
            schemas.AlbumEntry(
                type_id=type_id, spotting_id=spotting_id, thumb_url=signer.create_url(str(key))
            )
            for type_id, spotting_id, key in rows
        ]
    )


def is_spotting_visible(spotting_id: uuid.UUID, audience: Audience) -> bool:
    is_visible = {
        Audience.PUBLIC: IS_PUBLICLY_VISIBLE,
        Audience.REUSE: IS_REUSABLE,
        Audience.PRIVATE: Profile.deletion_requested_at.is_(None),
    }[audience]
    statement = select(is_visible).select_from(Spotting).join(Spotting.owner)
    return bool(db.session.scalar(statement.where(Spotting.id == spotting_id)))
