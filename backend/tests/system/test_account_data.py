import io
from urllib.parse import urlsplit
from zipfile import ZipFile

from skyfolio.exports.links import create_download_url
from skyfolio.exports.service import create_export, store_archive
from tests.support.factories import JPEG, create_profile, create_spotting
from tests.support.live_client import LiveClient
from tests.support.processes import wait_until


def test_export_is_streamed_from_store(cluster):
    profile = create_profile()
    create_spotting(profile)
    export = create_export(profile.id)
    store_archive(export)
    path = urlsplit(create_download_url(export.id)).path

    archive = ZipFile(io.BytesIO(LiveClient(cluster.apis[0]).request("GET", path).content))

    assert [archive.read(name) for name in archive.namelist() if name.endswith(".jpg")] == [JPEG]


def test_worker_purges_files_from_store(cluster):
    owner = LiveClient(cluster.apis[0])
    media_keys = set(create_spotting(owner.profile).media_keys)
    assert media_keys <= set(cluster.list_object_keys())
    owner.request("POST", "/me/deletion")

    cluster.app.extensions["celery"].send_task("skyfolio.deletion.tasks.purge_deleted_profiles")

    assert wait_until(lambda: media_keys.isdisjoint(cluster.list_object_keys()))
