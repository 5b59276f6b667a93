import uuid
from datetime import date

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from skyfolio.core.database import Base, CreationTime, UuidPrimaryKey


class DailyFeature(Base):
    """Scheduled with a `publish_date`, queued with a `queue_position`, or a draft with neither."""

    __tablename__ = "daily_features"
    __table_args__ = (
        CheckConstraint(
            "publish_date IS NULL OR queue_position IS NULL", name="scheduled_or_queued"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    publish_date: Mapped[date | None] = mapped_column(unique=True)
    queue_position: Mapped[int | None] = mapped_column(index=True)
    # When set, `image_key` and `thumb_key` name the spotting's own files.
    spotting_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("spottings.id", ondelete="CASCADE"), index=True
    )
    image_key: Mapped[str]
    thumb_key: Mapped[str]
    photographer_name: Mapped[str]
    caption: Mapped[str]
    quote_text: Mapped[str]
    quote_source: Mapped[str]
    art_image_key: Mapped[str | None]
    art_title: Mapped[str | None]
    art_artist: Mapped[str | None]
    created_at: Mapped[CreationTime]

    @property
    def own_media_keys(self) -> set[str]:
        """The keys of the files that are deleted with this feature."""
        photo_keys = [] if self.spotting_id else [self.image_key, self.thumb_key]
        return {key for key in (*photo_keys, self.art_image_key) if key}
