"""The life of an export: requested, claimed by a worker, built, sent, and deleted."""

import shutil
import uuid
from datetime import timedelta
from tempfile import TemporaryFile

from sqlalchemy import ColumnElement, and_, delete, or_, update

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.core.mail import send_mail
from skyfolio.exports.archive import write_archive
from skyfolio.exports.links import create_download_url
from skyfolio.exports.models import DataExport
from skyfolio.media.service import (
    discard_media_files,
    release_media_files,
    reserve_media_keys,
    retain_media_files,
)
from skyfolio.media.storage import create_media_key, open_media_file
from skyfolio.profiles.models import Profile

EXPORT_LIFETIME = timedelta(days=7)
ATTEMPT_TIMEOUT = timedelta(minutes=30)


def create_export(profile_id: uuid.UUID) -> DataExport:
    export = DataExport(profile_id=profile_id, expires_at=get_current_time() + EXPORT_LIFETIME)
    db.session.add(export)
    db.session.commit()
    return export


def build_claimable_condition() -> ColumnElement[bool]:
    cutoff = get_current_time() - ATTEMPT_TIMEOUT
    is_idle = or_(DataExport.attempted_at.is_(None), DataExport.attempted_at <= cutoff)
    return and_(DataExport.sent_at.is_(None), is_idle)


def update_export(condition: ColumnElement[bool], **values: object) -> DataExport | None:
    """Return the updated export, or None if none matches, as after the account's deletion."""
    return db.session.scalar(
        update(DataExport).where(condition).values(**values).returning(DataExport)
    )


def deliver_export(export_id: uuid.UUID) -> None:
    """Build the archive and e-mail its link, unless that is done or in progress."""
    is_this_export = DataExport.id == export_id
    export = update_export(
        is_this_export & build_claimable_condition(), attempted_at=get_current_time()
    )
    db.session.commit()
    if export and (export.archive_key or store_archive(export)):
        send_download_link(export)
        sent_at = get_current_time()
        update_export(is_this_export, sent_at=sent_at, expires_at=sent_at + EXPORT_LIFETIME)
        db.session.commit()


def store_archive(export: DataExport) -> bool:
    """Return False if the export was deleted while its archive was being built."""
    key = create_media_key("exports", export.id, "export.zip")
    with TemporaryFile() as archive_file:
        write_archive(export.profile_id, archive_file)
        archive_file.seek(0)
        reserve_media_keys([key])
        with open_media_file(key, "wb") as stored_file:
            shutil.copyfileobj(archive_file, stored_file)
    awaits_archive = and_(DataExport.id == export.id, DataExport.archive_key.is_(None))
    if update_export(awaits_archive, archive_key=key) is None:
        discard_media_files([key])
        return False
    retain_media_files([key])
    db.session.commit()
    return True


def send_download_link(export: DataExport) -> None:
    send_mail(
        str(db.session.get_one(Profile, export.profile_id).email),
        "Your Skyfolio data is ready",
        "export",
        download_url=create_download_url(export.id),
        lifetime_days=EXPORT_LIFETIME.days,
    )


def delete_exports(condition: ColumnElement[bool]) -> list[str]:
    """Delete exports in the caller's transaction, and return the released archive keys."""
    keys = db.session.scalars(delete(DataExport).where(condition).returning(DataExport.archive_key))
    archive_keys = [key for key in keys if key]
    release_media_files(archive_keys)
    return archive_keys
