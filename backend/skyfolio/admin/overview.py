from datetime import timedelta

from apiflask import APIBlueprint
from flask import render_template

from skyfolio.admin.daily.queries import QUEUED_FEATURES, count_features, get_features_by_date
from skyfolio.admin.moderation.queries import REPORTED_SPOTTINGS
from skyfolio.admin.queries import SPOTTINGS, list_types_with_photos
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.moderation.models import ContentReport
from skyfolio.spottings.models import (
    IS_AWAITING_VOTES,
    IS_PUBLICLY_VISIBLE,
    REQUIRED_VOTE_COUNT,
    Spotting,
)

blueprint = APIBlueprint("overview", __name__, enable_openapi=False)

UPCOMING_DAY_COUNT = 14
LIST_LENGTH = 5

OLDEST_REPORTS = REPORTED_SPOTTINGS.order_by(ContentReport.created_at).limit(LIST_LENGTH)
LONGEST_WAITING_SPOTTINGS = (
    SPOTTINGS.where(IS_AWAITING_VOTES, IS_PUBLICLY_VISIBLE)
    .order_by(Spotting.created_at, Spotting.id)
    .limit(LIST_LENGTH)
)


@blueprint.get("/")
def show_overview() -> str:
    today = get_current_time().date()
    days = [today + timedelta(days=index) for index in range(UPCOMING_DAY_COUNT)]
    features_by_date = get_features_by_date(days[0], days[-1])
    return render_template(
        "admin/overview.html",
        days=days,
        features_by_date=features_by_date,
        empty_day_count=len(days) - len(features_by_date),
        queued_count=count_features(QUEUED_FEATURES),
        reports=db.session.execute(OLDEST_REPORTS).all(),
        waiting_spottings=db.session.execute(LONGEST_WAITING_SPOTTINGS).all(),
        required_vote_count=REQUIRED_VOTE_COUNT,
        types_without_photo=[row for row in list_types_with_photos() if not row.thumb_keys],
    )
