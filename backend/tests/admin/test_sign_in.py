import pytest

from skyfolio.admin.models import Curator
from skyfolio.core.database import db
from tests.admin.support import (
    ConsoleClient,
    create_curator,
    create_curator_client,
    list_audit_actions,
)
from tests.support.factories import count_rows
from tests.support.mail import find_code


@pytest.fixture
def guest(client):
    return ConsoleClient(client)


def test_code_signs_curator_in_and_returns_to_requested_page(guest, curator, outbox):
    guest.get("/admin/guide?q=cum")
    guest.post("/admin/sign-in", email=" Curator@Example.com ")

    response = guest.post("/admin/sign-in/code", code=find_code(outbox[-1]))

    assert response.request.full_path == "/admin/guide?q=cum"


def test_unknown_address_gets_same_page_and_no_mail(guest, outbox):
    response = guest.post("/admin/sign-in", email="stranger@example.com")

    assert "Check your e-mail" in response.text
    assert outbox == []


def test_app_code_is_refused(guest, client, curator, outbox):
    guest.post("/admin/sign-in", email="someone@example.com")
    client.post("/auth/code", json={"email": "someone@example.com"})
    create_curator("someone@example.com")

    assert "Code not valid" in guest.post("/admin/sign-in/code", code=find_code(outbox[-1])).text


def test_code_of_removed_curator_is_refused(guest, curator, outbox):
    guest.post("/admin/sign-in", email=curator.email)
    db.session.delete(curator)

    assert "Code not valid" in guest.post("/admin/sign-in/code", code=find_code(outbox[-1])).text


def test_rate_limit_is_shown_beside_the_field(guest, settings):
    settings.rate_limit_code_per_email = "1/hour"
    guest.post("/admin/sign-in", email="stranger@example.com")

    assert "Too many attempts" in guest.post("/admin/sign-in", email="stranger@example.com").text


def test_sign_out_invalidates_a_copy_of_the_cookie(console, client):
    client.set_cookie("session", console.client.get_cookie("session").value)

    console.post("/admin/sign-out")

    assert client.get("/admin/").location == "/admin/sign-in"


def test_removing_curator_ends_their_session(app, console):
    colleague = create_curator("colleague@example.com")
    colleague_console = create_curator_client(app, colleague)

    console.post(f"/admin/curators/{colleague.id}/remove")

    assert "Your session has ended" in colleague_console.get("/admin/").text
    assert list_audit_actions() == ["remove_curator"]


def test_curator_cannot_remove_themselves(console, curator):
    console.post(f"/admin/curators/{curator.id}/remove")

    assert count_rows(Curator) == 1


@pytest.mark.parametrize(
    ("email", "expected_error"),
    [("CURATOR@example.com", "already a curator"), ("no-at-sign", "look like an e-mail address")],
)
def test_add_curator_rejects_address(console, email, expected_error):
    response = console.post("/admin/curators", email=email)

    assert expected_error in response.text
    assert f'value="{email.lower()}"' in response.text


def test_add_command_is_idempotent_and_audited(app):
    for _ in range(2):
        result = app.test_cli_runner().invoke(args=["curators", "add", "First@Example.com"])
        assert result.exit_code == 0

    assert count_rows(Curator, email="first@example.com") == 1
    assert list_audit_actions() == ["add_curator"]


def test_add_command_rejects_invalid_address(app):
    result = app.test_cli_runner().invoke(args=["curators", "add", "nobody"])

    assert result.exit_code == 2
    assert "Invalid value for 'EMAIL'" in result.output
