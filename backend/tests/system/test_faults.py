"""Kills each process in turn. PostgreSQL and Redis are instances that this module starts."""

import tempfile
import uuid
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import flask_migrate
import pytest
import requests
import time_machine
from sqlalchemy import text

from skyfolio.app import create_app
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.media.service import delete_due_media_files
from skyfolio.spottings.models import Spotting
from skyfolio.spottings.service import lock_spotting
from skyfolio.votes.tasks import decide_and_notify, decide_missed_spottings
from tests.support import invariants, processes
from tests.support.factories import count_rows, create_formation_type, create_spotting
from tests.support.live_client import LiveClient
from tests.support.processes import run_servers, wait_until

OWNER_COUNT = 3
SPOTTINGS_PER_OWNER = 3


@pytest.fixture(scope="module")
def stack(base_settings, tmp_path_factory):
    with tempfile.TemporaryDirectory() as data_directory:
        postgres = processes.create_postgres_server(data_directory)
        redis = processes.create_redis_server()
        settings = base_settings.model_copy(
            update={
                "database_url": postgres.url,
                "redis_url": redis.url,
                "media_url": str(tmp_path_factory.mktemp("fault_media")),
                "rate_limit_uploads": "100000/hour",
                "rate_limit_votes": "100000/hour",
                "rate_limit_reports": "1/hour",
            }
        )
        api = processes.create_api_server(settings)
        worker = processes.create_worker_server(settings)
        with run_servers(postgres, redis, api, worker), create_app(settings).app_context():
            flask_migrate.upgrade()
            create_formation_type("cumulus")
            yield {"postgres": postgres, "redis": redis, "api": api, "worker": worker}
            db.session.close()


class Workload:
    """Uploads spottings and gives each five votes, retrying every request as the app does."""

    def __init__(self, api):
        self.owners = [LiveClient(api) for _ in range(OWNER_COUNT)]
        self.voters = [LiveClient(api) for _ in range(5)]
        self.acknowledged_count = 0
        self.failure_counts = Counter()

    def send_until_acknowledged(self, send_request, spotting_id):
        def attempt_request():
            try:
                response = send_request(spotting_id)
            except requests.RequestException:
                self.failure_counts["connection_error"] += 1
                return False
            # A duplicate is a vote that was committed, but whose response was lost.
            if response.ok or response.json()["code"] == "duplicate_vote":
                return True
            self.failure_counts[response.json()["code"]] += 1
            return False

        wait_until(attempt_request)
        self.acknowledged_count += 1

    def run_owner(self, owner):
        for _ in range(SPOTTINGS_PER_OWNER):
            spotting_id = uuid.uuid4()
            votes = [voter.post_vote for voter in self.voters]
            for send_request in [owner.put_spotting, owner.post_media, *votes]:
                self.send_until_acknowledged(send_request, spotting_id)


def run_periodic_sweeps():
    """Do what beat would, without waiting for its schedule."""
    decide_missed_spottings.delay()
    wait_until(lambda: count_rows(Spotting, state="awaiting_votes") == 0)
    with time_machine.travel(get_current_time() + timedelta(hours=2)):
        delete_due_media_files()
    db.session.expire_all()


@pytest.mark.parametrize(
    ("server_name", "allowed_failures"),
    [
        ("api", {"connection_error"}),
        ("worker", set()),
        ("redis", set()),
        ("postgres", {"service_unavailable"}),
    ],
)
def test_kill_during_uploads_and_votes_loses_nothing(stack, server_name, allowed_failures):
    workload = Workload(stack["api"])
    db.session.close()
    db.engine.dispose()

    with ThreadPoolExecutor(OWNER_COUNT) as executor:
        results = executor.map(workload.run_owner, workload.owners)
        wait_until(lambda: workload.acknowledged_count >= OWNER_COUNT)
        stack[server_name].restart()
        list(results)
    run_periodic_sweeps()

    assert workload.failure_counts.keys() <= allowed_failures
    owner_stars = [owner.request("GET", "/me").json()["stars"] for owner in workload.owners]
    assert owner_stars == [SPOTTINGS_PER_OWNER + 1] * OWNER_COUNT
    invariants.assert_stars_equal_awards()
    invariants.assert_tallies_equal_votes()
    invariants.assert_files_equal_references()


@pytest.fixture
def stopped_redis(stack):
    stack["redis"].kill()
    yield
    stack["redis"].restart()


def test_decision_is_made_when_broker_was_down_at_fifth_vote(stack, stopped_redis):
    spotting = create_spotting()
    statuses = [LiveClient(stack["api"]).post_vote(spotting.id).status_code for _ in range(5)]

    stack["redis"].restart()
    run_periodic_sweeps()

    assert statuses == [201] * 5
    assert spotting.state == "confirmed"


def test_worker_survives_losing_the_broker_during_a_task(stack):
    locked_spotting = create_spotting()
    lock_spotting(locked_spotting.id)
    decide_and_notify.delay(str(locked_spotting.id))
    wait_until(lambda: db.session.scalar(text("SELECT count(*) FROM pg_locks WHERE NOT granted")))
    log_offset = len(stack["worker"].read_log())

    stack["redis"].kill()
    wait_until(lambda: "Cannot connect to redis" in stack["worker"].read_log()[log_offset:])
    stack["redis"].restart()
    db.session.commit()
    for _ in range(5):
        LiveClient(stack["api"]).post_vote(locked_spotting.id)
    run_periodic_sweeps()

    assert locked_spotting.state == "confirmed"


def test_sign_in_is_refused_while_rate_limits_are_unavailable(stack, stopped_redis):
    body = {"email": "ada@example.com", "code": "000000"}

    response = LiveClient(stack["api"]).request("POST", "/auth/code/verify", json=body)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_instance_without_redis_is_alive_but_not_ready(stack, stopped_redis):
    client = LiveClient(stack["api"])

    assert client.request("GET", "/health").status_code == 200
    assert client.request("GET", "/ready").status_code == 503


def test_reports_stay_rate_limited_without_redis(stack, stopped_redis):
    client, body = LiveClient(stack["api"]), {"subject": "photo", "reason": "spam"}
    path = f"/spottings/{uuid.uuid4()}/reports"

    statuses = [client.request("POST", path, json=body).status_code for _ in range(2)]

    assert statuses == [404, 429]
