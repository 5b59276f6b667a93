from typing import Any

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from skyfolio.core.database import Base, CreationTime, UuidPrimaryKey


class Curator(Base):
    __tablename__ = "curators"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]


class AuditLogEntry(Base):
    """One change made in the console. It names the curator by address, to outlive the curator."""

    __tablename__ = "audit_log_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    curator_email: Mapped[str]
    action: Mapped[str]
    target_id: Mapped[str | None] = mapped_column(index=True)
    details: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    created_at: Mapped[CreationTime]
