"""Curators' reuse of spottings as reference photos and daily features."""

from sqlalchemy import ColumnElement, and_, delete, select

from skyfolio.core.database import db
from skyfolio.daily.models import DailyFeature
from skyfolio.guide.models import ReferencePhoto
from skyfolio.media.service import release_media_files
from skyfolio.profiles.models import Profile
from skyfolio.spottings.models import IS_CONFIRMED, IS_PUBLICLY_VISIBLE, Spotting

# Whether curators may reuse a spotting. Requires a join to `Spotting.owner`.
IS_REUSABLE = and_(IS_CONFIRMED, IS_PUBLICLY_VISIBLE, Profile.allows_photo_reuse)


def unpublish_reused_photos(spotting_condition: ColumnElement[bool]) -> None:
    """Delete both uses of the spottings that match, in the current transaction."""
    spotting_ids = select(Spotting.id).where(spotting_condition)
    db.session.execute(delete(ReferencePhoto).where(ReferencePhoto.spotting_id.in_(spotting_ids)))
    art_image_keys = db.session.scalars(
        delete(DailyFeature)
        .where(DailyFeature.spotting_id.in_(spotting_ids))
        .returning(DailyFeature.art_image_key)
    )
    release_media_files([key for key in art_image_keys if key])
