"""Error pages. They read nothing from the database, which may be what failed."""

import logging

from flask import Blueprint, render_template
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError
from werkzeug.exceptions import HTTPException

from skyfolio.core.error_handlers import UNAVAILABLE_SERVICE_ERRORS
from skyfolio.core.errors import ApiError

logger = logging.getLogger(__name__)

TEXT_BY_STATUS = {
    400: ("That didn’t work", "The address or the form wasn’t valid. Nothing was changed."),
    404: ("Nothing here", "The link may be wrong, or the item may have been deleted."),
    413: ("That file is too large", "Nothing was changed. Go back and choose a smaller file."),
    503: ("Skyfolio is unavailable", "Wait a minute, then reload this page to try again."),
}
DEFAULT_TEXT = ("Something went wrong", "Go back and try again.")
CSRF_TEXT = ("This form has expired", "Go back, copy what you typed, and reload the page.")


def render_error(status: int, text: tuple[str, str] | None = None) -> ResponseReturnValue:
    title, message = text or TEXT_BY_STATUS.get(status, DEFAULT_TEXT)
    return render_template("admin/error.html", title=title, message=message), status


def handle_unavailable_service(error: Exception) -> ResponseReturnValue:
    logger.error("backing service is unavailable", exc_info=error)
    return render_error(503)


def register_error_handlers(blueprint: Blueprint) -> None:
    blueprint.register_error_handler(CSRFError, lambda _: render_error(400, CSRF_TEXT))
    blueprint.register_error_handler(HTTPException, lambda error: render_error(error.code))
    blueprint.register_error_handler(ApiError, lambda error: render_error(error.status_code))
    for error_class in UNAVAILABLE_SERVICE_ERRORS:
        blueprint.register_error_handler(error_class, handle_unavailable_service)
