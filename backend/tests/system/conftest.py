"""Tests here run gunicorn and a Celery worker as separate processes."""

from types import SimpleNamespace

import pytest

from skyfolio.app import create_app
from skyfolio.core.database import db
from tests.support.processes import (
    create_api_server,
    create_s3_server,
    create_worker_server,
    run_servers,
)
from tests.support.services import delete_redis_keys

BUCKET_NAME = "skyfolio"


@pytest.fixture(scope="package")
def cluster_servers(migrated_app, base_settings):
    with run_servers(create_s3_server()) as [s3]:
        settings = base_settings.model_copy(
            update={
                "redis_key_prefix": f"{base_settings.redis_key_prefix}_cluster",
                "media_url": f"s3://{BUCKET_NAME}/media",
                "s3_endpoint_url": s3.url,
                "s3_access_key_id": "test",
                "s3_secret_access_key": "test",
            }
        )
        app = create_app(settings)
        s3_client = app.extensions["media_storage"].fs.client
        s3_client.create_bucket(Bucket=BUCKET_NAME)
        apis = [create_api_server(settings), create_api_server(settings)]
        worker = create_worker_server(settings)

        def list_object_keys():
            objects = s3_client.list_objects_v2(Bucket=BUCKET_NAME).get("Contents", [])
            return [item["Key"].removeprefix("media/") for item in objects]

        with run_servers(*apis, worker):
            yield SimpleNamespace(
                app=app, apis=apis, worker=worker, list_object_keys=list_object_keys
            )
        delete_redis_keys(settings.redis_key_prefix)


@pytest.fixture
def cluster(cluster_servers, app):
    """Two API instances and a worker that share PostgreSQL, Redis and an S3-compatible store."""
    db.session.commit()
    with cluster_servers.app.app_context():
        yield cluster_servers
