"""Seeded, tiling noise in any number of dimensions."""

import numpy as np
from numpy.typing import ArrayLike
from scipy import fft, ndimage
from scipy.spatial import KDTree

from illustrations.arrays import FloatArray


def create_fractal_noise(
    rng: np.random.Generator,
    shape: tuple[int, ...],
    exponent: float,
    min_frequency: float = 1.0,
    max_frequency: float = np.inf,
) -> FloatArray:
    """Unit-variance noise with amplitude frequency^-`exponent`; frequencies are in cycles per tile."""
    axes = [fft.fftfreq(size, 1.0 / size) for size in shape[:-1]] + [fft.rfftfreq(shape[-1], 1.0 / shape[-1])]
    grids = np.meshgrid(*axes, indexing="ij", sparse=True)
    frequency = np.maximum(np.sqrt(sum(grid.astype(np.float32) ** 2 for grid in grids)), 1e-3)
    band = np.minimum(frequency / min_frequency, 1.0) ** 6 * np.exp(-np.square(frequency / max_frequency))
    spectrum = fft.rfftn(rng.standard_normal(shape, dtype=np.float32))
    noise = fft.irfftn(spectrum * (band * frequency**-exponent), shape)
    return np.asarray((noise - noise.mean()) / noise.std(), dtype=np.float32)


def create_worley_distance(
    rng: np.random.Generator, shape: tuple[int, ...], cell_count: int, jitter: float = 1.0
) -> FloatArray:
    """Distance to the nearest feature point, in cell widths, with `cell_count` cells along each axis."""
    cells = np.indices((cell_count,) * len(shape)).reshape(len(shape), -1).T
    points = (cells + 0.5 + jitter * rng.uniform(-0.5, 0.5, cells.shape)) % cell_count
    texels = np.indices(shape).reshape(len(shape), -1).T * (cell_count / np.array(shape))
    distance, _ = KDTree(points, boxsize=np.full(len(shape), float(cell_count))).query(texels)
    return np.asarray(distance, dtype=np.float32).reshape(shape)


def sample_texture(texture: FloatArray, u: ArrayLike, v: ArrayLike) -> FloatArray:
    """Bilinear lookup in a tiling 2-D `texture`; `u` (columns) and `v` (rows) are in tiles."""
    rows, columns = np.broadcast_arrays(np.multiply(v, texture.shape[0]), np.multiply(u, texture.shape[1]))
    coordinates = np.array([rows % texture.shape[0], columns % texture.shape[1]])
    return np.asarray(ndimage.map_coordinates(texture, coordinates, order=1, mode="grid-wrap"), np.float32)


def sample_noise(
    rng: np.random.Generator, u: ArrayLike, v: ArrayLike, exponent: float = 1.9, max_frequency: float = 200.0
) -> FloatArray:
    """Sample new unit-variance fractal noise whose largest features span about 1 in `u` and `v`."""
    texture = create_fractal_noise(rng, (768, 768), exponent, 4.0, max_frequency)
    return sample_texture(texture, np.divide(u, 8.0), np.divide(v, 8.0))
