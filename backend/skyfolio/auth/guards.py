"""View decorators that authenticate a request. Place them directly below the route decorator."""

import uuid
from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar, cast

from apiflask.scaffold import APIScaffold
from flask import g, request

from skyfolio.auth.sessions import Caller, authenticate_token, create_unauthorized_error
from skyfolio.core.database import db
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.core.openapi import SECURITY_SCHEME_NAME
from skyfolio.profiles.models import Profile

P = ParamSpec("P")
R = TypeVar("R")


def require_session(view: Callable[P, R]) -> Callable[P, R]:
    """Admit any signed-in caller, including one who has not completed a profile."""

    @wraps(view)
    def authenticated_view(*args: P.args, **kwargs: P.kwargs) -> R:
        scheme, _, token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            raise create_unauthorized_error("the Authorization header has no bearer token")
        g.caller = authenticate_token(token)
        if request.method != "GET":
            # Returns the connection to the pool while a slow client sends the body.
            db.session.commit()
        return view(*args, **kwargs)

    return APIScaffold().doc(security=SECURITY_SCHEME_NAME)(authenticated_view)


def require_profile(view: Callable[P, R]) -> Callable[P, R]:
    """Admit a signed-in caller who has completed a profile."""

    @wraps(view)
    def guarded_view(*args: P.args, **kwargs: P.kwargs) -> R:
        if not get_caller().has_complete_profile:
            raise ApiError(ErrorCode.PROFILE_REQUIRED, "create the profile with PUT /me first")
        return view(*args, **kwargs)

    return require_session(guarded_view)


def get_caller() -> Caller:
    return cast(Caller, g.caller)


def get_current_profile_id() -> uuid.UUID:
    return get_caller().profile_id


def get_current_profile() -> Profile:
    return db.session.get_one(Profile, get_current_profile_id())
