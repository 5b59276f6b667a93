from apiflask import APIBlueprint
from flask import send_file
from flask.typing import ResponseReturnValue

from skyfolio.auth.guards import get_current_profile, require_profile
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.core.jobs import enqueue_task
from skyfolio.core.rate_limits import enforce_rate_limit
from skyfolio.exports.links import find_archive_key
from skyfolio.exports.service import EXPORT_LIFETIME, create_export
from skyfolio.exports.tasks import send_export
from skyfolio.media.storage import get_media_file_size, open_media_file
from skyfolio.pages.rendering import render_page
from skyfolio.settings import get_settings

blueprint = APIBlueprint("exports", __name__)


@blueprint.post("/me/export")
@require_profile
@blueprint.output({}, status_code=202)
def request_export() -> dict[str, object]:
    """Build a ZIP file of the caller's data and photos, and e-mail a link to it."""
    profile = get_current_profile()
    if profile.email is None:
        raise ApiError(ErrorCode.EMAIL_REQUIRED, "the profile has no verified e-mail address")
    enforce_rate_limit("exports", get_settings().rate_limit_exports, profile.id)
    enqueue_task(send_export, str(create_export(profile.id).id))
    return {}


@blueprint.get("/exports/<token>")
@blueprint.doc(hide=True)
def download_export(token: str) -> ResponseReturnValue:
    archive_key = find_archive_key(token)
    if archive_key is None:
        return render_page("export_expired", lifetime_days=EXPORT_LIFETIME.days), 404
    content_length = get_media_file_size(archive_key)
    response = send_file(
        open_media_file(archive_key, "rb"), as_attachment=True, download_name="skyfolio-export.zip"
    )
    response.content_length = content_length
    response.headers["Cache-Control"] = "no-store"
    return response
