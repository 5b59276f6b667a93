from sqlalchemy import select, update

from skyfolio.core.clock import get_current_time
from skyfolio.core.countries import validate_country
from skyfolio.core.database import db
from skyfolio.guide.models import ReferencePhoto
from skyfolio.profiles.models import Profile
from skyfolio.profiles.schemas import ProfileInput
from skyfolio.spottings.models import Spotting
from skyfolio.spottings.reuse import unpublish_reused_photos


def update_profile(profile: Profile, values: ProfileInput) -> None:
    """Apply the fields present in `values`. The first call records acceptance of the rules."""
    if values.country is not None:
        validate_country(values.country)
    if values.display_name != profile.display_name:
        rename_contributor(profile, values.display_name)
    profile.display_name = values.display_name
    profile.rules_accepted_at = profile.rules_accepted_at or get_current_time()
    if "country" in values.model_fields_set:
        profile.country = values.country
    if "allows_photo_reuse" in values.model_fields_set:
        profile.allows_photo_reuse = values.allows_photo_reuse
        if not values.allows_photo_reuse:
            unpublish_reused_photos(Spotting.user_id == profile.id)
    db.session.commit()


def rename_contributor(profile: Profile, display_name: str) -> None:
    db.session.execute(
        update(ReferencePhoto)
        .where(ReferencePhoto.spotting_id.in_(select(Spotting.id).filter_by(user_id=profile.id)))
        .values(contributor_name=display_name)
    )
