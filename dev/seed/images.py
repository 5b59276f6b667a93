"""Sample pictures, all made from the project's own rendered illustrations."""

import random
from functools import cache
from pathlib import Path
from typing import cast

from PIL import Image, ImageDraw, ImageEnhance, ImageOps

from skyfolio.media.images import DISPLAY_EDGE_PX, THUMB_EDGE_PX, encode_resized_jpeg
from skyfolio.media.storage import get_file_system, write_media_file

PHOTO_DIRECTORY = Path(__file__).parent / "photos"
ILLUSTRATION_DIRECTORY = Path(__file__).parents[2] / "src/assets/illustrations"
ARTWORK_EDGE_PX = 800
STROKE_COUNT_BY_WIDTH_PX = {14: 4000, 7: 7000}


@cache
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
def create_artwork(type_id: str) -> Image.Image:
    """Return the type's illustration repainted in short strokes, from broad to fine."""
    source = Image.open(ILLUSTRATION_DIRECTORY / f"{type_id}.jpg").convert("RGB")
    source = ImageEnhance.Color(source).enhance(1.25)
    artwork = source.copy()
    draw = ImageDraw.Draw(artwork)
    rng = random.Random(type_id)
    for width, stroke_count in STROKE_COUNT_BY_WIDTH_PX.items():
        for _ in range(stroke_count):
            x, y = rng.randrange(source.width), rng.randrange(source.height)
            shade = rng.randint(-9, 9)
            pixel = cast(tuple[int, ...], source.getpixel((x, y)))
            color = tuple(channel + shade + rng.randint(-4, 4) for channel in pixel)
            rise = width * rng.uniform(0, 0.9)
            draw.line((x - 1.6 * width, y + rise, x + 1.6 * width, y - rise), color, width)
    artwork.thumbnail((ARTWORK_EDGE_PX, ARTWORK_EDGE_PX))
    return artwork


def is_file_missing(key: str) -> bool:
    return not get_file_system().exists(key)


def restore_artwork(type_id: str, key: str) -> None:
    if is_file_missing(key):
        write_media_file(key, encode_resized_jpeg(create_artwork(type_id), ARTWORK_EDGE_PX))


def restore_photo(type_id: str, image_key: str, thumb_key: str) -> None:
    """Write the files if they are missing, as when a new clone finds an existing database."""
    if is_file_missing(image_key):
        image, thumb = encode_photo(type_id)
        write_media_file(image_key, image)
        write_media_file(thumb_key, thumb)
