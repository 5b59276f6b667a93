from typing import Literal

from pydantic import ConfigDict, Field

from skyfolio.core.schemas import InputSchema, Schema


class AuthProvider(Schema):
    id: str
    name: str


class AuthProviderList(Schema):
    items: list[AuthProvider]


class AuthorizationQuery(InputSchema):
    """An OAuth 2.0 authorization request with PKCE, whose parameter names are snake_case."""

    model_config = ConfigDict(alias_generator=None)

    redirect_uri: str = Field(max_length=512, description="One of `SOCIAL_REDIRECT_URIS`")
    state: str = Field(min_length=1, max_length=512)
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]


class CodeExchange(InputSchema):
    code: str = Field(max_length=128)
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")
