from apiflask import APIBlueprint
from flask import redirect, request
from flask.typing import ResponseReturnValue

from skyfolio.auth.schemas import AuthResult
from skyfolio.core.rate_limits import enforce_rate_limit, get_client_address
from skyfolio.pages.rendering import render_page
from skyfolio.settings import get_settings
from skyfolio.social.providers import get_provider, get_providers
from skyfolio.social.schemas import AuthorizationQuery, AuthProviderList, CodeExchange
from skyfolio.social.service import complete_authorization, sign_in_with_grant, start_authorization

blueprint = APIBlueprint("social", __name__, url_prefix="/auth")


@blueprint.get("/providers")
@blueprint.output(AuthProviderList)
def list_providers() -> AuthProviderList:
    """List the configured sign-in providers."""
    return AuthProviderList.model_validate({"items": get_providers()})


@blueprint.get("/social/<provider_id>/authorize")
@blueprint.input(AuthorizationQuery, location="query")
@blueprint.output({}, status_code=302, description="A redirect to the provider")
def authorize_with_provider(
    provider_id: str, query_data: AuthorizationQuery
) -> ResponseReturnValue:
    """Start a sign-in in the system browser. It ends at `redirect_uri` with `code` or `error`."""
    limit = get_settings().rate_limit_sign_in_per_ip
    enforce_rate_limit("sign_in_per_ip", limit, get_client_address())
    return redirect(start_authorization(get_provider(provider_id), query_data))


@blueprint.route("/social/<provider_id>/callback", methods=["GET", "POST"])
@blueprint.doc(hide=True)
def handle_provider_callback(provider_id: str) -> ResponseReturnValue:
    app_url = complete_authorization(get_provider(provider_id), request.values)
    if app_url is None:
        return render_page("sign_in_expired"), 400
    return redirect(app_url, 303)


@blueprint.post("/social/exchange")
@blueprint.input(CodeExchange)
@blueprint.output(AuthResult)
def exchange_code(json_data: CodeExchange) -> AuthResult:
    """Exchange a single-use code and its PKCE verifier for a session token."""
    return sign_in_with_grant(json_data.code, json_data.code_verifier)
