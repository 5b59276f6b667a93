"""Configuration, read from environment variables and validated at startup."""

from typing import Annotated, Any, Literal, Self, cast

import limits
from flask import current_app
from pydantic import AfterValidator, Field, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from skyfolio.social.settings import AppleSettings, GoogleSettings, OidcSettings

MIN_SECRET_LENGTH = 32

DEVELOPMENT_DEFAULTS = {
    "database_url": "postgresql://postgres@127.0.0.1:5432/skyfolio",
    "redis_url": "redis://127.0.0.1:6379/0",
    "public_url": "http://localhost:8000",
    "secret_key": "development-only-secret-key-never-deploy",
    "jwt_secret_key": "development-only-jwt-secret-never-deploy",
    "media_url": "instance/media",
    "mail_server": "127.0.0.1",
    "mail_port": 1025,
    "mail_security": "none",
    "mail_sender": "Skyfolio <hello@skyfolio.example>",
    "support_email": "support@skyfolio.example",
}


def validate_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
Secret = Annotated[str, Field(min_length=MIN_SECRET_LENGTH)]


class Settings(BaseSettings):
    """Each field is set by the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    skyfolio_env: Literal["production", "development"] = "production"
    public_url: str = Field(pattern=r"^https?://")
    support_email: str
    secret_key: Secret = Field(repr=False)
    jwt_secret_key: Secret = Field(repr=False)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    trusted_proxy_count: int = Field(default=0, ge=0)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "skyfolio"

    media_url: str = Field(pattern=r"^(s3://.+|[^:]+)$")
    s3_endpoint_url: str | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str | None = None
    s3_secret_access_key: str | None = Field(default=None, repr=False)

    mail_server: str
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)
    mail_sender: str
    mail_timeout_seconds: float = Field(default=10, gt=0)

    apple_sign_in: AppleSettings | None = None
    google_sign_in: GoogleSettings | None = None
    oidc_providers: list[OidcSettings] = []
    social_redirect_uris: list[str] = ["skyfolio://oauth/callback"]

    rate_limit_code_per_email: RateLimit = "5/hour"
    rate_limit_code_per_ip: RateLimit = "100/hour"
    rate_limit_sign_in_per_ip: RateLimit = "300/hour"
    rate_limit_membership_per_profile: RateLimit = "5/hour"
    rate_limit_membership_per_ip: RateLimit = "20/hour"
    rate_limit_uploads: RateLimit = "300/hour"
    rate_limit_votes: RateLimit = "600/hour"
    rate_limit_reports: RateLimit = "20/hour"
    rate_limit_exports: RateLimit = "3/day"

    @property
    def is_development(self) -> bool:
        return self.skyfolio_env == "development"

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, value: str) -> str:
        return value.rstrip("/")

    @model_validator(mode="before")
    @classmethod
    def apply_development_defaults(cls, values: dict[str, Any]) -> dict[str, Any]:
        if values.get("skyfolio_env") == "development":
            return DEVELOPMENT_DEFAULTS | values
        return values

    @model_validator(mode="after")
    def require_s3_settings(self) -> Self:
        if self.media_url.startswith("s3://"):
            for name in ("s3_endpoint_url", "s3_access_key_id", "s3_secret_access_key"):
                if not getattr(self, name):
                    raise ValueError(f"{name.upper()} is required with MEDIA_URL={self.media_url}")
        return self

    @model_validator(mode="after")
    def reject_unsafe_production_values(self) -> Self:
        if self.is_development:
            return self
        for name in ("secret_key", "jwt_secret_key"):
            if getattr(self, name) in DEVELOPMENT_DEFAULTS.values():
                raise ValueError(f"{name.upper()} must not be a development default")
        if not self.public_url.startswith("https://"):
            raise ValueError(f"PUBLIC_URL={self.public_url} must use https in production")
        for provider in self.oidc_providers:
            if not provider.issuer.startswith("https://"):
                raise ValueError(f"issuer={provider.issuer} must use https in production")
        return self


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
