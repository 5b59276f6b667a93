"""Decodes the photos and artworks that curators upload."""

import io
import struct

from PIL import Image, ImageOps, UnidentifiedImageError

from skyfolio.daily.service import IMAGE_EDGE_PX

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 64
PIXEL_COUNT_MESSAGE = f"This image has more than {MAX_MEGAPIXELS} megapixels. Save a smaller copy."


class ImageFileError(Exception):
    """The message is shown to the curator."""


def decode_image(content: bytes) -> Image.Image:
    """Return the image upright, opaque and at most `IMAGE_EDGE_PX` on its long edge."""
    try:
        image = Image.open(io.BytesIO(content), formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 10**6:
            raise ImageFileError(PIXEL_COUNT_MESSAGE)
        image.draft(None, (IMAGE_EDGE_PX, IMAGE_EDGE_PX))
        decoded = flatten_image(ImageOps.exif_transpose(image))
        decoded.thumbnail((IMAGE_EDGE_PX, IMAGE_EDGE_PX), Image.Resampling.LANCZOS)
    except Image.DecompressionBombError as error:
        raise ImageFileError(PIXEL_COUNT_MESSAGE) from error
    except UnidentifiedImageError as error:
        raise ImageFileError("This isn’t a JPEG, PNG or WebP file. Export it as a JPEG.") from error
    except (OSError, SyntaxError, ValueError, struct.error) as error:
        raise ImageFileError("This image file is damaged. Export it again.") from error
    return decoded


def flatten_image(image: Image.Image) -> Image.Image:
    """Handle the modes that a plain conversion to RGB, or resizing, would spoil."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        flattened = Image.new("RGB", image.size, "white")
        flattened.paste(foreground, mask=foreground)
        if image.mode == "RGBA":
            flattened.info["icc_profile"] = image.info.get("icc_profile")
        return flattened
    return image.convert("RGB") if image.mode in ("1", "P") else image
