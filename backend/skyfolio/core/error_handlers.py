"""Converts every exception to the one error shape, `ErrorResponse`."""

import logging

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from redis import RedisError
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.core.schemas import Schema

logger = logging.getLogger(__name__)

UNAVAILABLE_SERVICE_ERRORS = (exc.OperationalError, exc.TimeoutError, RedisError)
ERROR_CODE_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    500: ErrorCode.INTERNAL_ERROR,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: dict[str, str] | None = None


def handle_api_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    response = jsonify(body.model_dump(exclude_none=True))
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def handle_validation_error(error: HTTPError) -> Response:
    """Flatten APIFlask's `{location: {field: [message]}}` to `{field: message}`."""
    fields = {
        name: messages[0]
        for messages_by_field in error.detail.values()
        for name, messages in messages_by_field.items()
    }
    return handle_api_error(
        ApiError(ErrorCode.VALIDATION_ERROR, f"invalid fields: {', '.join(fields)}", fields)
    )


def handle_http_exception(error: HTTPException) -> Response:
    code = ERROR_CODE_BY_STATUS.get(error.code or 500, ErrorCode.VALIDATION_ERROR)
    response = handle_api_error(ApiError(code, error.description or error.name))
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def handle_unavailable_service(error: Exception) -> Response:
    logger.error("backing service is unavailable", exc_info=error)
    return handle_api_error(
        ApiError(ErrorCode.SERVICE_UNAVAILABLE, "a backing service is unavailable; retry later")
    )


def init_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPError, handle_validation_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    for error_class in UNAVAILABLE_SERVICE_ERRORS:
        app.register_error_handler(error_class, handle_unavailable_service)
