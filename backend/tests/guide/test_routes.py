import gzip
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import delete

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.guide.models import FormationType
from skyfolio.guide.service import serialize_guide
from tests.support.client import get_error
from tests.support.factories import create_profile, create_reference_photo, create_spotting


def create_reusable_spotting(display_name="Ada"):
    owner = create_profile(display_name=display_name, allows_photo_reuse=True)
    return create_spotting(owner, state="confirmed", country="NZ", lat=-43.5, lon=170.1)


def get_cumulus_photos(client):
    return client.get("/guide").json["types"][0]["referencePhotos"]


def revalidate_guide(client, previous_response):
    return client.get("/guide", headers={"If-None-Match": previous_response.headers["ETag"]})


def test_guest_gets_the_types_in_sort_order(client):
    types = client.get("/guide").json["types"]

    assert [entry["id"] for entry in types] == ["cumulus", "stratus", "lenticularis", "fluctus"]


def test_unchanged_guide_returns_304(client):
    response = revalidate_guide(client, client.get("/guide"))

    assert (response.status_code, response.data) == (304, b"")


def test_unchanged_guide_is_serialized_once(client):
    serialize_guide.cache_clear()

    client.get("/guide")
    client.get("/guide")

    assert serialize_guide.cache_info().misses == 1


def test_edit_is_served_by_the_next_request(client):
    previous_response = client.get("/guide")
    db.session.get(FormationType, "cumulus").summary = "Edited."

    response = revalidate_guide(client, previous_response)

    assert response.json["types"][0]["summary"] == "Edited."


def test_body_is_compressed_for_a_client_that_accepts_gzip(client):
    response = client.get("/guide", headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"
    assert gzip.decompress(response.data) == client.get("/guide").data


def test_empty_guide_returns_503(client):
    db.session.execute(delete(FormationType))

    assert get_error(client.get("/guide")) == (503, "service_unavailable")


def test_reference_photo_has_its_credit_and_no_coordinates(client):
    create_reference_photo(create_reusable_spotting())

    [photo] = get_cumulus_photos(client)

    assert (photo["contributorName"], photo["country"]) == ("Ada", "NZ")
    assert set(photo) == {"id", "contributorName", "country", "imageUrl", "displayUrl", "thumbUrl"}


def test_guest_can_download_a_reference_photo(client):
    create_reference_photo(create_reusable_spotting())

    [photo] = get_cumulus_photos(client)

    assert client.get(photo["displayUrl"]).mimetype == "image/jpeg"


def test_reference_photos_follow_sort_order(client):
    create_reference_photo(create_reusable_spotting("Second"), sort_order=2)
    create_reference_photo(create_reusable_spotting("First"), sort_order=1)

    assert [photo["contributorName"] for photo in get_cumulus_photos(client)] == ["First", "Second"]


@pytest.mark.parametrize(
    ("column_name", "value"),
    [
        ("deletion_requested_at", get_current_time()),
        ("banned_at", get_current_time()),
        ("allows_photo_reuse", False),
    ],
)
def test_change_of_the_owner_hides_the_photo_at_once(client, column_name, value):
    spotting = create_reusable_spotting()
    create_reference_photo(spotting)
    assert len(get_cumulus_photos(client)) == 1

    setattr(spotting.owner, column_name, value)

    assert get_cumulus_photos(client) == []


def test_photo_hidden_by_reports_is_omitted(client):
    spotting = create_reusable_spotting()
    create_reference_photo(spotting)

    spotting.hidden_at = get_current_time()

    assert get_cumulus_photos(client) == []


def test_etag_changes_before_photo_urls_expire(client):
    create_reference_photo(create_reusable_spotting())
    previous_response = client.get("/guide")

    with time_machine.travel(get_current_time() + timedelta(days=1)):
        assert revalidate_guide(client, previous_response).status_code == 200
