import uuid

from apiflask import APIBlueprint
from flask import Response

from skyfolio.auth.guards import get_current_profile_id, require_profile
from skyfolio.core.pagination import PageQuery
from skyfolio.core.rate_limits import enforce_rate_limit
from skyfolio.core.schemas import create_json_response
from skyfolio.settings import get_settings
from skyfolio.votes.queries import list_feed, list_star_awards
from skyfolio.votes.schemas import FeedItemPage, FeedQuery, StarAwardPage, Vote, VoteInput
from skyfolio.votes.service import cast_vote

blueprint = APIBlueprint("votes", __name__)


@blueprint.get("/feed")
@require_profile
@blueprint.input(FeedQuery, location="query")
@blueprint.output(FeedItemPage)
def get_feed(query_data: FeedQuery) -> Response:
    """List other users' spottings on which the caller can vote."""
    return create_json_response(list_feed(get_current_profile_id(), query_data))


@blueprint.post("/spottings/<uuid:spotting_id>/votes")
@require_profile
@blueprint.input(VoteInput)
@blueprint.output(Vote, status_code=201)
def create_vote(spotting_id: uuid.UUID, json_data: VoteInput) -> Vote:
    """Vote on a spotting. The fifth vote triggers the decision."""
    profile_id = get_current_profile_id()
    enforce_rate_limit("votes", get_settings().rate_limit_votes, profile_id, allows_fallback=True)
    return Vote.model_validate(cast_vote(profile_id, spotting_id, json_data))


@blueprint.get("/me/stars")
@require_profile
@blueprint.input(PageQuery, location="query")
@blueprint.output(StarAwardPage)
def get_star_history(query_data: PageQuery) -> StarAwardPage:
    """List the caller's star awards, newest first."""
    return list_star_awards(get_current_profile_id(), query_data)
