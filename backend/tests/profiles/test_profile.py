import pytest

from skyfolio.daily.models import DailyFeature
from skyfolio.guide.models import ReferencePhoto
from tests.support.client import get_error
from tests.support.factories import (
    count_rows,
    create_daily_feature,
    create_profile,
    create_reference_photo,
    create_spotting,
)


def test_new_profile_is_empty_and_withholds_consent(create_client):
    client = create_client(create_profile(display_name="", country=None, rules_accepted_at=None))

    client.put("/me", json={"displayName": "  Grace "})

    expected = {
        "displayName": "Grace",
        "stars": 0,
        "spottingCount": 0,
        "collectedTypeIds": [],
        "isMember": False,
        "allowsPhotoReuse": False,
    }
    assert client.get("/me").json.items() >= expected.items()


def test_omitted_fields_keep_their_values(create_client):
    client = create_client(create_profile(country="NZ", allows_photo_reuse=True))

    body = client.put("/me", json={"displayName": "Grace"}).json

    assert (body["country"], body["allowsPhotoReuse"]) == ("NZ", True)


def test_null_clears_country(profile_client):
    body = profile_client.put("/me", json={"displayName": "Ada", "country": None}).json

    assert body["country"] is None


@pytest.mark.parametrize(
    ("display_name", "expected_status"),
    [(" A ", 400), ("Al", 200), ("🌈" * 30, 200), ("a" * 31, 400), ("A\0da", 400)],
)
def test_display_name_has_2_to_30_code_points(profile_client, display_name, expected_status):
    response = profile_client.put("/me", json={"displayName": display_name})

    assert response.status_code == expected_status


def test_unknown_country_is_refused(profile_client):
    response = profile_client.put("/me", json={"displayName": "Ada", "country": "ZZ"})

    assert get_error(response) == (400, "unknown_country")


def test_type_progress_follows_published_spottings(profile_client, profile):
    create_spotting(profile, type_id="cumulus", state="confirmed")
    create_spotting(profile, type_id="cumulus")
    create_spotting(profile, type_id="stratus")
    create_spotting(profile, type_id="fluctus", state="disputed")
    create_spotting(profile, type_id="lenticularis", state="uploading")
    create_spotting(type_id="fluctus", state="confirmed")

    body = profile_client.get("/me").json

    assert body["collectedTypeIds"] == ["cumulus"]
    assert body["awaitingTypeIds"] == ["stratus"]
    assert body["spottingCount"] == 4


def test_withdrawing_consent_unpublishes_only_own_photos(create_client):
    owner = create_profile(allows_photo_reuse=True)
    for spotting in (create_spotting(owner), create_spotting()):
        create_reference_photo(spotting)
        create_daily_feature(spotting)

    create_client(owner).put("/me", json={"displayName": "Ada", "allowsPhotoReuse": False})

    assert (count_rows(ReferencePhoto), count_rows(DailyFeature)) == (1, 1)


def test_renaming_updates_photo_credit(profile_client, profile):
    photo = create_reference_photo(create_spotting(profile))

    profile_client.put("/me", json={"displayName": "Grace"})

    assert photo.contributor_name == "Grace"
