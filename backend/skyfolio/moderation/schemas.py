import uuid
from datetime import datetime

from pydantic import Field

from skyfolio.core.schemas import InputSchema, Schema
from skyfolio.moderation.models import MAX_REPORT_DETAILS_LENGTH, ReportReason, ReportSubject


class ReportInput(InputSchema):
    subject: ReportSubject
    reason: ReportReason
    details: str | None = Field(default=None, max_length=MAX_REPORT_DETAILS_LENGTH)


class BlockedProfile(Schema):
    profile_id: uuid.UUID
    display_name: str
    created_at: datetime


class BlockedProfilePage(Schema):
    items: list[BlockedProfile]
    next_cursor: str | None
