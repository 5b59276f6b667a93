"""Cloud density: a signed field eroded by noise, blended between a crisp and a wispy surface."""

from typing import NamedTuple

from numba import njit

from illustrations.arrays import FloatArray
from illustrations.volume.grid import GridMapping, Vector, contains_index, interpolate_field
from illustrations.volume.textures import sample_texture

# Noise beyond this many standard deviations is ignored, which bounds the cloud's extent.
MAX_NOISE_DEVIATIONS = 2.5


class Surface(NamedTuple):
    """How density rises from zero across a cloud's boundary."""

    extinction_per_km: float
    edge_width_km: float
    noise_amplitude_km: float
    noise_tile_km: Vector


class Medium(NamedTuple):
    """`depth_km` is positive inside the cloud; `wispiness` runs from 0 (crisp) to 1 (wispy)."""

    mapping: GridMapping
    depth_km: FloatArray
    wispiness: FloatArray
    crisp: Surface
    wispy: Surface
    billow_texture: FloatArray
    fractal_texture: FloatArray


@njit(cache=True, fastmath=True, inline="always")
def sample_extinction(medium: Medium, position_km: Vector, voxel: Vector) -> float:
    """Return the extinction per km at `position_km`, whose fractional indices are `voxel`."""
    x, y, z = position_km
    i, j, k = voxel
    if not contains_index(medium.depth_km, i, j, k):
        return 0.0
    crisp, wispy = medium.crisp, medium.wispy
    depth = interpolate_field(medium.depth_km, i, j, k)
    if depth < -MAX_NOISE_DEVIATIONS * max(crisp.noise_amplitude_km, wispy.noise_amplitude_km):
        return 0.0
    wispiness = interpolate_field(medium.wispiness, i, j, k)
    if wispiness < 0.99:
        tile = crisp.noise_tile_km
        noise = sample_texture(medium.billow_texture, x / tile[0], y / tile[1], z / tile[2])
        depth += (1 - wispiness) * crisp.noise_amplitude_km * min(noise, MAX_NOISE_DEVIATIONS)
    if wispiness > 0.01:
        tile = wispy.noise_tile_km
        noise = sample_texture(medium.fractal_texture, x / tile[0], y / tile[1], z / tile[2])
        depth += wispiness * wispy.noise_amplitude_km * min(noise, MAX_NOISE_DEVIATIONS)
    if depth <= 0:
        return 0.0
    edge_width = crisp.edge_width_km + wispiness * (wispy.edge_width_km - crisp.edge_width_km)
    coverage = min(depth / edge_width, 1.0)
    extinction = wispy.extinction_per_km + (1 - wispiness) ** 2 * (
        crisp.extinction_per_km - wispy.extinction_per_km
    )
    return extinction * coverage * coverage * (3 - 2 * coverage)
