import uuid

from celery import shared_task
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from skyfolio.core.database import db
from skyfolio.outcomes.service import send_outcomes
from skyfolio.spottings.models import HAS_ALL_VOTES, IS_AWAITING_VOTES, Spotting
from skyfolio.votes.decisions import decide_spotting


@shared_task(autoretry_for=(OperationalError,), retry_backoff=True)
def decide_and_notify(spotting_id: str) -> None:
    if decide_spotting(uuid.UUID(spotting_id)):
        send_outcomes(uuid.UUID(spotting_id))


@shared_task
def decide_missed_spottings() -> None:
    """Enqueue the decisions whose message was lost, or never reached the broker."""
    for spotting_id in db.session.scalars(
        select(Spotting.id).where(IS_AWAITING_VOTES, HAS_ALL_VOTES)
    ):
        decide_and_notify.delay(str(spotting_id))
