import re
from unittest.mock import patch

import pytest
from redis import RedisError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from skyfolio.core.mail import VerifiedConnection
from skyfolio.moderation.rulings import ban_profile
from tests.support.mail import find_code

PATH = "/delete-account"
CONFIRMATION_PATH = "/delete-account/confirm"


@pytest.fixture
def submit_form(client):
    csrf_token = re.search(r'name="csrf_token"[^>]*value="([^"]+)"', client.get(PATH).text)[1]
    return lambda path, **fields: client.post(path, data={"csrf_token": csrf_token} | fields)


@pytest.fixture
def request_code(submit_form, outbox):
    def request_and_read_code(email):
        assert submit_form(PATH, email=email).status_code == 200
        return find_code(outbox[-1])

    return request_and_read_code


def test_valid_code_deletes_account(submit_form, request_code, profile, profile_client):
    code = request_code(profile.email)

    response = submit_form(CONFIRMATION_PATH, email=profile.email, code=code)

    assert "Your account is closed" in response.text
    assert profile_client.get("/me").status_code == 401


def test_case_and_spaces_are_ignored(submit_form, request_code, profile):
    email = f" {profile.email.upper()} "
    code = request_code(email)

    submit_form(CONFIRMATION_PATH, email=email, code=f"{code[:3]} {code[3:]}")

    assert profile.deletion_requested_at is not None


def test_banned_account_can_be_deleted(submit_form, request_code, profile):
    ban_profile(profile.id)

    submit_form(CONFIRMATION_PATH, email=profile.email, code=request_code(profile.email))

    assert profile.deletion_requested_at is not None


def test_wrong_code_deletes_nothing(submit_form, request_code, profile):
    request_code(profile.email)

    response = submit_form(CONFIRMATION_PATH, email=profile.email, code="12345")

    assert "Code not valid" in response.text
    assert profile.deletion_requested_at is None


def test_sign_in_code_deletes_nothing(submit_form, client, profile, outbox):
    client.post("/auth/code", json={"email": profile.email})
    code = find_code(outbox[-1])

    assert "Code not valid" in submit_form(CONFIRMATION_PATH, email=profile.email, code=code).text


def test_unknown_address_is_revealed_only_after_valid_code(submit_form, request_code):
    code = request_code("nobody@example.com")

    response = submit_form(CONFIRMATION_PATH, email="nobody@example.com", code=code)

    assert "No account found" in response.text


def test_code_request_needs_csrf_token(client, profile, outbox):
    response = client.post(PATH, data={"email": profile.email})

    assert (response.status_code, outbox) == (400, [])
    assert "This page has expired" in response.text


def test_confirmation_needs_csrf_token(client, request_code, profile):
    form = {"email": profile.email, "code": request_code(profile.email)}

    assert client.post(CONFIRMATION_PATH, data=form).status_code == 400
    assert profile.deletion_requested_at is None


def test_invalid_address_is_shown_again_as_text(submit_form):
    response = submit_form(PATH, email='"><b>ada')

    assert "Enter a valid e-mail address" in response.text
    assert 'value="&#34;&gt;&lt;b&gt;ada"' in response.text


def test_rate_limit_is_shown_as_page(submit_form, request_code, profile, settings):
    settings.rate_limit_code_per_email = "1/hour"
    request_code(profile.email)

    response = submit_form(PATH, email=profile.email)

    assert response.status_code == 429
    assert "Too many tries" in response.text


@pytest.mark.parametrize(
    "failure",
    [
        patch.object(VerifiedConnection, "send", side_effect=OSError),
        patch("skyfolio.deletion.page.enforce_code_rate_limits", side_effect=RedisError),
        patch("skyfolio.deletion.page.send_code", side_effect=PoolTimeoutError),
    ],
    ids=["mail", "redis", "connection pool"],
)
def test_service_failure_is_shown_as_page(submit_form, profile, failure):
    with failure:
        response = submit_form(PATH, email=profile.email)

    assert (response.status_code, response.mimetype) == (503, "text/html")
