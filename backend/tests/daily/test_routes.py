from datetime import date, timedelta

import pytest

from skyfolio.core.clock import get_current_time
from tests.support.client import get_error
from tests.support.factories import (
    create_daily_feature,
    create_media_file,
    create_member,
    create_spotting,
)

TODAY = date(2027, 3, 10)
PATHS = ["/daily", "/daily/archive"]


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-03-10T01:00:00Z", tick=False)


@pytest.fixture
def member_client(create_client):
    return create_client(create_member())


def get_daily(client, path="/daily", **query):
    return client.get(path, query_string={"timeZone": "UTC"} | query)


def list_archive_dates(client, **query):
    return [item["publishDate"] for item in get_daily(client, PATHS[1], **query).json["items"]]


@pytest.mark.parametrize("path", PATHS)
def test_guest_gets_401(client, path):
    assert get_error(get_daily(client, path)) == (401, "unauthorized")


@pytest.mark.parametrize("path", PATHS)
def test_non_member_gets_403(profile_client, path):
    assert get_error(get_daily(profile_client, path)) == (403, "membership_required")


@pytest.mark.parametrize("path", PATHS)
def test_expired_member_gets_403(create_client, path):
    client = create_client(create_member(expires_on=TODAY - timedelta(days=1)))

    assert get_error(get_daily(client, path)) == (403, "membership_required")


def test_feature_images_are_served(member_client, client):
    feature = create_daily_feature(publish_date=TODAY)
    feature.art_image_key = create_media_file("daily", feature.id, "art.jpg")

    result = get_daily(member_client).json["feature"]

    urls = [result["imageUrl"], result["thumbUrl"], result["artImageUrl"]]
    assert [client.get(url).status_code for url in urls] == [200, 200, 200]


def test_empty_date_has_no_feature(member_client):
    create_daily_feature(publish_date=TODAY - timedelta(days=1))
    create_daily_feature(queue_position=1)

    assert get_daily(member_client).json == {"date": "2027-03-10", "feature": None}


@pytest.mark.parametrize(
    ("time_zone", "now", "expected_date"),
    [
        ("Pacific/Kiritimati", "2027-03-10T09:59:59Z", "2027-03-10"),
        ("Pacific/Kiritimati", "2027-03-10T10:00:00Z", "2027-03-11"),
        ("Pacific/Pago_Pago", "2027-03-10T10:59:59Z", "2027-03-09"),
        ("Pacific/Pago_Pago", "2027-03-10T11:00:00Z", "2027-03-10"),
        ("Asia/Calcutta", "2027-03-10T18:30:00Z", "2027-03-11"),
        ("America/New_York", "2027-03-15T04:00:00Z", "2027-03-15"),
    ],
)
def test_feature_changes_at_local_midnight(
    member_client, time_machine, time_zone, now, expected_date
):
    for day in (9, 10, 11, 14, 15):
        create_daily_feature(publish_date=date(2027, 3, day))
    time_machine.move_to(now)

    result = get_daily(member_client, timeZone=time_zone).json

    assert (result["date"], result["feature"]["publishDate"]) == (expected_date, expected_date)


def test_date_is_withheld_until_it_begins_in_callers_time_zone(member_client):
    create_daily_feature(publish_date=TODAY)

    result = get_daily(member_client, timeZone="Pacific/Pago_Pago", date="2027-03-10").json

    assert result == {"date": "2027-03-10", "feature": None}


def test_past_date_is_served(member_client):
    feature = create_daily_feature(publish_date=date(2027, 3, 1))

    assert get_daily(member_client, date="2027-03-01").json["feature"]["id"] == str(feature.id)


@pytest.mark.parametrize(
    "query",
    [{"timeZone": None}, {"timeZone": "Mars/Olympus"}, {"timeZone": "../UTC"}, {"date": "today"}],
)
def test_invalid_query_returns_400(member_client, query):
    assert get_error(get_daily(member_client, **query)) == (400, "validation_error")


def test_archive_lists_30_days_before_today_newest_first(member_client):
    for day_offset in (-31, -30, -1, 0, 1):
        create_daily_feature(publish_date=TODAY + timedelta(days=day_offset))

    assert list_archive_dates(member_client) == ["2027-03-09", "2027-02-08"]


def test_archive_ends_before_callers_local_date(member_client):
    for day in (8, 9, 10):
        create_daily_feature(publish_date=date(2027, 3, day))

    assert list_archive_dates(member_client, timeZone="Pacific/Pago_Pago") == ["2027-03-08"]


@pytest.mark.parametrize("is_hidden", [True, False])
def test_feature_of_spotting_is_withheld_while_reports_hide_it(member_client, is_hidden):
    spotting = create_spotting(hidden_at=get_current_time() if is_hidden else None)
    create_daily_feature(spotting, publish_date=TODAY)

    assert (get_daily(member_client).json["feature"] is None) == is_hidden
