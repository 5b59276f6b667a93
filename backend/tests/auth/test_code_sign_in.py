from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from skyfolio.auth.models import SignInCode
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from tests.support.client import get_error
from tests.support.factories import create_profile
from tests.support.live_client import run_simultaneously
from tests.support.mail import find_code

EMAIL = "ada@example.com"


@pytest.fixture
def request_code(client, outbox):
    def request_and_read_code(email=EMAIL):
        assert client.post("/auth/code", json={"email": email}).status_code == 204
        return find_code(outbox[-1])

    return request_and_read_code


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", json={"email": email, "code": code})


def test_first_sign_in_returns_token_without_profile(client, request_code):
    result = verify_code(client, request_code()).json

    response = client.get("/me", headers={"Authorization": f"Bearer {result['token']}"})

    assert result["profile"] is None
    assert get_error(response) == (403, "profile_required")


def test_sign_in_ignores_case_and_surrounding_spaces(client, request_code):
    profile = create_profile(email=EMAIL)

    response = verify_code(client, request_code(" ADA@Example.com "), email="Ada@example.COM")

    assert response.json["profile"]["id"] == str(profile.id)


def test_mail_has_code_in_text_and_html(request_code, outbox):
    code = request_code()

    assert outbox[0].recipients == [EMAIL]
    assert code in outbox[0].html


def test_code_is_stored_hashed(request_code):
    code = request_code()

    code_hash = db.session.scalar(select(SignInCode.code_hash))

    assert code_hash != code
    assert len(code_hash) == 64


def test_code_is_single_use(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


def test_code_expires_after_ten_minutes(client, request_code, time_machine):
    code = request_code()
    time_machine.move_to(get_current_time() + timedelta(minutes=10, seconds=1))

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


def test_new_code_invalidates_previous_code(client, request_code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(side_effect=[1, 2]))
    previous_code, current_code = request_code(), request_code()

    assert verify_code(client, previous_code).status_code == 400
    assert verify_code(client, current_code).status_code == 200


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, request_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(client, "wrong")

    assert verify_code(client, code).status_code == expected_status


def test_code_of_another_address_is_refused(client, request_code):
    code = request_code("grace@example.com")

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


def test_sixth_code_for_an_address_is_rate_limited(client, request_code):
    for _ in range(5):
        request_code()

    response = client.post("/auth/code", json={"email": EMAIL.upper()})

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


def test_codes_are_rate_limited_per_ip_address(client, request_code, settings):
    settings.rate_limit_code_per_ip = "1/hour"
    request_code()

    response = client.post(
        "/auth/code", json={"email": "b@example.com"}, headers={"X-Forwarded-For": "192.0.2.1"}
    )

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.parametrize("email", ["", "ada", "ada@example.com\r\nBcc: eve@example.com"])
def test_invalid_address_is_refused(client, outbox, email):
    response = client.post("/auth/code", json={"email": email})

    assert get_error(response) == (400, "validation_error")
    assert list(response.json["fields"]) == ["email"]
    assert outbox == []


def verify_simultaneously(app, code, request_count):
    def verify_in_own_context():
        with app.app_context():
            return verify_code(app.test_client(), code).status_code

    return sorted(run_simultaneously([verify_in_own_context] * request_count))


def test_simultaneous_wrong_attempts_are_all_counted(app, client, request_code):
    code = request_code()

    verify_simultaneously(app, "wrong", 5)

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


def test_simultaneous_uses_of_a_code_start_one_session(app, request_code):
    assert verify_simultaneously(app, request_code(), 4) == [200, 400, 400, 400]
