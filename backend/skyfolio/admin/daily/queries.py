from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Select, func, or_, select

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.daily.models import DailyFeature
from skyfolio.daily.queries import SELECT_VISIBLE_FEATURES
from skyfolio.membership.models import SocietyMember
from skyfolio.profiles.models import Profile

# A date ends last at this offset.
MIN_UTC_OFFSET = timedelta(hours=-12)

QUEUED_FEATURES = (
    select(DailyFeature)
    .where(DailyFeature.queue_position.is_not(None))
    .order_by(DailyFeature.queue_position, DailyFeature.created_at)
)
DRAFT_FEATURES = (
    select(DailyFeature)
    .filter_by(publish_date=None, queue_position=None)
    .order_by(DailyFeature.created_at.desc(), DailyFeature.id)
)


def get_earliest_publish_date() -> date:
    """Return the earliest date that is still "today" in some time zone."""
    return (get_current_time() + MIN_UTC_OFFSET).date()


def count_features(statement: Select[*tuple[Any, ...]]) -> int:
    return db.session.execute(select(func.count()).select_from(statement.subquery())).scalar_one()


def get_features_by_date(first_date: date, last_date: date) -> dict[date | None, DailyFeature]:
    statement = select(DailyFeature).where(DailyFeature.publish_date.between(first_date, last_date))
    return {feature.publish_date: feature for feature in db.session.scalars(statement)}


def is_feature_visible(feature: DailyFeature) -> bool:
    statement = SELECT_VISIBLE_FEATURES.where(DailyFeature.id == feature.id)
    return db.session.scalar(statement) is not None


def build_member_condition() -> ColumnElement[bool]:
    """Return the SQL form of `Profile.is_member`."""
    expires_on = SocietyMember.expires_on
    return Profile.society_member.has(
        or_(expires_on.is_(None), expires_on >= get_current_time().date())
    )
