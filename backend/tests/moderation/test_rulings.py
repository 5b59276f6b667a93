import pytest

from skyfolio.auth.identities import resolve_identity
from skyfolio.auth.models import EMAIL_ISSUER
from skyfolio.core.errors import ApiError
from skyfolio.daily.models import DailyFeature
from skyfolio.guide.models import ReferencePhoto
from skyfolio.moderation.models import ContentReport
from skyfolio.moderation.rulings import ban_profile, dismiss_reports, remove_spotting, unban_profile
from skyfolio.spottings.models import Spotting
from tests.support.actions import list_ids, post_report
from tests.support.factories import (
    count_rows,
    create_daily_feature,
    create_profile,
    create_reference_photo,
    create_spotting,
    list_media_keys,
)


@pytest.fixture
def hidden_spotting(create_client):
    spotting = create_spotting()
    for _ in range(3):
        post_report(create_client(create_profile()), spotting.id)
    return spotting


def test_dismissal_shows_spotting_again(profile_client, hidden_spotting):
    dismiss_reports(hidden_spotting.id)

    assert list_ids(profile_client, "/feed") == [hidden_spotting.id]


def test_dismissed_reports_no_longer_count(profile_client, hidden_spotting):
    dismiss_reports(hidden_spotting.id)

    post_report(profile_client, hidden_spotting.id)

    assert hidden_spotting.hidden_at is None


def test_removal_deletes_spotting_and_keeps_reports(hidden_spotting):
    remove_spotting(hidden_spotting.id)

    assert (count_rows(Spotting), list_media_keys()) == (0, [])
    assert count_rows(ContentReport, resolution="removed") == 3


def test_deletion_by_owner_closes_reports(create_client, hidden_spotting):
    create_client(hidden_spotting.owner).delete(f"/spottings/{hidden_spotting.id}")

    assert count_rows(ContentReport, resolution="deleted_by_owner") == 3


def test_ban_closes_reports(hidden_spotting):
    ban_profile(hidden_spotting.user_id)

    assert count_rows(ContentReport, resolution="banned") == 3


def test_ban_unpublishes_reused_photos(profile):
    spotting = create_spotting(profile, state="confirmed")
    create_reference_photo(spotting)
    create_daily_feature(spotting)

    ban_profile(profile.id)

    assert (count_rows(ReferencePhoto), count_rows(DailyFeature)) == (0, 0)


@pytest.mark.parametrize("issuer", [EMAIL_ISSUER, "https://provider.example"])
def test_banned_address_cannot_sign_in_by_any_method(profile, issuer):
    ban_profile(profile.id)

    with pytest.raises(ApiError) as error:
        resolve_identity(issuer, profile.email, verified_email=profile.email)
    assert error.value.code == "account_banned"


def test_unban_allows_sign_in(profile):
    ban_profile(profile.id)

    unban_profile(profile.id)

    assert resolve_identity(EMAIL_ISSUER, profile.email, profile.email).profile is profile


def test_unban_does_not_restore_revoked_sessions(profile_client, profile):
    ban_profile(profile.id)

    unban_profile(profile.id)

    assert profile_client.get("/me").status_code == 401
