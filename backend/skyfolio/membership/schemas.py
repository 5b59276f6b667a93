from pydantic import Field

from skyfolio.core.schemas import InputSchema

MAX_MEMBER_NUMBER_LENGTH = 64


class MembershipInput(InputSchema):
    member_number: str = Field(min_length=1, max_length=MAX_MEMBER_NUMBER_LENGTH)
