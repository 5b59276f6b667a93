import pytest

from skyfolio.admin.reference_photos import MAX_PHOTOS_PER_TYPE
from skyfolio.core.clock import get_current_time
from skyfolio.guide.models import ReferencePhoto
from tests.admin.support import create_reusable_spotting, list_audit_actions
from tests.support.factories import count_rows, create_profile, create_reference_photo

URL = "/admin/reference-photos/cumulus"


def approve_photo_by(console, display_name):
    owner = create_profile(display_name=display_name, allows_photo_reuse=True)
    console.post(f"{URL}/approve/{create_reusable_spotting(owner).id}")


def list_photos(client):
    return client.get("/guide").json["types"][0]["referencePhotos"]


def list_contributors(client):
    return [photo["contributorName"] for photo in list_photos(client)]


def test_approved_photos_reach_the_api_in_order(console, client):
    approve_photo_by(console, "Zoe")
    approve_photo_by(console, "Ada")

    assert list_contributors(client) == ["Zoe", "Ada"]
    assert list_audit_actions() == ["approve_reference_photo"] * 2


@pytest.mark.parametrize(
    ("index", "direction", "expected_names"),
    [
        (1, "earlier", ["Bo", "Al", "Cy"]),
        (1, "later", ["Al", "Cy", "Bo"]),
        (0, "earlier", ["Al", "Bo", "Cy"]),
        (2, "later", ["Al", "Bo", "Cy"]),
    ],
)
def test_move_changes_the_order(console, client, index, direction, expected_names):
    for name in ("Al", "Bo", "Cy"):
        approve_photo_by(console, name)

    console.post(f"{URL}/{list_photos(client)[index]['id']}/move/{direction}")

    assert list_contributors(client) == expected_names


def test_removed_photo_is_a_candidate_again(console, client):
    spotting = create_reusable_spotting()

    response = console.post(f"{URL}/{create_reference_photo(spotting).id}/remove")

    assert list_photos(client) == []
    assert f"/approve/{spotting.id}" in response.text
    assert list_audit_actions() == ["remove_reference_photo"]


@pytest.mark.parametrize(
    ("spotting_values", "owner_values"),
    [
        ({}, {"allows_photo_reuse": False}),
        ({}, {"banned_at": get_current_time()}),
        ({"state": "disputed"}, {}),
        ({"hidden_at": get_current_time()}, {}),
        ({"type_id": "stratus"}, {}),
    ],
)
def test_ineligible_spotting_is_not_offered_or_approved(console, spotting_values, owner_values):
    spotting = create_reusable_spotting(
        create_profile(**{"allows_photo_reuse": True} | owner_values)
    )
    for name, value in spotting_values.items():
        setattr(spotting, name, value)
    spotting_id = str(spotting.id)

    response = console.post(f"{URL}/approve/{spotting_id}")

    assert count_rows(ReferencePhoto) == 0
    assert spotting_id not in response.text


def test_repeated_approval_adds_one_photo(console):
    spotting = create_reusable_spotting()
    console.post(f"{URL}/approve/{spotting.id}")

    assert "already in the guide" in console.post(f"{URL}/approve/{spotting.id}").text


def test_approval_stops_at_the_limit(console):
    for _ in range(MAX_PHOTOS_PER_TYPE):
        create_reference_photo(create_reusable_spotting())

    console.post(f"{URL}/approve/{create_reusable_spotting().id}")

    assert count_rows(ReferencePhoto) == MAX_PHOTOS_PER_TYPE
