"""The Celery application. Tasks are idempotent, and periodic sweeps recover lost messages."""

import logging
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask
from kombu.exceptions import OperationalError

from skyfolio.core.redis import REDIS_TIMEOUT_OPTIONS
from skyfolio.settings import Settings

logger = logging.getLogger(__name__)

TASK_MODULES = [
    "skyfolio.auth.tasks",
    "skyfolio.daily.tasks",
    "skyfolio.deletion.tasks",
    "skyfolio.exports.tasks",
    "skyfolio.media.tasks",
    "skyfolio.social.tasks",
    "skyfolio.spottings.tasks",
    "skyfolio.votes.tasks",
]

SCHEDULE_BY_TASK_NAME: dict[str, timedelta | crontab] = {
    "skyfolio.auth.tasks.delete_expired_credentials": crontab(minute=10),
    "skyfolio.daily.tasks.select_daily_features": crontab(minute=30),
    "skyfolio.deletion.tasks.purge_deleted_profiles": crontab(hour=3, minute=40),
    "skyfolio.exports.tasks.sweep_exports": timedelta(minutes=5),
    "skyfolio.media.tasks.delete_unreferenced_media": timedelta(minutes=5),
    "skyfolio.social.tasks.revoke_provider_tokens": crontab(minute=50),
    "skyfolio.spottings.tasks.create_missed_renditions": timedelta(minutes=5),
    "skyfolio.spottings.tasks.expire_uploads": crontab(minute=20),
    "skyfolio.votes.tasks.decide_missed_spottings": timedelta(seconds=30),
}


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "max_retries": 0,
            # With emulated acknowledgements, Kombu 5.7.0 crashes the worker when Redis disconnects
            # during a task. The sweeps recover the messages of a worker that died.
            "ack_emulation": False,
            **REDIS_TIMEOUT_OPTIONS,
        },
        broker_connection_max_retries=None,
        task_publish_retry_policy={"max_retries": 1},
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        beat_schedule={
            name: {"task": name, "schedule": schedule}
            for name, schedule in SCHEDULE_BY_TASK_NAME.items()
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_task(task: "Task[..., Any]", *args: str) -> None:
    """Enqueue `task` after a commit. A broker failure is logged and left to the task's sweep."""
    try:
        task.delay(*args)
    except OperationalError:
        logger.warning("task=%s was not enqueued: the broker is unreachable", task.name)
