"""Ice fibres: particles that drift across the image and leave optical depth behind.

Positions are in image widths from the image centre, x right and y up, as in `View.screen_position`.
"""

from collections.abc import Callable

import numpy as np
from numpy.typing import ArrayLike

from illustrations.arrays import FloatArray, blend_layer, blur_image
from illustrations.layers.plane import rotate_coordinates
from illustrations.noise import create_fractal_noise, sample_noise, sample_texture
from illustrations.view import View

STEP_COUNT = 260
BLUR_SIGMAS_PX = (0.9, 2.8, 11.0)

Trajectory = Callable[[FloatArray], tuple[FloatArray, FloatArray]]


def create_sources(
    rng: np.random.Generator, spread_x: float, spread_y: float, bundle_count: int = 9
) -> FloatArray:
    """Points around the origin, clustered at three scales so that fibres form bundles."""
    points = np.clip(rng.standard_normal((bundle_count, 2)), -1.7, 1.7) * (spread_x, spread_y)
    for fraction, child_count in ((0.3, 6), (0.07, 8)):
        points = np.repeat(points, child_count, axis=0)
        points += rng.standard_normal(points.shape) * fraction * np.sqrt(spread_x * spread_y)
    return np.asarray(points)


def create_arc(length: float, heading_deg: float, bend: float) -> Trajectory:
    """A parabola that starts along `heading_deg` (0 is up) and ends `bend` lengths to its right."""
    return lambda age: rotate_coordinates(length * bend * age**2, length * age, -heading_deg)


class FibreCanvas:
    """Accumulates fibres in three layers of increasing blur; older ice lands in the softer layers."""

    def __init__(self, view: View, rng: np.random.Generator, turbulence: float) -> None:
        self._view = view
        self._rng = rng
        self._layers = np.zeros((len(BLUR_SIGMAS_PX), view.height_px, view.width_px))
        self._warps = [turbulence * create_fractal_noise(rng, (512, 512), 2.75, 5.0) for _ in range(2)]

    def add_fibres(self, sources: FloatArray, trajectory: Trajectory, mass: float, fade: float = 1.0) -> None:
        """`trajectory` maps age (0 to 1) to an offset. `mass` is optical depth times area in widths²."""
        rng, count = self._rng, len(sources)

        def sample_bundle_noise() -> FloatArray:
            return sample_texture(texture, *(sources.T * 3.0 + rng.random((2, 1))))[:, None]

        texture = create_fractal_noise(rng, (128, 128), 1.2, 4.0)
        progress = (np.arange(STEP_COUNT) + rng.random((count, 1))) / STEP_COUNT
        age = progress * np.clip(0.8 + 0.22 * sample_bundle_noise(), 0.25, 1.25)
        offset_x, offset_y = trajectory(age)
        x = sources[:, :1] + offset_x * (1.0 + 0.05 * sample_bundle_noise())
        y = sources[:, 1:] + offset_y * (1.0 + 0.07 * sample_bundle_noise())
        x, y = (
            axis + sample_texture(warp, x, y + 0.06 * age)
            for axis, warp in zip((x, y), self._warps, strict=True)
        )
        weight = np.exp(0.6 * rng.standard_normal((count, 1)) + 0.4 * sample_bundle_noise())
        weight = weight * np.minimum(progress / 0.08, 1.0) * (1.0 - progress) ** fade
        weight *= mass * self._view.width_px**2 / weight.sum()

        width_px, height_px = self._view.width_px, self._view.height_px
        columns, rows = np.floor((x + 0.5) * width_px), np.floor(height_px / 2.0 - y * width_px)
        visible = (columns >= 0) & (columns < width_px) & (rows >= 0) & (rows < height_px)
        pixels = (rows[visible].astype(int), columns[visible].astype(int))
        shares = (0.28 - 0.14 * progress, np.full_like(progress, 0.32), 0.4 + 0.14 * progress)
        for layer, share in zip(self._layers, shares, strict=True):
            np.add.at(layer, pixels, (weight * share)[visible])

    def get_optical_depth(self, mottling: float = 0.25) -> FloatArray:
        scale = self._view.pixel_scale
        blurred = [
            blur_image(layer, sigma * scale)
            for layer, sigma in zip(self._layers, BLUR_SIGMAS_PX, strict=True)
        ]
        x, y = self._view.screen_position
        return np.asarray(sum(blurred) * np.exp(mottling * sample_noise(self._rng, x * 9.0, y * 12.0, 1.5)))


def draw_ice_cloud(
    image: FloatArray, view: View, optical_depth: ArrayLike, brightness: float = 1.0
) -> FloatArray:
    color = brightness * (0.72 * view.lighting.sunlight + 0.8 * view.lighting.skylight)
    return blend_layer(image, color, 1.0 - np.exp(np.negative(optical_depth)))
