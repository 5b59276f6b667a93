import csv
import io
from contextlib import suppress
from datetime import date

from hypothesis import given, settings
from hypothesis import strategies as st

from skyfolio.admin.members.member_list import DateOrder, MemberFileError, MemberList
from skyfolio.admin.members.parsing import parse_member_list
from skyfolio.membership.service import normalize_member_number
from tests.admin.support import create_workbook

HEADINGS = ["Member number", "Name", "Expiry date"]
WORKBOOK = create_workbook(List=[HEADINGS, [42, "Ada", date(2030, 12, 31)]])
DATE_FORMATS = ["%Y-%m-%d", "%d/%m/%Y", "%d.%m.%y", "%d %B %Y", "%b %d, %Y", "%Y%m%d"]
FRAGMENTS = [*'0123456789,;\t"\n\r/-.:+# ', "Dec", "may", "2030", "31", "E+", "pm", "٣", "²", "inf"]

member_lists = st.dictionaries(
    st.integers(1, 10**12).map(str),
    st.none() | st.dates(date(2000, 1, 1), date(2099, 12, 31)),
    min_size=1,
)
names = st.text(st.characters(codec="utf-8", exclude_characters="\0"))
cell_like_texts = st.lists(st.sampled_from(FRAGMENTS), max_size=30).map("".join)


def check_parse_is_valid_or_explained(content):
    with suppress(MemberFileError):
        member_list = parse_member_list(content)
        assert MemberList.model_validate_json(member_list.model_dump_json()) == member_list
        assert all(normalize_member_number(key) == key for key in member_list.expiry_by_number)


@given(member_lists, st.sampled_from(",;\t|"), st.sampled_from(DATE_FORMATS), names)
def test_written_list_is_read_back(expected, delimiter, date_format, name):
    output = io.StringIO()
    writer = csv.writer(output, delimiter=delimiter)
    writer.writerow(HEADINGS)
    for number, expiry in expected.items():
        writer.writerow([number.zfill(8), name, expiry and expiry.strftime(date_format)])

    member_list = parse_member_list(output.getvalue().encode(), DateOrder.DAY_FIRST)

    assert member_list.expiry_by_number == expected


@settings(max_examples=300)
@given(st.binary() | (cell_like_texts | names).map(str.encode))
def test_arbitrary_rows_raise_only_member_file_error(rows):
    check_parse_is_valid_or_explained(b"Member number,Expiry date\n1,\n2," + rows)


@given(st.integers(0, len(WORKBOOK) - 1), st.binary(min_size=1, max_size=8))
def test_corrupted_workbook_raises_only_member_file_error(offset, replacement):
    end = offset + len(replacement)

    check_parse_is_valid_or_explained(WORKBOOK[:offset] + replacement + WORKBOOK[end:])
