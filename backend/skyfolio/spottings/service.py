"""Creating, changing and deleting spottings. Every call can be repeated safely."""

import uuid
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from skyfolio.core.clock import get_current_time
from skyfolio.core.countries import validate_country
from skyfolio.core.database import acquire_advisory_lock, db
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.guide.models import FormationType
from skyfolio.media.service import delete_released_media_files, release_media_files
from skyfolio.moderation.models import ContentReport, ReportResolution
from skyfolio.moderation.resolution import resolve_open_reports
from skyfolio.spottings.models import IS_UPLOADING, Spotting, SpottingState
from skyfolio.spottings.queries import create_not_found_error
from skyfolio.spottings.reuse import unpublish_reused_photos
from skyfolio.spottings.schemas import SpottingInput
from skyfolio.votes.stars import revoke_awards

MAX_CLOCK_SKEW = timedelta(hours=24)
UNPUBLISHED_LIFETIME = timedelta(days=7)
COORDINATE_DECIMALS = 3


def lock_spotting(spotting_id: uuid.UUID) -> Spotting | None:
    """Lock the row until the transaction ends, and return its current values."""
    return db.session.get(
        Spotting, spotting_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_spotting_of_other_user(profile_id: uuid.UUID, spotting_id: uuid.UUID) -> Spotting:
    """Lock a published spotting for a vote or a report by `profile_id`."""
    spotting = lock_spotting(spotting_id)
    if spotting is None or spotting.state == SpottingState.UPLOADING:
        raise create_not_found_error(spotting_id)
    if spotting.user_id == profile_id:
        raise ApiError(ErrorCode.OWN_SPOTTING, f"spotting_id={spotting_id} is the caller's own")
    return spotting


def validate_type_id(type_id: str) -> None:
    if db.session.scalar(select(FormationType.id).filter_by(id=type_id)) is None:
        raise ApiError(ErrorCode.UNKNOWN_TYPE, f"type_id={type_id!r} is not in the guide")


def round_coordinate(degrees: float | None) -> float | None:
    return None if degrees is None else round(degrees, COORDINATE_DECIMALS)


def save_spotting(profile_id: uuid.UUID, spotting_id: uuid.UUID, values: SpottingInput) -> None:
    """Create the hidden record, or replace it while it has no media. A published one is kept."""
    now = get_current_time()
    validate_type_id(values.type_id)
    validate_country(values.country)
    if values.taken_at > now + MAX_CLOCK_SKEW:
        raise ApiError(
            ErrorCode.TAKEN_AT_IN_FUTURE,
            f"takenAt={values.taken_at.isoformat()} is more than 24 hours ahead",
        )
    utc_offset = values.taken_at.utcoffset() or timedelta()
    columns = {
        "type_id": values.type_id,
        "taken_at": values.taken_at,
        "taken_at_offset_minutes": int(utc_offset / timedelta(minutes=1)),
        "country": values.country,
        "lat": round_coordinate(values.lat),
        "lon": round_coordinate(values.lon),
        "note": values.note or None,
        # A retried upload enters the feed as new, and its expiry starts again.
        "created_at": now,
        "updated_at": now,
    }
    db.session.execute(
        insert(Spotting)
        .values(id=spotting_id, user_id=profile_id, **columns)
        .on_conflict_do_update(
            index_elements=[Spotting.id],
            set_=columns,
            where=IS_UPLOADING & (Spotting.user_id == profile_id),
        )
    )
    if db.session.scalar(select(Spotting.user_id).filter_by(id=spotting_id)) != profile_id:
        raise ApiError(
            ErrorCode.SPOTTING_ID_CONFLICT, f"spotting_id={spotting_id} belongs to another user"
        )
    db.session.commit()


def change_spotting_type(profile_id: uuid.UUID, spotting_id: uuid.UUID, type_id: str) -> None:
    spotting = lock_spotting(spotting_id)
    if spotting is None or spotting.user_id != profile_id:
        raise create_not_found_error(spotting_id)
    validate_type_id(type_id)
    is_changeable = spotting.state == SpottingState.AWAITING_VOTES and spotting.vote_count == 0
    if type_id != spotting.type_id and not is_changeable:
        raise ApiError(
            ErrorCode.TYPE_LOCKED,
            f"the type is locked with state={spotting.state} and vote_count={spotting.vote_count}",
        )
    spotting.type_id = type_id
    db.session.commit()


def delete_spotting(
    owner_id: uuid.UUID,
    spotting_id: uuid.UUID,
    report_resolution: ReportResolution = ReportResolution.DELETED_BY_OWNER,
) -> None:
    """Delete a spotting with its votes, files, reuses and stars. Does nothing if it is gone."""
    # Passing on a bonus updates a second spotting of this owner after the profile lock is taken,
    # which would deadlock with a concurrent deletion of that spotting.
    acquire_advisory_lock(f"delete_spotting:{owner_id}")
    spotting = lock_spotting(spotting_id)
    if spotting is None:
        db.session.commit()
        return
    if spotting.user_id != owner_id:
        raise create_not_found_error(spotting_id)
    revoke_awards(spotting)
    resolve_open_reports(ContentReport.spotting_id == spotting_id, report_resolution)
    unpublish_reused_photos(Spotting.id == spotting_id)
    media_keys = spotting.media_keys
    release_media_files(media_keys)
    db.session.delete(spotting)
    db.session.commit()
    delete_released_media_files(media_keys)


def delete_expired_uploads() -> None:
    cutoff = get_current_time() - UNPUBLISHED_LIFETIME
    db.session.execute(delete(Spotting).where(IS_UPLOADING, Spotting.created_at < cutoff))
    db.session.commit()
