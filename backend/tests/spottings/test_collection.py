from datetime import UTC, datetime, timedelta

import pytest

from tests.support.actions import add_vote, create_decided_spotting, list_ids
from tests.support.client import get_error
from tests.support.factories import create_reference_photo, create_spotting

TAKEN_AT = datetime(2024, 6, 1, tzinfo=UTC)


def test_collection_lists_own_spottings_by_latest_taken_at(profile_client, profile):
    later = create_spotting(profile, taken_at=TAKEN_AT + timedelta(days=1))
    earlier = create_spotting(profile, taken_at=TAKEN_AT)
    create_spotting()

    assert list_ids(profile_client, "/spottings") == [later.id, earlier.id]


def test_cursor_visits_each_item_once_when_times_are_equal(profile_client, profile):
    expected_ids = [str(create_spotting(profile, taken_at=TAKEN_AT).id) for _ in range(4)]

    first = profile_client.get("/spottings?limit=2").json
    second = profile_client.get(f"/spottings?limit=2&cursor={first['nextCursor']}").json

    listed_ids = [item["id"] for item in first["items"] + second["items"]]
    assert listed_ids == sorted(expected_ids, reverse=True)
    assert second["nextCursor"] is None


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [("state=confirmed", 2), ("typeId=stratus", 2), ("state=confirmed&typeId=stratus", 1)],
)
def test_collection_filters(profile_client, profile, query, expected_count):
    create_spotting(profile, type_id="cumulus", state="confirmed")
    create_spotting(profile, type_id="stratus", state="confirmed")
    create_spotting(profile, type_id="stratus", state="disputed")

    assert len(list_ids(profile_client, f"/spottings?{query}")) == expected_count


@pytest.mark.parametrize("query", ["cursor=abc", "limit=0", "limit=101", "state=uploading"])
def test_invalid_query_is_refused(profile_client, query):
    assert get_error(profile_client.get(f"/spottings?{query}")) == (400, "validation_error")


def test_album_has_latest_confirmed_spotting_of_each_type(profile_client, profile):
    create_spotting(profile, state="confirmed", taken_at=TAKEN_AT)
    latest = create_spotting(profile, state="confirmed")
    create_spotting(profile, type_id="stratus")
    create_spotting(type_id="fluctus", state="confirmed")

    [entry] = profile_client.get("/album").json["items"]

    assert (entry["typeId"], entry["spottingId"]) == ("cumulus", str(latest.id))


def test_detail_lists_only_awards_of_owner(profile_client, profile):
    spotting = create_decided_spotting(profile, type_id="fluctus")

    assert profile_client.get(f"/spottings/{spotting.id}").json["awards"] == [
        {"reason": "confirmed_spotting", "amount": 1},
        {"reason": "first_of_type", "amount": 4},
    ]


def test_detail_counts_suggestions_once_decided(profile_client, profile):
    spotting = create_spotting(profile)
    url = f"/spottings/{spotting.id}"
    for type_id in ("fluctus", "stratus", "stratus", None):
        add_vote(spotting, "disagree", suggested_type_id=type_id)
    assert profile_client.get(url).json["suggestions"] == []

    add_vote(spotting)

    assert profile_client.get(url).json["suggestions"] == [
        {"typeId": "stratus", "count": 2},
        {"typeId": "fluctus", "count": 1},
    ]


def test_detail_tells_what_deletion_would_affect(profile_client, profile):
    confirmed, undecided = create_spotting(profile, state="confirmed"), create_spotting(profile)
    create_reference_photo(confirmed)

    details = [profile_client.get(f"/spottings/{row.id}").json for row in (confirmed, undecided)]

    assert [detail["isReferencePhoto"] for detail in details] == [True, False]
    assert [detail["hasOtherConfirmedOfType"] for detail in details] == [False, True]
