"""The audit log. It names spotters by id only, so that deleting an account leaves no name here."""

import uuid
from enum import StrEnum, auto

from skyfolio.admin.models import AuditLogEntry
from skyfolio.admin.sessions import get_current_curator
from skyfolio.core.database import db


class AuditAction(StrEnum):
    CREATE_FEATURE = auto()
    EDIT_FEATURE = auto()
    SCHEDULE_FEATURE = auto()
    QUEUE_FEATURE = auto()
    REORDER_QUEUE = auto()
    UNPUBLISH_FEATURE = auto()
    DELETE_FEATURE = auto()
    APPROVE_REFERENCE_PHOTO = auto()
    REORDER_REFERENCE_PHOTOS = auto()
    REMOVE_REFERENCE_PHOTO = auto()
    EDIT_GUIDE_TEXT = auto()
    IMPORT_MEMBERS = auto()
    UNLINK_MEMBER = auto()
    DISMISS_REPORTS = auto()
    REMOVE_SPOTTING = auto()
    BAN_PROFILE = auto()
    UNBAN_PROFILE = auto()
    ADD_CURATOR = auto()
    REMOVE_CURATOR = auto()


def record_change(action: AuditAction, target_id: object = None, **details: object) -> None:
    """Add an entry to the current transaction. The activity page shows `details["label"]`."""
    db.session.add(
        AuditLogEntry(
            curator_email=get_current_curator().email,
            action=action,
            target_id=None if target_id is None else str(target_id),
            details=details,
        )
    )


def record_profile_change(action: AuditAction, profile_id: uuid.UUID, **details: object) -> None:
    """The profile is the entry's target, so that purging the account clears the details."""
    record_change(action, profile_id, profile_id=str(profile_id), **details)
