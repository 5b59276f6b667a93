from apiflask import APIBlueprint

from skyfolio.auth.guards import get_current_profile_id, require_profile
from skyfolio.outcomes.schemas import OutcomeIds, OutcomePage, OutcomeQuery
from skyfolio.outcomes.service import list_outcomes, mark_outcomes_read

blueprint = APIBlueprint("outcomes", __name__)


@blueprint.get("/outcomes")
@require_profile
@blueprint.input(OutcomeQuery, location="query")
@blueprint.output(OutcomePage)
def get_outcomes(query_data: OutcomeQuery) -> OutcomePage:
    """List the decisions on the caller's spottings and votes, newest first."""
    return list_outcomes(get_current_profile_id(), query_data)


@blueprint.post("/outcomes/read")
@require_profile
@blueprint.input(OutcomeIds)
@blueprint.output({}, status_code=204)
def mark_read(json_data: OutcomeIds) -> str:
    """Mark outcomes as read. Unknown ids are ignored."""
    mark_outcomes_read(get_current_profile_id(), json_data.ids)
    return ""
