import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from skyfolio.core.database import Base, CreationTime, UuidPrimaryKey


class Curator(Base):
    __tablename__ = "curators"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]


class CuratorSession(Base):
    """Backs one console cookie. Deleting the row, or its curator, ends the session."""

    __tablename__ = "curator_sessions"

    id: Mapped[UuidPrimaryKey]
    curator_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("curators.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class PendingMemberImport(Base):
    """A parsed member list that awaits confirmation. A curator has at most one."""

    __tablename__ = "pending_member_imports"

    curator_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("curators.id", ondelete="CASCADE"), primary_key=True
    )
    file_name: Mapped[str]
    # A `MemberList`, as JSON.
    member_list: Mapped[str]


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
