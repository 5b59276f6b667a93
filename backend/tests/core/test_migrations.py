"""Each test migrates a database of its own."""

import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from skyfolio.app import create_app
from skyfolio.core.database import Base, db
from tests.support.actions import add_vote
from tests.support.factories import (
    create_daily_feature,
    create_formation_type,
    create_member,
    create_reference_photo,
    create_spotting,
)
from tests.support.services import create_temporary_database

# Alembic's comparison ignores check constraints and the conditions of partial indexes.
SELECT_DEFINITIONS = text("""
    SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace
    UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
""")


@pytest.fixture(autouse=True)
def upgraded_database(base_settings):
    with create_temporary_database() as database_url:
        app = create_app(base_settings.model_copy(update={"database_url": database_url}))
        with app.app_context():
            flask_migrate.upgrade()
            yield


def get_definitions():
    with db.engine.connect() as connection:
        return set(connection.scalars(SELECT_DEFINITIONS))


def test_models_and_migrations_have_same_columns():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_models_and_migrations_have_same_constraints_and_indexes():
    migrated_definitions = get_definitions()

    flask_migrate.downgrade(revision="base")
    Base.metadata.create_all(db.engine)

    assert get_definitions() == migrated_definitions


def test_database_with_data_downgrades_and_upgrades_again():
    create_formation_type("cumulus")
    spotting = create_spotting(create_member())
    create_reference_photo(spotting)
    create_daily_feature(spotting)
    add_vote(spotting)
    db.session.close()
    definitions = get_definitions()

    flask_migrate.downgrade(revision="base")
    assert inspect(db.engine).get_table_names() == ["alembic_version"]
    flask_migrate.upgrade()

    assert get_definitions() == definitions
