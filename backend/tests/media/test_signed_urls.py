from datetime import UTC, datetime, timedelta

import pytest

from skyfolio.core.clock import get_current_time
from skyfolio.media.signing import Audience, create_signed_url
from tests.support.factories import JPEG, create_daily_feature, create_profile, create_spotting


def test_signed_url_serves_image_without_token(client):
    response = client.get(create_signed_url(create_spotting().image_key))

    assert (response.data, response.mimetype) == (JPEG, "image/jpeg")


def test_daily_image_is_served(client):
    assert client.get(create_signed_url(create_daily_feature().image_key)).data == JPEG


@pytest.mark.parametrize(
    ("original", "replacement"),
    [("=public", "=private"), ("expires=", "expires=1"), ("signature=", "signature=é")],
)
def test_altered_url_is_refused(client, original, replacement):
    url = create_signed_url(create_spotting().image_key)

    assert client.get(url.replace(original, replacement)).status_code == 404


def test_signature_of_another_spotting_is_refused(client):
    key, other_key = create_spotting().image_key, create_spotting().image_key

    assert client.get(create_signed_url(key).replace(key, other_key)).status_code == 404


@pytest.mark.parametrize(("age_days", "expected_status"), [(5, 200), (7, 404)])
def test_url_expires(client, time_machine, age_days, expected_status):
    url = create_signed_url(create_spotting().image_key)
    time_machine.move_to(get_current_time() + timedelta(days=age_days))

    assert client.get(url).status_code == expected_status


def test_url_is_stable_within_a_day(app, time_machine):
    key = create_spotting().image_key
    time_machine.move_to(datetime(2024, 6, 1, 1, tzinfo=UTC))
    morning_url = create_signed_url(key)
    time_machine.move_to(datetime(2024, 6, 1, 23, tzinfo=UTC))

    assert create_signed_url(key) == morning_url


@pytest.mark.parametrize(
    ("audience", "expected_status"), [(Audience.PUBLIC, 404), (Audience.PRIVATE, 200)]
)
def test_hidden_photo_is_served_only_privately(client, audience, expected_status):
    spotting = create_spotting(hidden_at=get_current_time())

    response = client.get(create_signed_url(spotting.image_key, audience))

    assert response.status_code == expected_status


@pytest.mark.parametrize("audience", Audience)
def test_photo_of_deleted_account_is_served_to_nobody(client, audience):
    spotting = create_spotting(create_profile(deletion_requested_at=get_current_time()))

    assert client.get(create_signed_url(spotting.image_key, audience)).status_code == 404
