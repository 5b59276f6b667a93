"""Rate limits, counted in Redis so that all API instances share them."""

import hashlib
import logging
import math
import time

import limits
from flask import Flask, current_app, request
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import RedisError

from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.settings import Settings

logger = logging.getLogger(__name__)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    storage = RedisStorage(
        settings.redis_url,
        connection_pool=app.extensions["redis"].connection_pool,
        key_prefix=f"{settings.redis_key_prefix}:limits",
    )
    app.extensions["rate_limiter"] = MovingWindowRateLimiter(storage)


def get_client_address() -> str:
    return request.remote_addr or "unknown"


def enforce_rate_limit(scope: str, limit: str, subject: object, *, fail_open: bool = False) -> None:
    """Count one request by `subject` in `scope`, and raise `rate_limited` beyond `limit`.

    While Redis is unreachable the request fails with 503, unless `fail_open` is set. Limits that
    protect a secret from guessing must not set it.
    """
    limiter: MovingWindowRateLimiter = current_app.extensions["rate_limiter"]
    item = limits.parse(limit)
    subject_hash = hashlib.sha256(str(subject).encode()).hexdigest()
    try:
        if limiter.hit(item, scope, subject_hash):
            return
        reset_time = limiter.get_window_stats(item, scope, subject_hash).reset_time
    except RedisError:
        if not fail_open:
            raise
        logger.warning("rate limit scope=%s was not checked: Redis is unreachable", scope)
        return
    retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
    raise ApiError(
        ErrorCode.RATE_LIMITED,
        f"rate limit of {limit} exceeded for scope={scope}",
        headers={"Retry-After": str(retry_after_seconds)},
    )
