"""Social sign-in. The backend is the provider's OAuth client, and the app's OAuth server.

No cookie is involved, because Apple returns by a cross-site POST. The code that ends the flow goes
only to a listed redirect URI, and is useless without the app's PKCE verifier.
"""

import hmac
import logging
import secrets
from collections.abc import Mapping

from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from skyfolio.auth.identities import resolve_identity
from skyfolio.auth.schemas import AuthResult
from skyfolio.auth.service import start_session
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.settings import get_settings
from skyfolio.social.oidc import OidcProvider, ProviderError
from skyfolio.social.records import PendingAuthorization, SignInGrant
from skyfolio.social.schemas import AuthorizationQuery

logger = logging.getLogger(__name__)

# The standard error and Apple's.
CANCELLATION_ERRORS = ("access_denied", "user_cancelled_authorize")


def build_app_redirect(app_request: AuthorizationQuery, **parameters: str) -> str:
    return add_params_to_uri(app_request.redirect_uri, parameters | {"state": app_request.state})


def start_authorization(provider: OidcProvider, app_request: AuthorizationQuery) -> str:
    """Return the provider's sign-in URL, or the app's with an error."""
    if app_request.redirect_uri not in get_settings().social_redirect_uris:
        message = "redirect_uri is not in SOCIAL_REDIRECT_URIS"
        raise ApiError(ErrorCode.VALIDATION_ERROR, message, {"redirect_uri": message})
    try:
        authorization = provider.create_authorization()
    except ProviderError as error:
        logger.warning("discovery failed for provider_id=%s: %s", provider.id, error)
        return build_app_redirect(app_request, error="temporarily_unavailable")
    PendingAuthorization(
        provider_id=provider.id,
        app_request=app_request,
        nonce=authorization["nonce"],
        code_verifier=authorization.get("code_verifier"),
    ).save_under(authorization["state"])
    return str(authorization["url"])


def complete_authorization(provider: OidcProvider, response: Mapping[str, str]) -> str | None:
    """Return the app's URL with a code or an error, or None if `state` matches no request."""
    pending = PendingAuthorization.consume_record(response.get("state", ""))
    if pending is None or pending.provider_id != provider.id:
        return None
    if response.get("error") in CANCELLATION_ERRORS:
        return build_app_redirect(pending.app_request, error="access_denied")
    try:
        if not response.get("code"):
            raise ProviderError(f"the response has no code; error={response.get('error')!r}")
        identity = provider.fetch_identity(response["code"], pending.nonce, pending.code_verifier)
    except ProviderError as error:
        logger.warning("sign-in failed for provider_id=%s: %s", provider.id, error)
        return build_app_redirect(pending.app_request, error="server_error")
    code = secrets.token_urlsafe()
    grant = SignInGrant(identity=identity, code_challenge=pending.app_request.code_challenge)
    grant.save_under(code)
    return build_app_redirect(pending.app_request, code=code)


def sign_in_with_grant(code: str, code_verifier: str) -> AuthResult:
    grant = SignInGrant.consume_record(code)
    code_challenge = create_s256_code_challenge(code_verifier)
    if grant is None or not hmac.compare_digest(grant.code_challenge, code_challenge):
        raise ApiError(
            ErrorCode.INVALID_CODE, "code is wrong, expired, used or not bound to codeVerifier"
        )
    proven = grant.identity
    identity = resolve_identity(proven.issuer, proven.subject, proven.verified_email)
    identity.refresh_token = proven.refresh_token or identity.refresh_token
    return start_session(identity.profile)
