from functools import partial

import pytest
from sqlalchemy import text

from skyfolio.admin.models import AuditLogEntry
from skyfolio.auth.identities import resolve_identity
from skyfolio.auth.models import EMAIL_ISSUER
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import Base, db
from skyfolio.core.errors import ApiError
from skyfolio.deletion.service import request_deletion
from skyfolio.deletion.tasks import purge_deleted_profile, purge_deleted_profiles
from skyfolio.moderation.rulings import ban_profile
from skyfolio.profiles.models import Profile
from skyfolio.votes.models import Vote
from tests.support.actions import add_vote, create_decided_spotting, post_report
from tests.support.factories import (
    count_rows,
    create_daily_feature,
    create_media_file,
    create_member,
    create_profile,
    create_reference_photo,
    create_spotting,
    list_media_keys,
    save_row,
)
from tests.support.invariants import assert_stars_equal_awards, assert_tallies_equal_votes
from tests.support.live_client import run_simultaneously
from tests.support.mail import request_export

pytestmark = pytest.mark.usefixtures("app")

# A new table belongs here, or needs a row in `create_account_in_every_table`.
TABLES_WITHOUT_USER_DATA = {
    "banned_identities",
    "curator_sessions",
    "curators",
    "formation_types",
    "helper_questions",
    "media_deletions",
    "pending_member_imports",
    "society_members",
    "token_revocations",
}


def delete_and_purge(profile):
    request_deletion(profile.id)
    purge_deleted_profiles()
    db.session.expire_all()


def find_tables_containing(values):
    """Search the text of every row in every table."""
    parameters = {"patterns": [f"%{value}%" for value in values]}
    return {
        name
        for name in Base.metadata.tables
        if db.session.scalar(
            text(f"SELECT 1 FROM {name} r WHERE r::text LIKE ANY(:patterns)"), parameters
        )
    }


def create_account_in_every_table(create_client, outbox, other_spotting):
    """Return the profile, and the values that identify it or its content."""
    profile = create_member(display_name="Purged Spotter")
    client, other_client = create_client(profile), create_client(other_spotting.owner)
    resolve_identity("https://provider.test", "purged-subject", profile.email)
    client.post("/auth/code", json={"email": profile.email})

    confirmed = create_decided_spotting(profile)
    confirmed.display_key = create_media_file("spottings", confirmed.id, "display.jpg")
    awaiting = create_spotting(profile, note="Purged note")
    unpublished = create_spotting(profile, state="uploading")
    create_reference_photo(confirmed)
    feature = create_daily_feature(confirmed, photographer_name=profile.display_name)
    feature.art_image_key = create_media_file("daily", feature.id, "art.jpg")
    request_export(client, outbox)

    add_vote(other_spotting, voter=profile)
    post_report(client, other_spotting.id, details="Purged report")
    post_report(other_client, awaiting.id)
    client.put(f"/blocks/{other_spotting.user_id}")
    other_client.put(f"/blocks/{profile.id}")
    for target in (profile, confirmed):
        entry = AuditLogEntry(curator_email="curator@example.com", action="edit")
        entry.target_id, entry.details = str(target.id), {"name": profile.display_name}
        save_row(entry)

    ids = [row.id for row in (profile, confirmed, awaiting, unpublished, feature)]
    return profile, [*ids, profile.email, profile.auth_subject, "Purged", "purged-subject"]


def test_purge_leaves_no_row_or_file_of_user(create_client, outbox):
    other_spotting = create_spotting()
    profile, values = create_account_in_every_table(create_client, outbox, other_spotting)
    assert find_tables_containing(values) == Base.metadata.tables.keys() - TABLES_WITHOUT_USER_DATA

    delete_and_purge(profile)

    assert find_tables_containing(values) == set()
    assert list_media_keys() == other_spotting.media_keys


def test_voters_keep_stars_from_purged_spotting(profile):
    voter = create_profile()
    create_decided_spotting(profile, first_voter=voter)

    delete_and_purge(profile)

    assert voter.stars == 1
    assert_stars_equal_awards()


def test_decided_tally_keeps_anonymous_vote(profile):
    spotting = create_decided_spotting(first_voter=profile)

    delete_and_purge(profile)

    assert (spotting.agree_count, count_rows(Vote, voter_id=None)) == (5, 1)
    assert_tallies_equal_votes()


def test_purge_keeps_new_account_with_same_address(profile):
    request_deletion(profile.id)
    new_profile = create_profile(email=profile.email)

    purge_deleted_profiles()

    assert (count_rows(Profile), count_rows(Profile, id=new_profile.id)) == (1, 1)


def test_purge_ignores_account_without_deletion_request(profile):
    purge_deleted_profile(str(profile.id))

    assert count_rows(Profile) == 1


def test_ban_outlives_purge(profile):
    email = profile.email
    ban_profile(profile.id)

    delete_and_purge(profile)

    assert find_tables_containing([email]) == set()
    with pytest.raises(ApiError, match="banned"):
        resolve_identity(EMAIL_ISSUER, email, email)


@pytest.mark.parametrize(("other_reporter_count", "expected_is_hidden"), [(0, False), (1, True)])
def test_spotting_stays_hidden_only_while_it_has_open_report(
    profile, create_client, other_reporter_count, expected_is_hidden
):
    spotting = create_spotting()
    for reporter in [profile, *(create_profile() for _ in range(other_reporter_count))]:
        post_report(create_client(reporter), spotting.id)
    spotting.hidden_at = get_current_time()

    delete_and_purge(profile)

    assert (spotting.hidden_at is not None) == expected_is_hidden


def test_accounts_that_voted_for_each_other_are_purged_simultaneously():
    profiles = [create_profile() for _ in range(6)]
    for owner in profiles:
        spotting = create_spotting(owner)
        for voter in profiles:
            if voter is not owner:
                add_vote(spotting, voter=voter)
    for profile in profiles:
        request_deletion(profile.id)

    run_simultaneously([partial(purge_deleted_profile, str(profile.id)) for profile in profiles])

    assert count_rows(Profile) == 0
