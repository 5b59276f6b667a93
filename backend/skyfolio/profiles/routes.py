from apiflask import APIBlueprint

from skyfolio.auth.guards import get_current_profile, require_profile, require_session
from skyfolio.profiles.queries import serialize_profile
from skyfolio.profiles.schemas import Profile, ProfileInput
from skyfolio.profiles.service import update_profile

blueprint = APIBlueprint("profiles", __name__)


@blueprint.get("/me")
@require_profile
@blueprint.output(Profile)
def get_profile() -> Profile:
    """Get the caller's profile."""
    return serialize_profile(get_current_profile())


@blueprint.put("/me")
@require_session
@blueprint.input(ProfileInput)
@blueprint.output(Profile)
def put_profile(json_data: ProfileInput) -> Profile:
    """Create or update the caller's profile. Creating it accepts the community rules."""
    profile = get_current_profile()
    update_profile(profile, json_data)
    return serialize_profile(profile)
