import json

import pytest

from skyfolio.app import create_app
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.guide.commands import export_snapshot
from skyfolio.guide.models import FormationType
from tests.support.factories import count_rows, create_formation_type


@pytest.fixture
def run_command(app):
    def invoke_command(*arguments):
        db.session.commit()
        result = app.test_cli_runner().invoke(args=["guide", *arguments], catch_exceptions=False)
        db.session.expire_all()
        return result.output

    return invoke_command


def test_load_stores_all_58_types(run_command):
    run_command("load")

    assert count_rows(FormationType) == 58


def test_second_load_changes_nothing(run_command):
    run_command("load")

    assert run_command("load") == "Created 0 types and updated 0.\n"


def test_load_updates_an_unedited_type_and_increments_its_version(run_command):
    run_command("load")

    cumulus = db.session.get(FormationType, "cumulus")
    assert (cumulus.everyday_names[0], cumulus.version) == ("Fair-weather cloud", 2)


def test_load_keeps_a_curator_edit(run_command):
    cumulus = db.session.get(FormationType, "cumulus")
    cumulus.body_text, cumulus.curator_edited_at = "Edited text.", get_current_time()

    output = run_command("load")

    assert cumulus.body_text == "Edited text."
    assert "Kept curators' edits of: cumulus" in output


def test_load_keeps_a_type_that_has_no_file(run_command):
    create_formation_type("cauda")

    run_command("load")

    assert count_rows(FormationType, id="cauda") == 1


def test_snapshot_equals_the_response_after_a_load(run_command, client):
    run_command("load")

    assert json.loads(run_command("export-snapshot", "-")) == client.get("/guide").json


def test_snapshot_needs_no_database(base_settings):
    database_url = f"{base_settings.database_url}_missing"
    app = create_app(base_settings.model_copy(update={"database_url": database_url}))

    result = app.test_cli_runner().invoke(export_snapshot, ["-"])

    assert len(json.loads(result.output)["types"]) == 58


def test_load_updates_the_fields_that_curators_cannot_edit(run_command):
    cumulus = db.session.get(FormationType, "cumulus")
    cumulus.curator_edited_at = get_current_time()

    run_command("load")

    assert cumulus.everyday_names[0] == "Fair-weather cloud"
