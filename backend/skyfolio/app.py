"""The application factory."""

from apiflask import APIFlask

import skyfolio.models  # noqa: F401
from skyfolio.admin import routes as admin_routes
from skyfolio.admin.commands import curator_commands
from skyfolio.auth import routes as auth_routes
from skyfolio.auth.sessions import init_sessions
from skyfolio.auth.sockets import init_sockets
from skyfolio.core import health
from skyfolio.core.database import init_database
from skyfolio.core.error_handlers import init_error_handlers
from skyfolio.core.jobs import init_celery
from skyfolio.core.mail import init_mail
from skyfolio.core.openapi import init_openapi
from skyfolio.core.rate_limits import init_rate_limits
from skyfolio.core.redis import init_redis
from skyfolio.core.request_logging import init_request_logging
from skyfolio.core.schemas import StrictJSONProvider
from skyfolio.core.security import init_security
from skyfolio.daily import routes as daily_routes
from skyfolio.deletion import page as deletion_page
from skyfolio.deletion import routes as deletion_routes
from skyfolio.exports import routes as export_routes
from skyfolio.guide import routes as guide_routes
from skyfolio.guide.commands import guide_commands
from skyfolio.media import routes as media_routes
from skyfolio.media.storage import init_media_storage
from skyfolio.membership import routes as membership_routes
from skyfolio.moderation import routes as moderation_routes
from skyfolio.outcomes import routes as outcome_routes
from skyfolio.pages import routes as page_routes
from skyfolio.profiles import routes as profile_routes
from skyfolio.settings import Settings
from skyfolio.social import routes as social_routes
from skyfolio.social.providers import init_providers
from skyfolio.spottings import routes as spotting_routes
from skyfolio.votes import routes as vote_routes

BLUEPRINTS = [
    health.blueprint,
    auth_routes.blueprint,
    profile_routes.blueprint,
    spotting_routes.blueprint,
    media_routes.blueprint,
    vote_routes.blueprint,
    outcome_routes.blueprint,
    moderation_routes.blueprint,
    guide_routes.blueprint,
    social_routes.blueprint,
    membership_routes.blueprint,
    daily_routes.blueprint,
    export_routes.blueprint,
    deletion_routes.blueprint,
    deletion_page.blueprint,
    page_routes.blueprint,
    admin_routes.blueprint,
]


def create_app(settings: Settings | None = None) -> APIFlask:
    """Create the application from `settings`, or from the environment. Opens no connection."""
    settings = settings or Settings()
    app = APIFlask("skyfolio", title="Skyfolio API", version="1.0.0", enable_openapi=False)
    app.json = StrictJSONProvider(app)
    app.extensions["settings"] = settings

    init_request_logging(app)
    init_security(app, settings)
    init_error_handlers(app)
    init_openapi(app)
    init_database(app, settings)
    init_redis(app, settings)
    init_rate_limits(app, settings)
    init_celery(app, settings)
    init_mail(app, settings)
    init_media_storage(app, settings)
    init_sessions(app, settings)
    init_sockets(app, settings)
    init_providers(app, settings)

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.cli.add_command(guide_commands)
    app.cli.add_command(curator_commands)
    return app
