import uuid
from datetime import datetime
from typing import Literal

from pydantic import Field

from skyfolio.core.pagination import MAX_PAGE_SIZE, PageQuery
from skyfolio.core.schemas import InputSchema, Schema
from skyfolio.outcomes.models import OutcomeRole
from skyfolio.votes.models import Verdict


class OutcomeQuery(PageQuery):
    role: Literal["owner", "voter"] | None = None
    unread: bool = Field(default=False, description="Only outcomes that are not marked as read")


class OutcomeIds(InputSchema):
    ids: list[uuid.UUID] = Field(max_length=10 * MAX_PAGE_SIZE)


class Outcome(Schema):
    """Also the payload of the socket event `spotting_decided`."""

    id: uuid.UUID
    spotting_id: uuid.UUID
    type_id: str
    role: OutcomeRole
    state: Literal["confirmed", "disputed"]
    verdict: Verdict | None = Field(description="The voter's own verdict; null for the owner")
    stars_awarded: int
    is_first_of_type: bool
    thumb_url: str | None = Field(description="Null if the photo is hidden from this user")
    is_read: bool
    created_at: datetime


class OutcomePage(Schema):
    items: list[Outcome]
    next_cursor: str | None
