import uuid
from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import CheckConstraint, ForeignKey, String
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from skyfolio.core.database import Base, CreationTime, UuidPrimaryKey


class Kind(StrEnum):
    CLOUD = auto()
    OPTICAL = auto()


class Rarity(StrEnum):
    COMMON = auto()
    UNCOMMON = auto()
    RARE = auto()


class Level(StrEnum):
    LOW = auto()
    MIDDLE = auto()
    HIGH = auto()
    ANY = auto()


class Shape(StrEnum):
    HEAP = auto()
    LAYER = auto()
    WISP = auto()
    FEATURE = auto()


class FormationType(Base):
    __tablename__ = "formation_types"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    kind: Mapped[Kind]
    rarity: Mapped[Rarity]
    level: Mapped[Level]
    shape: Mapped[Shape]
    summary: Mapped[str]
    everyday_names: Mapped[list[str]] = mapped_column(default=list)
    key_features: Mapped[list[str]]
    body_text: Mapped[str]
    safety_note: Mapped[str | None]
    similar_types: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    parent_type_ids: Mapped[list[str]] = mapped_column(default=list)
    min_sun_elevation_degrees: Mapped[float | None]
    max_sun_elevation_degrees: Mapped[float | None]
    sort_order: Mapped[int]
    # Set by a curator's edit, after which loading the bundled content keeps the edited text.
    curator_edited_at: Mapped[datetime | None]
    # Incremented by each change of the text, so that an edit of an older version is detected.
    version: Mapped[int] = mapped_column(default=1)


class HelperQuestion(Base):
    __tablename__ = "helper_questions"
    __table_args__ = (CheckConstraint("step BETWEEN 1 AND 4", name="step_range"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    step: Mapped[int]
    prompt: Mapped[str]
    hint: Mapped[str | None]
    options: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    sort_order: Mapped[int] = mapped_column(default=0)


class ReferencePhoto(Base):
    """A confirmed spotting shown in the guide. Its keys name the spotting's own files."""

    __tablename__ = "reference_photos"

    id: Mapped[UuidPrimaryKey]
    type_id: Mapped[str] = mapped_column(ForeignKey("formation_types.id"), index=True)
    spotting_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("spottings.id", ondelete="CASCADE"), unique=True
    )
    contributor_name: Mapped[str]
    country: Mapped[str] = mapped_column(String(2))
    image_key: Mapped[str]
    thumb_key: Mapped[str]
    sort_order: Mapped[int] = mapped_column(default=0)
    approved_at: Mapped[CreationTime]
