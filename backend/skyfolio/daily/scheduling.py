"""Publish dates and the queue. Every function runs in the caller's transaction."""

from datetime import date, timedelta

from sqlalchemy import func, select

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import acquire_advisory_lock, db
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.daily.models import DailyFeature
from skyfolio.daily.queries import SELECT_VISIBLE_FEATURES

SCHEDULE_LOCK_NAME = "daily_schedule"
# A date begins first at this offset, on the Line Islands.
MAX_UTC_OFFSET = timedelta(hours=14)
SELECTION_LEAD_TIME = timedelta(hours=3)


def find_scheduled_feature(publish_date: date) -> DailyFeature | None:
    return db.session.scalar(select(DailyFeature).filter_by(publish_date=publish_date))


def schedule_feature(feature: DailyFeature, publish_date: date) -> None:
    """Raises `validation_error` if another feature has `publish_date`."""
    acquire_advisory_lock(SCHEDULE_LOCK_NAME)
    if find_scheduled_feature(publish_date) not in (None, feature):
        message = f"publish_date={publish_date} already has a feature"
        raise ApiError(ErrorCode.VALIDATION_ERROR, message, {"publishDate": message})
    feature.publish_date = publish_date
    feature.queue_position = None


def queue_feature(feature: DailyFeature) -> None:
    """Append `feature` to the queue. A feature that is already queued keeps its position."""
    acquire_advisory_lock(SCHEDULE_LOCK_NAME)
    if feature.queue_position is None:
        last_position = db.session.scalar(select(func.max(DailyFeature.queue_position)))
        feature.publish_date = None
        feature.queue_position = (last_position or 0) + 1


def fill_dates_from_queue() -> None:
    """Assign queued features to the next date shortly before it begins anywhere, if it is empty.

    The date that began most recently is filled too, which recovers from downtime or from a queue
    that had run out.
    """
    acquire_advisory_lock(SCHEDULE_LOCK_NAME)
    latest_local_time = get_current_time() + MAX_UTC_OFFSET
    dates = {latest_local_time.date(), (latest_local_time + SELECTION_LEAD_TIME).date()}
    for publish_date in sorted(dates):
        if not find_scheduled_feature(publish_date) and (feature := find_next_queued_feature()):
            schedule_feature(feature, publish_date)


def find_next_queued_feature() -> DailyFeature | None:
    return db.session.scalar(
        SELECT_VISIBLE_FEATURES.where(DailyFeature.queue_position.is_not(None))
        .order_by(DailyFeature.queue_position, DailyFeature.created_at)
        .limit(1)
    )
