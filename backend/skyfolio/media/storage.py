"""File storage through fsspec: `MEDIA_URL` is a directory or `s3://bucket/prefix`."""

import logging
import secrets
import uuid
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import IO, Literal, cast

from botocore.exceptions import BotoCoreError
from flask import Flask, current_app
from fsspec.implementations.dirfs import DirFileSystem

from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.media.local import DurableFileSystem
from skyfolio.media.s3 import S3FileSystem
from skyfolio.settings import Settings

logger = logging.getLogger(__name__)

MediaCategory = Literal["spottings", "daily", "exports"]


def init_media_storage(app: Flask, settings: Settings) -> None:
    is_s3 = settings.media_url.startswith("s3://")
    file_system = S3FileSystem(settings) if is_s3 else DurableFileSystem(auto_mkdir=True)
    app.extensions["media_storage"] = DirFileSystem(settings.media_url, file_system)


def get_file_system() -> DirFileSystem:
    return current_app.extensions["media_storage"]


def create_media_key(category: MediaCategory, record_id: uuid.UUID, file_name: str) -> str:
    """Return an unused key. Clients cache by key, so a key never names different bytes."""
    return f"{category}/{record_id}/{secrets.token_hex(6)}-{file_name}"


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND, "the media file does not exist") from error
    except (OSError, BotoCoreError) as error:
        logger.exception("media storage failed")
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "media storage is unavailable") from error


def read_media_file(key: str) -> bytes:
    with translate_storage_errors():
        return cast(bytes, get_file_system().cat_file(key))


def write_media_file(key: str, content: bytes) -> None:
    with translate_storage_errors():
        get_file_system().pipe_file(key, content)


def get_media_file_size(key: str) -> int:
    with translate_storage_errors():
        return cast(int, get_file_system().size(key))


def open_media_file(key: str, mode: Literal["rb", "wb"]) -> IO[bytes]:
    """Open a file that is too large to hold in memory."""
    with translate_storage_errors():
        return cast(IO[bytes], get_file_system().open(key, mode))


def delete_media_file(key: str) -> None:
    file_system = get_file_system()
    with translate_storage_errors(), suppress(FileNotFoundError):
        file_system.rm_file(key)
    if isinstance(file_system.fs, DurableFileSystem):
        # Fails, as intended, until the record's last file is gone.
        with suppress(OSError):
            file_system.rmdir(key.rpartition("/")[0])
