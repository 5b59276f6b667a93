"""Properties of every list, with each list filled by other users' activity."""

from datetime import timedelta

import pytest

from skyfolio.core.clock import get_current_time
from skyfolio.moderation.service import block_profile
from tests.support.actions import create_decided_spotting
from tests.support.client import count_statements
from tests.support.factories import (
    create_daily_feature,
    create_member,
    create_profile,
    create_reference_photo,
    create_spotting,
)

MAX_STATEMENT_COUNT = 4
COORDINATES = {"lat": -73.359, "lon": 176.258}
LIST_URLS = [
    "/spottings",
    "/spottings?state=confirmed",
    "/album",
    "/feed",
    "/feed?order=oldest",
    "/outcomes",
    "/me/stars",
    "/blocks",
    "/daily/archive?timeZone=UTC",
    "/guide",
]


@pytest.fixture
def profile(app):
    return create_member()


def add_item_to_every_list(profile, type_id, age_days):
    create_spotting(profile, type_id=type_id, state="confirmed")
    create_spotting(**COORDINATES)
    block_profile(profile.id, create_profile().id)
    judged = create_decided_spotting(
        create_profile(allows_photo_reuse=True), first_voter=profile, **COORDINATES
    )
    create_reference_photo(judged)
    create_daily_feature(judged, publish_date=get_current_time().date() - timedelta(days=age_days))


def test_statement_count_is_constant_and_at_most_four(profile_client, profile):
    add_item_to_every_list(profile, "cumulus", age_days=1)
    counts_with_one_item = {url: count_statements(profile_client, url) for url in LIST_URLS}
    add_item_to_every_list(profile, "stratus", age_days=2)
    add_item_to_every_list(profile, "fluctus", age_days=3)

    counts = {url: count_statements(profile_client, url) for url in LIST_URLS}

    assert counts == counts_with_one_item
    assert max(counts.values()) <= MAX_STATEMENT_COUNT, counts


def test_no_list_holds_coordinates_or_addresses_of_other_users(profile_client, profile):
    add_item_to_every_list(profile, "cumulus", age_days=1)

    for url in LIST_URLS:
        response = profile_client.get(url)
        assert response.json.get("items") or response.json["types"][0]["referencePhotos"], url
        for private_value in ("@example.com", "73.359", "176.258"):
            assert private_value not in response.text, url
