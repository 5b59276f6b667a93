from apiflask import APIBlueprint

from skyfolio.daily.queries import get_daily_result, list_archive
from skyfolio.daily.schemas import ArchiveQuery, DailyFeaturePage, DailyQuery, DailyResult
from skyfolio.membership.guards import require_member

blueprint = APIBlueprint("daily", __name__)


@blueprint.get("/daily")
@require_member
@blueprint.input(DailyQuery, location="query")
@blueprint.output(DailyResult)
def get_daily(query_data: DailyQuery) -> DailyResult:
    """Get the feature of a date. `feature` is null for an empty or future date."""
    return get_daily_result(query_data.time_zone, query_data.date)


@blueprint.get("/daily/archive")
@require_member
@blueprint.input(ArchiveQuery, location="query")
@blueprint.output(DailyFeaturePage)
def get_archive(query_data: ArchiveQuery) -> DailyFeaturePage:
    """List the features of the 30 days before today, newest first, in one page."""
    return list_archive(query_data.time_zone)
