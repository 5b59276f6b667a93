"""Signed, expiring image URLs."""

import hashlib
import hmac
import time
from enum import StrEnum, auto
from functools import cache

from itsdangerous import Signer

from skyfolio.settings import get_settings

# Expiry is rounded to a window, so that a URL, and any ETag over it, is stable within the window.
EXPIRY_WINDOW_SECONDS = 24 * 60 * 60
LIFETIME_WINDOW_COUNT = 7


class Audience(StrEnum):
    PUBLIC = auto()
    # Readers of the guide and the daily feature, who see a spotting only while its owner consents.
    REUSE = auto()
    # The owner and curators, who still see a photo that reports or a ban have hidden.
    PRIVATE = auto()


@cache
def get_signer(secret_key: str) -> Signer:
    """Derive the key once; `Signer` would otherwise derive it again for every signature."""
    derived_key = Signer(secret_key, salt="media", digest_method=hashlib.sha256).derive_key()
    return Signer(derived_key, key_derivation="none", digest_method=hashlib.sha256)


def get_directory(key: str) -> str:
    return key.rpartition("/")[0]


class UrlSigner:
    """Signs the URLs of one response. All sizes of a photo share a directory and a signature."""

    def __init__(self, audience: Audience = Audience.PUBLIC) -> None:
        settings = get_settings()
        window_index = int(time.time()) // EXPIRY_WINDOW_SECONDS
        expires = (window_index + LIFETIME_WINDOW_COUNT) * EXPIRY_WINDOW_SECONDS
        self._signer = get_signer(settings.secret_key)
        self._base_url = f"{settings.public_url}/media"
        self._claims = f"audience={audience}&expires={expires}"
        self._signature_by_directory: dict[str, str] = {}

    def create_url(self, key: str) -> str:
        directory = get_directory(key)
        signature = self._signature_by_directory.get(directory)
        if signature is None:
            signature = self._signer.get_signature(f"{directory}?{self._claims}").decode()
            self._signature_by_directory[directory] = signature
        return f"{self._base_url}/{key}?{self._claims}&signature={signature}"


def create_signed_url(key: str, audience: Audience = Audience.PUBLIC) -> str:
    return UrlSigner(audience).create_url(key)


def verify_signature(key: str, audience: Audience, expires: int, signature: str) -> bool:
    signed_value = f"{get_directory(key)}?audience={audience}&expires={expires}"
    expected_signature = get_signer(get_settings().secret_key).get_signature(signed_value)
    return expires > time.time() and hmac.compare_digest(expected_signature, signature.encode())
