from apiflask import APIBlueprint

from skyfolio.auth.guards import get_current_profile, get_current_profile_id, require_profile
from skyfolio.core.rate_limits import enforce_rate_limit, get_client_address
from skyfolio.membership.schemas import MembershipInput
from skyfolio.membership.service import verify_membership
from skyfolio.profiles.queries import serialize_profile
from skyfolio.profiles.schemas import Profile
from skyfolio.settings import get_settings

blueprint = APIBlueprint("membership", __name__)


@blueprint.post("/membership/verify")
@require_profile
@blueprint.input(MembershipInput)
@blueprint.output(Profile)
def verify_member_number(json_data: MembershipInput) -> Profile:
    """Link the caller to a number in the society's list."""
    settings = get_settings()
    enforce_rate_limit(
        "membership_per_profile",
        settings.rate_limit_membership_per_profile,
        get_current_profile_id(),
    )
    enforce_rate_limit(
        "membership_per_ip", settings.rate_limit_membership_per_ip, get_client_address()
    )
    profile = get_current_profile()
    verify_membership(profile, json_data.member_number)
    return serialize_profile(profile)
