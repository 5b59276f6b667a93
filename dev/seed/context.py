import sys

from flask.ctx import AppContext

from skyfolio.app import create_app
from skyfolio.settings import Settings


def open_app_context() -> AppContext:
    """Return a context in which tasks run inline. Exits outside development."""
    settings = Settings()
    if not settings.is_development:
        sys.exit(f"sample data requires SKYFOLIO_ENV=development, not {settings.skyfolio_env}")
    app = create_app(settings)
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    return app.app_context()
