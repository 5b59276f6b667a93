from dataclasses import replace

import pytest
import responses

from skyfolio.social.providers import create_providers
from skyfolio.social.settings import AppleSettings, GoogleSettings, OidcSettings
from tests.social.flow import SignInFlow
from tests.support.identity_provider import (
    APPLE_CLIENT_KEY,
    CLIENT_ID,
    CLIENT_SECRET,
    ISSUER,
    FakeAppleProvider,
    FakeProvider,
)


@pytest.fixture
def http(app, settings, monkeypatch):
    """Intercepts outgoing HTTP, and configures all three kinds of provider at the fake issuer."""
    credentials = {"client_id": CLIENT_ID, "client_secret": CLIENT_SECRET}
    settings.oidc_providers = [OidcSettings(id="sso", name="Society", issuer=ISSUER, **credentials)]
    settings.google_sign_in = GoogleSettings(**credentials)
    settings.apple_sign_in = AppleSettings(
        client_id=CLIENT_ID,
        team_id="TEAM",
        key_id="KEY",
        private_key=APPLE_CLIENT_KEY.as_pem(private=True).decode(),
    )
    providers = [replace(provider, issuer=ISSUER) for provider in create_providers(settings)]
    monkeypatch.setitem(app.extensions, "social_providers", providers)
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock


@pytest.fixture
def flow(client, http):
    return SignInFlow(client, "sso", FakeProvider(http))


@pytest.fixture
def google_flow(client, http):
    return SignInFlow(client, "google", FakeProvider(http))


@pytest.fixture
def apple_flow(client, http):
    return SignInFlow(client, "apple", FakeAppleProvider(http))
