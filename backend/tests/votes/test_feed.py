import pytest

from skyfolio.core.clock import get_current_time
from tests.support.actions import add_vote, list_ids
from tests.support.factories import create_profile, create_spotting


def test_feed_excludes_own_and_already_judged_spottings(profile_client, profile):
    create_spotting(profile)
    add_vote(create_spotting(), voter=profile)
    judged_by_others = create_spotting()
    add_vote(judged_by_others)

    assert list_ids(profile_client, "/feed") == [judged_by_others.id]


@pytest.mark.parametrize(
    "overrides",
    [
        {"state": "confirmed"},
        {"state": "disputed"},
        {"agree_count": 3, "disagree_count": 2},
        {"hidden_at": get_current_time()},
    ],
)
def test_feed_excludes_spottings_closed_to_votes(profile_client, overrides):
    create_spotting(**overrides)

    assert list_ids(profile_client, "/feed") == []


@pytest.mark.parametrize("column", ["banned_at", "deletion_requested_at"])
def test_feed_excludes_inactive_accounts(profile_client, column):
    create_spotting(create_profile(**{column: get_current_time()}))

    assert list_ids(profile_client, "/feed") == []


@pytest.mark.parametrize(("order", "step"), [("oldest", 1), ("newest", -1)])
def test_feed_pages_in_either_order(profile_client, order, step):
    expected_ids = [create_spotting().id for _ in range(3)][::step]
    url = f"/feed?order={order}&limit=2"

    cursor = profile_client.get(url).json["nextCursor"]

    assert list_ids(profile_client, url) == expected_ids[:2]
    assert list_ids(profile_client, f"{url}&cursor={cursor}") == expected_ids[2:]


def test_feed_does_not_reveal_tally(profile_client):
    add_vote(create_spotting())

    assert 'count"' not in profile_client.get("/feed").text.lower()
