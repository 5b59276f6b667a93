"""The entry point of the Celery worker and of Celery beat."""

import logging

from celery import Celery, signals

from skyfolio.app import create_app
from skyfolio.core.request_logging import configure_logging
from skyfolio.settings import Settings

settings = Settings()
celery: Celery = create_app(settings).extensions["celery"]


@signals.setup_logging.connect
def configure_celery_logging(**_: object) -> None:
    configure_logging(settings.log_level)
    logging.getLogger("celery.apps").setLevel(settings.log_level)
