"""The clear sky and the sun's glare."""

import numpy as np

from illustrations.arrays import FloatArray, blend_layer, blur_image, sample_gradient, smoothstep
from illustrations.view import View


def _sample_smooth_gradient(elevation_deg: FloatArray, gradient: dict[float, str]) -> FloatArray:
    """Blur the gradient's corners, which would otherwise show as Mach bands."""
    # A square-root axis keeps the narrow bands near the horizon.
    table_position = np.linspace(0.0, 1.0, 512)
    table = blur_image(sample_gradient(90.0 * table_position**2, gradient)[:, None], 22.0)[:, 0]
    position = np.sqrt(np.clip(elevation_deg, 0.0, 90.0) / 90.0)
    return np.stack([np.interp(position, table_position, channel) for channel in table.T], axis=-1)


def render_sky(view: View) -> FloatArray:
    lighting = view.lighting
    solar = _sample_smooth_gradient(view.elevation_deg, lighting.solar_gradient)
    antisolar = _sample_smooth_gradient(view.elevation_deg, lighting.antisolar_gradient)
    sky = blend_layer(antisolar, solar, smoothstep(150.0, 10.0, view.sun_angle_deg))
    aureole = 0.2 * np.exp(-view.sun_angle_deg / 7.0) + 0.03 * np.exp(-view.sun_angle_deg / 25.0)
    return np.asarray(sky + lighting.aureole_strength * aureole[..., None] * lighting.sunlight, np.float32)


def render_sun(view: View, radius_deg: float = 1.0, glare: float = 1.0) -> FloatArray:
    """Radiance to add for the overexposed disc of `radius_deg` and the glare around it."""
    distance = view.sun_angle_deg / radius_deg
    profile = 6.0 * np.exp(-(distance**3)) + glare * 2.0 / (1.0 + distance**2) ** 1.15
    return np.asarray(profile[..., None] * view.lighting.sunlight, dtype=np.float32)


def render_stars(view: View, rng: np.random.Generator, star_count: int = 260) -> FloatArray:
    """Radiance to add for stars, which fade towards the horizon."""
    stars = np.zeros((view.height_px, view.width_px), dtype=np.float32)
    rows, columns = rng.integers(0, stars.shape, (star_count, 2)).T
    stars[rows, columns] = 0.12 * np.exp(rng.standard_normal(star_count)) * view.pixel_scale**2
    visible = blur_image(stars, 0.75 * view.pixel_scale) * smoothstep(8.0, 28.0, view.elevation_deg)
    return np.asarray(visible[..., None] * np.array([0.85, 0.92, 1.0]))
