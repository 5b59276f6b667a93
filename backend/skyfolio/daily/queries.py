"""The features that members can read."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import or_, select

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.daily import schemas
from skyfolio.daily.models import DailyFeature
from skyfolio.media.signing import Audience, UrlSigner
from skyfolio.spottings.models import IS_PUBLICLY_VISIBLE, Spotting

ARCHIVE_DURATION = timedelta(days=30)

# A feature made from a spotting is withheld while reports hide that spotting.
SELECT_VISIBLE_FEATURES = (
    select(DailyFeature)
    .outerjoin(Spotting)
    .outerjoin(Spotting.owner)
    .where(or_(DailyFeature.spotting_id.is_(None), IS_PUBLICLY_VISIBLE))
)


def get_local_date(time_zone: str) -> date:
    return get_current_time().astimezone(ZoneInfo(time_zone)).date()


def serialize_feature(feature: DailyFeature, signer: UrlSigner) -> schemas.DailyFeature:
    return schemas.DailyFeature(
        id=feature.id,
        publish_date=feature.publish_date,
        image_url=signer.create_url(feature.image_key),
        thumb_url=signer.create_url(feature.thumb_key),
        photographer_name=feature.photographer_name,
        caption=feature.caption,
        quote_text=feature.quote_text,
        quote_source=feature.quote_source,
        art_image_url=feature.art_image_key and signer.create_url(feature.art_image_key),
        art_title=feature.art_title,
        art_artist=feature.art_artist,
    )


def get_daily_result(time_zone: str, requested_date: date | None) -> schemas.DailyResult:
    today = get_local_date(time_zone)
    publish_date = requested_date or today
    feature = db.session.scalar(
        SELECT_VISIBLE_FEATURES.where(
            DailyFeature.publish_date == publish_date, DailyFeature.publish_date <= today
        )
    )
    return schemas.DailyResult(
        date=publish_date,
        feature=serialize_feature(feature, UrlSigner(Audience.REUSE)) if feature else None,
    )


def list_archive(time_zone: str) -> schemas.DailyFeaturePage:
    today = get_local_date(time_zone)
    features = db.session.scalars(
        SELECT_VISIBLE_FEATURES.where(
            DailyFeature.publish_date >= today - ARCHIVE_DURATION, DailyFeature.publish_date < today
        ).order_by(DailyFeature.publish_date.desc())
    )
    signer = UrlSigner(Audience.REUSE)
    return schemas.DailyFeaturePage(
        items=[serialize_feature(feature, signer) for feature in features], next_cursor=None
    )
