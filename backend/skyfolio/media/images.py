"""Validation, sanitizing and resizing of images."""

import io
import struct

from PIL import ExifTags, Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.media.jpeg import START_OF_IMAGE, strip_metadata

MAX_IMAGE_EDGE_PX = 4096
MAX_IMAGE_BYTES = 8 * 1024 * 1024
THUMB_EDGE_PX = 400
MAX_THUMB_BYTES = 512 * 1024
DISPLAY_EDGE_PX = 1280
JPEG_QUALITY = 80
UPRIGHT_ORIENTATION = 1
ROTATED_ORIENTATIONS = range(2, 9)


def sanitize_jpeg(content: bytes, field_name: str, max_edge_px: int, max_bytes: int) -> bytes:
    """Validate an uploaded JPEG, and return it upright and without metadata."""
    if len(content) > max_bytes:
        raise ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"{field_name} has {len(content)} bytes and exceeds max_bytes={max_bytes}",
        )
    if not content.startswith(START_OF_IMAGE):
        raise ApiError(ErrorCode.UNSUPPORTED_IMAGE_FORMAT, f"{field_name} is not a JPEG file")
    try:
        stripped = strip_metadata(content)
        image = JpegImageFile(io.BytesIO(stripped))
        if max(image.size) > max_edge_px:
            raise ApiError(
                ErrorCode.IMAGE_DIMENSIONS_EXCEEDED,
                f"{field_name} is {image.width}x{image.height} px"
                f" and exceeds max_edge_px={max_edge_px}",
            )
        orientation = read_orientation(content)
        if orientation != UPRIGHT_ORIENTATION or image.mode == "CMYK":
            image.getexif()[ExifTags.Base.Orientation] = orientation
            return encode_resized_jpeg(image, max_edge_px)
        # Decoding at 1/8 scale still reads every byte; `verify()` would pass a truncated file.
        image.draft(None, (1, 1))
        image.load()
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(ErrorCode.INVALID_IMAGE, f"{field_name} is damaged: {error}") from error
    return stripped


def read_orientation(content: bytes) -> int:
    """Damaged EXIF data counts as upright, because it is removed and the pixels are intact."""
    try:
        orientation = JpegImageFile(io.BytesIO(content)).getexif()[ExifTags.Base.Orientation]
    except (KeyError, SyntaxError, struct.error):
        return UPRIGHT_ORIENTATION
    return int(orientation) if orientation in ROTATED_ORIENTATIONS else UPRIGHT_ORIENTATION


def encode_resized_jpeg(image: Image.Image, max_edge_px: int) -> bytes:
    """Encode `image` upright and no larger than `max_edge_px`, keeping only its colour profile."""
    # A CMYK or greyscale profile does not describe the converted pixels.
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    resized = ImageOps.exif_transpose(image).convert("RGB")
    resized.thumbnail((max_edge_px, max_edge_px), Image.Resampling.LANCZOS)
    resized.info.clear()
    output = io.BytesIO()
    resized.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return output.getvalue()


def create_display_rendition(content: bytes) -> bytes | None:
    """Return a stored JPEG reduced to phone width, or None if it is that small already."""
    image = JpegImageFile(io.BytesIO(content))
    if max(image.size) <= DISPLAY_EDGE_PX:
        return None
    image.draft(None, (DISPLAY_EDGE_PX, DISPLAY_EDGE_PX))
    return encode_resized_jpeg(image, DISPLAY_EDGE_PX)
