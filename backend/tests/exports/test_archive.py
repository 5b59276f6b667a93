import io
import json
from datetime import datetime
from zipfile import ZipFile

import pytest

from skyfolio.media.storage import delete_media_file
from tests.support.actions import add_vote, create_decided_spotting, post_report
from tests.support.factories import JPEG, create_profile, create_spotting
from tests.support.mail import request_export


@pytest.fixture
def download_archive(profile_client, client, outbox):
    return lambda: ZipFile(io.BytesIO(client.get(request_export(profile_client, outbox)).data))


def read_json(archive, file_name):
    return json.loads(archive.read(file_name))


def test_archive_contains_profile(download_archive, profile):
    profile.display_name = "Zoë 雲"

    record = read_json(download_archive(), "profile.json")

    assert (record["displayName"], record["email"]) == ("Zoë 雲", profile.email)


def test_spotting_has_its_position_local_time_and_photo(download_archive, profile):
    taken_at = "2026-06-01T01:30:00+09:00"
    spotting = create_spotting(
        profile,
        lat=35.681,
        lon=139.767,
        taken_at=datetime.fromisoformat(taken_at),
        taken_at_offset_minutes=540,
    )

    archive = download_archive()

    [record] = read_json(archive, "spottings.json")
    assert (record["lat"], record["lon"], record["takenAt"]) == (35.681, 139.767, taken_at)
    assert record["photo"] == f"photos/2026-06-01-cumulus-{spotting.id}.jpg"
    assert archive.read(record["photo"]) == JPEG


def test_spottings_without_photo_are_listed(download_archive, profile):
    create_spotting(profile, state="uploading")
    delete_media_file(create_spotting(profile).image_key)

    records = read_json(download_archive(), "spottings.json")

    assert [record["photo"] for record in records] == [None, None]


def test_archive_contains_each_kind_of_activity(download_archive, profile, profile_client):
    create_decided_spotting(first_voter=profile)
    reported = create_spotting()
    post_report(profile_client, reported.id)
    profile_client.put(f"/blocks/{reported.user_id}")

    archive = download_archive()

    names = ["votes", "stars", "outcomes", "reports", "blocked-spotters", "sessions"]
    assert [len(read_json(archive, f"{name}.json")) for name in names] == [1] * len(names)


def test_archive_contains_nothing_about_other_users(download_archive, profile):
    other = create_profile(display_name="Other Spotter")
    add_vote(create_spotting(profile), voter=other)
    add_vote(create_spotting(other, note="Other note"), voter=profile)

    archive = download_archive()

    content = b"".join(archive.read(name) for name in archive.namelist())
    for value in (str(other.id), other.email, "Other Spotter", "Other note"):
        assert value.encode() not in content


def test_readme_describes_every_file(download_archive):
    archive = download_archive()

    readme = archive.read("README.txt").decode()
    assert [name for name in archive.namelist() if name not in readme] == ["README.txt"]
