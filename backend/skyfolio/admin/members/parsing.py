"""Turns the society's file into a `MemberList`. Uses neither the database nor the application."""

import re

from skyfolio.admin.members.dates import detect_date_order, parse_expiry
from skyfolio.admin.members.member_list import (
    CellError,
    DateOrder,
    ExpiryByNumber,
    MemberFileError,
    MemberList,
    RejectedRow,
)
from skyfolio.admin.members.tables import Table, read_table
from skyfolio.membership.schemas import MAX_MEMBER_NUMBER_LENGTH
from skyfolio.membership.service import normalize_member_number

NUMBER_PATTERN = re.compile(r"(?=.*[0-9])[A-Z0-9/_-]+")
# Spreadsheets protect leading zeros as '007 or ="007", and some write whole numbers as 7.0.
DECORATED_NUMBER_PATTERN = re.compile(r"""'(.*)|="(.*)"|(\d+)\.00?""")
GROUPED_DIGITS_PATTERN = re.compile(r"\d{1,3}([,.]\d{3})+")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[\d.,]+E\+\d+")
# Longer than any valid number or date, so that truncation never makes a cell valid.
MAX_CELL_LENGTH = 100


def parse_member_list(content: bytes, date_order: DateOrder | None = None) -> MemberList:
    """Raises `MemberFileError` if the file is undecodable, ambiguous or has no usable row."""
    table = read_table(content)
    date_order = date_order or detect_date_order(
        (row_number, get_cell(cells, table.expiry_index)) for row_number, cells in table.rows
    )
    expiry_by_number, rejected_rows = parse_rows(table, date_order)
    if not expiry_by_number:
        raise MemberFileError(describe_empty_list(rejected_rows))
    return MemberList(
        expiry_by_number=expiry_by_number,
        rejected_rows=rejected_rows,
        number_heading=get_cell(table.headings, table.number_index),
        expiry_heading=get_cell(table.headings, table.expiry_index) or None,
    )


def parse_rows(table: Table, date_order: DateOrder) -> tuple[ExpiryByNumber, list[RejectedRow]]:
    expiry_by_number: ExpiryByNumber = {}
    rejected_rows = []
    for row_number, cells in table.rows:
        number = None
        try:
            number = parse_number(get_cell(cells, table.number_index))
            if "".join(cells[len(table.headings) :]).strip():
                raise CellError("The row has more cells than there are headings.")
            expiry = parse_expiry(get_cell(cells, table.expiry_index), date_order)
            if expiry_by_number.setdefault(number, expiry) != expiry:
                raise CellError("An earlier row gives this number another expiry date.")
        except CellError as error:
            rejected_rows.append(RejectedRow(row_number, str(error), number))
    for row in rejected_rows:
        if row.number:
            expiry_by_number.pop(row.number, None)
    return expiry_by_number, rejected_rows


def get_cell(cells: list[str], index: int | None) -> str:
    if index is None or index >= len(cells):
        return ""
    return " ".join(cells[index].split())[:MAX_CELL_LENGTH]


def parse_number(text: str) -> str:
    if not text:
        raise CellError("The member number is missing.")
    if GROUPED_DIGITS_PATTERN.fullmatch(text):
        text = re.sub(r"[,.]", "", text)
    match = DECORATED_NUMBER_PATTERN.fullmatch(text)
    number = normalize_member_number("".join(match.groups("")) if match else text)
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(number):
        raise CellError(f"The spreadsheet shortened a number to “{text}”. Format it as text.")
    if len(text) > MAX_MEMBER_NUMBER_LENGTH or not NUMBER_PATTERN.fullmatch(number):
        raise CellError(f"“{text}” isn’t a member number.")
    return number


def describe_empty_list(rejected_rows: list[RejectedRow]) -> str:
    if not rejected_rows:
        return "There are no members below the headings."
    return f"No row is usable. Row {rejected_rows[0].row_number}: {rejected_rows[0].problem}"
