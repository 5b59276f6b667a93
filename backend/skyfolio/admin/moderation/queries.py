import uuid
from typing import Any

from sqlalchemy import Select, Text, exists, func, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from skyfolio.admin.queries import SPOTTINGS
from skyfolio.core.database import db
from skyfolio.moderation.models import ContentReport
from skyfolio.profiles.models import Profile
from skyfolio.spottings.models import Spotting

# Counting stops here, so that its cost is bounded. The pages then show "99+".
MAX_REPORT_COUNT = 100

OtherReport = aliased(ContentReport)
IS_OTHER_OPEN_REPORT = (OtherReport.spotting_id == ContentReport.spotting_id) & (
    OtherReport.resolved_at.is_(None)
)
HAS_EARLIER_OPEN_REPORT = exists().where(
    IS_OTHER_OPEN_REPORT,
    tuple_(OtherReport.created_at, OtherReport.id)
    < tuple_(ContentReport.created_at, ContentReport.id),
)
OPEN_REASONS = (
    select(func.array_agg(OtherReport.reason, type_=ARRAY(Text)))
    .where(IS_OTHER_OPEN_REPORT)
    .scalar_subquery()
    .label("reasons")
)
IS_NOT_DELETED = Profile.deletion_requested_at.is_(None)

# One row for each spotting with open reports, joined to the earliest of them.
REPORTED_SPOTTINGS = (
    SPOTTINGS.add_columns(OPEN_REASONS, ContentReport.created_at.label("reported_at"))
    .join(ContentReport, ContentReport.spotting_id == Spotting.id)
    .where(ContentReport.resolved_at.is_(None), ~HAS_EARLIER_OPEN_REPORT, IS_NOT_DELETED)
)
REPORTS = (
    select(ContentReport, Profile.display_name, Spotting.thumb_key)
    .join(Profile, Profile.id == ContentReport.reported_profile_id)
    .outerjoin(Spotting, Spotting.id == ContentReport.spotting_id)
    .where(IS_NOT_DELETED)
)
RESOLVED_REPORTS = REPORTS.where(ContentReport.resolved_at.is_not(None))
BANNED_PROFILES = (
    select(Profile)
    .where(Profile.banned_at.is_not(None), IS_NOT_DELETED)
    .order_by(Profile.banned_at.desc(), Profile.id)
)


def count_reported_spottings() -> int:
    rows = (
        REPORTED_SPOTTINGS.with_only_columns(Spotting.id)
        .order_by(ContentReport.created_at)
        .limit(MAX_REPORT_COUNT)
    )
    return db.session.execute(select(func.count()).select_from(rows.subquery())).scalar_one()


def select_open_reports(spotting_id: uuid.UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(ContentReport)
        .filter_by(spotting_id=spotting_id, resolved_at=None)
        .order_by(ContentReport.created_at)
        .limit(MAX_REPORT_COUNT)
    )
