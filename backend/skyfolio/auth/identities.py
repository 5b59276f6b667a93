"""Maps a proven identity, an (issuer, subject) pair, to its profile."""

import hashlib

from sqlalchemy import select

from skyfolio.auth.models import EMAIL_ISSUER, AuthIdentity, BannedIdentity
from skyfolio.core.database import acquire_advisory_lock, db
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.profiles.models import Profile


def hash_identity(issuer: str, subject: str) -> str:
    return hashlib.sha256(f"{issuer}\n{subject}".encode()).hexdigest()


def find_identity(issuer: str, subject: str) -> AuthIdentity | None:
    return db.session.scalar(select(AuthIdentity).filter_by(issuer=issuer, subject=subject))


def resolve_identity(issuer: str, subject: str, verified_email: str | None) -> AuthIdentity:
    """Return the identity, creating it and its profile if needed. Raises `account_banned`.

    A new identity joins the account of `verified_email`. Pass only a normalized address whose
    ownership is proven.
    """
    identity_hash = hash_identity(issuer, subject)
    # Serializes concurrent first sign-ins, which have no row to lock.
    acquire_advisory_lock(f"identity:{identity_hash}")
    if db.session.get(BannedIdentity, identity_hash):
        raise ApiError(ErrorCode.ACCOUNT_BANNED, "the identity belongs to a banned account")
    if identity := find_identity(issuer, subject):
        return identity
    if verified_email and issuer != EMAIL_ISSUER:
        profile = resolve_identity(EMAIL_ISSUER, verified_email, verified_email).profile
    else:
        profile = Profile(email=verified_email)
    identity = AuthIdentity(profile=profile, issuer=issuer, subject=subject)
    db.session.add(identity)
    db.session.flush()
    return identity
