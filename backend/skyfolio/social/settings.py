"""The JSON values of the sign-in providers' settings."""

from pydantic import BaseModel, ConfigDict, Field


class ClientSettings(BaseModel):
    model_config = ConfigDict(extra="forbid", str_min_length=1)

    client_id: str


class AppleSettings(ClientSettings):
    team_id: str
    key_id: str
    private_key: str = Field(repr=False)


class GoogleSettings(ClientSettings):
    client_secret: str = Field(repr=False)


class OidcSettings(ClientSettings):
    id: str = Field(pattern=r"^[a-z][a-z0-9-]*$")
    name: str
    issuer: str = Field(pattern=r"^https?://")
    client_secret: str | None = Field(default=None, repr=False)
