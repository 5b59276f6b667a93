"""Turns traced crystal populations into radiance for a view."""

import numpy as np
from scipy import ndimage

from illustrations.arrays import FloatArray, blend_layer, blur_image, smoothstep
from illustrations.optics.crystal_kernel import MAP_STEP_DEG, Crystal, trace_crystals
from illustrations.optics.spectrum import ICE_REFRACTIVE_INDICES, RGB_WEIGHTS, sample_profile
from illustrations.view import View

RANDOM_COLUMNS = Crystal(half_length=1.6, axis_zenith_deg=0.0, tilt_spread_deg=-1.0)
HORIZONTAL_COLUMNS = Crystal(half_length=2.2, axis_zenith_deg=90.0, tilt_spread_deg=0.9)
MAP_ELEVATIONS_DEG = np.arange(-90.0, 90.0, MAP_STEP_DEG) + MAP_STEP_DEG / 2.0
RING_ANGLES_DEG = MAP_ELEVATIONS_DEG + 90.0
SUN_BLUR_SIGMA_DEG = 0.18
FULL_SIZE_RAY_COUNT = 24_000_000


def create_plates(tilt_spread_deg: float, half_length: float = 0.4) -> Crystal:
    return Crystal(half_length, 0.0, tilt_spread_deg)


def trace_sky_map(
    crystal: Crystal, sun_elevation_deg: float, ray_count: int, rng: np.random.Generator
) -> FloatArray:
    """RGB intensity per solid angle, indexed by `MAP_ELEVATIONS_DEG` and by azimuth from the sun."""
    energy = trace_crystals(
        crystal, float(sun_elevation_deg), ray_count, ICE_REFRACTIVE_INDICES, RGB_WEIGHTS, rng.spawn(1)[0]
    )
    return np.asarray(energy / np.cos(np.radians(MAP_ELEVATIONS_DEG))[:, None, None], dtype=np.float32)


def compute_ring_profile(rng: np.random.Generator, ray_count: int = 4_000_000) -> FloatArray:
    """RGB at `RING_ANGLES_DEG` from the sun for randomly oriented crystals, with a maximum of 1."""
    # With the sun at the zenith, each row of the map is one scattering angle.
    profile = trace_sky_map(RANDOM_COLUMNS, 90.0, ray_count, rng).mean(axis=1)[::-1]
    profile = ndimage.gaussian_filter1d(profile, SUN_BLUR_SIGMA_DEG / MAP_STEP_DEG, axis=0)
    # Forward scattering and retroreflection both exceed the ring's intensity, and neither is part of it.
    profile *= (smoothstep(8.0, 18.0, RING_ANGLES_DEG) * smoothstep(150.0, 90.0, RING_ANGLES_DEG))[:, None]
    return np.asarray(profile / profile.max())


def render_ring(view: View, rng: np.random.Generator) -> FloatArray:
    """The 22° halo, with its outer skirt dimmed as it is against a bright sky."""
    skirt = 0.35 + 0.65 * np.exp(-np.maximum(RING_ANGLES_DEG - 23.0, 0.0) / 4.0)
    return sample_profile(compute_ring_profile(rng) * skirt[:, None], RING_ANGLES_DEG, view.sun_angle_deg)


def render_arcs(view: View, crystal: Crystal, rng: np.random.Generator) -> FloatArray:
    """The halos of oriented crystals, scaled so that the brightest in view is 1."""
    ray_count = int(FULL_SIZE_RAY_COUNT * view.pixel_scale**2)
    sky_map = trace_sky_map(crystal, view.sun_elevation_deg, ray_count, rng)
    azimuth_deg = np.abs((view.azimuth_deg - view.sun_azimuth_deg + 180.0) % 360.0 - 180.0)
    coordinates = np.array([view.elevation_deg + 90.0, azimuth_deg]) / MAP_STEP_DEG - 0.5
    sky_map = blur_image(sky_map, 0.7)
    arcs = np.dstack(
        [
            ndimage.map_coordinates(sky_map[..., channel], coordinates, order=1, mode="nearest")
            for channel in range(3)
        ]
    )
    sigma_px = np.radians(SUN_BLUR_SIGMA_DEG) / view.pixel_angle_rad
    sharp, smooth = blur_image(arcs, sigma_px), blur_image(arcs, 2.5 * sigma_px)
    peak = sharp[view.sun_angle_deg > 3.0].max()
    # Faint regions receive few rays and need the wider blur.
    return blend_layer(smooth, sharp, smoothstep(0.02, 0.25, smooth.max(axis=-1) / peak)) / float(peak)
