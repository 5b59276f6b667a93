"""Signed download links. A link is valid while its `DataExport` row exists and has not expired."""

import hashlib
import uuid

from itsdangerous import BadSignature, Signer
from sqlalchemy import select

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.exports.models import DataExport
from skyfolio.settings import get_settings


def create_signer() -> Signer:
    return Signer(get_settings().secret_key, salt="export", digest_method=hashlib.sha256)


def create_download_url(export_id: uuid.UUID) -> str:
    token = create_signer().sign(export_id.hex).decode()
    return f"{get_settings().public_url}/exports/{token}"


def find_archive_key(token: str) -> str | None:
    try:
        export_id = uuid.UUID(create_signer().unsign(token).decode())
    except BadSignature:
        return None
    return db.session.scalar(
        select(DataExport.archive_key).where(
            DataExport.id == export_id, DataExport.expires_at > get_current_time()
        )
    )
