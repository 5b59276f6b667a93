"""Curators' sessions, and the checks that run before every console request."""

from datetime import timedelta
from typing import cast

from flask import abort, flash, g, redirect, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError, validate_csrf
from sqlalchemy import delete, select
from wtforms import ValidationError

from skyfolio.admin.models import Curator, CuratorSession
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db

SESSION_LIFETIME = timedelta(days=7)
SESSION_ID_KEY = "curator_session_id"
RETURN_PATH_KEY = "return_path"
STATIC_ENDPOINT = "admin.static"
PUBLIC_ENDPOINTS = {"admin.sign_in.request_code", "admin.sign_in.verify_code"}
# Applies only to curators. It exceeds the per-file limits, so that a form can report those.
MAX_CURATOR_REQUEST_BYTES = 64 * 1024 * 1024


def get_current_curator() -> Curator:
    return cast(Curator, g.curator)


def find_session_curator() -> Curator | None:
    if SESSION_ID_KEY not in session:
        return None
    return db.session.scalar(
        select(Curator)
        .join(CuratorSession)
        .where(
            CuratorSession.id == session[SESSION_ID_KEY],
            CuratorSession.expires_at > get_current_time(),
        )
    )


def start_curator_session(curator: Curator) -> None:
    """Replace the cookie's contents, and so its CSRF token. Commits the database session."""
    now = get_current_time()
    curator_session = CuratorSession(curator_id=curator.id, expires_at=now + SESSION_LIFETIME)
    db.session.execute(delete(CuratorSession).where(CuratorSession.expires_at <= now))
    db.session.add(curator_session)
    db.session.commit()
    session.clear()
    session[SESSION_ID_KEY] = curator_session.id


def end_curator_session() -> None:
    db.session.execute(delete(CuratorSession).filter_by(id=session[SESSION_ID_KEY]))
    db.session.commit()
    session.clear()


def authorize_request() -> ResponseReturnValue | None:
    """Require a curator, except for `PUBLIC_ENDPOINTS`, and a CSRF token with every POST."""
    if request.endpoint == STATIC_ENDPOINT:
        return None
    g.curator = find_session_curator()
    if g.curator:
        request.max_content_length = MAX_CURATOR_REQUEST_BYTES
    elif request.endpoint not in PUBLIC_ENDPOINTS:
        return redirect_to_sign_in()
    if request.method == "POST":
        require_csrf_token()
    reject_nul_characters()
    return None


def redirect_to_sign_in() -> ResponseReturnValue:
    if session.pop(SESSION_ID_KEY, None):
        flash("Your session has ended. Sign in again to carry on.", "warning")
    if request.method == "GET":
        session[RETURN_PATH_KEY] = request.full_path.removesuffix("?")
    return redirect(url_for("admin.sign_in.request_code"))


def require_csrf_token() -> None:
    try:
        # The default limit of one hour would reject a long edit.
        validate_csrf(request.form.get("csrf_token"), time_limit=SESSION_LIFETIME.total_seconds())
    except ValidationError as error:
        raise CSRFError(str(error)) from error


def reject_nul_characters() -> None:
    """PostgreSQL can neither store nor compare text that contains U+0000."""
    if any("\0" in text for text in (request.path, *request.values.values())):
        abort(400)
