from dataclasses import dataclass, field
from typing import ClassVar

from authlib.integrations.requests_client import OAuth2Session
from joserfc import jwt
from joserfc.jwk import ECKey

from skyfolio.core.clock import get_current_time
from skyfolio.social.oidc import (
    PROVIDER_TIMEOUT_SECONDS,
    OidcProvider,
    ProviderIdentity,
    translate_provider_errors,
)

APPLE_ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME_SECONDS = 300


@dataclass(kw_only=True)
class AppleProvider(OidcProvider):
    team_id: str
    key_id: str
    private_key: ECKey = field(repr=False)

    # Apple documents no PKCE support, so the nonce alone binds its code to the request.
    client_options: ClassVar[dict[str, str]] = {"token_endpoint_auth_method": "client_secret_post"}
    # Apple requires this mode whenever the scope includes the e-mail address.
    authorization_parameters: ClassVar[dict[str, str]] = {"response_mode": "form_post"}
    requires_revocation: ClassVar[bool] = True

    def create_client_secret(self) -> str:
        issued_at = int(get_current_time().timestamp())
        claims = {
            "iss": self.team_id,
            "sub": self.client_id,
            "aud": self.issuer,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        return jwt.encode({"alg": "ES256", "kid": self.key_id}, claims, self.private_key)

    def fetch_identity(self, code: str, nonce: str, code_verifier: str | None) -> ProviderIdentity:
        self.client.client_secret = self.create_client_secret()
        return super().fetch_identity(code, nonce, code_verifier)

    def revoke_token(self, refresh_token: str) -> None:
        session = OAuth2Session(
            self.client_id,
            self.create_client_secret(),
            revocation_endpoint_auth_method="client_secret_post",
            default_timeout=PROVIDER_TIMEOUT_SECONDS,
        )
        with translate_provider_errors(), session:
            url = self.client.load_server_metadata()["revocation_endpoint"]
            session.revoke_token(url, refresh_token, "refresh_token").raise_for_status()
