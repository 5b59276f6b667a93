import uuid
from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from skyfolio.core.database import Base, CreationTime, UuidPrimaryKey

MAX_REPORT_DETAILS_LENGTH = 500


class ReportSubject(StrEnum):
    PHOTO = auto()
    SPOTTER = auto()


class ReportReason(StrEnum):
    NOT_SKY = auto()
    OFFENSIVE = auto()
    NOT_THEIR_PHOTO = auto()
    SPAM = auto()
    OTHER = auto()


class ReportResolution(StrEnum):
    DISMISSED = auto()
    REMOVED = auto()
    BANNED = auto()
    DELETED_BY_OWNER = auto()


class ContentReport(Base):
    __tablename__ = "content_reports"
    __table_args__ = (
        UniqueConstraint("spotting_id", "reporter_id", "subject"),
        CheckConstraint("(resolution IS NULL) = (resolved_at IS NULL)", name="resolution_paired"),
        CheckConstraint(
            f"char_length(details) <= {MAX_REPORT_DETAILS_LENGTH}", name="details_length"
        ),
        Index(None, "created_at", "id"),
        Index(
            "ix_content_reports_open",
            "created_at",
            "id",
            postgresql_where=text("resolved_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # Null after the spotting is deleted; the report remains in the spotter's history.
    spotting_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("spottings.id", ondelete="SET NULL")
    )
    reporter_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    reported_profile_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    subject: Mapped[ReportSubject]
    reason: Mapped[ReportReason]
    details: Mapped[str | None]
    resolution: Mapped[ReportResolution | None]
    resolved_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class ProfileBlock(Base):
    __tablename__ = "profile_blocks"
    __table_args__ = (
        CheckConstraint("blocker_id <> blocked_id", name="distinct_profiles"),
        Index(None, "blocker_id", "created_at", "blocked_id"),
    )

    blocker_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]
