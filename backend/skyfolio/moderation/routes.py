import uuid

from apiflask import APIBlueprint

from skyfolio.auth.guards import get_current_profile_id, require_profile
from skyfolio.core.pagination import PageQuery
from skyfolio.core.rate_limits import enforce_rate_limit
from skyfolio.moderation import service
from skyfolio.moderation.schemas import BlockedProfilePage, ReportInput
from skyfolio.settings import get_settings

blueprint = APIBlueprint("moderation", __name__)


@blueprint.post("/spottings/<uuid:spotting_id>/reports")
@require_profile
@blueprint.input(ReportInput)
@blueprint.output({}, status_code=204)
def report_spotting(spotting_id: uuid.UUID, json_data: ReportInput) -> str:
    """Report a photo or its spotter. The spotting leaves the caller's feed."""
    profile_id = get_current_profile_id()
    enforce_rate_limit(
        "reports", get_settings().rate_limit_reports, profile_id, allows_fallback=True
    )
    service.report_spotting(profile_id, spotting_id, json_data)
    return ""


@blueprint.get("/blocks")
@require_profile
@blueprint.input(PageQuery, location="query")
@blueprint.output(BlockedProfilePage)
def list_blocks(query_data: PageQuery) -> BlockedProfilePage:
    """List the spotters whom the caller has blocked, newest first."""
    return service.list_blocked_profiles(get_current_profile_id(), query_data)


@blueprint.put("/blocks/<uuid:profile_id>")
@require_profile
@blueprint.output({}, status_code=204)
def block_profile(profile_id: uuid.UUID) -> str:
    """Block a spotter, which removes each from the other's feed."""
    service.block_profile(get_current_profile_id(), profile_id)
    return ""


@blueprint.delete("/blocks/<uuid:profile_id>")
@require_profile
@blueprint.output({}, status_code=204)
def unblock_profile(profile_id: uuid.UUID) -> str:
    """Unblock a spotter."""
    service.unblock_profile(get_current_profile_id(), profile_id)
    return ""
