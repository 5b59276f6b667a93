import pytest

from skyfolio.core.database import db
from skyfolio.guide.models import FormationType
from tests.admin.support import get_input_value, list_audit_actions

URL = "/admin/guide/cumulus"
FIELDS = {"version": "1", "summary": "Mine.", "key_features": "A\r\n\r\n B", "body_text": "C\r\nD"}


def get_cumulus():
    return db.session.get(FormationType, "cumulus")


def test_edit_reaches_the_api(console, client):
    console.post(URL, **FIELDS)

    cumulus = client.get("/guide").json["types"][0]
    assert (cumulus["summary"], cumulus["keyFeatures"]) == ("Mine.", ["A", "B"])
    assert cumulus["bodyText"] == "C\nD"
    assert list_audit_actions() == ["edit_guide_text"]


def test_edit_is_marked_for_the_loader_to_keep(console):
    console.post(URL, **FIELDS)

    assert get_cumulus().curator_edited_at is not None


def test_outdated_edit_shows_both_texts_and_saves_nothing(console):
    console.post(URL, **FIELDS | {"summary": "Theirs."})

    response = console.post(URL, **FIELDS)

    assert "Theirs.</p>" in response.text
    assert "Mine.</textarea>" in response.text
    assert get_cumulus().summary == "Theirs."


def test_saving_after_conflict_replaces_the_shown_text(console):
    console.post(URL, **FIELDS | {"summary": "Theirs."})
    conflict = console.post(URL, **FIELDS)

    console.post(URL, **FIELDS | {"version": get_input_value(conflict, "version")})

    assert get_cumulus().summary == "Mine."


@pytest.mark.parametrize(
    ("key_features", "expected_error"),
    [(" ", "at least one key feature"), ("x\n" * 9, "at most 8"), ("x" * 1001, "at most 1,000")],
)
def test_validation_error_keeps_typed_text(console, key_features, expected_error):
    response = console.post(URL, **FIELDS | {"key_features": key_features})

    assert response.status_code == 422
    assert expected_error in response.text
    assert "Mine.</textarea>" in response.text


@pytest.mark.parametrize(
    ("markdown", "unexpected_html"),
    [
        ("<script>alert(1)</script>", "<script"),
        ("[link](javascript:alert(1))", "<a "),
        ("![photo](https://example.com/a.png)", "<img"),
    ],
)
def test_preview_renders_no_active_content(console, markdown, unexpected_html):
    response = console.post(f"{URL}/preview", body_text=f"**bold** {markdown}")

    assert "<strong>bold</strong>" in response.text
    assert unexpected_html not in response.text
