"""Each run has its own database, Redis key prefix and media directory; each test starts empty."""

import shutil
from pathlib import Path

import flask_migrate
import hypothesis
import pytest
from sqlalchemy import text

from skyfolio.app import create_app
from skyfolio.core.database import Base, db
from skyfolio.core.mail import mail
from skyfolio.settings import Settings
from tests.support.client import IsolatedClient
from tests.support.factories import create_auth_headers, create_formation_type, create_profile
from tests.support.services import (
    REDIS_URL,
    create_temporary_database,
    create_unique_name,
    delete_redis_keys,
)

hypothesis.settings.register_profile(
    "deterministic",
    derandomize=True,
    deadline=None,
    database=None,
    max_examples=50,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.load_profile("deterministic")

RARITY_BY_TYPE_ID = {
    "cumulus": "common",
    "stratus": "common",
    "lenticularis": "uncommon",
    "fluctus": "rare",
}


@pytest.fixture(scope="session")
def base_settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        settings = Settings(
            skyfolio_env="development",
            public_url="http://localhost",
            database_url=database_url,
            redis_url=REDIS_URL,
            redis_key_prefix=create_unique_name(),
            media_url=str(tmp_path_factory.mktemp("media")),
        )
        yield settings
        delete_redis_keys(settings.redis_key_prefix)


@pytest.fixture(scope="session")
def migrated_app(base_settings):
    app = create_app(base_settings)
    app.test_client_class = IsolatedClient
    app.extensions["mail"].suppress = True
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(migrated_app, base_settings):
    """The application, with a context pushed, four formation types and no other data.

    Tasks run inline, and mail is recorded instead of sent.
    """
    migrated_app.extensions["settings"] = base_settings.model_copy(deep=True)
    # A test that created a second application has made that one's Celery instance current.
    migrated_app.extensions["celery"].set_current()
    migrated_app.extensions["celery"].set_default()
    delete_redis_keys(base_settings.redis_key_prefix)
    shutil.rmtree(base_settings.media_url)
    Path(base_settings.media_url).mkdir()
    with migrated_app.app_context():
        tables = reversed(Base.metadata.sorted_tables)
        db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        for type_id, rarity in RARITY_BY_TYPE_ID.items():
            create_formation_type(type_id, rarity=rarity)
        yield migrated_app


@pytest.fixture
def settings(app):
    """This test's copy of the settings. Assign to a field to change it."""
    return app.extensions["settings"]


@pytest.fixture
def client(app):
    """A guest's client."""
    return app.test_client()


@pytest.fixture
def create_client(app):
    """A function that returns a client signed in as the given profile."""

    def create_signed_in_client(profile):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = create_auth_headers(profile)["Authorization"]
        return client

    return create_signed_in_client


@pytest.fixture
def profile(app):
    return create_profile()


@pytest.fixture
def profile_client(create_client, profile):
    """A client signed in as `profile`."""
    return create_client(profile)


@pytest.fixture
def outbox(app):
    with mail.record_messages() as messages:
        yield messages
