import pytest

from skyfolio.auth.models import AuthIdentity
from skyfolio.moderation.rulings import ban_profile
from skyfolio.profiles.models import Profile
from tests.support.client import get_error
from tests.support.factories import count_rows, create_profile

EMAIL = "ada@example.com"


def test_first_sign_in_creates_account_with_verified_address(flow, client):
    result = flow.sign_in().json
    headers = {"Authorization": f"Bearer {result['token']}"}

    response = client.put("/me", json={"displayName": "Ada"}, headers=headers)

    assert result["profile"] is None
    assert response.json["email"] == EMAIL


def test_exchange_rejects_wrong_verifier(flow):
    response = flow.exchange_code(flow.get_app_parameters()["code"], "w" * 43)

    assert get_error(response) == (400, "invalid_code")
    assert count_rows(Profile) == 0


def test_exchange_rejects_reused_code(flow):
    code = flow.get_app_parameters()["code"]
    assert flow.exchange_code(code).status_code == 200

    assert get_error(flow.exchange_code(code)) == (400, "invalid_code")


def test_verified_address_joins_existing_account(flow):
    profile = create_profile(email=EMAIL)

    assert flow.sign_in(email="Ada@Example.com").json["profile"]["id"] == str(profile.id)


@pytest.mark.parametrize(
    "claims",
    [
        {"email_verified": False},
        {"email_verified": "false"},
        {"email_verified": None},
        {"email": None},
        {"email": "not an address"},
    ],
)
def test_unverified_address_is_neither_linked_nor_stored(flow, claims):
    create_profile(email=EMAIL)

    assert flow.sign_in(**claims).json["profile"] is None
    assert count_rows(Profile, email=None) == 1


def test_subject_keeps_its_account_after_address_change(flow):
    profile = create_profile(email=EMAIL)
    create_profile(email="other@example.com")
    flow.sign_in()

    assert flow.sign_in(email="other@example.com").json["profile"]["id"] == str(profile.id)


def test_address_of_banned_account_is_refused(flow):
    ban_profile(create_profile(email=EMAIL).id)

    assert get_error(flow.sign_in()) == (403, "account_banned")


def test_refresh_token_is_not_stored_without_need_to_revoke_it(flow):
    flow.sign_in()

    assert count_rows(AuthIdentity, subject="subject-1", refresh_token=None) == 1
