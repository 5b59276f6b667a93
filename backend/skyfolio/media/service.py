"""Keeps files and rows consistent, although storage takes no part in database transactions.

A file that no committed row references always has a `MediaDeletion` row, so a crash at any point
leaves no orphan. To add files: `stage_media_files`, then `retain_media_files` in the transaction
that references them. To remove files: `release_media_files` in the transaction that drops the
references, then `delete_released_media_files` after its commit.
"""

from collections.abc import Collection, Mapping
from contextlib import suppress
from datetime import datetime, timedelta

from sqlalchemy import Text, any_, delete, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.core.errors import ApiError
from skyfolio.media.models import MediaDeletion
from skyfolio.media.storage import delete_media_file, write_media_file

STAGING_LIFETIME = timedelta(hours=1)
DELETION_BATCH_SIZE = 100


def schedule_media_deletion(keys: Collection[str], due_at: datetime) -> None:
    if keys:
        statement = insert(MediaDeletion).on_conflict_do_update(
            index_elements=[MediaDeletion.key], set_={"due_at": due_at}
        )
        db.session.execute(statement, [{"key": key, "due_at": due_at} for key in set(keys)])


def cancel_media_deletion(keys: Collection[str]) -> None:
    # One array parameter: IN takes one for each key, and a statement allows only 65,535.
    key_array = literal(list(keys), ARRAY(Text))
    db.session.execute(delete(MediaDeletion).where(MediaDeletion.key == any_(key_array)))


def reserve_media_keys(keys: Collection[str]) -> None:
    """Mark `keys` for deletion unless they are retained in time. Commits the session."""
    schedule_media_deletion(keys, get_current_time() + STAGING_LIFETIME)
    db.session.commit()


def stage_media_files(content_by_key: Mapping[str, bytes]) -> None:
    """Write new files. Commits the session, so call it before changing or locking any row."""
    reserve_media_keys(content_by_key)
    try:
        for key, content in content_by_key.items():
            write_media_file(key, content)
    except ApiError:
        discard_media_files(content_by_key)
        raise


def retain_media_files(keys: Collection[str]) -> None:
    """Keep staged files, provided that the current transaction commits."""
    cancel_media_deletion(keys)


def release_media_files(keys: Collection[str]) -> None:
    """Make files due for deletion, provided that the current transaction commits."""
    schedule_media_deletion(keys, get_current_time())


def discard_media_files(keys: Collection[str]) -> None:
    """Delete staged files that turned out not to be needed. Commits the session."""
    release_media_files(keys)
    db.session.commit()
    delete_released_media_files(keys)


def delete_released_media_files(keys: Collection[str]) -> None:
    """Delete files without waiting for the sweep, which retries if storage is unavailable."""
    with suppress(ApiError):
        delete_media_files(keys)


def delete_due_media_files() -> None:
    statement = (
        select(MediaDeletion.key)
        .where(MediaDeletion.due_at <= get_current_time())
        .limit(DELETION_BATCH_SIZE)
    )
    while keys := db.session.scalars(statement).all():
        delete_media_files(keys)


def delete_media_files(keys: Collection[str]) -> None:
    for key in keys:
        delete_media_file(key)
    cancel_media_deletion(keys)
    db.session.commit()
