from flask import Response, make_response, render_template

from skyfolio.settings import get_settings

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; form-action 'self';"
    " base-uri 'none'; frame-ancestors 'none'"
)


def render_page(template_name: str, **context: object) -> Response:
    """Render `pages/<template_name>.html` with a policy that allows no script."""
    context["support_email"] = get_settings().support_email
    response = make_response(render_template(f"pages/{template_name}.html", **context))
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response
