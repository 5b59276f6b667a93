"""Session tokens: JWTs that are valid only while their `AuthSession` row exists."""

import uuid
from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple

from flask import Flask
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, delete, select

from skyfolio.auth.models import AuthSession
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.profiles.models import IS_PROFILE_ACTIVE, Profile
from skyfolio.settings import Settings

SESSION_LIFETIME = timedelta(days=180)

# Built once, because every authenticated request runs it.
SELECT_CALLER = (
    select(AuthSession.id, AuthSession.profile_id, Profile.rules_accepted_at.is_not(None))
    .join(Profile)
    .where(
        AuthSession.id == bindparam("session_id"),
        Profile.auth_subject == bindparam("auth_subject"),
        IS_PROFILE_ACTIVE,
    )
)


class Caller(NamedTuple):
    session_id: uuid.UUID
    profile_id: uuid.UUID
    has_complete_profile: bool


def init_sessions(app: Flask, settings: Settings) -> None:
    app.config["JWT_SECRET_KEY"] = settings.jwt_secret_key
    app.config["JWT_ACCESS_TOKEN_EXPIRES"] = SESSION_LIFETIME
    # Tolerates clock skew between the instance that issues a token and the one that checks it.
    app.config["JWT_DECODE_LEEWAY"] = 60
    JWTManager(app)


def create_session_token(profile: Profile) -> str:
    """Add a session to the current transaction and return its token."""
    session_id = uuid.uuid4()
    expires_at = get_current_time() + SESSION_LIFETIME
    db.session.add(AuthSession(id=session_id, profile_id=profile.id, expires_at=expires_at))
    claims = {"jti": str(session_id)}
    return str(create_access_token(profile.auth_subject, additional_claims=claims))


def authenticate_token(token: str) -> Caller:
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException) as error:
        raise create_unauthorized_error("token is malformed or expired") from error
    parameters = {"session_id": uuid.UUID(claims["jti"]), "auth_subject": claims["sub"]}
    row = db.session.execute(SELECT_CALLER, parameters).first()
    if row is None:
        raise create_unauthorized_error("token is revoked")
    return Caller(*row)


def create_unauthorized_error(message: str) -> ApiError:
    return ApiError(ErrorCode.UNAUTHORIZED, message, headers={"WWW-Authenticate": "Bearer"})


def revoke_session(session_id: uuid.UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def revoke_all_sessions(profile_id: uuid.UUID) -> Sequence[uuid.UUID]:
    """Revoke in the current transaction. Pass the result to `close_sockets` after the commit."""
    return db.session.scalars(
        delete(AuthSession).where(AuthSession.profile_id == profile_id).returning(AuthSession.id)
    ).all()
