"""Security headers, cookie flags, the request size limit and proxy trust."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import Flask, Response, request
from werkzeug.middleware.proxy_fix import ProxyFix

from skyfolio.settings import Settings

P = ParamSpec("P")
R = TypeVar("R")

# A route that accepts files raises this with `limit_request_size`.
MAX_REQUEST_BYTES = 64 * 1024

# A view that serves HTML or cacheable content sets its own value, which is kept.
DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}
HTTPS_HEADERS = {"Strict-Transport-Security": "max-age=31536000"}


def init_security(app: Flask, settings: Settings) -> None:
    uses_https = settings.public_url.startswith("https://")
    headers = DEFAULT_HEADERS | HTTPS_HEADERS if uses_https else DEFAULT_HEADERS
    app.config.update(
        SECRET_KEY=settings.secret_key,
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        SESSION_COOKIE_SECURE=uses_https,
        SESSION_COOKIE_SAMESITE="Lax",
    )

    @app.after_request
    def add_default_headers(response: Response) -> Response:
        for name, value in headers.items():
            response.headers.setdefault(name, value)
        return response

    if proxy_count := settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
            app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
        )


def limit_request_size(max_bytes: int) -> Callable[[Callable[P, R]], Callable[P, R]]:
    """Replace `MAX_REQUEST_BYTES` for a view. Place it above any decorator that reads the body."""

    def decorate_view(view: Callable[P, R]) -> Callable[P, R]:
        @wraps(view)
        def limited_view(*args: P.args, **kwargs: P.kwargs) -> R:
            request.max_content_length = max_bytes
            return view(*args, **kwargs)

        return limited_view

    return decorate_view
