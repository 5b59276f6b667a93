from unittest.mock import Mock

import pytest
from sqlalchemy import func, select

from skyfolio.app import create_app
from skyfolio.core.database import db
from skyfolio.core.errors import STATUS_BY_ERROR_CODE, ErrorCode
from skyfolio.core.security import MAX_REQUEST_BYTES
from tests.support.client import get_error


def test_every_error_code_has_a_status():
    assert STATUS_BY_ERROR_CODE.keys() == set(ErrorCode)


def test_unknown_path_has_error_shape(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


def test_wrong_method_has_error_shape(client):
    response = client.delete("/health")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.allow


def test_oversized_json_has_error_shape(client):
    response = client.post("/auth/code", data=b" " * (MAX_REQUEST_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff", b"[" * 60_000, b'{"displayName": "A\\ud800"}', b'{"a": NaN}'],
    ids=["empty", "truncated", "array", "not UTF-8", "deep", "lone surrogate", "NaN"],
)
def test_malformed_json_is_a_validation_error(profile_client, body):
    response = profile_client.put("/me", data=body, content_type="application/json")

    assert get_error(response) == (400, "validation_error")


def test_unexpected_exception_reveals_no_details(app, client, monkeypatch):
    monkeypatch.setitem(app.view_functions, "health.get_liveness", Mock(side_effect=KeyError("k9")))

    response = client.get("/health")

    assert get_error(response) == (500, "internal_error")
    assert "k9" not in response.text


def test_instance_is_ready(client):
    assert client.get("/ready").json == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/missing"])
def test_response_has_security_headers(client, path):
    headers = client.get(path).headers

    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Cache-Control"] == "no-store"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]


def test_https_deployment_sends_hsts(settings):
    settings.public_url = "https://skyfolio.example"

    assert "Strict-Transport-Security" in create_app(settings).test_client().get("/health").headers


@pytest.mark.parametrize(("request_id", "is_kept"), [("edge-42", True), ('bad "id"', False)])
def test_only_well_formed_request_id_is_kept(client, request_id, is_kept):
    response = client.get("/health", headers={"X-Request-ID": request_id})

    assert (response.headers["X-Request-ID"] == request_id) is is_kept


def test_clients_behind_trusted_proxy_have_separate_rate_limits(settings):
    settings.trusted_proxy_count = 1
    settings.rate_limit_sign_in_per_ip = "1/hour"
    client, body = create_app(settings).test_client(), {"email": "a@example.com", "code": "0"}

    statuses = [
        client.post("/auth/code/verify", json=body, headers={"X-Forwarded-For": value}).status_code
        for value in ("192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1")
    ]

    assert statuses == [400, 400, 429]


def test_response_survives_loss_of_connection_before_rollback(app, client, monkeypatch):
    def terminate_own_connection():
        backend_pid = db.session.scalar(select(func.pg_backend_pid()))
        with db.engine.connect() as connection:
            connection.execute(select(func.pg_terminate_backend(backend_pid, 60_000)))
        return "done"

    monkeypatch.setitem(app.view_functions, "health.get_liveness", terminate_own_connection)

    assert client.get("/health").text == "done"
