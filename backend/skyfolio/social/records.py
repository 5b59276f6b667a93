"""The single-use, expiring records that connect the requests of one sign-in, kept in Redis."""

import hashlib
from datetime import timedelta
from typing import ClassVar, Self

from pydantic import BaseModel

from skyfolio.core.redis import build_redis_key, get_redis
from skyfolio.social.oidc import ProviderIdentity
from skyfolio.social.schemas import AuthorizationQuery


class SingleUseRecord(BaseModel):
    lifetime: ClassVar[timedelta]

    @classmethod
    def build_key(cls, secret: str) -> str:
        secret_hash = hashlib.sha256(secret.encode()).hexdigest()
        return build_redis_key(f"social:{cls.__name__}:{secret_hash}")

    def save_under(self, secret: str) -> None:
        get_redis().set(self.build_key(secret), self.model_dump_json(), ex=self.lifetime)

    @classmethod
    def consume_record(cls, secret: str) -> Self | None:
        """Return and delete the record atomically, or return None if it is used or expired."""
        content = get_redis().getdel(cls.build_key(secret))
        return cls.model_validate_json(content) if content else None


class PendingAuthorization(SingleUseRecord):
    """A browser that is at the provider. Saved under the `state` that the provider returns."""

    lifetime: ClassVar[timedelta] = timedelta(minutes=15)

    provider_id: str
    app_request: AuthorizationQuery
    nonce: str
    code_verifier: str | None


class SignInGrant(SingleUseRecord):
    """A proven identity. Saved under the code that the app exchanges for a session."""

    lifetime: ClassVar[timedelta] = timedelta(minutes=2)

    identity: ProviderIdentity
    code_challenge: str
