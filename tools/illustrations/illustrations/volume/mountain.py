"""A single snowy peak, ray-cast so that a cloud can pass behind and in front of it."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
from numba import njit
from scipy import ndimage

from illustrations.arrays import FloatArray, blend_layer, blur_image, smoothstep
from illustrations.view import View
from illustrations.volume.fields import sample_fractal_noise, sample_smooth_noise

MAP_EDGE_TEXELS = 1100
MISS_DISTANCE_KM = 1e4
ROCK_ALBEDO = np.array([0.075, 0.062, 0.055])
SNOW_ALBEDO = np.array([0.82, 0.84, 0.88])
FOREST_ALBEDO = np.array([0.02, 0.035, 0.02])


@dataclass(frozen=True)
class Mountain:
    """A square map centred `distance_km` ahead. `get_height_km` takes x and y from that centre."""

    get_height_km: Callable[[FloatArray, FloatArray], FloatArray]
    distance_km: float
    half_width_km: float
    roughness_km: float
    snow_line_km: float
    max_snow_slope: float


def draw_mountain(
    image: FloatArray, view: View, mountain: Mountain, rng: np.random.Generator, visibility_km: float
) -> tuple[FloatArray, FloatArray]:
    """Return `image` with the mountain in front, and each pixel's distance in km to its surface."""
    axis_km = np.linspace(-mountain.half_width_km, mountain.half_width_km, MAP_EDGE_TEXELS, dtype=np.float32)
    texel_km = float(axis_km[1] - axis_km[0])
    x, y = axis_km[:, None], axis_km[None, :]
    heights_km = mountain.get_height_km(x, y)
    # The near edge sinks out of view, so that no ray starts below the surface.
    heights_km = heights_km - smoothstep(-0.6 * mountain.half_width_km, -mountain.half_width_km, y)
    for octave in range(6):
        frequency = 0.7 * 2.05**octave
        ridges = 0.8 - np.abs(sample_smooth_noise(rng, x * frequency, y * frequency))
        heights_km = heights_km + mountain.roughness_km * 0.46**octave * ridges

    near_km = mountain.distance_km - mountain.half_width_km
    distance_km = _cast_rays(heights_km, view.directions, near_km, texel_km)
    is_hit = distance_km < MISS_DISTANCE_KM
    points = view.directions[is_hit] * distance_km[is_hit, None]
    texels = (points[:, :2] + np.array([mountain.half_width_km, -near_km])).T / texel_km
    x_slope, y_slope, sun_visibility = (
        ndimage.map_coordinates(values, texels, order=1, mode="nearest")
        for values in (
            *np.gradient(heights_km, texel_km),
            _compute_sun_visibility(view, heights_km, texel_km),
        )
    )
    normals = np.stack([-x_slope, -y_slope, np.ones_like(x_slope)], axis=-1)
    normals /= np.linalg.norm(normals, axis=-1, keepdims=True)
    crags = np.column_stack([sample_fractal_noise(rng, *(points * (7, 7, 9)).T) for _ in range(3)])

    patches = sample_fractal_noise(rng, *(points * (4, 4, 9)).T)
    steepness = np.hypot(x_slope, y_slope) / mountain.max_snow_slope + 0.1 * patches - 0.09 * crags[:, 2]
    above_snow_km = points[:, 2] - mountain.snow_line_km + 0.07 * patches - 0.5 * (steepness - 0.6)
    albedo = blend_layer(FOREST_ALBEDO, ROCK_ALBEDO, smoothstep(-0.8, -0.2, above_snow_km))
    albedo *= np.exp(0.2 * patches)[:, None]
    albedo = blend_layer(
        albedo, SNOW_ALBEDO, smoothstep(0, 0.08, above_snow_km) * smoothstep(1.15, 0.85, steepness)
    )
    normals += 0.2 * crags * smoothstep(0.3, 1.1, steepness)[:, None]
    direct = np.maximum(normals @ view.sun_direction, 0) * sun_visibility
    light = direct[:, None] * view.lighting.sunlight + (0.65 + 0.45 * normals[:, 2:]) * view.lighting.skylight

    haze_path_km = distance_km[is_hit] * (0.5 + np.exp(-np.maximum(points[:, 2], 0)))
    radiance = np.zeros_like(image)
    radiance[is_hit] = blend_layer(
        1.15 * view.lighting.skylight, albedo * light, np.exp(-haze_path_km / visibility_km)
    )
    coverage = blur_image(is_hit.astype(np.float32), 0.6)[..., None]
    return image * (1 - coverage) + blur_image(radiance, 0.6), distance_km


def _compute_sun_visibility(view: View, heights_km: FloatArray, texel_km: float) -> FloatArray:
    clearance = np.ones_like(heights_km)
    for offset_texels in np.geomspace(3, MAP_EDGE_TEXELS / 2, 28):
        x_offset, y_offset, z_offset = view.sun_direction * offset_texels
        occluder_km = ndimage.shift(heights_km, (-x_offset, -y_offset), order=0, cval=-MISS_DISTANCE_KM)
        clearance = np.minimum(clearance, ((heights_km - occluder_km) / texel_km + z_offset) / offset_texels)
    return smoothstep(-0.06, 0.04, clearance)


@njit(cache=True, fastmath=True)
def _cast_rays(heights_km: FloatArray, directions: FloatArray, near_km: float, texel_km: float) -> FloatArray:
    """Step each ray in proportion to its clearance above `heights_km`."""
    distances_km = np.full(directions.shape[:2], MISS_DISTANCE_KM, np.float32)
    last_texel = MAP_EDGE_TEXELS - 1
    for row, column in np.ndindex(distances_km.shape):
        ray_x, ray_y, ray_z = directions[row, column]
        distance_km = near_km / ray_y + texel_km
        while True:
            u, v = ray_x * distance_km / texel_km + last_texel / 2, (ray_y * distance_km - near_km) / texel_km
            if not (0 <= u < last_texel and v < last_texel):
                break
            i, j = int(u), int(v)
            front_km = heights_km[i, j] + (u - i) * (heights_km[i + 1, j] - heights_km[i, j])
            back_km = heights_km[i, j + 1] + (u - i) * (heights_km[i + 1, j + 1] - heights_km[i, j + 1])
            clearance_km = ray_z * distance_km - front_km - (v - j) * (back_km - front_km)
            if clearance_km < 0:
                distances_km[row, column] = distance_km
                break
            distance_km += max(0.3 * clearance_km, 0.4 * texel_km)
    return distances_km
