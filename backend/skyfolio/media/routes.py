import re
import uuid

from apiflask import APIBlueprint, FileSchema
from flask import Response

from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.core.schemas import InputSchema
from skyfolio.media.signing import EXPIRY_WINDOW_SECONDS, Audience, verify_signature
from skyfolio.media.storage import read_media_file
from skyfolio.spottings.queries import is_spotting_visible

blueprint = APIBlueprint("media", __name__)

FILE_NAME_PATTERN = re.compile(r"[\w-]{1,64}\.jpg", re.ASCII)


class MediaQuery(InputSchema):
    audience: Audience
    expires: int
    signature: str


@blueprint.get("/media/<any(spottings, daily):category>/<uuid:record_id>/<file_name>")
@blueprint.input(MediaQuery, location="query")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_image(
    category: str, record_id: uuid.UUID, file_name: str, query_data: MediaQuery
) -> Response:
    """Get an image by a signed URL from another response."""
    key = f"{category}/{record_id}/{file_name}"
    is_authorized = (
        FILE_NAME_PATTERN.fullmatch(file_name)
        and verify_signature(key, query_data.audience, query_data.expires, query_data.signature)
        and (category != "spottings" or is_spotting_visible(record_id, query_data.audience))
    )
    if not is_authorized:
        raise ApiError(ErrorCode.NOT_FOUND, "the URL is invalid or expired, or the image is gone")
    return Response(
        read_media_file(key),
        mimetype="image/jpeg",
        headers={"Cache-Control": f"private, max-age={EXPIRY_WINDOW_SECONDS}, immutable"},
    )
