"""Security headers, cookie flags, the request size limit and proxy trust."""

from flask import Flask, Response
from werkzeug.middleware.proxy_fix import ProxyFix

from skyfolio.settings import Settings

# A route that accepts files raises `request.max_content_length` before it reads the body.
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
