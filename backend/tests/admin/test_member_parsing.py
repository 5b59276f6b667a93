from datetime import date, datetime

import pytest

from skyfolio.admin.members.member_list import MemberFileError
from skyfolio.admin.members.parsing import parse_member_list
from skyfolio.admin.members.tables import MAX_ROW_COUNT, OLE_SIGNATURE
from tests.admin.support import create_workbook

EXPIRY = date(2030, 12, 31)
HEADINGS = "Member number,Expiry date\n"
SAVED_FORMS = {
    "plain": HEADINGS + "42,2030-12-31\n7,\n",
    "semicolons": "Member number;Expiry date\r\n42;2030-12-31\r\n7;\r\n",
    "tabs": "Member number\tExpiry date\n42\t2030-12-31\n7\t",
    "carriage_returns": "Member number,Expiry date\r42,2030-12-31\r7",
    "byte_order_mark": '\ufeff"Member number","Expiry date"\n"42","2030-12-31"\n"7",""\n',
    "title_rows": "Members, by number\n\nMember number;Expiry date\n42;2030-12-31\n7;\n",
    "empty_rows": HEADINGS + ",\n42,2030-12-31\n\n7,\n , \n",
    "other_headings": " MEMBERSHIP NO. ,valid_until (UTC)\n42,2030-12-31\n7,never\n",
    "extra_columns": 'No.,Name,Expires,Member ID\n1,"Ó Sé, A",2030-12-31,42\n2,Bo,,7\n',
    "leading_zeros": HEADINGS + '#0042,2030-12-31\n="007",\n',
    "decimal_numbers": HEADINGS + "42.0,2030-12-31\n'07,\n",
    "repeated_row": HEADINGS + "42,2030-12-31\n7,\n042,31 Dec 2030\n",
}
UNUSABLE_FILES = {
    "is empty": b" \n",
    "UTF-8": (HEADINGS + "42,\nÓ Sé,").encode("cp1252"),
    "CSV UTF-8": (HEADINGS + "42,").encode("utf-16-le"),
    "No column is headed": b"42,2030-12-31\n7,\n",
    "no members below": HEADINGS.encode(),
    "No row is usable. Row 2": (HEADINGS + "Ada,\n").encode(),
    "“Member no” and “Member ID”": b"Member no,Member ID\n1,2\n",
    "day or the month first": (HEADINGS + "42,01/02/2030\n").encode(),
    "mix two orders": (HEADINGS + "42,31/12/2030\n7,12/31/2030\n").encode(),
    "Line 3 has a stray quotation mark": (HEADINGS + '1,\n2,"2030\n3,\n').encode(),
    "more than 250,000 rows": b"Number\n" + b"1\n" * (MAX_ROW_COUNT + 1),
    "old .xls workbook": OLE_SIGNATURE + bytes(100),
    "damaged": create_workbook(List=[["Number"], [1]])[:-200],
    "“Old”, “New”": create_workbook(Old=[["Number"], [1]], New=[["Number"], [2]]),
}


def parse_rows(rows):
    return parse_member_list((HEADINGS + rows).encode())


@pytest.mark.parametrize("form", SAVED_FORMS)
def test_saved_form_gives_the_same_list(form):
    member_list = parse_member_list(SAVED_FORMS[form].encode())

    assert member_list.expiry_by_number == {"42": EXPIRY, "7": None}
    assert member_list.rejected_rows == []


def test_workbook_gives_the_same_list():
    rows = [["Members"], [], [None, "Number", "Expires"], [None, 42, datetime(2030, 12, 31)]]  # noqa: DTZ001
    content = create_workbook(Notes=[["Read me"]], List=[*rows, [None, "007", None, "A note"]])

    assert parse_member_list(content).expiry_by_number == {"42": EXPIRY, "7": None}


@pytest.mark.parametrize(
    "text",
    [
        *("2030/12/31", "20301231", "2030-12-31 00:00:00", "2030-12-31T23:59:59Z", "47848"),
        *("31/12/2030", "12/31/2030", "31.12.30", "31-12-2030", "12/31/2030 12:00 AM"),
        *("31 Dec 2030", "31-Dec-30", "31st December 2030", "Tuesday, December 31, 2030"),
    ],
)
def test_date_spelling_is_read(text):
    assert parse_rows(f'42,"{text}"').expiry_by_number == {"42": EXPIRY}


@pytest.mark.parametrize(
    ("deciding_date", "expected_expiry"),
    [("31/12/2030", date(2030, 2, 1)), ("12/31/2030", date(2030, 1, 2))],
)
def test_one_date_decides_the_order_of_the_column(deciding_date, expected_expiry):
    assert parse_rows(f"1,01/02/2030\n2,{deciding_date}").expiry_by_number["1"] == expected_expiry


@pytest.mark.parametrize(
    ("row", "expected_problem", "expected_number"),
    [
        (",2030-12-31", "is missing", None),
        ("Total,", "a member number", None),
        ("1.23457E+11,", "shortened", None),
        ("9" * 65, "a member number", None),
        ("2,31/02/2030", "valid date", "2"),
        ("2,Dec 2030", "valid date", "2"),
        ("2,2030", "valid date", "2"),
        ("2,,2030-12-31", "more cells", "2"),
    ],
)
def test_bad_row_is_reported_and_skipped(row, expected_problem, expected_number):
    member_list = parse_rows(f"1,\n\n{row}")

    [rejected] = member_list.rejected_rows
    assert (rejected.row_number, rejected.number) == (4, expected_number)
    assert expected_problem in rejected.problem
    assert member_list.expiry_by_number == {"1": None}


def test_number_with_conflicting_dates_gets_neither():
    assert parse_rows("1,\n2,2030-12-31\n2,2031-12-31").expiry_by_number == {"1": None}


@pytest.mark.parametrize("expected_message", UNUSABLE_FILES)
def test_unusable_file_names_the_cause(expected_message):
    with pytest.raises(MemberFileError, match=expected_message):
        parse_member_list(UNUSABLE_FILES[expected_message])


@pytest.mark.parametrize("text", ["24,170", "24.170", "24 170"])
def test_thousands_separator_is_ignored(text):
    assert parse_rows(f'"{text}",').expiry_by_number == {"24170": None}
