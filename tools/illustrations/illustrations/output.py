"""Renders scenes to JPEG files and assembles contact sheets."""

import math
import zlib
from collections.abc import Sequence
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageFont, ImageOps

from illustrations.catalog import SIGN_IN_ID, load_scene
from illustrations.tone import encode_image
from illustrations.view import SceneContext

IMAGE_SIZE_PX = (1200, 900)
SIGN_IN_SIZE_PX = (900, 1400)
THUMBNAIL_SIZE_PX = (400, 300)
JPEG_QUALITY = 85
LABEL_HEIGHT_PX = 22


def render_image(scene_id: str, scale: float = 1.0, variant: int = 0) -> Image.Image:
    """The output depends only on the arguments. Odd variants are mirrored."""
    width_px, height_px = SIGN_IN_SIZE_PX if scene_id == SIGN_IN_ID else IMAGE_SIZE_PX
    rng = np.random.default_rng([zlib.crc32(scene_id.encode()), variant])
    context = SceneContext(round(width_px * scale), round(height_px * scale), variant, rng)
    image = encode_image(load_scene(scene_id)(context), rng)
    return ImageOps.mirror(image) if variant % 2 else image


def save_jpeg(image: Image.Image, path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    image.save(path, quality=JPEG_QUALITY, optimize=True)


def create_thumbnail(image: Image.Image) -> Image.Image:
    return image.resize(THUMBNAIL_SIZE_PX, Image.Resampling.LANCZOS)


def create_contact_sheet(paths: Sequence[Path], column_count: int, tile_width_px: int) -> Image.Image:
    tile_size = (tile_width_px, tile_width_px * 3 // 4)
    cell_width, cell_height = tile_size[0] + 4, tile_size[1] + LABEL_HEIGHT_PX
    row_count = math.ceil(len(paths) / column_count)
    sheet = Image.new("RGB", (column_count * cell_width, row_count * cell_height), "#14181f")
    draw = ImageDraw.Draw(sheet)
    for index, path in enumerate(paths):
        left, top = index % column_count * cell_width + 2, index // column_count * cell_height + 2
        with Image.open(path) as image:
            sheet.paste(ImageOps.fit(image, tile_size, Image.Resampling.LANCZOS), (left, top))
        draw.text((left + 2, top + tile_size[1] + 2), path.stem, "#dfe5ee", ImageFont.load_default(13))
    return sheet
