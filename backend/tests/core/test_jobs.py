import pytest

from skyfolio.core.jobs import SCHEDULE_BY_TASK_NAME


@pytest.mark.parametrize("task_name", SCHEDULE_BY_TASK_NAME)
def test_scheduled_task_is_registered_and_runs_with_no_work(app, task_name):
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()

    assert celery.tasks[task_name].apply().successful()
