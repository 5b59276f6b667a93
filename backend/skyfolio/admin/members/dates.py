"""Expiry dates as staff and spreadsheets write them."""

import re
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from functools import lru_cache

from dateutil import parser

from skyfolio.admin.members.member_list import CellError, DateOrder, MemberFileError

TIME = r"(?:[ T,]+\d{1,2}:\d\d.*)?"
YEAR_FIRST_PATTERN = re.compile(rf"(\d{{4}})[-/. ]+(\d\d?)[-/. ]+(\d\d?)\.?{TIME}")
COMPACT_PATTERN = re.compile(r"((?:19|20)\d\d)(\d\d)(\d\d)")
YEAR_LAST_PATTERN = re.compile(rf"(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d{{4}}|\d\d){TIME}")
# A date cell that lost its format. This range covers the years 1982 to 2091.
SERIAL_NUMBER_PATTERN = re.compile(r"([3-6]\d{4})(?:\.0+)?")
SERIAL_NUMBER_EPOCH = date(1899, 12, 30)
MONTH_NAME_PATTERN = re.compile(r"jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec", re.IGNORECASE)
NO_EXPIRY_TEXTS = {"", "-", "n/a", "na", "none", "null", "never", "life", "lifetime", "no expiry"}
MONTH_COUNT = 12
MIN_YEAR = 1900


def detect_date_order(cells: Iterable[tuple[int, str]]) -> DateOrder:
    """Infer the order from a column of (row number, text). Raises if the column leaves it open."""
    example_by_order: dict[DateOrder, str] = {}
    ambiguous_example = None
    for row_number, text in cells:
        if match := YEAR_LAST_PATTERN.fullmatch(text):
            first, second = int(match[1]), int(match[2])
            example = f"“{text}” in row {row_number}"
            if first > MONTH_COUNT >= second:
                example_by_order.setdefault(DateOrder.DAY_FIRST, example)
            elif second > MONTH_COUNT >= first:
                example_by_order.setdefault(DateOrder.MONTH_FIRST, example)
            elif first != second and first <= MONTH_COUNT:
                ambiguous_example = ambiguous_example or example
    if len(example_by_order) > 1:
        raise MemberFileError(
            f"The dates mix two orders: {example_by_order[DateOrder.DAY_FIRST]} has the day first,"
            f" and {example_by_order[DateOrder.MONTH_FIRST]} the month. Write them all one way."
        )
    if ambiguous_example and not example_by_order:
        raise MemberFileError(
            f"{ambiguous_example} could have the day or the month first. Say which under"
            " “Date order”, and choose the file again."
        )
    return next(iter(example_by_order), DateOrder.DAY_FIRST)


@lru_cache(maxsize=8192)
def parse_expiry(text: str, order: DateOrder) -> date | None:
    if text.lower() in NO_EXPIRY_TEXTS:
        return None
    try:
        expiry = parse_date(text, order)
    except (ValueError, ArithmeticError):
        expiry = None
    if expiry is None or expiry.year < MIN_YEAR:
        raise CellError(f"“{text}” isn’t a complete, valid date.")
    return expiry


def parse_date(text: str, order: DateOrder) -> date | None:
    if match := YEAR_FIRST_PATTERN.fullmatch(text) or COMPACT_PATTERN.fullmatch(text):
        return date(*map(int, match.groups()))
    if match := YEAR_LAST_PATTERN.fullmatch(text):
        first, second, year = map(int, match.groups())
        day, month = (first, second) if order == DateOrder.DAY_FIRST else (second, first)
        return date(2000 + year if len(match[3]) == 2 else year, month, day)
    if match := SERIAL_NUMBER_PATTERN.fullmatch(text):
        return SERIAL_NUMBER_EPOCH + timedelta(days=int(match[1]))
    return parse_date_with_month_name(text) if MONTH_NAME_PATTERN.search(text) else None


def parse_date_with_month_name(text: str) -> date | None:
    """dateutil takes missing parts from `default`, so two defaults reveal an incomplete date."""
    first, second = (
        parser.parse(text, default=datetime.fromisoformat(default), ignoretz=True).date()
        for default in ("2000-01-01", "2004-03-03")
    )
    return first if first == second else None
