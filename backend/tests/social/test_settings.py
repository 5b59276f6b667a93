import json

import pytest

from skyfolio.app import create_app
from skyfolio.settings import DEVELOPMENT_DEFAULTS, Settings
from skyfolio.social.providers import create_providers
from tests.support.identity_provider import APPLE_CLIENT_KEY

OIDC_PROVIDER = {"id": "sso", "name": "Society", "issuer": "http://provider.test", "client_id": "a"}


def test_apple_is_configured_by_json_environment_variable(monkeypatch):
    private_key = APPLE_CLIENT_KEY.as_pem(private=True).decode()
    value = {"client_id": "a", "team_id": "b", "key_id": "c", "private_key": private_key}
    monkeypatch.setenv("APPLE_SIGN_IN", json.dumps(value))

    providers = create_providers(Settings(skyfolio_env="development", oidc_providers=[]))

    assert [provider.issuer for provider in providers] == ["https://appleid.apple.com"]


def test_duplicate_provider_id_fails_at_startup():
    settings = Settings(skyfolio_env="development", oidc_providers=[OIDC_PROVIDER] * 2)

    with pytest.raises(ValueError, match="ids must be unique"):
        create_app(settings)


def test_production_rejects_http_issuer():
    values = DEVELOPMENT_DEFAULTS | {
        "public_url": "https://api.test",
        "secret_key": "a" * 32,
        "jwt_secret_key": "b" * 32,
    }

    with pytest.raises(ValueError, match=r"issuer=http://provider\.test must use https"):
        Settings(skyfolio_env="production", oidc_providers=[OIDC_PROVIDER], **values)
