from datetime import timedelta

import pytest

from skyfolio.auth.codes import send_code
from skyfolio.auth.models import AuthSession, CodePurpose, SignInCode
from skyfolio.auth.tasks import delete_expired_credentials
from skyfolio.core.clock import get_current_time
from tests.support.client import get_error
from tests.support.factories import count_rows, create_token


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer not.a.jwt", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_returns_401(client, header):
    response = client.get("/me", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


def test_token_signed_with_previous_secret_returns_401(app, profile_client, monkeypatch):
    monkeypatch.setitem(app.config, "JWT_SECRET_KEY", "a-rotated-secret-of-at-least-32-bytes")

    assert get_error(profile_client.get("/me")) == (401, "unauthorized")


@pytest.mark.parametrize(("age_days", "expected_status"), [(179, 200), (181, 401)])
def test_token_lasts_180_days(profile_client, time_machine, age_days, expected_status):
    time_machine.move_to(get_current_time() + timedelta(days=age_days))

    assert profile_client.get("/me").status_code == expected_status


def test_sign_out_revokes_only_the_current_session(create_client, profile):
    phone, tablet = create_client(profile), create_client(profile)

    assert phone.post("/auth/sign-out").status_code == 204
    assert phone.get("/me").status_code == 401
    assert tablet.get("/me").status_code == 200


def test_sweep_deletes_only_expired_credentials(profile, time_machine):
    create_token(profile)
    send_code(profile.email, CodePurpose.SIGN_IN)
    time_machine.move_to(get_current_time() + timedelta(days=181))
    create_token(profile)

    delete_expired_credentials.delay()

    assert (count_rows(AuthSession), count_rows(SignInCode)) == (1, 0)
