"""Removes metadata from a JPEG file without decoding it, so that the pixels stay identical."""

import re

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = 0xD9
START_OF_SCAN = 0xDA
COMMENT = 0xFE
APPLICATION_MARKERS = range(0xE0, 0xF0)
JFIF, ICC_PROFILE, ADOBE = 0xE0, 0xE2, 0xEE
JFIF_PAYLOAD_BYTES = 14
ADOBE_PAYLOAD_BYTES = 12

# Cameras write fewer than 200 segments. The limit bounds the number of progressive scans too.
MAX_SEGMENT_COUNT = 512

# Excludes stuffed bytes (FF 00), restart markers and fill bytes, which all occur within a scan.
MARKER_PATTERN = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")


def is_metadata(marker: int, payload: bytes) -> bool:
    """Only the three application segments that determine colours are not metadata."""
    if marker == JFIF:
        # A longer JFIF segment embeds a thumbnail.
        return not (payload.startswith(b"JFIF\0") and len(payload) == JFIF_PAYLOAD_BYTES)
    if marker == ICC_PROFILE:
        return not payload.startswith(b"ICC_PROFILE\0")
    if marker == ADOBE:
        return not (payload.startswith(b"Adobe") and len(payload) == ADOBE_PAYLOAD_BYTES)
    return marker == COMMENT or marker in APPLICATION_MARKERS


def strip_metadata(content: bytes) -> bytes:
    """Return the first image in `content` without EXIF, XMP, comments or trailing data.

    Raises `ValueError` if the segment structure is truncated or malformed.
    """
    parts = [START_OF_IMAGE]
    offset = len(START_OF_IMAGE)
    marker = None
    for _ in range(MAX_SEGMENT_COUNT):
        match = MARKER_PATTERN.search(content, offset)
        if match is None:
            raise ValueError("the file ends before the end-of-image marker")
        if marker == START_OF_SCAN:
            parts.append(content[offset : match.start()])
        marker = match.group()[1]
        if marker == END_OF_IMAGE:
            return b"".join([*parts, match.group()])
        payload_offset = match.end() + 2
        offset = match.end() + int.from_bytes(content[match.end() : payload_offset])
        if not payload_offset <= offset <= len(content):
            raise ValueError(f"the segment at offset={match.start()} has an invalid length")
        if not is_metadata(marker, content[payload_offset:offset]):
            parts.append(content[match.start() : offset])
    raise ValueError(f"the segment count exceeds MAX_SEGMENT_COUNT={MAX_SEGMENT_COUNT}")
