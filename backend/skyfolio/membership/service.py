"""Links accounts to numbers in the society's list."""

import unicodedata

from sqlalchemy import select

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.membership.models import SocietyMember
from skyfolio.profiles.models import Profile


def normalize_member_number(text: str) -> str:
    """Return `text` in upper case, without whitespace, a leading "#" or leading zeros."""
    number = "".join(unicodedata.normalize("NFKC", text).split()).upper().lstrip("#")
    return number.lstrip("#0") or number[:1]


def verify_membership(profile: Profile, member_number: str) -> None:
    """Link `profile` to `member_number`, replacing any earlier number. Commits the session."""
    number = normalize_member_number(member_number)
    # The row lock serializes accounts that claim the same number.
    member = db.session.get(SocietyMember, number, with_for_update={"key_share": True})
    if member is None or not member.is_current:
        raise ApiError(ErrorCode.MEMBER_NUMBER_NOT_FOUND, "memberNumber is unlisted or expired")
    linked_profile_id = db.session.scalar(select(Profile.id).filter_by(member_number=number))
    if linked_profile_id not in (None, profile.id):
        raise ApiError(ErrorCode.MEMBER_NUMBER_LINKED, "memberNumber is linked to another account")
    profile.society_member = member
    profile.member_verified_at = get_current_time()
    db.session.commit()


def unlink_membership(profile: Profile) -> None:
    """Free the profile's number for another account, in the caller's transaction."""
    profile.member_number = None
    profile.member_verified_at = None
