from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from skyfolio.core.database import Base


class MediaDeletion(Base):
    """A file that no row references, to be deleted from storage once `due_at` has passed."""

    __tablename__ = "media_deletions"

    key: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
