"""The outline of an airliner, for contrails and for the shadow inside a glory."""

import numpy as np
from PIL import Image, ImageDraw

from illustrations.arrays import FloatArray, resize_image
from illustrations.layers.plane import rotate_coordinates
from illustrations.view import View

SUPERSAMPLING = 3
# The right half, nose to tail, as (across, along) in fuselage lengths.
HALF_OUTLINE = np.array(
    [
        (0.0, 0.5), (0.035, 0.45), (0.052, 0.36), (0.052, 0.14), (0.14, 0.09), (0.14, 0.17), (0.19, 0.17),
        (0.19, 0.06), (0.49, -0.12), (0.49, -0.17), (0.17, -0.07), (0.052, -0.07), (0.035, -0.35),
        (0.18, -0.46), (0.18, -0.5), (0.0, -0.47),
    ]
)  # fmt: skip


def create_aircraft_mask(
    view: View, centre: tuple[float, float], heading_deg: float, length: float
) -> FloatArray:
    """`centre` and `length` are in image widths; `heading_deg` is 0 for up and 90 for right."""
    outline = length * np.concatenate([HALF_OUTLINE, HALF_OUTLINE[::-1] * (-1.0, 1.0)])
    x, y = rotate_coordinates(outline[:, 0], outline[:, 1], -heading_deg)
    width_px, height_px = view.width_px * SUPERSAMPLING, view.height_px * SUPERSAMPLING
    columns, rows = (x + centre[0] + 0.5) * width_px, height_px / 2.0 - (y + centre[1]) * width_px
    mask = Image.new("1", (width_px, height_px))
    ImageDraw.Draw(mask).polygon(list(zip(columns, rows, strict=True)), fill=1)
    return resize_image(np.asarray(mask, dtype=np.float32), view.width_px, view.height_px)
