import json
import uuid
from urllib.parse import urlsplit

import pytest

from skyfolio.core.errors import ApiError
from skyfolio.media.storage import create_media_key, open_media_file
from tests.support.factories import create_profile
from tests.support.images import create_image, open_image
from tests.support.live_client import LiveClient
from tests.support.processes import wait_until


def download_image(client, url):
    parts = urlsplit(url)
    return open_image(client.request("GET", f"{parts.path}?{parts.query}").content)


@pytest.fixture
def owner(cluster):
    return LiveClient(cluster.apis[0])


@pytest.fixture
def feed_item(cluster, owner):
    """A spotting that was uploaded to the first instance, once the worker has resized it."""
    spotting_id, viewer = uuid.uuid4(), LiveClient(cluster.apis[1])
    owner.put_spotting(spotting_id, lat=53.359, lon=-6.258)
    owner.post_media(spotting_id, create_image((2560, 1920)))

    def find_resized_item():
        [item] = viewer.request("GET", "/feed").json()["items"]
        return item["displayUrl"] != item["thumbUrl"] and item

    return wait_until(find_resized_item)


def test_second_instance_serves_upload_and_rendition(cluster, feed_item):
    viewer = LiveClient(cluster.apis[1])

    assert download_image(viewer, feed_item["imageUrl"]).size == (2560, 1920)
    assert download_image(viewer, feed_item["displayUrl"]).size == (1280, 960)


def test_second_instance_deletes_files_from_store(cluster, owner, feed_item):
    LiveClient(cluster.apis[1], owner.profile).delete_spotting(feed_item["id"])

    assert [key for key in cluster.list_object_keys() if feed_item["id"] in key] == []


def test_store_streams_file_larger_than_one_block(cluster):
    key, chunk = create_media_key("exports", uuid.uuid4(), "archive.zip"), bytes(range(256)) * 4096
    with open_media_file(key, "wb") as file:
        for _ in range(11):
            file.write(chunk)

    with open_media_file(key, "rb") as file:
        assert list(iter(lambda: file.read(len(chunk)), b"")) == [chunk] * 11


def test_store_reports_missing_file(cluster):
    with pytest.raises(ApiError, match="does not exist"):
        open_media_file("exports/missing/archive.zip", "rb")


def test_instances_share_rate_limits(cluster):
    profile, body = create_profile(), {"subject": "photo", "reason": "spam"}
    clients = [LiveClient(server, profile) for server in cluster.apis]
    path = f"/spottings/{uuid.uuid4()}/reports"
    for _ in range(20):
        clients[0].request("POST", path, json=body)

    assert clients[1].request("POST", path, json=body).status_code == 429


def test_log_has_request_ids_and_no_secrets(cluster, owner, feed_item):
    download_image(owner, feed_item["thumbUrl"])
    request_id = owner.request("GET", "/me").headers["X-Request-ID"]

    log = cluster.apis[0].read_log()

    [entry] = [json.loads(line) for line in log.splitlines() if request_id in line]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/me", 200)
    for secret in (owner.token, owner.profile.email, "signature=", "-6.258"):
        assert secret not in log
