"""A local directory whose writes are on disk before they are acknowledged."""

import os
from pathlib import Path
from typing import Any

from fsspec.implementations.local import LocalFileSystem

from skyfolio.core.threads import run_in_native_thread


def flush_to_disk(*paths: Path) -> None:
    for path in paths:
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


class DurableFileSystem(LocalFileSystem):  # type: ignore[misc]
    """A phone deletes its copy of a photo once the upload succeeds, so it must survive a crash."""

    def pipe_file(self, path: str, value: bytes, **kwargs: Any) -> None:
        super().pipe_file(path, value, **kwargs)
        file_path = Path(path)
        # The file and its record's directory are both new entries of their parents.
        run_in_native_thread(flush_to_disk, file_path, file_path.parent, file_path.parent.parent)
