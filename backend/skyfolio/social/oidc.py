"""The client of a standard OpenID Connect provider."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from functools import cached_property
from typing import Any, ClassVar

from authlib.common.errors import AuthlibBaseError
from authlib.integrations.flask_client import FlaskOAuth2App, OAuth
from flask import current_app
from pydantic import BaseModel
from requests import RequestException

from skyfolio.auth.schemas import normalize_email
from skyfolio.settings import get_settings

PROVIDER_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 60


class ProviderError(Exception):
    """The provider was unreachable, refused a request or returned an invalid token."""


class ProviderIdentity(BaseModel):
    issuer: str
    subject: str
    verified_email: str | None
    refresh_token: str | None


@contextmanager
def translate_provider_errors() -> Iterator[None]:
    try:
        yield
    # Authlib raises ValueError for a response that is not JSON.
    except (AuthlibBaseError, RequestException, ValueError) as error:
        raise ProviderError(f"{type(error).__name__}: {error}") from error


@dataclass(kw_only=True)
class OidcProvider:
    id: str
    name: str
    issuer: str
    client_id: str
    client_secret: str | None = field(default=None, repr=False)

    client_options: ClassVar[dict[str, str]] = {"code_challenge_method": "S256"}
    authorization_parameters: ClassVar[dict[str, str]] = {}
    requires_revocation: ClassVar[bool] = False

    @cached_property
    def client(self) -> FlaskOAuth2App:
        """Authlib's client, which caches the discovery document and the signing keys."""
        return OAuth(current_app).register(
            self.id,
            issuer=self.issuer,
            client_id=self.client_id,
            client_secret=self.client_secret,
            server_metadata_url=f"{self.issuer.rstrip('/')}/.well-known/openid-configuration",
            authorize_params=self.authorization_parameters,
            client_kwargs={
                "scope": "openid email",
                "default_timeout": PROVIDER_TIMEOUT_SECONDS,
                **self.client_options,
            },
        )

    @property
    def callback_url(self) -> str:
        return f"{get_settings().public_url}/auth/social/{self.id}/callback"

    @property
    def accepted_issuers(self) -> list[str]:
        return [self.issuer]

    def create_authorization(self) -> dict[str, Any]:
        """Return a request's `url`, `state`, `nonce` and, if PKCE is used, `code_verifier`."""
        with translate_provider_errors():
            return self.client.create_authorization_url(self.callback_url)

    def fetch_identity(self, code: str, nonce: str, code_verifier: str | None) -> ProviderIdentity:
        """Redeem `code`, and validate the ID token's signature and claims."""
        with translate_provider_errors():
            token = self.client.fetch_access_token(
                self.callback_url, code=code, code_verifier=code_verifier
            )
            claims = self.client.parse_id_token(
                token,
                nonce=nonce,
                claims_options={"iss": {"values": self.accepted_issuers}},
                leeway=CLOCK_SKEW_SECONDS,
            )
        if claims is None:
            raise ProviderError("the token response has no id_token")
        return ProviderIdentity(
            issuer=self.issuer,
            subject=claims["sub"],
            verified_email=self.get_verified_email(claims),
            refresh_token=token.get("refresh_token") if self.requires_revocation else None,
        )

    def get_verified_email(self, claims: dict[str, Any]) -> str | None:
        """Return the normalized address, provided that the provider vouches for its ownership."""
        # Apple and some other providers send this claim as a string.
        if claims.get("email_verified") not in (True, "true"):
            return None
        try:
            return normalize_email(claims.get("email") or "")
        except ValueError:
            return None
