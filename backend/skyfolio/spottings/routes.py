import uuid

from apiflask import APIBlueprint
from flask import Response

from skyfolio.auth.guards import get_current_profile_id, require_profile
from skyfolio.core.jobs import enqueue_task
from skyfolio.core.rate_limits import enforce_rate_limit
from skyfolio.core.schemas import create_json_response
from skyfolio.core.security import MAX_REQUEST_BYTES, limit_request_size
from skyfolio.media.images import MAX_IMAGE_BYTES, MAX_THUMB_BYTES
from skyfolio.settings import get_settings
from skyfolio.spottings import queries, schemas, service
from skyfolio.spottings.tasks import create_rendition
from skyfolio.spottings.uploads import publish_spotting

blueprint = APIBlueprint("spottings", __name__)


def enforce_upload_rate_limit(scope: str) -> None:
    limit = get_settings().rate_limit_uploads
    enforce_rate_limit(scope, limit, get_current_profile_id(), allows_fallback=True)


@blueprint.get("/spottings")
@require_profile
@blueprint.input(schemas.CollectionQuery, location="query")
@blueprint.output(schemas.SpottingPage)
def list_spottings(query_data: schemas.CollectionQuery) -> Response:
    """List the caller's published spottings, latest `takenAt` first."""
    return create_json_response(queries.list_spottings(get_current_profile_id(), query_data))


@blueprint.get("/album")
@require_profile
@blueprint.output(schemas.Album)
def get_album() -> schemas.Album:
    """Get the caller's latest confirmed spotting of each collected type."""
    return queries.get_album(get_current_profile_id())


@blueprint.get("/spottings/<uuid:spotting_id>")
@require_profile
@blueprint.output(schemas.SpottingDetail)
def get_spotting(spotting_id: uuid.UUID) -> schemas.SpottingDetail:
    """Get one of the caller's spottings."""
    return queries.get_spotting_detail(get_current_profile_id(), spotting_id)


@blueprint.put("/spottings/<uuid:spotting_id>")
@require_profile
@blueprint.input(schemas.SpottingInput)
@blueprint.output(schemas.Spotting)
def put_spotting(spotting_id: uuid.UUID, json_data: schemas.SpottingInput) -> schemas.Spotting:
    """Create a hidden spotting in state `uploading`. After publication a replay changes nothing."""
    enforce_upload_rate_limit("spottings")
    service.save_spotting(get_current_profile_id(), spotting_id, json_data)
    return queries.get_spotting(get_current_profile_id(), spotting_id)


@blueprint.post("/spottings/<uuid:spotting_id>/media")
@require_profile
@limit_request_size(MAX_IMAGE_BYTES + MAX_THUMB_BYTES + MAX_REQUEST_BYTES)
@blueprint.input(schemas.SpottingMedia, location="files")
@blueprint.output(schemas.Spotting)
def upload_media(spotting_id: uuid.UUID, files_data: schemas.SpottingMedia) -> schemas.Spotting:
    """Upload the JPEG and its thumbnail, and publish the spotting. A replay changes nothing."""
    enforce_upload_rate_limit("spotting_media")
    image, thumb = files_data.image.read(), files_data.thumb.read()
    is_newly_published = publish_spotting(get_current_profile_id(), spotting_id, image, thumb)
    if is_newly_published:
        enqueue_task(create_rendition, str(spotting_id))
    return queries.get_spotting(get_current_profile_id(), spotting_id)


@blueprint.patch("/spottings/<uuid:spotting_id>")
@require_profile
@blueprint.input(schemas.SpottingTypeChange)
@blueprint.output(schemas.Spotting)
def change_type(spotting_id: uuid.UUID, json_data: schemas.SpottingTypeChange) -> schemas.Spotting:
    """Change the type of a spotting that awaits its first vote."""
    service.change_spotting_type(get_current_profile_id(), spotting_id, json_data.type_id)
    return queries.get_spotting(get_current_profile_id(), spotting_id)


@blueprint.delete("/spottings/<uuid:spotting_id>")
@require_profile
@blueprint.output({}, status_code=204)
def delete_spotting(spotting_id: uuid.UUID) -> str:
    """Delete a spotting with its votes, files and stars. Succeeds if it is already gone."""
    service.delete_spotting(get_current_profile_id(), spotting_id)
    return ""
