from datetime import timedelta

import pytest

from skyfolio.core.clock import get_current_time
from skyfolio.social.models import TokenRevocation
from skyfolio.social.tasks import revoke_provider_tokens
from tests.support.factories import count_rows, create_profile, save_row
from tests.support.identity_provider import ISSUER, parse_query


@pytest.fixture
def delete_apple_account(apple_flow, client):
    token = apple_flow.sign_in().json["token"]
    return lambda: client.post("/me/deletion", headers={"Authorization": f"Bearer {token}"})


def test_authorization_requests_form_post(apple_flow):
    query = parse_query(apple_flow.request_authorization().location)

    assert (query["response_mode"], query["scope"]) == ("form_post", "openid email")


def test_callback_accepts_form_post_without_cookies(apple_flow, app):
    form = apple_flow.approve_at_provider()

    response = app.test_client().post("/auth/social/apple/callback", data=form)

    assert apple_flow.exchange_code(parse_query(response.location)["code"]).status_code == 200


def test_email_verified_is_accepted_as_string(apple_flow):
    profile = create_profile(email="ada@example.com")

    assert apple_flow.sign_in(email_verified="true").json["profile"]["id"] == str(profile.id)


def test_client_secret_is_renewed(apple_flow, time_machine):
    apple_flow.sign_in()
    time_machine.move_to(get_current_time() + timedelta(days=1))

    assert apple_flow.sign_in().status_code == 200


def test_deletion_revokes_refresh_token(apple_flow, delete_apple_account):
    delete_apple_account()

    assert apple_flow.provider.revoked_tokens == ["refresh-token"]
    assert count_rows(TokenRevocation) == 0


def test_deletion_succeeds_and_keeps_token_while_apple_fails(delete_apple_account, http):
    http.replace("POST", f"{ISSUER}/revoke", status=503)

    assert delete_apple_account().status_code == 202
    assert count_rows(TokenRevocation) == 1


@pytest.mark.parametrize(("age_days", "expected_tokens"), [(6, ["token"]), (8, [])])
def test_revocation_is_retried_for_seven_days(apple_flow, age_days, expected_tokens):
    created_at = get_current_time() - timedelta(days=age_days)
    save_row(TokenRevocation(issuer=ISSUER, refresh_token="token", created_at=created_at))

    revoke_provider_tokens()

    assert apple_flow.provider.revoked_tokens == expected_tokens
    assert count_rows(TokenRevocation) == 0
