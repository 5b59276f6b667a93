"""The calendar, the queue and the drafts."""

import calendar
import uuid
from datetime import date, timedelta

from apiflask import APIBlueprint
from flask import abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from skyfolio.admin.audit import AuditAction, record_change
from skyfolio.admin.daily.queries import (
    DRAFT_FEATURES,
    QUEUED_FEATURES,
    count_features,
    get_earliest_publish_date,
    get_features_by_date,
)
from skyfolio.admin.ordering import move_item
from skyfolio.admin.pagination import fetch_numbered_page, get_page_offset
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import acquire_advisory_lock, db
from skyfolio.daily.models import DailyFeature
from skyfolio.daily.scheduling import SCHEDULE_LOCK_NAME

blueprint = APIBlueprint("schedule", __name__, url_prefix="/daily", enable_openapi=False)


def render_tab(template_name: str, **context: object) -> str:
    return render_template(
        template_name,
        queued_count=count_features(QUEUED_FEATURES),
        draft_count=count_features(DRAFT_FEATURES),
        **context,
    )


@blueprint.get("")
def show_calendar() -> str:
    today = get_current_time().date()
    month = request.args.get("month", today, type=date.fromisoformat).replace(day=1)
    # The grid includes days of the neighbouring months, which must be representable.
    if not date.min.year < month.year < date.max.year:
        abort(404)
    days = list(calendar.Calendar().itermonthdates(month.year, month.month))
    return render_tab(
        "admin/daily/calendar.html",
        today=today,
        earliest_date=get_earliest_publish_date(),
        month=month,
        previous_month=month - timedelta(days=1),
        next_month=month + timedelta(days=31),
        days=days,
        features_by_date=get_features_by_date(days[0], days[-1]),
    )


@blueprint.get("/queue")
def show_queue() -> str:
    page = fetch_numbered_page(QUEUED_FEATURES)
    return render_tab("admin/daily/queue.html", page=page, offset=get_page_offset())


@blueprint.get("/drafts")
def list_drafts() -> str:
    return render_tab("admin/daily/drafts.html", page=fetch_numbered_page(DRAFT_FEATURES))


@blueprint.post("/<uuid:feature_id>/move/<any(earlier, later):direction>")
def move_in_queue(feature_id: uuid.UUID, direction: str) -> ResponseReturnValue:
    acquire_advisory_lock(SCHEDULE_LOCK_NAME)
    feature = db.get_or_404(DailyFeature, feature_id)
    if feature.queue_position is None:
        flash("That feature has just left the queue.", "warning")
    else:
        features = move_item(db.session.scalars(QUEUED_FEATURES).all(), feature, direction)
        for position, queued_feature in enumerate(features, start=1):
            queued_feature.queue_position = position
        record_change(AuditAction.REORDER_QUEUE, feature.id)
        db.session.commit()
        flash(f"The feature is now number {feature.queue_position} in the queue.", "success")
    return redirect(url_for(".show_queue", page=request.args.get("page")))
