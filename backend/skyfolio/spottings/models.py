import uuid
from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, and_, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import Base, CreationTime, UuidPrimaryKey
from skyfolio.profiles.models import IS_PROFILE_ACTIVE, Profile

REQUIRED_VOTE_COUNT = 5
MAX_NOTE_LENGTH = 280


class SpottingState(StrEnum):
    """The states on the server. `pending_upload` and `upload_failed` exist only on the device."""

    UPLOADING = auto()
    AWAITING_VOTES = auto()
    CONFIRMED = auto()
    DISPUTED = auto()

    @property
    def is_decided(self) -> bool:
        return self in (SpottingState.CONFIRMED, SpottingState.DISPUTED)


class Spotting(Base):
    __tablename__ = "spottings"
    __table_args__ = (
        CheckConstraint(f"char_length(note) <= {MAX_NOTE_LENGTH}", name="note_length"),
        CheckConstraint("(lat IS NULL) = (lon IS NULL)", name="coordinates_paired"),
        CheckConstraint("abs(lat) <= 90 AND abs(lon) <= 180", name="coordinates_range"),
        CheckConstraint(
            "agree_count >= 0 AND disagree_count >= 0"
            f" AND agree_count + disagree_count <= {REQUIRED_VOTE_COUNT}",
            name="vote_count_range",
        ),
        CheckConstraint(
            "state = 'uploading' OR (image_key IS NOT NULL AND thumb_key IS NOT NULL)",
            name="published_with_media",
        ),
        # The collection, with each combination of its filters.
        Index(None, "user_id", "taken_at", "id"),
        Index(None, "user_id", "state", "taken_at", "id"),
        Index(None, "user_id", "type_id", "taken_at", "id"),
        Index(None, "user_id", "type_id", "state", "taken_at", "id"),
        Index(
            "ix_spottings_feed",
            "created_at",
            "id",
            postgresql_where=text("state = 'awaiting_votes'"),
        ),
        Index(
            "ix_spottings_confirmed",
            "type_id",
            "created_at",
            "id",
            postgresql_where=text("state = 'confirmed'"),
        ),
        Index(
            "ix_spottings_confirmed_any_type",
            "created_at",
            "id",
            postgresql_where=text("state = 'confirmed'"),
        ),
        # One partial index for each periodic sweep.
        Index("ix_spottings_uploading", "created_at", postgresql_where=text("state = 'uploading'")),
        Index(
            "ix_spottings_decision_due",
            "id",
            postgresql_where=text(
                f"state = 'awaiting_votes' AND agree_count + disagree_count = {REQUIRED_VOTE_COUNT}"
            ),
        ),
        Index(
            "ix_spottings_rendition_due",
            "created_at",
            postgresql_where=text("state <> 'uploading' AND display_key IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    type_id: Mapped[str] = mapped_column(ForeignKey("formation_types.id"))
    image_key: Mapped[str | None]
    thumb_key: Mapped[str | None]
    # The phone-width rendition, which a task creates; `image_key` if that image is small enough.
    display_key: Mapped[str | None]
    taken_at: Mapped[datetime]
    taken_at_offset_minutes: Mapped[int] = mapped_column(default=0)
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    country: Mapped[str] = mapped_column(String(2))
    note: Mapped[str | None]
    state: Mapped[SpottingState] = mapped_column(default=SpottingState.UPLOADING)
    agree_count: Mapped[int] = mapped_column(default=0)
    disagree_count: Mapped[int] = mapped_column(default=0)
    stars_awarded: Mapped[int] = mapped_column(default=0)
    decided_at: Mapped[datetime | None]
    # Set by reports, and cleared when a curator dismisses them.
    hidden_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime] = mapped_column(onupdate=get_current_time)

    owner: Mapped[Profile] = relationship()

    @property
    def vote_count(self) -> int:
        return self.agree_count + self.disagree_count

    @property
    def media_keys(self) -> list[str]:
        return sorted({key for key in (self.image_key, self.thumb_key, self.display_key) if key})


# These conditions use literals, because a generic plan with a parameter skips partial indexes.
IS_UPLOADING = Spotting.state == literal_column("'uploading'")
IS_PUBLISHED = Spotting.state != literal_column("'uploading'")
IS_AWAITING_VOTES = Spotting.state == literal_column("'awaiting_votes'")
IS_CONFIRMED = Spotting.state == literal_column("'confirmed'")
HAS_ALL_VOTES = Spotting.agree_count + Spotting.disagree_count == literal_column(
    str(REQUIRED_VOTE_COUNT)
)

# Whether users other than the owner may see a spotting. Requires a join to `Spotting.owner`.
IS_PUBLICLY_VISIBLE = and_(IS_PUBLISHED, Spotting.hidden_at.is_(None), IS_PROFILE_ACTIVE)
