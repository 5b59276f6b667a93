import uuid
from datetime import datetime
from typing import Literal, Self

from pydantic import Field, model_validator

from skyfolio.core.pagination import PageQuery
from skyfolio.core.schemas import InputSchema, Schema
from skyfolio.votes.models import AwardReason, Verdict


class FeedQuery(PageQuery):
    order: Literal["newest", "oldest"] = "newest"


class Spotter(Schema):
    id: uuid.UUID
    display_name: str


class FeedItem(Schema):
    """A spotting as other users see it: without its coordinates, time or tally."""

    id: uuid.UUID
    type_id: str
    country: str
    note: str | None
    created_at: datetime
    spotter: Spotter
    image_url: str
    display_url: str = Field(description="The phone-width rendition; the thumbnail until it exists")
    thumb_url: str


class FeedItemPage(Schema):
    items: list[FeedItem]
    next_cursor: str | None


class VoteInput(InputSchema):
    verdict: Verdict
    type_id: str = Field(description="The claimed type that the voter judged")
    suggested_type_id: str | None = None

    @model_validator(mode="after")
    def validate_suggestion(self) -> Self:
        if self.suggested_type_id is not None and self.verdict == Verdict.AGREE:
            raise ValueError("suggestedTypeId requires verdict=disagree")
        if self.suggested_type_id == self.type_id:
            raise ValueError("suggestedTypeId must differ from typeId")
        return self


class Vote(Schema):
    id: uuid.UUID
    spotting_id: uuid.UUID
    verdict: Verdict
    suggested_type_id: str | None
    created_at: datetime


class StarAward(Schema):
    id: uuid.UUID
    reason: AwardReason
    amount: int
    type_id: str | None
    spotting_id: uuid.UUID | None
    created_at: datetime


class StarAwardPage(Schema):
    items: list[StarAward]
    next_cursor: str | None
