from celery import shared_task

from skyfolio.core.database import db
from skyfolio.daily.scheduling import fill_dates_from_queue


@shared_task
def select_daily_features() -> None:
    fill_dates_from_queue()
    db.session.commit()
