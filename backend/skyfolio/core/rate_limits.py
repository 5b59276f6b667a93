"""Rate limits, counted in Redis so that all API instances share them."""

import hashlib
import logging
import math
import time

import limits
from flask import Flask, current_app, request
from limits.storage import MemoryStorage, RedisStorage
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
    app.extensions["fallback_rate_limiter"] = MovingWindowRateLimiter(MemoryStorage())


def get_client_address() -> str:
    return request.remote_addr or "unknown"


def enforce_rate_limit(
    scope: str, limit: str, subject: object, *, allows_fallback: bool = False
) -> None:
    """Count one request by `subject` in `scope`, and raise `rate_limited` beyond `limit`.

    While Redis is unreachable the request fails with 503. With `allows_fallback`, each process
    counts in its own memory instead, which is too weak for a limit that protects a secret.
    """
    try:
        count_request(current_app.extensions["rate_limiter"], scope, limit, subject)
    except RedisError:
        if not allows_fallback:
            raise
        logger.warning("rate limit scope=%s is counted in memory: Redis is unreachable", scope)
        count_request(current_app.extensions["fallback_rate_limiter"], scope, limit, subject)


def count_request(
    limiter: MovingWindowRateLimiter, scope: str, limit: str, subject: object
) -> None:
    item = limits.parse(limit)
    subject_hash = hashlib.sha256(str(subject).encode()).hexdigest()
    if limiter.hit(item, scope, subject_hash):
        return
    reset_time = limiter.get_window_stats(item, scope, subject_hash).reset_time
    retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
    raise ApiError(
        ErrorCode.RATE_LIMITED,
        f"rate limit of {limit} exceeded for scope={scope}",
        headers={"Retry-After": str(retry_after_seconds)},
    )
