from datetime import date

import pytest

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.core.errors import ApiError
from skyfolio.daily.scheduling import queue_feature, schedule_feature
from skyfolio.daily.tasks import select_daily_features
from tests.support.factories import create_daily_feature, create_spotting

pytestmark = pytest.mark.usefixtures("app")

TODAY = date(2027, 3, 10)
TOMORROW = date(2027, 3, 11)
# TOMORROW begins at 10:00 UTC on TODAY, in UTC+14.
BEFORE_LEAD_TIME = "2027-03-10T06:30:00Z"
WITHIN_LEAD_TIME = "2027-03-10T07:30:00Z"


@pytest.fixture
def run_selection(time_machine):
    def run_selection_at(now):
        time_machine.move_to(now)
        select_daily_features()
        db.session.expire_all()

    return run_selection_at


def create_queue(feature_count):
    return [create_daily_feature(queue_position=index) for index in range(feature_count)]


def test_next_date_is_filled_before_it_begins_anywhere(run_selection):
    create_daily_feature(publish_date=TODAY)
    second = create_daily_feature(queue_position=2)
    first = create_daily_feature(queue_position=1)

    run_selection(WITHIN_LEAD_TIME)

    assert (first.publish_date, first.queue_position) == (TOMORROW, None)
    assert second.publish_date is None


def test_next_date_stays_open_before_lead_time(run_selection):
    create_daily_feature(publish_date=TODAY)
    [queued] = create_queue(1)

    run_selection(BEFORE_LEAD_TIME)

    assert queued.publish_date is None


def test_missed_date_is_filled_first(run_selection):
    queue = create_queue(2)

    run_selection(WITHIN_LEAD_TIME)

    assert [feature.publish_date for feature in queue] == [TODAY, TOMORROW]


def test_repeated_selection_takes_no_further_feature(run_selection):
    queue = create_queue(2)

    run_selection(BEFORE_LEAD_TIME)
    run_selection(BEFORE_LEAD_TIME)

    assert [feature.publish_date for feature in queue] == [TODAY, None]


def test_draft_is_never_selected(run_selection):
    draft = create_daily_feature()

    run_selection(WITHIN_LEAD_TIME)

    assert draft.publish_date is None


def test_feature_of_hidden_spotting_is_skipped(run_selection):
    hidden = create_daily_feature(create_spotting(hidden_at=get_current_time()), queue_position=1)
    visible = create_daily_feature(queue_position=2)

    run_selection(BEFORE_LEAD_TIME)

    assert (hidden.publish_date, visible.publish_date) == (None, TODAY)


def test_schedule_feature_rejects_date_of_other_feature():
    create_daily_feature(publish_date=TODAY)

    with pytest.raises(ApiError, match="already has a feature"):
        schedule_feature(create_daily_feature(), TODAY)


def test_queue_feature_moves_scheduled_feature_to_end_of_queue():
    create_daily_feature(queue_position=7)
    feature = create_daily_feature(publish_date=TOMORROW)

    queue_feature(feature)

    assert (feature.publish_date, feature.queue_position) == (None, 8)
