"""Treetops in the foreground of views that point too high to include the horizon."""

import numpy as np
from PIL import Image, ImageDraw

from illustrations.arrays import FloatArray, blend_layer, resize_image
from illustrations.noise import sample_noise
from illustrations.view import View

SUPERSAMPLING = 3
FOLIAGE_ALBEDO = np.array([0.012, 0.021, 0.012])


def _draw_conifer(draw: ImageDraw.ImageDraw, rng: np.random.Generator, tip: complex, trunk: complex) -> None:
    """Points are complex pixel coordinates; `trunk` runs from `tip` to the base."""

    def draw_segment(start: complex, end: complex, width_px: float) -> None:
        draw.line([(start.real, start.imag), (end.real, end.imag)], 1, max(1, round(width_px)))

    height_px, slenderness = abs(trunk), rng.uniform(0.28, 0.4)
    draw_segment(tip, tip + trunk, 0.007 * height_px)
    for depth in rng.uniform(0.03, 1.0, 170):
        reach = (0.015 + slenderness * depth) * rng.uniform(0.35, 1.1)
        side = rng.choice([-1j, 1j])
        droop = rng.normal(0.8 * depth - 0.25, 0.12)
        for position in np.linspace(0.0, 1.0, int(6 + 150 * reach)):
            point = tip + trunk * (depth + reach * (side * position + droop * position - 0.35 * position**3))
            needles = trunk * (0.008 + 0.13 * reach * (1.1 - position)) * rng.uniform(0.4, 1.2)
            draw_segment(point, point + needles * np.exp(1j * rng.normal(0.0, 0.7)), 0.005 * height_px)


def _draw_broadleaf(
    draw: ImageDraw.ImageDraw, rng: np.random.Generator, tip: complex, trunk: complex
) -> None:
    leaves = np.array([tip + 0.6 * trunk])
    for spread, child_count in ((0.42, 16), (0.15, 14), (0.055, 45)):
        leaves = np.repeat(leaves, child_count)
        leaves += (
            abs(trunk)
            * spread
            * np.sqrt(rng.random(len(leaves)))
            * np.exp(2j * np.pi * rng.random(len(leaves)))
        )
    for leaf in leaves:
        draw.circle((leaf.real, leaf.imag), abs(trunk) * rng.uniform(0.003, 0.007), 1)


def draw_treetops(
    image: FloatArray, view: View, rng: np.random.Generator, height: float, has_conifers: bool = True
) -> FloatArray:
    """Trees rise to `height` image widths at the sides of the bottom edge and lean towards the zenith."""
    width_px, height_px = view.width_px * SUPERSAMPLING, view.height_px * SUPERSAMPLING
    mask = Image.new("1", (width_px, height_px))
    draw_tree = _draw_conifer if has_conifers else _draw_broadleaf
    for x in rng.uniform(-0.54, 0.54, 60) if has_conifers else np.linspace(-0.52, 0.52, 15):
        visible_px = width_px * height * (0.28 + 2.8 * x**2) * rng.uniform(0.35, 1.15)
        tip = complex((x + 0.5 + rng.normal(0.0, 0.01)) * width_px, height_px - visible_px)
        lean = 0.7 * x * np.sin(np.radians(view.pitch_deg))
        draw_tree(ImageDraw.Draw(mask), rng, tip, (1.15 * visible_px + 0.03 * width_px) * complex(lean, 1.0))
    x, y = view.screen_position
    shading = np.exp(0.5 * sample_noise(rng, 30.0 * x, 30.0 * y, 1.0))[..., None]
    color = FOLIAGE_ALBEDO * shading * (view.lighting.skylight + 0.3 * view.lighting.sunlight)
    return blend_layer(
        image, color, resize_image(np.asarray(mask, np.float32), view.width_px, view.height_px)
    )
