"""Geometry of a horizontal cloud layer, and thin veils painted on it."""

import numpy as np

from illustrations.arrays import FloatArray, smoothstep
from illustrations.noise import sample_noise
from illustrations.view import View

EARTH_RADIUS_KM = 6371.0


def get_plane_distance(view: View, altitude_km: float) -> FloatArray:
    """Distance along each ray to a layer that follows the Earth's curvature.

    A negative `altitude_km` is a layer below the observer.
    """
    rise_km = EARTH_RADIUS_KM * np.maximum(np.sign(altitude_km) * view.directions[..., 2].astype(float), 0.0)
    return np.asarray(np.sqrt(rise_km**2 + 2.0 * EARTH_RADIUS_KM * abs(altitude_km)) - rise_km, np.float32)


def rotate_coordinates(x: FloatArray, y: FloatArray, heading_deg: float) -> tuple[FloatArray, FloatArray]:
    """Return the coordinates (across, along) of a heading; 0 is forward and 90 is right."""
    sine, cosine = np.sin(np.radians(heading_deg)), np.cos(np.radians(heading_deg))
    return x * cosine - y * sine, x * sine + y * cosine


def get_plane_position(
    view: View, altitude_km: float, heading_deg: float = 0.0
) -> tuple[FloatArray, FloatArray]:
    """Where each ray meets the layer, in km across and along `heading_deg`."""
    distance_km = get_plane_distance(view, altitude_km)
    x, y = view.directions[..., 0] * distance_km, view.directions[..., 1] * distance_km
    return rotate_coordinates(x, y, heading_deg)


def sample_plane_noise(
    view: View,
    rng: np.random.Generator,
    size: float,
    stretch: float = 1.0,
    heading_deg: float = 0.0,
    exponent: float = 1.9,
) -> FloatArray:
    """Warped noise in perspective. Features are `size` layer altitudes wide and `stretch` times as long."""
    # The offset limits foreshortening, as the vertical extent of real clouds does, and prevents aliasing.
    distance = 1.0 / (np.abs(view.directions[..., 2]) + 0.09) / size
    x, y = view.directions[..., 0] * distance, view.directions[..., 1] * distance
    across, along = rotate_coordinates(x, y, heading_deg)
    across = across + 0.07 * sample_noise(rng, across / 2.0, along / 2.0, 2.8)
    noise = sample_noise(rng, across, along / stretch, exponent)
    return np.asarray(noise * (0.3 + 0.7 * smoothstep(0.0, 8.0, np.abs(view.elevation_deg))))


def create_veil(
    view: View, rng: np.random.Generator, contrast: float, heading_deg: float = 65.0
) -> FloatArray:
    """Relative thickness, about 1 on average, of a streaky ice cloud."""
    streaks = sample_plane_noise(view, rng, 0.45, 7.0, heading_deg, 1.7)
    patches = sample_plane_noise(view, rng, 1.1, 1.8, heading_deg, 2.0)
    return np.asarray(np.exp(contrast * (0.7 * streaks + 0.7 * patches) - contrast**2 / 2.0))
