from datetime import date

import pytest
from sqlalchemy import select

from skyfolio.admin.models import PendingMemberImport
from skyfolio.admin.pagination import PAGE_SIZE
from skyfolio.core.database import db
from skyfolio.membership.models import SocietyMember
from tests.admin.support import create_upload, get_input_value, list_audit_actions
from tests.support.factories import count_rows, create_member, save_row

URL = "/admin/members/import"
EXPIRY = date(2090, 12, 31)


def upload_list(console, rows, **fields):
    content = f"Member number,Expiry date\n{rows}".encode()
    return console.post(URL, file=create_upload(content, "list.csv"), **fields)


def apply_preview(console, preview):
    return console.post(f"{URL}/apply", checksum=get_input_value(preview, "checksum"))


def get_stored_list():
    return dict(db.session.execute(select(SocietyMember.number, SocietyMember.expires_on)).all())


def test_preview_changes_nothing(console):
    create_member("1")

    preview = upload_list(console, "2,")

    assert "1 account will lose the daily feature" in preview.text
    assert get_stored_list() == {"1": None}


def test_apply_adds_updates_and_removes(console):
    for number in "123":
        save_row(SocietyMember(number=number))

    response = apply_preview(console, upload_list(console, "1,\n2,2090-12-31\n004,"))

    assert get_stored_list() == {"1": None, "2": EXPIRY, "4": None}
    assert "1 added, 1 changed, 1 removed" in response.text
    assert list_audit_actions() == ["import_members"]


def test_apply_unlinks_only_removed_numbers(console):
    kept, removed = create_member("1"), create_member("2")

    apply_preview(console, upload_list(console, "0001,2090-12-31"))

    assert kept.is_member
    assert (removed.member_number, removed.member_verified_at) == (None, None)


def test_member_in_bad_row_stays_unchanged(console):
    create_member("1", expires_on=EXPIRY)

    apply_preview(console, upload_list(console, "1,31/02/2090\n2,"))

    assert get_stored_list() == {"1": EXPIRY, "2": None}


def test_outdated_preview_is_not_applied(console):
    preview = upload_list(console, "1,")
    save_row(SocietyMember(number="2"))

    assert "changed after your preview" in apply_preview(console, preview).text
    assert get_stored_list() == {"2": None}


def test_second_apply_does_nothing(console):
    preview = upload_list(console, "1,")
    apply_preview(console, preview)

    assert "already applied" in apply_preview(console, preview).text


def test_cancel_discards_the_upload(console):
    upload_list(console, "1,")

    console.post(f"{URL}/cancel")

    assert (count_rows(PendingMemberImport), get_stored_list()) == (0, {})


def test_ambiguous_file_shows_the_cause(console):
    response = upload_list(console, "1,01/02/2090")

    assert response.status_code == 422
    assert "“01/02/2090” in row 2" in response.text


def test_chosen_date_order_resolves_ambiguity(console):
    apply_preview(console, upload_list(console, "1,01/02/2090", date_order="month_first"))

    assert get_stored_list() == {"1": date(2090, 1, 2)}


def test_markup_in_bad_row_stays_text(console):
    upload_list(console, "1,\n<xmp>,")

    assert "“&lt;xmp&gt;”" in console.get(f"{URL}/preview?tab=rejected").text


def test_list_pages_in_numeric_order(console):
    db.session.add_all(SocietyMember(number=str(index + 1)) for index in range(PAGE_SIZE + 1))

    page = console.get("/admin/members?page=2").text

    assert page.count('<th scope="row">') == 1
    assert f'<th scope="row">{PAGE_SIZE + 1}</th>' in page


@pytest.mark.parametrize(
    ("query", "expected_count"), [("%23004", 1), ("lovel", 1), ("ADA@", 1), ("%25", 0)]
)
def test_search_matches_number_name_or_address(console, query, expected_count):
    create_member("42", display_name="Ada Lovelace", email="ada@example.com")
    create_member("7", display_name="Bo")

    assert console.get(f"/admin/members?q={query}").text.count('scope="row"') == expected_count


def test_unlink_frees_the_number(console):
    member = create_member("42")

    console.post(f"/admin/members/{member.id}/unlink?number=42")

    assert (member.member_number, get_stored_list()) == (None, {"42": None})
    assert list_audit_actions() == ["unlink_member"]
