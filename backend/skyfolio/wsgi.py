"""The entry point of gunicorn."""

from skyfolio.app import create_app
from skyfolio.core.request_logging import configure_logging
from skyfolio.settings import Settings

settings = Settings()
configure_logging(settings.log_level)
app = create_app(settings)
