import pytest
from pydantic import ValidationError

from skyfolio.settings import DEVELOPMENT_DEFAULTS, Settings

PRODUCTION_ENVIRONMENT = {
    "PUBLIC_URL": "https://skyfolio.example/",
    "SUPPORT_EMAIL": "support@skyfolio.example",
    "SECRET_KEY": "s" * 32,
    "JWT_SECRET_KEY": "j" * 32,
    "DATABASE_URL": "postgresql://skyfolio:hunter2@db.example/skyfolio",
    "REDIS_URL": "redis://redis.example",
    "MEDIA_URL": "/var/lib/skyfolio",
    "MAIL_SERVER": "smtp.example",
    "MAIL_SENDER": "hello@skyfolio.example",
}


@pytest.fixture(autouse=True)
def production_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_complete_environment_is_accepted():
    settings = Settings()

    assert (settings.public_url, settings.mail_security) == ("https://skyfolio.example", "starttls")


@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_production_has_no_default_for_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("SECRET_KEY", DEVELOPMENT_DEFAULTS["secret_key"]),
        ("JWT_SECRET_KEY", DEVELOPMENT_DEFAULTS["jwt_secret_key"]),
        ("PUBLIC_URL", "http://skyfolio.example"),
        ("MEDIA_URL", "s3://bucket-without-credentials"),
        ("RATE_LIMIT_VOTES", "many"),
    ],
)
def test_invalid_value_is_refused_by_name(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=f"(?i){name}"):
        Settings()


def test_error_does_not_quote_credentials(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://skyfolio:hunter2@db.example/skyfolio")

    with pytest.raises(ValidationError) as error:
        Settings()
    assert "hunter2" not in str(error.value)
