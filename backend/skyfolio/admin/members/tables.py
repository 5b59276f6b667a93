"""Reads a CSV or XLSX file into rows of text, and finds its heading row."""

import csv
import io
import re
import zipfile
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date
from itertools import islice

import openpyxl

from skyfolio.admin.members.member_list import MemberFileError

MAX_ROW_COUNT = 250_000
MAX_TITLE_ROW_COUNT = 50
MAX_COLUMN_COUNT = 256
MAX_UNCOMPRESSED_BYTES = 200 * 1024 * 1024
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
# Both legacy .xls files and password-protected .xlsx files start with this.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"

# Matched against headings without case, spaces or punctuation. An earlier pattern has priority.
NUMBER_HEADING_PATTERNS = [
    re.compile(r"(society)?(member(s|ship)?|memb?)(number|num|no|nr|id|#)"),
    re.compile(r"number"),
]
EXPIRY_HEADING_PATTERNS = [
    re.compile(r".*expir.*|exp(date)?|(valid|paid)(until|till|to|through|thru)"),
    re.compile(r"(membership)?(ends?|enddate|endson)|renewal(date|due)?|renews(on)?"),
]
NO_HEADING_MESSAGE = (
    "No column is headed “Member number”. Put that heading above the numbers, and “Expiry date”"
    " above any dates."
)
ENCODING_MESSAGE = "This file isn’t UTF-8 text. Save it as “CSV UTF-8” or as an .xlsx workbook."


@dataclass(frozen=True)
class Table:
    headings: list[str]
    number_index: int
    expiry_index: int | None
    # The non-empty rows below the headings, with their row numbers in a spreadsheet.
    rows: list[tuple[int, list[str]]]


def read_table(content: bytes) -> Table:
    if content.startswith(OLE_SIGNATURE):
        raise MemberFileError(
            "This is an old .xls workbook, or has a password. Save it as .xlsx, without a password."
        )
    return read_workbook(content) if content.startswith(ZIP_SIGNATURE) else read_csv(content)


def read_csv(content: bytes) -> Table:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise MemberFileError(ENCODING_MESSAGE) from error
    if "\0" in text:
        raise MemberFileError(ENCODING_MESSAGE)
    if not text.strip():
        raise MemberFileError("This file is empty.")
    # Only the right delimiter isolates a heading. `csv.Sniffer` is misled by title rows.
    for delimiter in DELIMITERS:
        leading_rows = islice(read_csv_rows(text, delimiter, is_strict=False), MAX_TITLE_ROW_COUNT)
        if any(has_number_heading(cells) for cells in leading_rows) and (
            table := find_table(read_csv_rows(text, delimiter, is_strict=True))
        ):
            return table
    raise MemberFileError(NO_HEADING_MESSAGE)


def read_csv_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[list[str]]:
    reader = csv.reader(
        io.StringIO(text, newline=None),
        delimiter=delimiter,
        skipinitialspace=True,
        strict=is_strict,
    )
    line_number = 1
    try:
        for cells in reader:
            yield cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise MemberFileError(
            f'Line {line_number} has a stray quotation mark ("), or is too long. Correct it, or'
            " save the list as an .xlsx workbook."
        ) from error


def read_workbook(content: bytes) -> Table:
    try:
        tables_by_title = read_worksheets(io.BytesIO(content))
    except MemberFileError:
        raise
    # For a damaged file, openpyxl passes on whatever its ZIP, XML and value parsers raise.
    except Exception as error:
        raise MemberFileError(
            "This file is damaged, or isn’t an .xlsx workbook. Save it again as .xlsx or CSV."
        ) from error
    if len(tables_by_title) > 1:
        titles = ", ".join(f"“{title}”" for title in tables_by_title)
        raise MemberFileError(f"Several sheets hold member numbers: {titles}. Keep only one.")
    if not tables_by_title:
        raise MemberFileError(NO_HEADING_MESSAGE)
    return next(iter(tables_by_title.values()))


def read_worksheets(file: io.BytesIO) -> dict[str, Table]:
    if sum(item.file_size for item in zipfile.ZipFile(file).infolist()) > MAX_UNCOMPRESSED_BYTES:
        raise MemberFileError("This workbook is too large. Keep only the numbers and the dates.")
    tables_by_title = {}
    for sheet in openpyxl.load_workbook(file, read_only=True, data_only=True).worksheets:
        # Some programs write a wrong size, which would cut the list short.
        sheet.reset_dimensions()
        rows = ([format_cell(value) for value in row[:MAX_COLUMN_COUNT]] for row in sheet.values)
        if sheet.sheet_state == "visible" and (table := find_table(rows)):
            # Unlike in CSV, a cell beyond the last heading does not mean that the row has shifted.
            table.headings.extend([""] * (MAX_COLUMN_COUNT - len(table.headings)))
            tables_by_title[sheet.title] = table
    return tables_by_title


def format_cell(value: object) -> str:
    if value is None:
        return ""
    return value.isoformat() if isinstance(value, date) else str(value)


def find_table(rows: Iterable[list[str]]) -> Table | None:
    numbered_rows = enumerate(rows, start=1)
    for _, headings in islice(numbered_rows, MAX_TITLE_ROW_COUNT):
        number_index = find_column(headings, NUMBER_HEADING_PATTERNS, "member numbers")
        if number_index is None:
            continue
        expiry_index = find_column(headings, EXPIRY_HEADING_PATTERNS, "expiry dates")
        filled_rows = (row for row in numbered_rows if "".join(row[1]).strip())
        data_rows = list(islice(filled_rows, MAX_ROW_COUNT + 1))
        if len(data_rows) > MAX_ROW_COUNT:
            raise MemberFileError(f"This file has more than {MAX_ROW_COUNT:,} rows.")
        return Table(headings, number_index, expiry_index, data_rows)
    return None


def normalize_heading(heading: str) -> str:
    """Drop case, punctuation and a note in brackets, such as "(optional)"."""
    return re.sub(r"\([^()]*\)|[^a-z0-9#,;|\t]", "", heading.strip().lower())


def has_number_heading(cells: list[str]) -> bool:
    return find_column(cells, NUMBER_HEADING_PATTERNS, "member numbers") is not None


def find_column(headings: list[str], patterns: list[re.Pattern[str]], subject: str) -> int | None:
    names = [normalize_heading(heading) for heading in headings]
    for pattern in patterns:
        indexes = [index for index, name in enumerate(names) if pattern.fullmatch(name)]
        if len(indexes) > 1:
            matches = " and ".join(f"“{headings[index].strip()}”" for index in indexes)
            raise MemberFileError(f"Columns {matches} could each hold the {subject}. Keep one.")
        if indexes:
            return indexes[0]
    return None
