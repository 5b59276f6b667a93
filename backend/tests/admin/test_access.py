import re
import uuid
from datetime import timedelta

import pytest
import time_machine

from skyfolio.admin.sessions import SESSION_LIFETIME
from skyfolio.app import create_app
from skyfolio.core.clock import get_current_time
from tests.admin.support import ConsoleClient, list_audit_actions

OPEN_PATHS = {"/admin/sign-in", "/admin/sign-in/code", "/admin/static/<path:filename>"}
URL_VALUES = {"type_id": "cumulus", "direction": "later", "path": "missing"}


def list_protected_requests(app):
    """Return (method, path) for every console route in the URL map."""
    requests = []
    for rule in app.url_map.iter_rules():
        if rule.rule.startswith("/admin") and rule.rule not in OPEN_PATHS:
            _, path = rule.build(
                {name: URL_VALUES.get(name, uuid.uuid4()) for name in rule.arguments}
            )
            requests += [(method, path) for method in rule.methods & {"GET", "POST"}]
    assert len(requests) > 40
    return requests


@pytest.mark.parametrize("client_fixture", ["client", "profile_client"])
def test_every_route_redirects_non_curator_to_sign_in(app, request, client_fixture):
    client = request.getfixturevalue(client_fixture)
    data = {"csrf_token": ConsoleClient(client).csrf_token}

    for method, path in list_protected_requests(app):
        response = client.open(path, method=method, data=data)
        assert (response.status_code, response.location) == (302, "/admin/sign-in"), path


def test_app_token_of_curator_address_gives_no_access(create_client, profile, curator):
    curator.email = profile.email

    assert create_client(profile).get("/admin/").location == "/admin/sign-in"


def test_every_post_requires_csrf_token(app, console):
    paths = [path for method, path in list_protected_requests(app) if method == "POST"]

    for path in [*paths, "/admin/sign-in", "/admin/sign-in/code"]:
        assert "This form has expired" in console.post(path, csrf_token="").text, path
    assert list_audit_actions() == []


def test_no_route_fails_for_unknown_ids_or_empty_forms(app, console):
    for method, path in list_protected_requests(app):
        if path != "/admin/sign-out":
            response = console.get(path) if method == "GET" else console.post(path)
            assert response.status_code in (200, 404, 422), path
            assert response.mimetype == "text/html", path


@pytest.mark.parametrize(
    ("url", "expected_status"),
    [
        ("/admin/guide?q=%00", 400),
        ("/admin/guide/%00", 400),
        ("/admin/activity?cursor=nonsense", 400),
        ("/admin/members?page=0", 404),
        ("/admin/members?page=99999999999999999999", 404),
        ("/admin/daily?month=9999-12-01", 404),
        ("/admin/daily?month=june", 200),
        ("/admin/daily/new?spotting_id=x&date=y", 200),
    ],
)
def test_bad_url_gets_html_page(console, url, expected_status):
    response = console.get(url)

    assert (response.status_code, response.mimetype) == (expected_status, "text/html")


def test_form_stays_valid_through_a_long_edit(console):
    with time_machine.travel(get_current_time() + timedelta(hours=5)):
        assert console.post("/admin/curators", email="new@example.com").status_code == 200


def test_session_expires(console):
    with time_machine.travel(get_current_time() + SESSION_LIFETIME):
        assert "Your session has ended" in console.get("/admin/").text


def test_guest_request_keeps_small_size_limit(client):
    assert client.post("/admin/sign-in", data={"email": "x" * 100_000}).status_code == 413


def test_policy_allows_only_own_scripts(console):
    policy = console.get("/admin/").headers["Content-Security-Policy"]

    assert re.search(r"script-src ([^;]*)", policy)[1] == "'self'"
    assert "frame-ancestors 'none'" in policy


def test_cookie_is_http_only_and_same_site(client):
    cookie = client.get("/admin/sign-in").headers["Set-Cookie"]

    assert "HttpOnly" in cookie
    assert "SameSite=Lax" in cookie


def test_cookie_is_secure_behind_https(settings):
    https_app = create_app(settings.model_copy(update={"public_url": "https://example.com"}))

    assert "; Secure" in https_app.test_client().get("/admin/sign-in").headers["Set-Cookie"]
