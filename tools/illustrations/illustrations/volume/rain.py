"""Rain shafts and lightning, drawn on a vertical plane."""

import numpy as np
from numpy.typing import ArrayLike

from illustrations.arrays import FloatArray, blend_layer, blur_image, evaluate_gaussian, smoothstep
from illustrations.view import View
from illustrations.volume.fields import sample_fractal_noise

LIGHTNING_COLOR = np.array([1.0, 0.92, 1.1])


def draw_rain(
    image: FloatArray,
    view: View,
    rng: np.random.Generator,
    *,
    x_km: float,
    y_km: float,
    radius_km: float,
    top_km: float,
    color: ArrayLike,
    optical_depth: float,
) -> FloatArray:
    """Draw a slanting, streaked shaft centred on `x_km` and `y_km`, from `top_km` to the ground."""
    rays = view.directions
    height = y_km * rays[..., 2] / rays[..., 1] / top_km
    offset = (y_km * rays[..., 0] / rays[..., 1] - x_km + 0.3 * top_km * height) / radius_km
    streaks = sample_fractal_noise(rng, offset * 0.9, height * 0.05)
    density = evaluate_gaussian(offset**2, 1.0) * np.exp(0.2 * streaks) * smoothstep(1.5, 1.0, height)
    return blend_layer(image, color, 1 - np.exp(-optical_depth * density))


def draw_lightning(
    image: FloatArray, view: View, rng: np.random.Generator, *, x_km: float, y_km: float, top_km: float
) -> FloatArray:
    """Draw a channel that follows a random walk from `top_km` to the ground, with one branch."""
    vertex_count, sample_count = 24, 600
    channel = np.zeros(image.shape[:2], np.float32)
    fractions = np.linspace(0, 1, sample_count)
    for length, drift, brightness in ((1.0, 0.005, 1.0), (0.7, -0.025, 0.25)):
        vertices_km = x_km + top_km * np.cumsum(rng.normal(drift, 0.022, vertex_count))
        path_x_km = np.interp(fractions, np.linspace(0, 1, vertex_count), vertices_km)
        points = np.column_stack([path_x_km, np.full(sample_count, y_km), top_km * (1 - length * fractions)])
        columns, rows = view.project_points(points)
        channel[rows.astype(int), columns.astype(int)] = brightness
    glow = 1.5 * blur_image(channel, 0.6) + 4 * blur_image(channel, 9 * view.pixel_scale)
    return np.asarray(image + view.pixel_scale * glow[..., None] * LIGHTNING_COLOR)
