"""Sample pictures, all made from the project's own rendered illustrations."""

from functools import cache
from pathlib import Path

from PIL import Image, ImageEnhance, ImageFilter, ImageOps

from skyfolio.media.images import DISPLAY_EDGE_PX, THUMB_EDGE_PX, encode_resized_jpeg
from skyfolio.media.storage import get_file_system, write_media_file

PHOTO_DIRECTORY = Path(__file__).parent / "photos"
ILLUSTRATION_DIRECTORY = Path(__file__).parents[2] / "src/assets/illustrations"
ARTWORK_EDGE_PX = 720
ARTWORK_COLOR_COUNT = 14


def open_photo(type_id: str) -> Image.Image:
    """Return a picture of the type that differs from its illustration in the guide."""
    photo_path = PHOTO_DIRECTORY / f"{type_id}.jpg"
    if photo_path.exists():
        return Image.open(photo_path)
    return ImageOps.mirror(Image.open(ILLUSTRATION_DIRECTORY / f"{type_id}.jpg"))


@cache
def encode_photo(type_id: str) -> tuple[bytes, bytes]:
    """Return the image and its thumbnail."""
    photo = open_photo(type_id)
    return encode_resized_jpeg(photo, DISPLAY_EDGE_PX), encode_resized_jpeg(photo, THUMB_EDGE_PX)


@cache
def encode_artwork(type_id: str) -> bytes:
    """Return the type's illustration in the flat colours of a screen print."""
    image = Image.open(ILLUSTRATION_DIRECTORY / f"{type_id}.jpg").convert("RGB")
    image.thumbnail((ARTWORK_EDGE_PX, ARTWORK_EDGE_PX))
    smoothed = ImageEnhance.Color(image.filter(ImageFilter.GaussianBlur(2))).enhance(1.3)
    artwork = smoothed.quantize(ARTWORK_COLOR_COUNT, dither=Image.Dither.NONE)
    return encode_resized_jpeg(artwork, ARTWORK_EDGE_PX)


def is_file_missing(key: str) -> bool:
    return not get_file_system().exists(key)


def restore_photo(type_id: str, image_key: str, thumb_key: str) -> None:
    """Write the files if they are missing, as when a new clone finds an existing database."""
    if is_file_missing(image_key):
        image, thumb = encode_photo(type_id)
        write_media_file(image_key, image)
        write_media_file(thumb_key, thumb)
