"""Rain shafts, drawn on a vertical plane."""

import numpy as np
from numpy.typing import ArrayLike

from illustrations.arrays import FloatArray, blend_layer, evaluate_gaussian, smoothstep
from illustrations.view import View
from illustrations.volume.fields import sample_fractal_noise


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
