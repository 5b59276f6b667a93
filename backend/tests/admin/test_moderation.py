import html
import re

from skyfolio.admin.pagination import PAGE_SIZE
from skyfolio.core.clock import get_current_time
from skyfolio.moderation.models import ContentReport
from skyfolio.spottings.models import Spotting
from tests.admin.support import create_report, list_audit_actions
from tests.support.factories import count_rows, create_profile, create_spotting


def list_spotting_ids(response):
    return re.findall(r'href="/admin/reports/spottings/([\w-]+)"', response.text)


def test_list_has_one_row_for_each_spotting_oldest_first(console):
    older, newer = create_spotting(), create_spotting()
    for spotting in (older, newer, older):
        create_report(spotting)

    response = console.get("/admin/reports")

    assert list_spotting_ids(response) == [str(older.id), str(newer.id)]
    assert "2 reports" in response.text


def test_next_page_continues_the_list(console, profile):
    spottings = [create_spotting(profile) for _ in range(PAGE_SIZE + 1)]
    for spotting in spottings:
        create_report(spotting)

    next_url = re.search(r'href="([^"]+)">Next', console.get("/admin/reports").text)[1]

    assert list_spotting_ids(console.get(html.unescape(next_url))) == [str(spottings[-1].id)]


def test_deleted_account_is_not_shown(console):
    spotting = create_spotting(create_profile(deletion_requested_at=get_current_time()))
    create_report(spotting)

    assert list_spotting_ids(console.get("/admin/reports")) == []
    assert console.get(f"/admin/reports/spottings/{spotting.id}").status_code == 404


def test_hidden_photo_loads_for_curator(console):
    spotting = create_spotting(hidden_at=get_current_time())

    page = console.get(f"/admin/reports/spottings/{spotting.id}")

    image_url = html.unescape(re.search(r'src="(http[^"]+)"', page.text)[1])
    assert console.get(image_url).mimetype == "image/jpeg"


def test_dismissal_resolves_reports_and_shows_the_photo(console):
    spotting = create_spotting(hidden_at=get_current_time())
    create_report(spotting)

    console.post(f"/admin/reports/spottings/{spotting.id}/dismiss")

    assert spotting.hidden_at is None
    assert count_rows(ContentReport, resolution="dismissed") == 1
    assert list_audit_actions() == ["dismiss_reports"]


def test_removal_stays_in_the_spotter_history(console, profile):
    spotting = create_spotting(profile)
    create_report(spotting)

    console.post(f"/admin/reports/spottings/{spotting.id}/remove")

    assert count_rows(Spotting) == 0
    assert "Photo removed" in console.get(f"/admin/reports/spotters/{profile.id}").text
    assert list_audit_actions() == ["remove_spotting"]


def test_ban_ends_app_session(console, profile, profile_client):
    console.post(f"/admin/reports/spotters/{profile.id}/ban")

    assert profile_client.get("/me").status_code == 401
    assert str(profile.id) in console.get("/admin/reports/banned").text
    assert list_audit_actions() == ["ban_profile"]


def test_unban_clears_the_ban(console):
    profile = create_profile(banned_at=get_current_time())

    console.post(f"/admin/reports/spotters/{profile.id}/unban")

    assert profile.banned_at is None
    assert list_audit_actions() == ["unban_profile"]
