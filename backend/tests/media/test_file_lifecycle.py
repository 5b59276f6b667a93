import errno
import uuid
from datetime import timedelta
from unittest.mock import Mock

import pytest
from fsspec.implementations.local import LocalFileSystem

from skyfolio.core.clock import get_current_time
from skyfolio.media.models import MediaDeletion
from skyfolio.media.service import (
    delete_released_media_files,
    release_media_files,
    stage_media_files,
)
from skyfolio.media.storage import create_media_key, write_media_file
from skyfolio.media.tasks import delete_unreferenced_media
from skyfolio.spottings.tasks import create_missed_renditions, create_rendition
from tests.support.actions import post_media, put_spotting, upload_spotting
from tests.support.client import get_error
from tests.support.factories import (
    JPEG,
    count_rows,
    create_profile,
    create_spotting,
    list_media_keys,
)
from tests.support.images import create_image, open_image
from tests.support.invariants import assert_files_equal_references

LARGE_JPEG = create_image((2560, 1920))


@pytest.fixture
def full_disk(monkeypatch):
    """Makes each thumbnail write fail halfway, after its image was written."""
    pipe_file = LocalFileSystem.pipe_file

    def pipe_until_full(file_system, path, value, **kwargs):
        is_thumb = path.endswith("thumb.jpg")
        pipe_file(file_system, path, value[:100] if is_thumb else value, **kwargs)
        if is_thumb:
            raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(LocalFileSystem, "pipe_file", pipe_until_full)


def test_full_disk_returns_503_and_leaves_no_file(profile_client, full_disk):
    assert get_error(upload_spotting(profile_client)) == (503, "service_unavailable")
    assert list_media_keys() == []


def test_upload_succeeds_once_disk_has_space(profile_client, full_disk, monkeypatch):
    spotting_id = put_spotting(profile_client).json["id"]
    post_media(profile_client, spotting_id)
    monkeypatch.undo()

    assert post_media(profile_client, spotting_id).json["state"] == "awaiting_votes"
    assert_files_equal_references()


@pytest.mark.parametrize(("age_minutes", "expected_file_count"), [(59, 3), (61, 2)])
def test_sweep_deletes_only_abandoned_staged_files(
    profile_client, time_machine, age_minutes, expected_file_count
):
    upload_spotting(profile_client)
    stage_media_files({create_media_key("spottings", uuid.uuid4(), "image.jpg"): JPEG})
    time_machine.move_to(get_current_time() + timedelta(minutes=age_minutes))

    delete_unreferenced_media.delay()

    assert len(list_media_keys()) == expected_file_count


def test_sweep_finishes_deletion_that_storage_refused(profile_client, profile, monkeypatch):
    spotting = create_spotting(profile)
    with monkeypatch.context() as patch:
        patch.setattr(LocalFileSystem, "rm_file", Mock(side_effect=OSError(errno.EIO, "I/O error")))
        assert profile_client.delete(f"/spottings/{spotting.id}").status_code == 204

    delete_unreferenced_media.delay()

    assert list_media_keys() == []


def test_feed_serves_phone_width_rendition(profile_client, create_client):
    upload_spotting(create_client(create_profile()), LARGE_JPEG)

    [item] = profile_client.get("/feed").json["items"]

    assert open_image(profile_client.get(item["displayUrl"]).data).size == (1280, 960)


def test_feed_serves_thumbnail_until_rendition_exists(profile_client):
    create_spotting()

    [item] = profile_client.get("/feed").json["items"]

    assert item["displayUrl"] == item["thumbUrl"]


def test_missed_rendition_is_created_once(app):
    spotting = create_spotting()
    write_media_file(spotting.image_key, LARGE_JPEG)

    create_missed_renditions.delay()
    create_rendition.delay(str(spotting.id))

    assert len(list_media_keys()) == 3
    assert_files_equal_references()


def test_deletion_accepts_more_keys_than_statement_parameter_limit(app, monkeypatch):
    monkeypatch.setattr("skyfolio.media.service.delete_media_file", lambda key: None)
    keys = [f"spottings/{index}/image.jpg" for index in range(2**16)]
    release_media_files(keys[-1:])
    delete_released_media_files(keys)
    assert count_rows(MediaDeletion) == 0
