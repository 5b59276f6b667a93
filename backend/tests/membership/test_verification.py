from datetime import date

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from skyfolio.core.database import db
from skyfolio.membership.models import SocietyMember
from skyfolio.membership.service import normalize_member_number, unlink_membership
from skyfolio.profiles.models import Profile
from tests.support.client import get_error
from tests.support.factories import count_rows, create_member, create_profile, save_row
from tests.support.live_client import run_simultaneously


def verify_number(client, member_number):
    return client.post("/membership/verify", json={"memberNumber": member_number})


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        (" # 00 12 34 ", "1234"),
        ("ab-010", "AB-010"),
        ("12\N{NO-BREAK SPACE}34", "1234"),
        ("\N{FULLWIDTH DIGIT ONE}0", "10"),
        ("000", "0"),
        ("#", ""),
    ],
)
def test_normalize_member_number(text, expected_number):
    assert normalize_member_number(text) == expected_number


@given(st.text("#0 1a-"))
@example("0#1")
def test_normalize_member_number_is_idempotent(text):
    number = normalize_member_number(text)

    assert normalize_member_number(number) == number


def test_listed_number_grants_membership(profile_client):
    save_row(SocietyMember(number="A1001"))

    result = verify_number(profile_client, "#0 a1001").json

    assert (result["isMember"], result["memberNumber"]) == (True, "A1001")


def test_unlisted_number_returns_404(profile_client):
    assert get_error(verify_number(profile_client, "1001")) == (404, "member_number_not_found")


def test_expired_number_returns_404(profile_client):
    save_row(SocietyMember(number="1001", expires_on=date(2020, 1, 1)))

    assert get_error(verify_number(profile_client, "1001")) == (404, "member_number_not_found")


def test_number_of_other_account_returns_409(profile_client):
    create_member("1001")

    assert get_error(verify_number(profile_client, "1001")) == (409, "member_number_linked")


def test_own_number_can_be_verified_again(create_client):
    assert verify_number(create_client(create_member("1001")), "1001").json["isMember"]


def test_new_number_replaces_previous_one(create_client):
    client = create_client(create_member("1001"))
    save_row(SocietyMember(number="1002"))

    assert verify_number(client, "1002").json["memberNumber"] == "1002"
    assert count_rows(Profile, member_number="1001") == 0


def test_unlinked_number_is_free_for_other_account(profile_client):
    unlink_membership(create_member("1001"))

    assert verify_number(profile_client, "1001").json["isMember"]


def test_simultaneous_claims_link_one_account(app, create_client):
    save_row(SocietyMember(number="1001"))
    clients = [create_client(create_profile()) for _ in range(4)]

    def claim_number(client):
        with app.app_context():
            return verify_number(client, "1001").status_code

    statuses = run_simultaneously(
        [lambda client=client: claim_number(client) for client in clients]
    )

    assert sorted(statuses) == [200, 409, 409, 409]


def test_sixth_attempt_of_account_is_rate_limited(profile_client):
    save_row(SocietyMember(number="1001"))
    for _ in range(5):
        assert verify_number(profile_client, "9").status_code == 404

    assert get_error(verify_number(profile_client, "1001")) == (429, "rate_limited")


def test_accounts_share_limit_of_their_ip_address(profile_client, create_client, settings):
    settings.rate_limit_membership_per_ip = "1/hour"
    verify_number(profile_client, "9")

    assert get_error(verify_number(create_client(create_profile()), "9")) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("now", "expected_is_member"), [("2027-03-10T23:59:59Z", True), ("2027-03-11T00:00:00Z", False)]
)
def test_membership_lasts_through_its_last_day(
    create_client, time_machine, now, expected_is_member
):
    time_machine.move_to(now, tick=False)
    client = create_client(create_member(expires_on=date(2027, 3, 10)))

    assert client.get("/me").json["isMember"] is expected_is_member


def test_removal_from_list_ends_membership(create_client):
    member = create_member()
    client = create_client(member)

    db.session.delete(member.society_member)

    assert client.get("/me").json["isMember"] is False
