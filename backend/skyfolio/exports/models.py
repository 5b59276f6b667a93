import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from skyfolio.core.database import Base, CreationTime, UuidPrimaryKey


class DataExport(Base):
    """A request for a copy of an account's data, and the archive once a task has built it."""

    __tablename__ = "data_exports"

    id: Mapped[UuidPrimaryKey]
    profile_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    archive_key: Mapped[str | None]
    # When a worker last claimed the request. Another may claim it once that attempt has timed out.
    attempted_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    # Ends the retries of an unsent request, or the download link of a sent one.
    expires_at: Mapped[datetime]
    created_at: Mapped[CreationTime]
