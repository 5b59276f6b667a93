"""Audited changes of when a feature appears. Each one commits and flashes its result."""

from datetime import date

from flask import flash

from skyfolio.admin.audit import AuditAction, record_change
from skyfolio.admin.formatting import format_date
from skyfolio.core.database import db
from skyfolio.core.errors import ApiError
from skyfolio.daily.models import DailyFeature
from skyfolio.daily.scheduling import queue_feature, schedule_feature


def publish_on_date(feature: DailyFeature, publish_date: date) -> bool:
    """Return False, and change nothing, if another feature has `publish_date`."""
    try:
        schedule_feature(feature, publish_date)
    except ApiError:
        return False
    record_change(AuditAction.SCHEDULE_FEATURE, feature.id, label=format_date(publish_date))
    db.session.commit()
    flash(f"The feature is scheduled for {format_date(publish_date)}.", "success")
    return True


def publish_through_queue(feature: DailyFeature) -> None:
    queue_feature(feature)
    record_change(AuditAction.QUEUE_FEATURE, feature.id)
    db.session.commit()
    flash("The feature is in the queue.", "success")
