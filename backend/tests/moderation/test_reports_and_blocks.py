import uuid

import pytest

from skyfolio.moderation.models import ContentReport
from tests.support.actions import list_ids, post_report, post_vote
from tests.support.client import get_error
from tests.support.factories import count_rows, create_profile, create_spotting


def test_report_hides_spotting_from_reporter(profile_client):
    assert post_report(profile_client, create_spotting().id).status_code == 204
    assert list_ids(profile_client, "/feed") == []


@pytest.mark.parametrize(("reporter_count", "expected_feed_length"), [(2, 1), (3, 0)])
def test_three_reporters_hide_spotting_from_everyone(
    profile_client, create_client, reporter_count, expected_feed_length
):
    spotting = create_spotting()
    for _ in range(reporter_count):
        reporter = create_client(create_profile())
        post_report(reporter, spotting.id, subject="photo")
        post_report(reporter, spotting.id, subject="spotter")

    assert len(list_ids(profile_client, "/feed")) == expected_feed_length


def test_repeated_report_is_stored_once(profile_client):
    spotting = create_spotting()
    post_report(profile_client, spotting.id)

    assert post_report(profile_client, spotting.id).status_code == 204
    assert count_rows(ContentReport) == 1


def test_own_spotting_cannot_be_reported(profile_client, profile):
    response = post_report(profile_client, create_spotting(profile).id)

    assert get_error(response) == (403, "own_spotting")


def test_reports_are_rate_limited(profile_client, settings):
    settings.rate_limit_reports = "1/hour"
    post_report(profile_client, create_spotting().id)

    assert get_error(post_report(profile_client, create_spotting().id)) == (429, "rate_limited")


def test_block_removes_each_from_feed_of_other(profile_client, profile, create_client):
    blocked = create_spotting().owner
    create_spotting(profile)

    profile_client.put(f"/blocks/{blocked.id}")

    assert list_ids(profile_client, "/feed") == []
    assert list_ids(create_client(blocked), "/feed") == []


def test_blocked_user_cannot_vote(profile_client, profile, create_client):
    blocked = create_profile()
    profile_client.put(f"/blocks/{blocked.id}")

    assert post_vote(create_client(blocked), create_spotting(profile).id).status_code == 404


def test_unblock_restores_feed(profile_client):
    spotting = create_spotting()
    profile_client.put(f"/blocks/{spotting.user_id}")

    profile_client.delete(f"/blocks/{spotting.user_id}")

    assert list_ids(profile_client, "/feed") == [spotting.id]


def test_repeated_block_is_listed_once(profile_client):
    blocked = create_profile(display_name="Grace")
    profile_client.put(f"/blocks/{blocked.id}")
    profile_client.put(f"/blocks/{blocked.id}")

    [item] = profile_client.get("/blocks").json["items"]

    assert (item["profileId"], item["displayName"]) == (str(blocked.id), "Grace")


def test_own_profile_cannot_be_blocked(profile_client, profile):
    assert get_error(profile_client.put(f"/blocks/{profile.id}")) == (400, "validation_error")


def test_missing_profile_cannot_be_blocked(profile_client):
    assert get_error(profile_client.put(f"/blocks/{uuid.uuid4()}")) == (404, "not_found")
