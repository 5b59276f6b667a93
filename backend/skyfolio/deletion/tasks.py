import uuid

from celery import shared_task
from sqlalchemy import select

from skyfolio.core.database import db
from skyfolio.deletion.purge import IS_DELETION_REQUESTED, purge_profile
from skyfolio.profiles.models import Profile


@shared_task
def purge_deleted_profile(profile_id: str) -> None:
    purge_profile(uuid.UUID(profile_id))


@shared_task
def purge_deleted_profiles() -> None:
    """Enqueue a task for each account, so that one failure delays no other purge."""
    for profile_id in db.session.scalars(select(Profile.id).where(IS_DELETION_REQUESTED)):
        purge_deleted_profile.delay(str(profile_id))
