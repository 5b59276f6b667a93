"""A synchronous fsspec file system for S3-compatible stores.

s3fs cannot replace it: its asyncio loop refuses calls from the greenlets of a gevent worker.
"""

import tempfile
from typing import Any, cast

import boto3
from botocore.config import Config
from botocore.exceptions import ClientError
from fsspec.spec import AbstractBufferedFile, AbstractFileSystem

from skyfolio.settings import Settings

CLIENT_CONFIG = Config(
    connect_timeout=3,
    read_timeout=5,
    retries={"total_max_attempts": 2},
    s3={"addressing_style": "path"},
    # Several self-hosted stores reject the checksum headers that boto3 sends by default.
    request_checksum_calculation="when_required",
)


def get_object_location(path: str) -> dict[str, str]:
    bucket, _, key = path.partition("/")
    return {"Bucket": bucket, "Key": key}


class S3FileSystem(AbstractFileSystem):  # type: ignore[misc]
    """Implements reading, writing and deleting single files, whose paths are `bucket/key`."""

    protocol = "s3"
    cachable = False

    def __init__(self, settings: Settings) -> None:
        super().__init__()
        self.client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key,
            config=CLIENT_CONFIG,
        )

    def request_object(self, operation: str, path: str, **parameters: Any) -> dict[str, Any]:
        try:
            response = getattr(self.client, operation)(**get_object_location(path), **parameters)
        except ClientError as error:
            if error.response["Error"]["Code"] in ("404", "NoSuchKey"):
                raise FileNotFoundError(path) from error
            raise OSError(f"{operation} failed for path={path}") from error
        return cast(dict[str, Any], response)

    def info(self, path: str, **kwargs: Any) -> dict[str, Any]:
        size = self.request_object("head_object", path)["ContentLength"]
        return {"name": path, "size": size, "type": "file"}

    def cat_file(
        self, path: str, start: int | None = None, end: int | None = None, **kwargs: Any
    ) -> bytes:
        byte_range = {} if end is None else {"Range": f"bytes={start or 0}-{end - 1}"}
        return cast(bytes, self.request_object("get_object", path, **byte_range)["Body"].read())

    def pipe_file(self, path: str, value: bytes, mode: str = "overwrite", **kwargs: Any) -> None:
        self.request_object("put_object", path, Body=value)

    def rm_file(self, path: str) -> None:
        self.request_object("delete_object", path)

    def _open(self, path: str, mode: str = "rb", **kwargs: Any) -> "S3File":
        return S3File(self, path, mode)


class S3File(AbstractBufferedFile):  # type: ignore[misc]
    """Reads in ranges. Writes go to a temporary file, which is uploaded when it is closed."""

    def _initiate_upload(self) -> None:
        self.spool = tempfile.TemporaryFile()  # noqa: SIM115

    def _upload_chunk(self, final: bool = False) -> None:
        self.spool.write(self.buffer.getvalue())
        if final:
            with self.spool:
                self.spool.seek(0)
                self.fs.client.upload_fileobj(self.spool, **get_object_location(self.path))
