import pytest
import requests
from joserfc.jwk import RSAKey

from skyfolio.core.redis import get_redis
from skyfolio.social.oidc import PROVIDER_TIMEOUT_SECONDS
from skyfolio.social.records import PendingAuthorization, SignInGrant
from tests.social.flow import APP_REDIRECT_URI, APP_STATE
from tests.support.client import get_error
from tests.support.identity_provider import ISSUER, parse_query

SERVER_ERROR = {"error": "server_error", "state": APP_STATE}


def test_no_provider_is_listed_by_default(client):
    assert client.get("/auth/providers").json == {"items": []}


def test_configured_providers_are_listed_without_their_secrets(client, http):
    assert client.get("/auth/providers").json["items"] == [
        {"id": "apple", "name": "Apple"},
        {"id": "google", "name": "Google"},
        {"id": "sso", "name": "Society"},
    ]


def test_authorize_returns_404_for_unconfigured_provider(flow):
    flow.base_path = "/auth/social/unknown"

    assert get_error(flow.request_authorization()) == (404, "not_found")


@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "https://other.test/callback"},
        {"redirect_uri": f"{APP_REDIRECT_URI}/extra"},
        {"code_challenge": None},
        {"code_challenge_method": "plain"},
        {"state": None},
    ],
)
def test_authorize_rejects_invalid_request_without_redirecting(flow, overrides):
    assert get_error(flow.request_authorization(**overrides)) == (400, "validation_error")


def test_authorize_is_rate_limited(flow, settings):
    settings.rate_limit_sign_in_per_ip = "1/hour"
    flow.request_authorization()

    assert get_error(flow.request_authorization()) == (429, "rate_limited")


def test_unreachable_provider_returns_browser_to_app(flow, http):
    http.replace("GET", f"{ISSUER}/.well-known/openid-configuration", body=requests.Timeout())

    location = flow.request_authorization().location

    assert location == f"{APP_REDIRECT_URI}?error=temporarily_unavailable&state={APP_STATE}"


def test_callback_redirects_to_app_with_code_and_state(flow):
    location = flow.send_callback(flow.approve_at_provider()).location

    code = parse_query(location)["code"]
    assert location == f"{APP_REDIRECT_URI}?code={code}&state={APP_STATE}"


def test_every_provider_request_has_timeout(flow, http):
    flow.sign_in()

    assert {call.request.req_kwargs["timeout"] for call in http.calls} == {PROVIDER_TIMEOUT_SECONDS}


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"iss": "https://other.test"}, id="wrong_issuer"),
        pytest.param({"aud": "other-client"}, id="wrong_audience"),
        pytest.param({"nonce": "other-nonce"}, id="wrong_nonce"),
        pytest.param({"nonce": None}, id="missing_nonce"),
        pytest.param({"exp": 1_000_000_000}, id="expired"),
        pytest.param({"exp": None}, id="missing_expiry"),
        pytest.param({"sub": None}, id="missing_subject"),
    ],
)
def test_callback_rejects_id_token_with_invalid_claim(flow, claims):
    assert flow.get_app_parameters(**claims) == SERVER_ERROR


def test_callback_rejects_id_token_signed_with_other_key(flow):
    flow.provider.signing_key = RSAKey.generate_key(2048)

    assert flow.get_app_parameters() == SERVER_ERROR


@pytest.mark.parametrize(
    "response",
    [
        {"status": 503},
        {"body": requests.Timeout()},
        {"body": "<html>"},
        {"json": {"access_token": "token", "token_type": "Bearer"}},
        {"json": {"access_token": "token", "token_type": "Bearer", "id_token": "malformed"}},
    ],
)
def test_callback_reports_failed_token_request_to_app(flow, http, response):
    http.replace("POST", f"{ISSUER}/token", **response)

    assert flow.get_app_parameters() == SERVER_ERROR


def test_callback_rejects_provider_code_of_other_request(flow):
    other_code = flow.approve_at_provider()["code"]

    response = flow.send_callback(flow.approve_at_provider() | {"code": other_code})

    assert parse_query(response.location) == SERVER_ERROR


def test_callback_rejects_reused_state(flow):
    parameters = flow.approve_at_provider()
    flow.send_callback(parameters)

    response = flow.send_callback(parameters)

    assert response.status_code == 400
    assert "This sign-in has expired" in response.text


def test_callback_rejects_state_of_other_provider(flow):
    parameters = flow.approve_at_provider()
    flow.base_path = "/auth/social/google"

    assert flow.send_callback(parameters).status_code == 400


@pytest.mark.parametrize("error", ["access_denied", "user_cancelled_authorize"])
def test_cancellation_reaches_app_as_access_denied(flow, error):
    response = flow.send_callback({"state": flow.approve_at_provider()["state"], "error": error})

    assert parse_query(response.location) == {"error": "access_denied", "state": APP_STATE}


def test_state_expires_within_15_minutes(flow):
    key = PendingAuthorization.build_key(flow.approve_at_provider()["state"])

    assert 0 < get_redis().ttl(key) <= 15 * 60


def test_code_expires_within_2_minutes(flow):
    key = SignInGrant.build_key(flow.get_app_parameters()["code"])

    assert 0 < get_redis().ttl(key) <= 2 * 60
