import secrets
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, and_, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from skyfolio.core.database import Base, CreationTime, UuidPrimaryKey
from skyfolio.membership.models import SocietyMember

MIN_DISPLAY_NAME_LENGTH = 2
MAX_DISPLAY_NAME_LENGTH = 30


class Profile(Base):
    """An account. The first sign-in creates it, and accepting the rules completes it."""

    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint(
            "rules_accepted_at IS NULL OR char_length(display_name)"
            f" BETWEEN {MIN_DISPLAY_NAME_LENGTH} AND {MAX_DISPLAY_NAME_LENGTH}",
            name="display_name_length",
        ),
        CheckConstraint("stars >= 0", name="stars_not_negative"),
        Index(
            None, "deletion_requested_at", postgresql_where=text("deletion_requested_at NOTNULL")
        ),
        Index(None, "banned_at", postgresql_where=text("banned_at NOTNULL")),
    )

    id: Mapped[UuidPrimaryKey]
    # The `sub` claim of this account's session tokens.
    auth_subject: Mapped[str] = mapped_column(unique=True, default=lambda: secrets.token_hex(16))
    email: Mapped[str | None]
    display_name: Mapped[str] = mapped_column(default="")
    country: Mapped[str | None] = mapped_column(String(2))
    stars: Mapped[int] = mapped_column(default=0)
    allows_photo_reuse: Mapped[bool] = mapped_column(default=False)
    member_number: Mapped[str | None] = mapped_column(
        ForeignKey("society_members.number", ondelete="SET NULL"), unique=True
    )
    member_verified_at: Mapped[datetime | None]
    rules_accepted_at: Mapped[datetime | None]
    banned_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    society_member: Mapped[SocietyMember | None] = relationship()

    @property
    def is_complete(self) -> bool:
        return self.rules_accepted_at is not None

    @property
    def is_member(self) -> bool:
        """Derived, so that expiry or removal from the society's list takes effect at once."""
        return self.society_member is not None and self.society_member.is_current


IS_PROFILE_ACTIVE = and_(Profile.deletion_requested_at.is_(None), Profile.banned_at.is_(None))
