import uuid
from datetime import UTC, datetime
from typing import Literal, Self

from apiflask.fields import UploadFile
from pydantic import AwareDatetime, Field, StrictFloat, field_validator, model_validator

from skyfolio.core.pagination import PageQuery
from skyfolio.core.schemas import InputSchema, Schema
from skyfolio.spottings.models import MAX_NOTE_LENGTH, SpottingState
from skyfolio.votes.models import AwardReason

MIN_TAKEN_AT = datetime(1900, 1, 1, tzinfo=UTC)


class SpottingInput(InputSchema):
    type_id: str
    taken_at: AwareDatetime = Field(description="With the UTC offset of the place")
    country: str = Field(description="ISO 3166-1 alpha-2, or XK")
    lat: StrictFloat | None = Field(default=None, ge=-90, le=90)
    lon: StrictFloat | None = Field(default=None, ge=-180, le=180)
    note: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)

    @field_validator("taken_at")
    @classmethod
    def reject_implausible_time(cls, value: datetime) -> datetime:
        if value < MIN_TAKEN_AT:
            raise ValueError(f"takenAt must not be before {MIN_TAKEN_AT.date()}")
        return value

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must be given together")
        return self


class SpottingTypeChange(InputSchema):
    type_id: str


class SpottingMedia(InputSchema):
    image: UploadFile
    thumb: UploadFile


class CollectionQuery(PageQuery):
    state: Literal["awaiting_votes", "confirmed", "disputed"] | None = None
    type_id: str | None = None


class Spotting(Schema):
    """A spotting as its owner sees it."""

    id: uuid.UUID
    type_id: str
    taken_at: datetime = Field(description="With its original UTC offset")
    country: str
    lat: float | None
    lon: float | None
    note: str | None
    state: SpottingState
    agree_count: int
    disagree_count: int
    stars_awarded: int
    image_key: str | None
    thumb_key: str | None
    image_url: str | None
    thumb_url: str | None
    created_at: datetime
    updated_at: datetime


class SpottingPage(Schema):
    items: list[Spotting]
    next_cursor: str | None


class SpottingAward(Schema):
    reason: AwardReason
    amount: int


class TypeSuggestion(Schema):
    type_id: str
    count: int


class SpottingDetail(Spotting):
    awards: list[SpottingAward]
    suggestions: list[TypeSuggestion] = Field(description="Empty until the spotting is decided")
    has_other_confirmed_of_type: bool
    is_reference_photo: bool


class AlbumEntry(Schema):
    type_id: str
    spotting_id: uuid.UUID
    thumb_url: str


class Album(Schema):
    items: list[AlbumEntry]
