from apiflask import APIBlueprint

from skyfolio.auth.codes import enforce_code_rate_limits, send_code
from skyfolio.auth.guards import get_caller, require_session
from skyfolio.auth.models import CodePurpose
from skyfolio.auth.schemas import AuthResult, CodeRequest, CodeVerification
from skyfolio.auth.service import end_session, sign_in_with_code

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/code")
@blueprint.input(CodeRequest)
@blueprint.output({}, status_code=204)
def request_code(json_data: CodeRequest) -> str:
    """E-mail a sign-in code. Known and unknown addresses get the same reply."""
    enforce_code_rate_limits(json_data.email)
    send_code(json_data.email, CodePurpose.SIGN_IN)
    return ""


@blueprint.post("/code/verify")
@blueprint.input(CodeVerification)
@blueprint.output(AuthResult)
def verify_code(json_data: CodeVerification) -> AuthResult:
    """Exchange a code for a session token. `profile` is null until `PUT /me`."""
    return sign_in_with_code(json_data.email, json_data.code)


@blueprint.post("/sign-out")
@require_session
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    """Revoke the token and close its sockets."""
    end_session(get_caller().session_id)
    return ""
