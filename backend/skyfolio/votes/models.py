import uuid
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from skyfolio.core.database import Base, CreationTime, UuidPrimaryKey


class Verdict(StrEnum):
    AGREE = auto()
    DISAGREE = auto()


class AwardReason(StrEnum):
    CONFIRMED_SPOTTING = auto()
    FIRST_OF_TYPE = auto()
    MATCHING_VOTE = auto()


class Vote(Base):
    __tablename__ = "votes"
    __table_args__ = (
        UniqueConstraint("spotting_id", "voter_id"),
        CheckConstraint(
            "verdict = 'disagree' OR suggested_type_id IS NULL", name="suggestion_on_disagree"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    spotting_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("spottings.id", ondelete="CASCADE"))
    # Null after the voter's account is purged; a decided tally stands.
    voter_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    verdict: Mapped[Verdict]
    suggested_type_id: Mapped[str | None] = mapped_column(ForeignKey("formation_types.id"))
    created_at: Mapped[CreationTime]


class StarAward(Base):
    """One reason for stars. `Profile.stars` is the sum of the profile's awards."""

    __tablename__ = "star_awards"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount_positive"),
        UniqueConstraint("spotting_id", "profile_id", "reason"),
        Index(None, "profile_id", "created_at", "id", postgresql_include=["reason", "amount"]),
        Index(
            "uq_star_awards_first_of_type",
            "profile_id",
            "type_id",
            unique=True,
            postgresql_where=text("reason = 'first_of_type'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    profile_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    # Null after the account that owned the spotting is purged; its voters keep their stars.
    spotting_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("spottings.id", ondelete="SET NULL")
    )
    type_id: Mapped[str] = mapped_column(ForeignKey("formation_types.id"))
    reason: Mapped[AwardReason]
    amount: Mapped[int]
    created_at: Mapped[CreationTime]


# A literal, because a generic plan with a parameter skips the partial index.
IS_FIRST_OF_TYPE = StarAward.reason == literal_column("'first_of_type'")
