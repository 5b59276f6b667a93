import uuid
from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from skyfolio.core.database import Base, CreationTime, UuidPrimaryKey
from skyfolio.profiles.models import Profile

# The issuer of identities that are proven by an e-mailed code. Their subject is the address.
EMAIL_ISSUER = "email"


class CodePurpose(StrEnum):
    SIGN_IN = auto()
    CONSOLE = auto()
    DELETION = auto()


class AuthIdentity(Base):
    __tablename__ = "auth_identities"
    __table_args__ = (UniqueConstraint("issuer", "subject"),)

    id: Mapped[UuidPrimaryKey]
    profile_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    issuer: Mapped[str]
    subject: Mapped[str]
    # Kept only for providers that require token revocation when the account is deleted.
    refresh_token: Mapped[str | None]
    created_at: Mapped[CreationTime]

    profile: Mapped[Profile] = relationship()


class AuthSession(Base):
    """Backs one token. Deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    profile_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[CreationTime]


class SignInCode(Base):
    """The one valid code of an address for a purpose."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class BannedIdentity(Base):
    """The hash of a banned account's identity, which outlives the account."""

    __tablename__ = "banned_identities"

    identity_hash: Mapped[str] = mapped_column(primary_key=True)
    profile_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]
