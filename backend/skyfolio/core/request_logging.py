"""JSON logs with request ids. Query strings, headers and bodies are never logged."""

import logging
import re
import time
import uuid

from flask import Flask, Response, g, has_request_context, request
from pythonjsonlogger.json import JsonFormatter

logger = logging.getLogger("skyfolio.requests")

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{1,64}", re.ASCII)


def add_request_id(record: logging.LogRecord) -> bool:
    if has_request_context() and "request_id" in g:
        record.request_id = g.request_id
    return True


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    handler.setFormatter(
        JsonFormatter(
            ["levelname", "name", "message"], rename_fields={"levelname": "level"}, timestamp=True
        )
    )
    # Libraries stay at WARNING, because their debug output includes credentials and payloads.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("skyfolio").setLevel(level)


def start_request() -> None:
    request_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else uuid.uuid4().hex
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    logger.info(
        "request completed",
        extra={
            "method": request.method,
            # The rule instead of the path, whose segments can be download tokens.
            "route": request.url_rule.rule if request.url_rule else None,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
        },
    )
    return response


def init_request_logging(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_response)
