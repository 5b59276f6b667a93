"""The compiled ray march through a cloud slab."""

import math
from typing import NamedTuple

import numpy as np
from numba import njit, prange

from illustrations.arrays import FloatArray

SHADOW_STEP_COUNT = 4


class Medium(NamedTuple):
    depth_km: float
    tile_km: float
    detail_tile_km: float
    detail_amplitude: float
    edge_softness: float
    extinction_per_km: float


@njit(cache=True, fastmath=True, inline="always")
def _interpolate_bilinear(texture: FloatArray, u: float, v: float) -> float:
    """`texture` is square and its size is a power of two."""
    mask = texture.shape[0] - 1
    x, y = u * texture.shape[0], v * texture.shape[0]
    column, row = math.floor(x), math.floor(y)
    x, y = x - column, y - row
    near = texture[row & mask, column & mask] * (1 - x) + texture[row & mask, (column + 1) & mask] * x
    far = (
        texture[(row + 1) & mask, column & mask] * (1 - x)
        + texture[(row + 1) & mask, (column + 1) & mask] * x
    )
    return float(near * (1 - y) + far * y)


@njit(cache=True, fastmath=True)
def _get_extinction(
    thickness: FloatArray, detail: FloatArray, medium: Medium, bias: float, x: float, y: float, z: float
) -> float:
    """`z` is the height above the middle of the slab, in km."""
    height = 2.0 * z / medium.depth_km
    field = _interpolate_bilinear(thickness, x / medium.tile_km, y / medium.tile_km) + bias - height * height
    if field < -2.5 * medium.detail_amplitude or abs(height) > 1.3:
        return 0.0
    # Two lookups sheared in opposite directions approximate 3-D noise.
    size_km = medium.detail_tile_km
    noise = _interpolate_bilinear(detail, (x + z) / size_km, (y + 0.6 * z) / size_km)
    noise += _interpolate_bilinear(detail, (y - z) / size_km * 0.83, (x - 0.8 * z) / size_km * 0.83)
    fraction = min(max((field + 0.7 * medium.detail_amplitude * noise) / medium.edge_softness, 0.0), 1.0)
    return medium.extinction_per_km * fraction * fraction * (3.0 - 2.0 * fraction)


@njit(cache=True, fastmath=True, parallel=True)
def march_slab(
    directions: FloatArray,
    distance_km: FloatArray,
    bias: FloatArray,
    jitter: FloatArray,
    thickness: FloatArray,
    detail: FloatArray,
    medium: Medium,
    sun_direction: FloatArray,
) -> FloatArray:
    """Return per pixel the weights of direct sunlight, diffused sunlight and skylight, and the opacity."""
    result = np.zeros((directions.shape[0], directions.shape[1], 4), dtype=np.float32)
    shadow_length_km = medium.depth_km / max(abs(sun_direction[2]), 0.3)
    for column in prange(directions.shape[1]):
        for row in range(directions.shape[0]):
            ray, offset = directions[row, column], bias[row, column]
            slope = math.copysign(max(abs(ray[2]), 0.03), ray[2])
            step_count = int(min(22.0 / abs(slope), 110.0))
            step_km = 1.3 * medium.depth_km / abs(slope) / step_count
            transmittance = 1.0
            for step in range(step_count):
                travel_km = (step + jitter[row, column] - step_count / 2.0) * step_km
                range_km = distance_km[row, column] + travel_km
                x, y, z = ray[0] * range_km, ray[1] * range_km, slope * travel_km
                extinction = _get_extinction(thickness, detail, medium, offset, x, y, z)
                if extinction == 0.0:
                    continue
                sun_depth = 0.0
                for index in range(SHADOW_STEP_COUNT):
                    fraction = (index + 0.5) / SHADOW_STEP_COUNT
                    reach_km = shadow_length_km * fraction**2
                    sun_x, sun_y = x + sun_direction[0] * reach_km, y + sun_direction[1] * reach_km
                    sun_z = z + sun_direction[2] * reach_km
                    shadow = _get_extinction(thickness, detail, medium, offset, sun_x, sun_y, sun_z)
                    sun_depth += shadow * shadow_length_km * 2.0 * fraction / SHADOW_STEP_COUNT
                local_thickness = (
                    _interpolate_bilinear(thickness, x / medium.tile_km, y / medium.tile_km) + offset
                )
                overhead_km = max(0.5 * medium.depth_km * max(local_thickness, 0.0) - z, 0.0)
                overhead_depth = overhead_km * medium.extinction_per_km
                weight = transmittance * (1.0 - math.exp(-extinction * step_km))
                result[row, column, 0] += weight * math.exp(-sun_depth)
                result[row, column, 1] += weight / (1.0 + 0.3 * sun_depth + 0.1 * overhead_depth) ** 1.5
                result[row, column, 2] += weight * (0.4 + 0.6 / (1.0 + 0.25 * overhead_depth))
                transmittance -= weight
                if transmittance < 0.004:
                    transmittance = 0.0
                    break
            result[row, column, 3] = 1.0 - transmittance
    return result
