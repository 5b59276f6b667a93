"""The rows that an export contains. They name no other user, apart from blocked spotters."""

import uuid
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, bindparam, select

from skyfolio.auth.models import AuthIdentity, AuthSession
from skyfolio.core.database import db
from skyfolio.moderation.models import ContentReport, ProfileBlock
from skyfolio.outcomes.models import OutcomeNotification
from skyfolio.profiles.models import Profile
from skyfolio.spottings.queries import SELECT_SPOTTINGS, get_fixed_time_zone
from skyfolio.votes.models import StarAward, Vote

PROFILE_ID = bindparam("profile_id", type_=Profile.id.type)

SELECT_PROFILE = select(
    Profile.id,
    Profile.email,
    Profile.display_name,
    Profile.country,
    Profile.stars,
    Profile.allows_photo_reuse,
    Profile.member_number,
    Profile.member_verified_at,
    Profile.rules_accepted_at,
    Profile.created_at,
).filter_by(id=PROFILE_ID)

STATEMENT_BY_FILE_NAME: dict[str, Select[*tuple[Any, ...]]] = {
    "sign-in-methods.json": select(
        AuthIdentity.issuer, AuthIdentity.subject, AuthIdentity.created_at
    ).filter_by(profile_id=PROFILE_ID),
    "sessions.json": select(AuthSession.created_at, AuthSession.expires_at).filter_by(
        profile_id=PROFILE_ID
    ),
    "votes.json": select(
        Vote.spotting_id, Vote.verdict, Vote.suggested_type_id, Vote.created_at
    ).filter_by(voter_id=PROFILE_ID),
    "stars.json": select(
        StarAward.reason,
        StarAward.amount,
        StarAward.type_id,
        StarAward.spotting_id,
        StarAward.created_at,
    ).filter_by(profile_id=PROFILE_ID),
    "outcomes.json": select(
        OutcomeNotification.spotting_id,
        OutcomeNotification.role,
        OutcomeNotification.stars_awarded,
        OutcomeNotification.read_at,
        OutcomeNotification.created_at,
    ).filter_by(profile_id=PROFILE_ID),
    "reports.json": select(
        ContentReport.spotting_id,
        ContentReport.subject,
        ContentReport.reason,
        ContentReport.details,
        ContentReport.created_at,
    ).filter_by(reporter_id=PROFILE_ID),
    "blocked-spotters.json": select(Profile.display_name, ProfileBlock.created_at)
    .join_from(ProfileBlock, Profile, Profile.id == ProfileBlock.blocked_id)
    .where(ProfileBlock.blocker_id == PROFILE_ID),
}


def fetch_records(
    statement: Select[*tuple[Any, ...]], profile_id: uuid.UUID
) -> list[dict[str, Any]]:
    """Return the rows oldest first, with the camelCase names that the API uses."""
    statement = statement.order_by(statement.selected_columns.created_at)
    rows = db.session.execute(statement, {"profile_id": profile_id}).mappings()
    return [{to_camel(name): value for name, value in row.items()} for row in rows]


def fetch_spotting_records(profile_id: uuid.UUID) -> list[dict[str, Any]]:
    records = fetch_records(SELECT_SPOTTINGS, profile_id)
    for record in records:
        time_zone = get_fixed_time_zone(record.pop("takenAtOffsetMinutes"))
        record["takenAt"] = record["takenAt"].astimezone(time_zone)
        del record["thumbKey"]
    return records
