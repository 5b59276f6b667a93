import pytest

from skyfolio.daily.models import DailyFeature
from skyfolio.guide.models import ReferencePhoto
from skyfolio.votes.models import Vote
from tests.support.actions import add_vote, create_decided_spotting, list_ids
from tests.support.client import get_error
from tests.support.factories import (
    count_rows,
    create_daily_feature,
    create_member,
    create_profile,
    create_reference_photo,
    create_spotting,
)
from tests.support.invariants import assert_tallies_equal_votes
from tests.support.mail import find_code, request_export


@pytest.fixture
def other_client(create_client):
    return create_client(create_profile())


def delete_account(client):
    assert client.post("/me/deletion").status_code == 202


def test_guest_gets_401(client):
    assert get_error(client.post("/me/deletion")) == (401, "unauthorized")


def test_every_session_is_revoked(profile, profile_client, create_client):
    second_device = create_client(profile)

    delete_account(profile_client)

    assert profile_client.get("/me").status_code == second_device.get("/me").status_code == 401


def test_account_without_complete_profile_can_be_deleted(create_client):
    profile = create_profile(rules_accepted_at=None)

    delete_account(create_client(profile))

    assert profile.deletion_requested_at is not None


def test_spottings_leave_feed(profile, profile_client, other_client):
    create_spotting(profile)
    remaining = create_spotting()

    delete_account(profile_client)

    assert list_ids(other_client, "/feed") == [remaining.id]


def test_issued_image_urls_stop_working(profile, profile_client, other_client, client):
    create_spotting(profile)
    items = other_client.get("/feed").json["items"] + profile_client.get("/spottings").json["items"]
    urls = [item[name] for item in items for name in ("imageUrl", "thumbUrl")]
    assert [client.get(url).status_code for url in urls] == [200] * 4

    delete_account(profile_client)

    assert [client.get(url).status_code for url in urls] == [404] * 4


def test_issued_export_link_stops_working(profile_client, client, outbox):
    url = request_export(profile_client, outbox)

    delete_account(profile_client)

    assert client.get(url).status_code == 404


def test_reused_photos_are_unpublished(profile, profile_client):
    spotting = create_spotting(profile, state="confirmed")
    create_reference_photo(spotting)
    create_daily_feature(spotting)

    delete_account(profile_client)

    assert (count_rows(ReferencePhoto), count_rows(DailyFeature)) == (0, 0)


def test_only_undecided_votes_are_withdrawn(profile, profile_client):
    undecided = create_spotting()
    add_vote(undecided, voter=profile)
    decided = create_decided_spotting(first_voter=profile)

    delete_account(profile_client)

    assert [count_rows(Vote, spotting_id=item.id) for item in (undecided, decided)] == [0, 5]
    assert_tallies_equal_votes()


def test_member_number_is_freed(create_client, other_client):
    delete_account(create_client(create_member("1001")))

    assert other_client.post("/membership/verify", json={"memberNumber": "1001"}).json["isMember"]


def test_next_sign_in_starts_new_account(profile, profile_client, client, outbox):
    delete_account(profile_client)
    client.post("/auth/code", json={"email": profile.email})
    code = find_code(outbox[-1])

    result = client.post("/auth/code/verify", json={"email": profile.email, "code": code}).json

    assert result["profile"] is None
