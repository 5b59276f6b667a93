"""The deletion request, which hides an account at once. `purge` later removes what remains."""

import uuid

from sqlalchemy import delete, or_

from skyfolio.auth.codes import consume_code
from skyfolio.auth.identities import find_identity
from skyfolio.auth.models import EMAIL_ISSUER, AuthIdentity, CodePurpose, SignInCode
from skyfolio.auth.sessions import revoke_all_sessions
from skyfolio.auth.sockets import close_sockets
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.core.jobs import enqueue_task
from skyfolio.exports.models import DataExport
from skyfolio.exports.service import delete_exports
from skyfolio.membership.service import unlink_membership
from skyfolio.moderation.models import ProfileBlock
from skyfolio.profiles.service import lock_profile
from skyfolio.social.models import TokenRevocation
from skyfolio.social.tasks import revoke_provider_tokens
from skyfolio.spottings.models import Spotting
from skyfolio.spottings.reuse import unpublish_reused_photos
from skyfolio.votes.service import withdraw_undecided_votes


def request_deletion(profile_id: uuid.UUID) -> None:
    """Sign the account out, hide its content, and free its identities and member number."""
    withdraw_undecided_votes(profile_id)
    profile = lock_profile(profile_id)
    profile.deletion_requested_at = profile.deletion_requested_at or get_current_time()
    unlink_membership(profile)
    revocation_count = delete_identities(profile_id)
    db.session.execute(delete(SignInCode).filter_by(email=profile.email))
    db.session.execute(
        delete(ProfileBlock).where(
            or_(ProfileBlock.blocker_id == profile_id, ProfileBlock.blocked_id == profile_id)
        )
    )
    unpublish_reused_photos(Spotting.user_id == profile_id)
    delete_exports(DataExport.profile_id == profile_id)
    session_ids = revoke_all_sessions(profile_id)
    db.session.commit()
    close_sockets(session_ids)
    if revocation_count:
        enqueue_task(revoke_provider_tokens)


def delete_identities(profile_id: uuid.UUID) -> int:
    """Return the number of provider tokens that now await revocation."""
    identities = db.session.execute(
        delete(AuthIdentity)
        .filter_by(profile_id=profile_id)
        .returning(AuthIdentity.issuer, AuthIdentity.refresh_token)
    )
    revocations = [
        TokenRevocation(issuer=issuer, refresh_token=token) for issuer, token in identities if token
    ]
    db.session.add_all(revocations)
    return len(revocations)


def request_deletion_with_code(email: str, code: str) -> bool:
    """Return False if `code` is valid but `email` has no account. Raises `invalid_code`."""
    consume_code(email, CodePurpose.DELETION, code)
    identity = find_identity(EMAIL_ISSUER, email)
    if identity is None:
        db.session.commit()
        return False
    request_deletion(identity.profile_id)
    return True
