"""Authenticated Socket.IO connections, shared between processes through Redis.

Each socket joins a room named after its session. Events go only to the rooms of sessions that
still exist, so a revoked session receives nothing even if closing its socket failed.
"""

import logging
import uuid
from collections.abc import Iterable
from contextlib import suppress

from flask import Flask, current_app, request
from flask import session as socket_state
from flask_socketio import SocketIO, join_room
from gevent import monkey
from redis import RedisError
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from skyfolio.auth.models import AuthSession
from skyfolio.auth.sessions import authenticate_token
from skyfolio.core.database import db
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.core.redis import REDIS_TIMEOUT_OPTIONS, build_redis_key, get_redis
from skyfolio.core.schemas import Schema
from skyfolio.settings import Settings

logger = logging.getLogger(__name__)

MAX_MESSAGE_BYTES = 4096
# Bounds the life of socket ids that a crashed process could not remove.
SOCKET_REGISTRY_TTL_SECONDS = 7 * 24 * 60 * 60


def init_sockets(app: Flask, settings: Settings) -> None:
    channel = f"{settings.redis_key_prefix}:socketio"
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="gevent" if monkey.is_module_patched("socket") else "threading",
        client_manager=RedisManager(
            settings.redis_url, channel=channel, redis_options={"socket_timeout": None}
        ),
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # Sockets authenticate with a token and never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)
    # Unlike the subscriber above, which waits indefinitely, a publisher needs timeouts.
    app.extensions["socket_publisher"] = RedisManager(
        settings.redis_url, channel=channel, write_only=True, redis_options=REDIS_TIMEOUT_OPTIONS
    )


def build_registry_key(session_id: uuid.UUID) -> str:
    return build_redis_key(f"sockets:{session_id}")


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


def handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session_id = authenticate_token(str(token)).session_id
        registry_key = build_registry_key(session_id)
        get_redis().sadd(registry_key, get_socket_id())
        get_redis().expire(registry_key, SOCKET_REGISTRY_TTL_SECONDS)
    except ApiError as error:
        raise SocketRefusedError(error.code) from error
    except (SQLAlchemyError, RedisError) as error:
        raise SocketRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error
    socket_state["registry_key"] = registry_key
    join_room(str(session_id))


def handle_disconnect(reason: str | None = None) -> None:
    with suppress(RedisError):
        get_redis().srem(socket_state["registry_key"], get_socket_id())


def emit_to_profile(profile_id: uuid.UUID, event: str, payload: Schema) -> None:
    session_ids = db.session.scalars(select(AuthSession.id).filter_by(profile_id=profile_id))
    if rooms := [str(session_id) for session_id in session_ids]:
        publisher = current_app.extensions["socket_publisher"]
        publisher.emit(event, payload.model_dump(mode="json"), namespace="/", room=rooms)


def close_sockets(session_ids: Iterable[uuid.UUID]) -> None:
    """Disconnect the sockets of revoked sessions, on whichever instance holds them."""
    server = current_app.extensions["socketio"].server
    try:
        for session_id in session_ids:
            for socket_id in get_redis().sscan_iter(build_registry_key(session_id)):
                server.disconnect(socket_id.decode(), namespace="/")
    except RedisError:
        logger.warning("sockets of revoked sessions were not closed: Redis is unreachable")
