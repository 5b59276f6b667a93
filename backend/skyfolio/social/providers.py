"""The providers that the settings configure."""

from typing import cast

from flask import Flask, current_app
from joserfc.jwk import ECKey

from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.settings import Settings
from skyfolio.social.apple import APPLE_ISSUER, AppleProvider
from skyfolio.social.google import GOOGLE_ISSUER, GoogleProvider
from skyfolio.social.oidc import OidcProvider


def create_providers(settings: Settings) -> list[OidcProvider]:
    providers: list[OidcProvider] = []
    if apple := settings.apple_sign_in:
        providers.append(
            AppleProvider(
                id="apple",
                name="Apple",
                issuer=APPLE_ISSUER,
                client_id=apple.client_id,
                team_id=apple.team_id,
                key_id=apple.key_id,
                private_key=ECKey.import_key(apple.private_key),
            )
        )
    if google := settings.google_sign_in:
        providers.append(
            GoogleProvider(id="google", name="Google", issuer=GOOGLE_ISSUER, **dict(google))
        )
    return providers + [OidcProvider(**dict(options)) for options in settings.oidc_providers]


def init_providers(app: Flask, settings: Settings) -> None:
    providers = create_providers(settings)
    provider_ids = [provider.id for provider in providers]
    if len(set(provider_ids)) < len(provider_ids):
        raise ValueError(f"sign-in provider ids must be unique, but are {provider_ids}")
    app.extensions["social_providers"] = providers


def get_providers() -> list[OidcProvider]:
    return cast(list[OidcProvider], current_app.extensions["social_providers"])


def get_provider(provider_id: str) -> OidcProvider:
    for provider in get_providers():
        if provider.id == provider_id:
            return provider
    raise ApiError(ErrorCode.NOT_FOUND, f"provider_id={provider_id!r} is not configured")
