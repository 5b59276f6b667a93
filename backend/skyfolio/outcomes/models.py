import uuid
from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from skyfolio.core.database import Base, CreationTime, UuidPrimaryKey
from skyfolio.votes.models import Verdict


class OutcomeRole(StrEnum):
    OWNER = auto()
    VOTER = auto()


class OutcomeNotification(Base):
    """What the decision on a spotting meant for its owner or for one of its voters."""

    __tablename__ = "outcome_notifications"
    __table_args__ = (
        UniqueConstraint("spotting_id", "profile_id"),
        CheckConstraint("(role = 'owner') = (verdict IS NULL)", name="verdict_for_voter"),
        Index(None, "profile_id", "created_at", "id"),
        Index(None, "profile_id", "role", "created_at", "id"),
        Index(
            "ix_outcome_notifications_unread",
            "profile_id",
            "created_at",
            "id",
            postgresql_where=text("read_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    profile_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    spotting_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("spottings.id", ondelete="CASCADE"))
    role: Mapped[OutcomeRole]
    verdict: Mapped[Verdict | None]
    stars_awarded: Mapped[int]
    is_first_of_type: Mapped[bool] = mapped_column(default=False)
    read_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
