import uuid
from datetime import timedelta

import pytest

from skyfolio.core.clock import get_current_time
from skyfolio.spottings.models import Spotting
from skyfolio.spottings.tasks import expire_uploads
from tests.support.actions import list_ids, post_media, put_spotting, upload_spotting
from tests.support.client import get_error
from tests.support.factories import count_rows, create_profile, create_spotting, list_media_keys
from tests.support.images import create_image


def test_spotting_without_media_is_hidden(profile_client, create_client):
    assert put_spotting(profile_client).json["state"] == "uploading"
    assert list_ids(profile_client, "/spottings") == []
    assert list_ids(create_client(create_profile()), "/feed") == []


def test_media_publishes_spotting(profile_client):
    body = upload_spotting(profile_client).json

    assert body["state"] == "awaiting_votes"
    assert list_media_keys() == sorted([body["imageKey"], body["thumbKey"]])
    assert profile_client.get("/spottings").json["items"] == [body]


def test_retry_after_lost_responses_leaves_one_row_and_one_image_pair(profile_client):
    spotting_id = uuid.uuid4()
    put_spotting(profile_client, spotting_id)
    put_spotting(profile_client, spotting_id)
    post_media(profile_client, spotting_id)
    put_spotting(profile_client, spotting_id)

    assert post_media(profile_client, spotting_id).status_code == 200
    assert (count_rows(Spotting), len(list_media_keys())) == (1, 2)


def test_put_before_publication_replaces_values(profile_client):
    spotting_id = put_spotting(profile_client).json["id"]

    assert put_spotting(profile_client, spotting_id, typeId="stratus").json["typeId"] == "stratus"


def test_replays_after_publication_change_nothing(profile_client):
    published = upload_spotting(profile_client).json

    assert put_spotting(profile_client, published["id"], typeId="stratus").json == published
    assert post_media(profile_client, published["id"], create_image((32, 32))).json == published


def test_taken_at_keeps_its_offset(profile_client):
    taken_at = "2024-06-01T23:30:00-05:00"

    assert put_spotting(profile_client, takenAt=taken_at).json["takenAt"] == taken_at


def test_coordinates_are_rounded_to_three_decimals(profile_client):
    body = put_spotting(profile_client, lat=53.359465, lon=-6.258731).json

    assert (body["lat"], body["lon"]) == (53.359, -6.259)


def test_note_limit_counts_code_points_after_trimming(profile_client):
    assert put_spotting(profile_client, note=f" {'🌈' * 280}\n").json["note"] == "🌈" * 280


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"typeId": "nimbus-2000"}, "unknown_type"),
        ({"country": "ZZ"}, "unknown_country"),
        ({"takenAt": "9999-12-31T23:59:59-12:00"}, "taken_at_in_future"),
        ({"takenAt": "0001-01-01T00:00:00+14:00"}, "validation_error"),
        ({"takenAt": "2024-06-01T14:30:00"}, "validation_error"),
        ({"lat": 51.5}, "validation_error"),
        ({"lat": 91, "lon": 0}, "validation_error"),
        ({"note": "a" * 281}, "validation_error"),
    ],
)
def test_invalid_input_stores_nothing(profile_client, overrides, expected_code):
    assert get_error(put_spotting(profile_client, **overrides)) == (400, expected_code)
    assert count_rows(Spotting) == 0


@pytest.mark.parametrize(("hours_ahead", "expected_status"), [(23.9, 200), (24.1, 400)])
def test_clock_skew_of_24_hours_is_allowed(profile_client, hours_ahead, expected_status):
    taken_at = get_current_time() + timedelta(hours=hours_ahead)

    assert put_spotting(profile_client, takenAt=taken_at.isoformat()).status_code == expected_status


def test_put_with_id_of_other_user_changes_nothing(profile_client):
    other = create_spotting(state="uploading", type_id="stratus")

    assert get_error(put_spotting(profile_client, other.id)) == (409, "spotting_id_conflict")
    assert other.type_id == "stratus"


def test_media_for_deleted_spotting_does_not_recreate_it(profile_client):
    spotting_id = put_spotting(profile_client).json["id"]
    profile_client.delete(f"/spottings/{spotting_id}")

    assert get_error(post_media(profile_client, spotting_id)) == (404, "not_found")
    assert (count_rows(Spotting), list_media_keys()) == (0, [])


def test_media_request_names_missing_parts(profile_client):
    response = profile_client.post(f"/spottings/{put_spotting(profile_client).json['id']}/media")

    assert response.json["fields"].keys() == {"image", "thumb"}


def test_uploads_are_rate_limited(profile_client, settings):
    settings.rate_limit_uploads = "1/hour"

    assert upload_spotting(profile_client).status_code == 200
    assert get_error(put_spotting(profile_client)) == (429, "rate_limited")


def test_only_records_without_media_expire_after_seven_days(app):
    now = get_current_time()
    expired_id = create_spotting(state="uploading", created_at=now - timedelta(days=8)).id
    create_spotting(state="uploading", created_at=now - timedelta(days=6))
    create_spotting(created_at=now - timedelta(days=8))

    expire_uploads.delay()

    assert (count_rows(Spotting), count_rows(Spotting, id=expired_id)) == (2, 0)
