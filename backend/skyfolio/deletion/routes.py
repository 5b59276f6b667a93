from apiflask import APIBlueprint

from skyfolio.auth.guards import get_current_profile_id, require_session
from skyfolio.deletion.service import request_deletion

blueprint = APIBlueprint("deletion", __name__)


@blueprint.post("/me/deletion")
@require_session
@blueprint.output({}, status_code=202)
def delete_account() -> dict[str, object]:
    """Sign the caller out everywhere and hide their content. A daily task purges it."""
    request_deletion(get_current_profile_id())
    return {}
