"""Operations on signed fields, which give the depth in km inside a shape (negative outside)."""

import numpy as np
from numba import njit
from numpy.typing import ArrayLike

from illustrations.arrays import FloatArray
from illustrations.volume.grid import Grid, GridMapping, interpolate_field, to_position, to_voxel
from illustrations.volume.textures import (
    SMOOTH_CYCLES_PER_TILE,
    get_billow_texture,
    get_fractal_texture,
    get_smooth_texture,
    sample_texture,
)


def sample_smooth_noise(rng: np.random.Generator, *coordinates: ArrayLike) -> FloatArray:
    """Unit-variance noise with a wavelength of about 1 in each of one to three `coordinates`."""
    return _sample_noise(get_smooth_texture(), SMOOTH_CYCLES_PER_TILE, rng, coordinates)


def sample_fractal_noise(rng: np.random.Generator, *coordinates: ArrayLike) -> FloatArray:
    """Like `sample_smooth_noise`, with finer detail added."""
    return _sample_noise(get_fractal_texture(), 4, rng, coordinates)


def sample_billow_noise(rng: np.random.Generator, *coordinates: ArrayLike) -> FloatArray:
    """Like `sample_smooth_noise`, with rounded bulges about 1 wide."""
    return _sample_noise(get_billow_texture(), 6, rng, coordinates)


def unite_fields(first: FloatArray, second: FloatArray, blend_km: float) -> FloatArray:
    """Smooth maximum, which fills creases up to `blend_km` deep."""
    overlap = np.maximum(blend_km - np.abs(first - second), 0)
    return np.asarray(np.maximum(first, second) + overlap * overlap / (4 * blend_km))


def intersect_fields(first: FloatArray, second: FloatArray, blend_km: float) -> FloatArray:
    """Smooth minimum, which rounds edges over `blend_km`."""
    return -unite_fields(-first, -second, blend_km)


def warp_field(
    rng: np.random.Generator, grid: Grid, field: FloatArray, amplitude_km: float, wavelength_km: float
) -> FloatArray:
    """Displace `field` by smooth noise with a standard deviation of `amplitude_km`."""
    tile_km = wavelength_km * SMOOTH_CYCLES_PER_TILE
    return _warp_field(grid.mapping, field, get_smooth_texture(), amplitude_km, tile_km, rng.random())


def _sample_noise(
    texture: FloatArray, cycles_per_tile: float, rng: np.random.Generator, coordinates: tuple[ArrayLike, ...]
) -> FloatArray:
    tiles = [
        np.asarray(coordinate, np.float32) / cycles_per_tile + rng.random()
        for coordinate in (*coordinates, 0.0, 0.0)[:3]
    ]
    shape = np.broadcast_shapes(*(tile.shape for tile in tiles))
    x, y, z = (np.broadcast_to(tile, shape).ravel().copy() for tile in tiles)
    return _sample_points(texture, x, y, z).reshape(shape)


@njit(cache=True, fastmath=True)
def _sample_points(texture: FloatArray, x: FloatArray, y: FloatArray, z: FloatArray) -> FloatArray:
    values = np.empty_like(x)
    for index in range(x.size):
        values[index] = sample_texture(texture, x[index], y[index], z[index])
    return values


@njit(cache=True, fastmath=True)
def _warp_field(
    mapping: GridMapping,
    field: FloatArray,
    texture: FloatArray,
    amplitude_km: float,
    tile_km: float,
    phase: float,
) -> FloatArray:
    warped = field.copy()
    empty_depth_km = field.min()
    for i, j, k in np.ndindex(field.shape):
        if field[i, j, k] == empty_depth_km:
            continue
        x, y, z = to_position(mapping, i, j, k)
        u, v, w = x / tile_km + phase, y / tile_km, z / tile_km
        u, v, w = to_voxel(
            mapping,
            x + amplitude_km * sample_texture(texture, u, v, w),
            y + amplitude_km * sample_texture(texture, u + 0.31, v + 0.57, w),
            z + amplitude_km * sample_texture(texture, u, v + 0.23, w + 0.71),
        )
        warped[i, j, k] = interpolate_field(field, u, v, w)
    return warped
