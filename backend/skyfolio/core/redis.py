"""The Redis client. Every key and channel starts with `REDIS_KEY_PREFIX`."""

from typing import cast

from flask import Flask, current_app
from redis import Redis

from skyfolio.settings import Settings, get_settings

REDIS_TIMEOUT_SECONDS = 2
REDIS_TIMEOUT_OPTIONS = {
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}


def init_redis(app: Flask, settings: Settings) -> None:
    app.extensions["redis"] = Redis.from_url(settings.redis_url, **REDIS_TIMEOUT_OPTIONS)


def get_redis() -> Redis:
    return cast(Redis, current_app.extensions["redis"])


def build_redis_key(name: str) -> str:
    return f"{get_settings().redis_key_prefix}:{name}"
