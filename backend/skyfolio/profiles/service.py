import uuid

from sqlalchemy import select, update

from skyfolio.core.clock import get_current_time
from skyfolio.core.countries import validate_country
from skyfolio.core.database import db
from skyfolio.daily.models import DailyFeature
from skyfolio.guide.models import ReferencePhoto
from skyfolio.profiles.models import Profile
from skyfolio.profiles.schemas import ProfileInput
from skyfolio.spottings.models import Spotting
from skyfolio.spottings.reuse import unpublish_reused_photos


def lock_profile(profile_id: uuid.UUID) -> Profile:
    return db.session.get_one(
        Profile, profile_id, with_for_update={"key_share": True}, populate_existing=True
    )


def update_profile(profile: Profile, values: ProfileInput) -> None:
    """Apply the fields present in `values`. The first call records acceptance of the rules."""
    if values.country is not None:
        validate_country(values.country)
    if values.display_name != profile.display_name:
        rename_profile(profile, values.display_name)
    profile.rules_accepted_at = profile.rules_accepted_at or get_current_time()
    if "country" in values.model_fields_set:
        profile.country = values.country
    if "allows_photo_reuse" in values.model_fields_set:
        profile.allows_photo_reuse = values.allows_photo_reuse
        if not values.allows_photo_reuse:
            unpublish_reused_photos(Spotting.user_id == profile.id)
    db.session.commit()


def rename_profile(profile: Profile, display_name: str) -> None:
    """Change the name and the photo credits that show it. A credit that a curator wrote is kept."""
    previous_name = profile.display_name
    profile.display_name = display_name
    # Locks the profile first, which waits for any reuse that has already read the previous name.
    db.session.flush()
    spotting_ids = select(Spotting.id).filter_by(user_id=profile.id)
    db.session.execute(
        update(ReferencePhoto)
        .where(ReferencePhoto.spotting_id.in_(spotting_ids))
        .values(contributor_name=display_name)
    )
    db.session.execute(
        update(DailyFeature)
        .where(DailyFeature.spotting_id.in_(spotting_ids))
        .filter_by(photographer_name=previous_name)
        .values(photographer_name=display_name)
    )
