from datetime import timedelta

from skyfolio.admin.audit import AuditAction
from skyfolio.admin.models import AuditLogEntry
from skyfolio.core.clock import get_current_time
from tests.admin.support import create_report, create_reusable_spotting
from tests.support.client import count_statements
from tests.support.factories import (
    create_daily_feature,
    create_member,
    create_profile,
    create_reference_photo,
    create_spotting,
    save_row,
)

MARKUP = "<xmp a='\"'>"
LIST_URLS = [
    "/admin/",
    "/admin/activity",
    "/admin/daily",
    "/admin/daily/drafts",
    "/admin/daily/queue",
    "/admin/daily/spottings",
    "/admin/members",
    "/admin/reference-photos/cumulus",
    "/admin/reports",
    "/admin/reports/banned",
    "/admin/reports/resolved",
]


def create_list_rows(text, index):
    """Add a row containing `text` to each page of LIST_URLS. Return the URLs of detail pages."""
    now = get_current_time()
    member = create_member(str(index + 1), display_name=text, allows_photo_reuse=True)
    spotting = create_spotting(member, note=text)
    create_report(spotting, details=text)
    create_report(spotting, details=text, resolution="dismissed", resolved_at=now)
    create_reusable_spotting(member)
    create_reference_photo(create_reusable_spotting(member))
    create_profile(display_name=text, banned_at=now)
    names = ["photographer_name", "caption", "quote_text", "quote_source", "art_title"]
    texts = dict.fromkeys(names, text)
    create_daily_feature(publish_date=now.date().replace(day=index + 1), **texts)
    create_daily_feature(queue_position=index, **texts)
    draft = create_daily_feature(**texts)
    save_row(AuditLogEntry(curator_email=text, action="edit_feature", details={"label": text}))
    return [
        f"/admin/daily/{draft.id}",
        f"/admin/reports/spottings/{spotting.id}",
        f"/admin/reports/spotters/{member.id}",
    ]


def test_markup_stays_text_on_every_page(console):
    detail_urls = create_list_rows(MARKUP, 0)

    for url in LIST_URLS + detail_urls:
        page = console.get(url).text
        assert "&lt;xmp" in page, url
        assert "<xmp" not in page, url


def test_statement_count_does_not_grow_with_rows(console):
    create_list_rows("Ada", 0)
    expected_counts = {url: count_statements(console, url) for url in LIST_URLS}
    for index in range(1, 4):
        create_list_rows("Ada", index)

    assert {url: count_statements(console, url) for url in LIST_URLS} == expected_counts


def test_activity_page_describes_every_action(console):
    for action in AuditAction:
        save_row(AuditLogEntry(curator_email="author@example.com", action=action))

    assert console.get("/admin/activity").text.count("author@example.com") == len(AuditAction)


def test_overview_counts_empty_days_in_two_weeks(console):
    for day_offset in (-1, 0, 13, 14):
        create_daily_feature(publish_date=get_current_time().date() + timedelta(days=day_offset))

    assert console.get("/admin/").text.count('href="/admin/daily/new?date=') == 12


def test_overview_lists_only_types_without_photo(console):
    create_reference_photo(create_reusable_spotting())

    page = console.get("/admin/").text

    assert "/admin/reference-photos/stratus" in page
    assert "/admin/reference-photos/cumulus" not in page


def test_overview_lists_longest_waiting_spotting_first(console):
    newer = create_spotting()
    older = create_spotting(created_at=get_current_time() - timedelta(days=3))

    page = console.get("/admin/").text

    assert page.index(str(older.id)) < page.index(str(newer.id))
