import pytest

from skyfolio.profiles.models import Profile
from tests.support.factories import count_rows, create_profile


@pytest.mark.parametrize(
    "claims", [{"email": "ada@gmail.com"}, {"email": "ada@example.com", "hd": "example.com"}]
)
def test_address_hosted_by_google_joins_existing_account(google_flow, claims):
    profile = create_profile(email=claims["email"])

    assert google_flow.sign_in(**claims).json["profile"]["id"] == str(profile.id)


def test_address_hosted_elsewhere_is_not_linked(google_flow):
    create_profile(email="ada@example.com")

    assert google_flow.sign_in(email="ada@example.com").json["profile"] is None


def test_issuer_with_and_without_scheme_is_one_identity(google_flow):
    google_flow.sign_in()

    assert google_flow.sign_in(iss="provider.test").status_code == 200
    assert count_rows(Profile) == 1
