"""The result of parsing a member list file."""

from datetime import date
from enum import StrEnum, auto
from typing import NamedTuple

from pydantic import BaseModel

ExpiryByNumber = dict[str, date | None]


class MemberFileError(Exception):
    """The whole file is unusable. The message is shown to the curator."""


class CellError(Exception):
    """One row is unusable. The message is shown to the curator."""


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


class RejectedRow(NamedTuple):
    row_number: int
    problem: str
    # Set if the row has a usable number, whose entry in the stored list then stays unchanged.
    number: str | None


class MemberList(BaseModel):
    expiry_by_number: ExpiryByNumber
    rejected_rows: list[RejectedRow]
    number_heading: str
    expiry_heading: str | None
