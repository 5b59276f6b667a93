"""Removes the rows and files of an account whose deletion was requested."""

import uuid

from sqlalchemy import Text, cast, delete, or_, select, update

from skyfolio.admin.models import AuditLogEntry
from skyfolio.core.database import acquire_advisory_lock, db
from skyfolio.exports.models import DataExport
from skyfolio.exports.service import delete_exports
from skyfolio.media.service import delete_due_media_files, release_media_files
from skyfolio.moderation.models import ContentReport
from skyfolio.profiles.models import Profile
from skyfolio.spottings.models import Spotting
from skyfolio.spottings.reuse import unpublish_reused_photos
from skyfolio.votes.service import withdraw_undecided_votes

IS_DELETION_REQUESTED = Profile.deletion_requested_at.is_not(None)


def purge_profile(profile_id: uuid.UUID) -> None:
    """Foreign keys delete the dependent rows, and keep decided votes and other users' stars."""
    # Two accounts that voted on each other's spottings would lock the same rows in opposite order.
    acquire_advisory_lock("purge_profile")
    if not db.session.scalar(select(IS_DELETION_REQUESTED).where(Profile.id == profile_id)):
        return
    # These repeat the deletion request's steps, for calls that were in flight when it committed.
    withdraw_undecided_votes(profile_id)
    unpublish_reused_photos(Spotting.user_id == profile_id)
    delete_exports(DataExport.profile_id == profile_id)

    anonymize_audit_log(profile_id)
    restore_reported_spottings(profile_id)
    delete_spottings(profile_id)
    db.session.execute(delete(Profile).filter_by(id=profile_id))
    db.session.commit()
    delete_due_media_files()


def anonymize_audit_log(profile_id: uuid.UUID) -> None:
    """Keep what curators did, but not to whom."""
    spotting_ids = select(cast(Spotting.id, Text)).where(Spotting.user_id == profile_id)
    target_id = AuditLogEntry.target_id
    db.session.execute(
        update(AuditLogEntry)
        .where(or_(target_id == str(profile_id), target_id.in_(spotting_ids)))
        .values(target_id=None, details={})
    )


def restore_reported_spottings(reporter_id: uuid.UUID) -> None:
    """Show spottings that lose their last open report, since no curator would ever review them."""
    open_reports = select(ContentReport.id).where(
        ContentReport.spotting_id == Spotting.id, ContentReport.resolved_at.is_(None)
    )
    db.session.execute(
        update(Spotting)
        .where(
            Spotting.hidden_at.is_not(None),
            open_reports.where(ContentReport.reporter_id == reporter_id).exists(),
            ~open_reports.where(ContentReport.reporter_id != reporter_id).exists(),
        )
        .values(hidden_at=None)
    )


def delete_spottings(owner_id: uuid.UUID) -> None:
    spottings = db.session.scalars(delete(Spotting).filter_by(user_id=owner_id).returning(Spotting))
    release_media_files([key for spotting in spottings for key in spotting.media_keys])
