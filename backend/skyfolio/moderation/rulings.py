"""Curators' rulings. Each one commits the session, and can be repeated safely."""

import uuid

from sqlalchemy import delete, select

from skyfolio.auth.identities import hash_identity
from skyfolio.auth.models import AuthIdentity, BannedIdentity
from skyfolio.auth.sessions import revoke_all_sessions
from skyfolio.auth.sockets import close_sockets
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.moderation.models import ContentReport, ReportResolution
from skyfolio.moderation.resolution import resolve_open_reports
from skyfolio.profiles.service import lock_profile
from skyfolio.spottings.models import Spotting
from skyfolio.spottings.reuse import unpublish_reused_photos
from skyfolio.spottings.service import delete_spotting, lock_spotting


def dismiss_reports(spotting_id: uuid.UUID) -> None:
    """Close the open reports of a spotting, and show it again if they had hidden it."""
    if spotting := lock_spotting(spotting_id):
        spotting.hidden_at = None
    resolve_open_reports(ContentReport.spotting_id == spotting_id, ReportResolution.DISMISSED)
    db.session.commit()


def remove_spotting(spotting_id: uuid.UUID) -> None:
    """Delete a spotting as its owner would. Its reports remain in the owner's history."""
    if owner_id := db.session.scalar(select(Spotting.user_id).filter_by(id=spotting_id)):
        delete_spotting(owner_id, spotting_id, ReportResolution.REMOVED)
    db.session.commit()


def ban_profile(profile_id: uuid.UUID) -> None:
    """Sign the account out, hide its spottings, and refuse its identities at sign-in."""
    profile = lock_profile(profile_id)
    profile.banned_at = profile.banned_at or get_current_time()
    for identity in db.session.scalars(select(AuthIdentity).filter_by(profile_id=profile_id)):
        identity_hash = hash_identity(identity.issuer, identity.subject)
        db.session.merge(BannedIdentity(identity_hash=identity_hash, profile_id=profile_id))
    resolve_open_reports(ContentReport.reported_profile_id == profile_id, ReportResolution.BANNED)
    unpublish_reused_photos(Spotting.user_id == profile_id)
    session_ids = revoke_all_sessions(profile_id)
    db.session.commit()
    close_sockets(session_ids)


def unban_profile(profile_id: uuid.UUID) -> None:
    """Let the account sign in again. Spottings that reports had hidden stay hidden."""
    lock_profile(profile_id).banned_at = None
    db.session.execute(delete(BannedIdentity).filter_by(profile_id=profile_id))
    db.session.commit()
