"""Tiling 3-D noise with zero mean and unit variance."""

import math
from functools import cache

import numpy as np
from numba import njit

from illustrations.arrays import FloatArray
from illustrations.volume.grid import interpolate_field

TEXTURE_EDGE_TEXELS = 128
TEXTURE_SHAPE = (TEXTURE_EDGE_TEXELS,) * 3
TEXTURE_SEED = 1803
# Worley cells along one edge of the tile, and the weight of that octave.
BILLOW_OCTAVES = ((6, 1.0), (13, 0.55), (28, 0.28))
SMOOTH_CYCLES_PER_TILE = 8


@cache
def get_billow_texture() -> FloatArray:
    """Inverted squared Worley noise: rounded bulges between sharp creases."""
    generator = np.random.default_rng(TEXTURE_SEED)
    octaves = [
        -weight * _compute_squared_distances(generator.random((count,) * 3 + (3,), np.float32))
        for count, weight in BILLOW_OCTAVES
    ]
    return _create_tile(np.sum(octaves, axis=0))


@cache
def get_fractal_texture() -> FloatArray:
    """Noise with detail at every scale below a quarter of the tile."""
    frequency = _get_frequencies()
    return _filter_white_noise(np.where(frequency < 3, 0, np.maximum(frequency, 4) ** -2.1))


@cache
def get_smooth_texture() -> FloatArray:
    """Noise of one scale, with SMOOTH_CYCLES_PER_TILE waves across the tile."""
    relative_frequency = _get_frequencies() / SMOOTH_CYCLES_PER_TILE
    return _filter_white_noise(np.exp(-(((relative_frequency - 0.85) / 0.4) ** 2)))


@njit(cache=True, fastmath=True, inline="always")
def sample_texture(texture: FloatArray, x_tiles: float, y_tiles: float, z_tiles: float) -> float:
    """Interpolate `texture` at coordinates in tiles."""
    return interpolate_field(
        texture,
        (x_tiles - np.floor(x_tiles)) * TEXTURE_EDGE_TEXELS,
        (y_tiles - np.floor(y_tiles)) * TEXTURE_EDGE_TEXELS,
        (z_tiles - np.floor(z_tiles)) * TEXTURE_EDGE_TEXELS,
    )


def _get_frequencies() -> FloatArray:
    cycles = np.fft.fftfreq(TEXTURE_EDGE_TEXELS, 1 / TEXTURE_EDGE_TEXELS).astype(np.float32)
    half_cycles = cycles[: TEXTURE_EDGE_TEXELS // 2 + 1]
    frequency: FloatArray = np.sqrt(cycles[:, None, None] ** 2 + cycles[:, None] ** 2 + half_cycles**2)
    return frequency


def _filter_white_noise(amplitude: FloatArray) -> FloatArray:
    generator = np.random.default_rng(TEXTURE_SEED)
    white_noise = generator.standard_normal(TEXTURE_SHAPE, np.float32)
    return _create_tile(np.fft.irfftn(np.fft.rfftn(white_noise) * amplitude).astype(np.float32))


def _create_tile(values: FloatArray) -> FloatArray:
    """Normalise `values` and repeat the first texel of each axis for interpolation."""
    normalised = (values - values.mean()) / values.std()
    return np.pad(normalised, (0, 1), mode="wrap").astype(np.float32)


@njit(cache=True, fastmath=True)
def _compute_squared_distances(points: FloatArray) -> FloatArray:
    """Return each texel's squared distance in cells to the nearest of one point per cell."""
    cell_count = points.shape[0]
    scale = cell_count / TEXTURE_EDGE_TEXELS
    distances = np.full(TEXTURE_SHAPE, np.float32(1.2))
    for i in range(TEXTURE_EDGE_TEXELS):
        for cell_x in range(int(i * scale) - 1, int(i * scale) + 2):
            for cell_y, cell_z in np.ndindex(cell_count, cell_count):
                point = points[cell_x % cell_count, cell_y, cell_z]
                x, y, z = cell_x + point[0], cell_y + point[1], cell_z + point[2]
                for j in range(math.floor((y - 1.1) / scale), math.ceil((y + 1.1) / scale)):
                    squared_offset = (i * scale - x) ** 2 + (j * scale - y) ** 2
                    row = distances[i, j % TEXTURE_EDGE_TEXELS]
                    for k in range(math.floor((z - 1.1) / scale), math.ceil((z + 1.1) / scale)):
                        index = k % TEXTURE_EDGE_TEXELS
                        row[index] = min(row[index], squared_offset + (k * scale - z) ** 2)
    return distances
