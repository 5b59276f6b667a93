import uuid
from datetime import datetime

from pydantic import Field, StrictBool

from skyfolio.core.schemas import InputSchema, Schema
from skyfolio.profiles.models import MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH


class ProfileInput(InputSchema):
    """An omitted field keeps its value."""

    display_name: str = Field(
        min_length=MIN_DISPLAY_NAME_LENGTH, max_length=MAX_DISPLAY_NAME_LENGTH
    )
    country: str | None = None
    allows_photo_reuse: StrictBool = False


class Profile(Schema):
    id: uuid.UUID
    display_name: str
    country: str | None
    email: str | None
    stars: int
    is_member: bool
    member_number: str | None
    allows_photo_reuse: bool
    collected_type_ids: list[str] = Field(description="Types with a confirmed spotting")
    awaiting_type_ids: list[str] = Field(description="Other types with an undecided spotting")
    spotting_count: int
    voter_stars_today: int = Field(description="Stars for matching votes in the current UTC day")
    created_at: datetime
