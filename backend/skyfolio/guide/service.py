"""Serializes the guide once per change, in each process."""

import gzip
import hashlib
from dataclasses import dataclass
from functools import lru_cache

from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.guide.queries import build_guide, get_guide_checksum
from skyfolio.media.signing import create_signed_url


@dataclass(frozen=True)
class SerializedGuide:
    body: bytes
    gzip_body: bytes
    etag: str


def get_serialized_guide() -> SerializedGuide:
    """Return the current guide. The database is checked on every call, so none is ever stale."""
    # Any signed URL changes when those in the guide do: with the expiry window or the secret key.
    return serialize_guide(cache_key=(get_guide_checksum(), create_signed_url("guide")))


@lru_cache(maxsize=1)
def serialize_guide(cache_key: tuple[str, str]) -> SerializedGuide:
    guide = build_guide()
    # An empty guide would replace the complete one that the app bundles.
    if not guide.types:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "guide is empty; run `flask guide load`")
    body = guide.model_dump_json().encode()
    return SerializedGuide(body, gzip.compress(body), hashlib.sha256(body).hexdigest())
