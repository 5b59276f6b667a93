import datetime
import uuid
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from skyfolio.core.schemas import InputSchema, Schema

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("timeZone is not an IANA time zone name")
    return name


class ArchiveQuery(InputSchema):
    time_zone: Annotated[str, AfterValidator(validate_time_zone)] = Field(
        description="The IANA time zone that determines today's date", examples=["Europe/London"]
    )


class DailyQuery(ArchiveQuery):
    date: datetime.date | None = Field(default=None, description="Defaults to today")


class DailyFeature(Schema):
    id: uuid.UUID
    publish_date: datetime.date
    image_url: str
    thumb_url: str
    photographer_name: str
    caption: str = Field(description="Markdown")
    quote_text: str
    quote_source: str
    art_image_url: str | None
    art_title: str | None
    art_artist: str | None


class DailyResult(Schema):
    date: datetime.date
    feature: DailyFeature | None


class DailyFeaturePage(Schema):
    items: list[DailyFeature]
    next_cursor: str | None
