import os
import uuid
from pathlib import Path

from skyfolio.media.storage import create_media_key, write_media_file


def test_write_media_file_flushes_the_file_and_its_directory(app, settings, monkeypatch):
    flushed_inodes = []
    monkeypatch.setattr(
        os, "fsync", lambda descriptor: flushed_inodes.append(os.fstat(descriptor).st_ino)
    )
    key = create_media_key("spottings", uuid.uuid4(), "image.jpg")

    write_media_file(key, b"content")

    path = Path(settings.media_url, key)
    assert {path.stat().st_ino, path.parent.stat().st_ino} <= set(flushed_inodes)
