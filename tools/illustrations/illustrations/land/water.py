"""Reflections on water."""

import numpy as np
from scipy import ndimage

from illustrations.arrays import FloatArray
from illustrations.land.landscapes import Terrain
from illustrations.noise import sample_noise
from illustrations.view import View

FACET_SAMPLE_COUNT = 9
WATER_ALBEDO = np.array([0.015, 0.05, 0.075])


def render_water(image: FloatArray, view: View, terrain: Terrain, rng: np.random.Generator) -> FloatArray:
    """Mirror `image` about the horizon, displaced by the slope of the waves."""
    first_row = int(np.clip(view.horizon_row - 1, 0, view.height_px - 1))
    rays = view.directions[first_row:]
    depression = np.maximum(-rays[..., 2], 1e-3)
    x, y = (rays[..., axis] * terrain.observer_height_km / depression for axis in (0, 1))
    wave_size_km = 1.6 * terrain.observer_height_km
    waves = sample_noise(rng, x / wave_size_km, y / wave_size_km, 1.1) * np.minimum(depression / 0.04, 1.0)
    gusts = sample_noise(rng, x / (40.0 * wave_size_km), y / (15.0 * wave_size_km), 1.6)
    rows, columns = np.indices(depression.shape, dtype=np.float32)
    shore_row = (
        view.horizon_row + terrain.observer_height_km / terrain.shore_distance_km / view.pixel_angle_rad
    )

    reflection = np.zeros_like(rays)
    for facet in np.linspace(0.0, 2.0, FACET_SAMPLE_COUNT):
        slope = terrain.wave_slope * np.abs(facet + 0.7 * waves + 0.25 * gusts)
        source_rows = 2.0 * shore_row - rows - first_row - 2.0 * slope / view.pixel_angle_rad
        coordinates = np.array([np.minimum(source_rows, view.horizon_row - 2.0), columns + 2.0 * waves])
        mirrored = [
            ndimage.map_coordinates(image[..., channel], coordinates, order=1, mode="nearest")
            for channel in range(3)
        ]
        fresnel = 0.02 + 0.8 * (1.0 - np.minimum(depression + 1.5 * slope, 1.0)) ** 5
        reflection += np.dstack(mirrored) * fresnel[..., None] / FACET_SAMPLE_COUNT
    water = np.zeros_like(image)
    water[first_row:] = reflection * np.array([0.85, 0.93, 0.97]) + WATER_ALBEDO * view.lighting.skylight
    return water
