from datetime import date

import pytest

from skyfolio.daily.models import DailyFeature
from skyfolio.daily.scheduling import find_next_queued_feature
from skyfolio.media.models import MediaDeletion
from tests.admin.support import list_audit_actions
from tests.support.factories import count_rows, create_daily_feature

FUTURE_DATE = date(2099, 1, 1)


def test_scheduling_takes_feature_out_of_the_queue(console):
    feature = create_daily_feature(queue_position=1)

    console.post(f"/admin/daily/{feature.id}/schedule", publish_date=FUTURE_DATE)

    assert (feature.publish_date, feature.queue_position) == (FUTURE_DATE, None)


@pytest.mark.parametrize(
    ("publish_date", "expected_error"),
    [("2099-01-01", "already has a feature"), ("2020-01-01", "has passed"), ("", "Choose a date")],
)
def test_scheduling_rejects_date(console, publish_date, expected_error):
    create_daily_feature(publish_date=FUTURE_DATE)
    feature = create_daily_feature(caption="Stored caption")

    response = console.post(f"/admin/daily/{feature.id}/schedule", publish_date=publish_date)

    assert expected_error in response.text
    assert "Stored caption</textarea>" in response.text
    assert feature.publish_date is None


def test_queueing_appends_feature(console):
    create_daily_feature(queue_position=4)
    feature = create_daily_feature(publish_date=FUTURE_DATE)

    console.post(f"/admin/daily/{feature.id}/queue")

    assert (feature.publish_date, feature.queue_position) == (None, 5)
    assert list_audit_actions() == ["queue_feature"]


def test_moving_earlier_changes_the_next_feature(console):
    create_daily_feature(queue_position=3)
    feature = create_daily_feature(queue_position=7)

    console.post(f"/admin/daily/{feature.id}/move/earlier")

    assert find_next_queued_feature() is feature
    assert list_audit_actions() == ["reorder_queue"]


def test_unpublished_feature_is_a_draft(console):
    feature = create_daily_feature(publish_date=FUTURE_DATE)

    console.post(f"/admin/daily/{feature.id}/unpublish")

    assert str(feature.id) in console.get("/admin/daily/drafts").text
    assert list_audit_actions() == ["unpublish_feature"]


def test_deleting_releases_the_files(console):
    console.post(f"/admin/daily/{create_daily_feature().id}/delete")

    assert (count_rows(DailyFeature), count_rows(MediaDeletion)) == (0, 2)
    assert list_audit_actions() == ["delete_feature"]


def test_calendar_shows_requested_month(console):
    feature = create_daily_feature(publish_date=FUTURE_DATE)

    page = console.get("/admin/daily?month=2099-01-20").text

    assert "January 2099" in page
    assert str(feature.id) in page
