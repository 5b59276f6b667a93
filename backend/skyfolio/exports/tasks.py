import uuid

from celery import shared_task
from sqlalchemy import select

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.exports.models import DataExport
from skyfolio.exports.service import build_claimable_condition, delete_exports, deliver_export
from skyfolio.media.service import delete_released_media_files


@shared_task
def send_export(export_id: str) -> None:
    deliver_export(uuid.UUID(export_id))


@shared_task
def sweep_exports() -> None:
    """Delete expired exports, and retry those whose message was lost or whose attempt failed."""
    archive_keys = delete_exports(DataExport.expires_at <= get_current_time())
    db.session.commit()
    delete_released_media_files(archive_keys)
    for export_id in db.session.scalars(select(DataExport.id).where(build_claimable_condition())):
        send_export.delay(str(export_id))
