from concurrent.futures import ThreadPoolExecutor
from datetime import date

import pytest
from sqlalchemy import text

from skyfolio.admin.queries import lock_reusable_spotting
from skyfolio.core.database import db
from skyfolio.daily.models import DailyFeature
from skyfolio.guide.models import ReferencePhoto
from tests.support.client import get_error
from tests.support.factories import (
    count_rows,
    create_daily_feature,
    create_member,
    create_profile,
    create_reference_photo,
    create_spotting,
)
from tests.support.processes import wait_until

SELECT_IS_BLOCKING = text(
    "SELECT true FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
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


@pytest.mark.parametrize(
    ("credit", "expected_credit"), [("Ada", "Grace"), ("Dr A. Byron", "Dr A. Byron")]
)
def test_renaming_updates_daily_credit_unless_curator_wrote_it(
    profile_client, profile, credit, expected_credit
):
    feature = create_daily_feature(create_spotting(profile), photographer_name=credit)

    profile_client.put("/me", json={"displayName": "Grace"})

    assert feature.photographer_name == expected_credit


def test_photo_approved_during_renaming_gets_new_credit(app, create_client):
    spotting = create_spotting(create_profile(allows_photo_reuse=True), state="confirmed")
    client = create_client(spotting.owner)

    def rename_owner():
        with app.app_context():
            client.put("/me", json={"displayName": "Grace"})

    with ThreadPoolExecutor() as executor:
        lock_reusable_spotting(spotting.id)
        executor.submit(rename_owner)
        wait_until(lambda: db.session.scalar(SELECT_IS_BLOCKING))
        create_reference_photo(spotting)

    assert count_rows(ReferencePhoto, contributor_name="Grace") == 1


def test_withdrawing_consent_invalidates_issued_urls_of_reused_photos(create_client):
    owner = create_member(allows_photo_reuse=True)
    client, spotting = create_client(owner), create_spotting(owner, state="confirmed")
    create_reference_photo(spotting)
    create_daily_feature(spotting, publish_date=date(2024, 6, 1))
    urls = [
        client.get("/guide").json["types"][0]["referencePhotos"][0]["imageUrl"],
        client.get("/daily?timeZone=UTC&date=2024-06-01").json["feature"]["imageUrl"],
    ]
    assert [client.get(url).status_code for url in urls] == [200, 200]

    client.put("/me", json={"displayName": "Ada", "allowsPhotoReuse": False})

    assert [client.get(url).status_code for url in urls] == [404, 404]
