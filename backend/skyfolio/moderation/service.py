"""Users' reports and blocks."""

import uuid

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.core.pagination import PageQuery, fetch_page
from skyfolio.moderation.models import ContentReport, ProfileBlock
from skyfolio.moderation.schemas import BlockedProfile, BlockedProfilePage, ReportInput
from skyfolio.profiles.models import Profile
from skyfolio.spottings.service import lock_spotting_of_other_user

REPORTER_COUNT_TO_HIDE = 3


def report_spotting(reporter_id: uuid.UUID, spotting_id: uuid.UUID, values: ReportInput) -> None:
    """Store a report once for each reporter and subject, and hide a much-reported spotting."""
    spotting = lock_spotting_of_other_user(reporter_id, spotting_id)
    db.session.execute(
        insert(ContentReport)
        .values(
            spotting_id=spotting_id,
            reporter_id=reporter_id,
            reported_profile_id=spotting.user_id,
            subject=values.subject,
            reason=values.reason,
            details=values.details or None,
        )
        .on_conflict_do_nothing()
    )
    reporter_count = db.session.execute(
        select(func.count(ContentReport.reporter_id.distinct())).filter_by(
            spotting_id=spotting_id, resolved_at=None
        )
    ).scalar_one()
    if reporter_count >= REPORTER_COUNT_TO_HIDE and spotting.hidden_at is None:
        spotting.hidden_at = get_current_time()
    db.session.commit()


def block_profile(blocker_id: uuid.UUID, blocked_id: uuid.UUID) -> None:
    if blocker_id == blocked_id:
        raise ApiError(ErrorCode.VALIDATION_ERROR, "profile_id is the caller's own")
    blocked = db.session.get(Profile, blocked_id)
    if blocked is None or blocked.deletion_requested_at or not blocked.is_complete:
        raise ApiError(ErrorCode.NOT_FOUND, f"profile_id={blocked_id} was not found")
    db.session.execute(
        insert(ProfileBlock)
        .values(blocker_id=blocker_id, blocked_id=blocked_id)
        .on_conflict_do_nothing()
    )
    db.session.commit()


def unblock_profile(blocker_id: uuid.UUID, blocked_id: uuid.UUID) -> None:
    db.session.execute(delete(ProfileBlock).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))
    db.session.commit()


def list_blocked_profiles(blocker_id: uuid.UUID, query: PageQuery) -> BlockedProfilePage:
    statement = (
        select(ProfileBlock.blocked_id, ProfileBlock.created_at, Profile.display_name)
        .join(Profile, Profile.id == ProfileBlock.blocked_id)
        .where(ProfileBlock.blocker_id == blocker_id, Profile.deletion_requested_at.is_(None))
    )
    page = fetch_page(statement, ProfileBlock.created_at, ProfileBlock.blocked_id, query)
    items = [
        BlockedProfile(profile_id=profile_id, display_name=display_name, created_at=created_at)
        for profile_id, created_at, display_name in page.rows
    ]
    return BlockedProfilePage(items=items, next_cursor=page.next_cursor)
