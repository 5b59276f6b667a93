"""The curator console: one blueprint for each page area, nested under `/admin`."""

from typing import NoReturn

from apiflask import APIBlueprint
from flask import Response, abort
from flask_wtf.csrf import generate_csrf

from skyfolio.admin import (
    activity,
    curators,
    formatting,
    guide_text,
    overview,
    reference_photos,
    sign_in,
)
from skyfolio.admin.daily import editor, schedule
from skyfolio.admin.errors import register_error_handlers
from skyfolio.admin.members import import_routes, list_routes
from skyfolio.admin.moderation import routes as moderation
from skyfolio.admin.moderation.queries import count_reported_spottings
from skyfolio.admin.sessions import authorize_request
from skyfolio.settings import get_settings

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; connect-src 'self';"
    " img-src 'self' blob: {public_url}/media/; form-action 'self'; base-uri 'none';"
    " frame-ancestors 'none'"
)
AREAS = [
    sign_in,
    overview,
    schedule,
    editor,
    reference_photos,
    guide_text,
    list_routes,
    import_routes,
    moderation,
    curators,
    activity,
]
TEMPLATE_FUNCTIONS = [
    count_reported_spottings,
    generate_csrf,
    formatting.create_image_url,
    formatting.format_age,
    formatting.format_count,
    formatting.format_date,
    formatting.format_time,
    formatting.get_country_name,
    formatting.render_markdown,
]

blueprint = APIBlueprint(
    "admin",
    __name__,
    url_prefix="/admin",
    template_folder="templates",
    static_folder="static",
    enable_openapi=False,
)
blueprint.before_request(authorize_request)
register_error_handlers(blueprint)
for area in AREAS:
    blueprint.register_blueprint(area.blueprint)
for function in TEMPLATE_FUNCTIONS:
    blueprint.add_app_template_global(function)


@blueprint.after_request
def add_content_security_policy(response: Response) -> Response:
    policy = CONTENT_SECURITY_POLICY.format(public_url=get_settings().public_url)
    response.headers["Content-Security-Policy"] = policy
    return response


@blueprint.get("/<path:path>")
def reject_unknown_path(path: str) -> NoReturn:
    """Without this route, the API's JSON error would answer."""
    abort(404)
