from datetime import date, timedelta

import pytest
from sqlalchemy import select

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.daily.models import DailyFeature
from skyfolio.media.models import MediaDeletion
from skyfolio.media.storage import read_media_file
from tests.admin.support import create_reusable_spotting, create_upload, list_audit_actions
from tests.support.factories import (
    JPEG,
    count_rows,
    create_daily_feature,
    create_member,
    create_profile,
    list_media_keys,
)
from tests.support.images import create_image, open_image

NEW_URL = "/admin/daily/new"
TEXT = {
    "photographer_name": "Inês",
    "caption": "A **wave** cloud.",
    "quote_text": "“Look up”",
    "quote_source": "Anonymous",
}
ART_TEXT = {"art_title": "Study", "art_artist": "Constable"}


def get_feature():
    return db.session.scalars(select(DailyFeature)).one()


def test_feature_scheduled_for_today_reaches_member(console, create_client):
    console.post(
        f"{NEW_URL}?date={get_current_time().date()}",
        photo=create_upload(JPEG),
        artwork=create_upload(create_image(image_format="WEBP")),
        destination="date",
        **TEXT | ART_TEXT,
    )

    client = create_client(create_member())
    feature = client.get("/daily?timeZone=UTC").json["feature"]
    assert (feature["quoteText"], feature["artTitle"]) == ("Look up", "Study")
    assert client.get(feature["artImageUrl"]).mimetype == "image/jpeg"
    assert list_audit_actions() == ["create_feature", "schedule_feature"]


def test_feature_for_taken_day_is_kept_as_draft(console):
    taken_date = create_daily_feature(publish_date=date(2099, 1, 1)).publish_date

    response = console.post(
        f"{NEW_URL}?date={taken_date}", photo=create_upload(JPEG), destination="date", **TEXT
    )

    assert "that day is no longer free" in response.text
    assert count_rows(DailyFeature, publish_date=None, photographer_name="Inês") == 1


def test_upload_is_stored_resized(console):
    console.post(NEW_URL, photo=create_upload(create_image((3000, 1500))), **TEXT)

    assert open_image(read_media_file(get_feature().image_key)).size == (2048, 1024)


@pytest.mark.parametrize(
    ("files", "fields", "expected_error"),
    [
        ({}, {}, "Upload a photo"),
        ({"photo": b"text"}, {}, "a JPEG, PNG or WebP file"),
        ({"photo": JPEG, "artwork": JPEG}, {}, "Name the artist"),
        ({"photo": JPEG}, ART_TEXT, "Upload the artwork"),
        ({"photo": JPEG}, {"quote_source": " "}, "whose words"),
    ],
)
def test_validation_error_keeps_text_and_stores_nothing(console, files, fields, expected_error):
    uploads = {name: create_upload(content) for name, content in files.items()}

    response = console.post(NEW_URL, **TEXT | fields | uploads)

    assert expected_error in response.text
    assert "A **wave** cloud.</textarea>" in response.text
    assert (count_rows(DailyFeature), list_media_keys()) == (0, [])


def test_member_spotting_becomes_the_photo(console):
    spotting = create_reusable_spotting(create_member(allows_photo_reuse=True))

    console.post(NEW_URL, spotting_id=spotting.id, artwork=create_upload(JPEG), **TEXT | ART_TEXT)

    assert (get_feature().spotting_id, get_feature().image_key) == (spotting.id, spotting.image_key)


@pytest.mark.parametrize(
    "create_owner",
    [
        lambda: create_member(allows_photo_reuse=False),
        lambda: create_member(expires_on=date(2020, 1, 1), allows_photo_reuse=True),
        lambda: create_profile(allows_photo_reuse=True),
    ],
    ids=["no_consent", "expired_member", "non_member"],
)
def test_ineligible_spotting_is_not_offered_or_used(console, create_owner):
    spotting_id = str(create_reusable_spotting(create_owner()).id)

    assert spotting_id not in console.get("/admin/daily/spottings").text
    assert "no longer available" in console.post(NEW_URL, spotting_id=spotting_id, **TEXT).text


def test_text_edit_keeps_photo_and_date(console):
    feature = create_daily_feature(publish_date=get_current_time().date() - timedelta(days=5))
    expected = (feature.image_key, feature.publish_date, "Inês")

    console.post(f"/admin/daily/{feature.id}", **TEXT)

    assert (feature.image_key, feature.publish_date, feature.photographer_name) == expected
    assert list_audit_actions() == ["edit_feature"]


def test_text_edit_keeps_spotting_of_former_member(console):
    spotting = create_reusable_spotting()
    feature = create_daily_feature(spotting)

    console.post(f"/admin/daily/{feature.id}", **TEXT)

    assert (feature.spotting_id, feature.photographer_name) == (spotting.id, "Inês")


def test_removing_artwork_releases_its_file(console):
    files = {"photo": create_upload(JPEG), "artwork": create_upload(JPEG)}
    console.post(NEW_URL, **TEXT | ART_TEXT | files)
    feature = get_feature()
    art_image_key = feature.art_image_key

    console.post(f"/admin/daily/{feature.id}", removes_artwork="y", **TEXT | ART_TEXT)

    assert (feature.art_image_key, feature.art_title) == (None, None)
    assert count_rows(MediaDeletion, key=art_image_key) == 1


def test_editor_warns_while_reports_hide_the_photo(console):
    feature = create_daily_feature(create_reusable_spotting(hidden_at=get_current_time()))

    assert "reports have hidden its photo" in console.get(f"/admin/daily/{feature.id}").text


@pytest.mark.parametrize("quotation", ["“Look up,” she said", '"Rain" or "shine"'])
def test_quotation_marks_that_do_not_enclose_the_text_are_kept(console, quotation):
    feature = create_daily_feature()

    console.post(f"/admin/daily/{feature.id}", **TEXT | {"quote_text": quotation})

    assert feature.quote_text == quotation
