"""Every API operation, against each kind of caller who may have no right to it."""

import pytest

from skyfolio.moderation.rulings import ban_profile
from tests.support.actions import AGREE, SPOTTING_INPUT, post_media
from tests.support.factories import create_profile, create_spotting

PUBLIC_OPERATIONS = [
    "GET /health",
    "GET /ready",
    "GET /guide",
    "POST /auth/code",
    "POST /auth/code/verify",
    "GET /auth/providers",
    "GET /auth/social/{provider_id}/authorize",
    "POST /auth/social/exchange",
    "GET /media/{category}/{record_id}/{file_name}",
]

# The JSON body, and the status for a non-member when the path names another user's data.
PROTECTED_OPERATIONS = {
    "POST /auth/sign-out": (None, 204),
    "GET /me": (None, 200),
    "PUT /me": ({"displayName": "Grace"}, 200),
    "GET /me/stars": (None, 200),
    "POST /me/export": (None, 202),
    "POST /me/deletion": (None, 202),
    "POST /membership/verify": ({"memberNumber": "1"}, 404),
    "GET /daily": (None, 403),
    "GET /daily/archive": (None, 403),
    "GET /album": (None, 200),
    "GET /spottings": (None, 200),
    "GET /spottings/{spotting_id}": (None, 404),
    "PUT /spottings/{spotting_id}": (SPOTTING_INPUT, 409),
    "PATCH /spottings/{spotting_id}": ({"typeId": "stratus"}, 404),
    "DELETE /spottings/{spotting_id}": (None, 404),
    "POST /spottings/{spotting_id}/media": (None, 404),
    "POST /spottings/{spotting_id}/votes": (AGREE, 201),
    "POST /spottings/{spotting_id}/reports": ({"subject": "photo", "reason": "spam"}, 204),
    "GET /feed": (None, 200),
    "GET /outcomes": (None, 200),
    "POST /outcomes/read": ({"ids": []}, 204),
    "GET /blocks": (None, 200),
    "PUT /blocks/{profile_id}": (None, 204),
    "DELETE /blocks/{profile_id}": (None, 204),
}

# A caller with no profile yet can create it, sign out, or have the account deleted.
OPERATIONS_WITHOUT_PROFILE = {"PUT /me", "POST /auth/sign-out", "POST /me/deletion"}


def call_operation(client, operation, spotting):
    method, template = operation.split()
    if template.endswith("/media"):
        return post_media(client, spotting.id)
    path = template.format(spotting_id=spotting.id, profile_id=spotting.user_id)
    body, _ = PROTECTED_OPERATIONS[operation]
    return client.open(path, method=method, json=body, query_string={"timeZone": "UTC"})


@pytest.fixture(params=["guest", "banned", "revoked"])
def unauthorized_client(request, client, profile, profile_client):
    if request.param == "banned":
        ban_profile(profile.id)
    if request.param == "revoked":
        profile_client.post("/auth/sign-out")
    return client if request.param == "guest" else profile_client


def test_tables_cover_every_operation(app):
    is_protected_by_operation = {
        f"{method.upper()} {path}": "security" in operation
        for path, operations in app.spec["paths"].items()
        for method, operation in operations.items()
    }

    expected = dict.fromkeys(PUBLIC_OPERATIONS, False) | dict.fromkeys(PROTECTED_OPERATIONS, True)
    assert is_protected_by_operation == expected


def test_caller_without_valid_session_gets_401_everywhere(unauthorized_client, profile):
    spotting = create_spotting(profile)

    status_by_operation = {
        operation: call_operation(unauthorized_client, operation, spotting).status_code
        for operation in PROTECTED_OPERATIONS
    }

    assert status_by_operation == dict.fromkeys(PROTECTED_OPERATIONS, 401)


def test_caller_without_profile_gets_profile_required(create_client):
    client, spotting = create_client(create_profile(rules_accepted_at=None)), create_spotting()
    operations = PROTECTED_OPERATIONS.keys() - OPERATIONS_WITHOUT_PROFILE

    code_by_operation = {
        operation: call_operation(client, operation, spotting).json["code"]
        for operation in operations
    }

    assert code_by_operation == dict.fromkeys(operations, "profile_required")


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS)
def test_other_user_gets_expected_status_and_no_private_data(profile_client, operation):
    spotting = create_spotting(create_profile(email="owner@example.com"), lat=-73.359, lon=176.258)
    _, expected_status = PROTECTED_OPERATIONS[operation]

    response = call_operation(profile_client, operation, spotting)

    assert response.status_code == expected_status
    for private_value in ("owner@example.com", "73.359", "176.258"):
        assert private_value not in response.text
