"""Tiling patterns, each of zero mean and unit variance, that add up to a slab's thickness map."""

import numpy as np
from scipy.spatial import KDTree

from illustrations.arrays import FloatArray, blur_image
from illustrations.noise import create_fractal_noise, create_worley_distance, sample_texture

MAP_SHAPE = (1024, 1024)


def _normalize_pattern(pattern: FloatArray) -> FloatArray:
    return np.asarray((pattern - pattern.mean()) / pattern.std(), dtype=np.float32)


def _create_warped_grid(rng: np.random.Generator, frequency: float, amplitude: float) -> FloatArray:
    """Tile coordinates (v, u), displaced by `amplitude` periods of `frequency`."""
    warp = [create_fractal_noise(rng, MAP_SHAPE, 2.3, frequency / 3.0, frequency * 3.0) for _ in range(2)]
    return np.asarray(np.indices(MAP_SHAPE) / MAP_SHAPE[0] + np.array(warp) * amplitude / frequency)


def create_patches(rng: np.random.Generator, frequency: float, exponent: float = 2.0) -> FloatArray:
    return create_fractal_noise(rng, MAP_SHAPE, exponent, frequency, 220.0)


def create_cells(rng: np.random.Generator, cell_count: int, warp: float = 0.22) -> FloatArray:
    """Rounded cloudlets separated by narrow gaps."""
    v, u = _create_warped_grid(rng, cell_count, warp) % 1.0
    centres = (
        np.indices((cell_count, cell_count)).reshape(2, -1).T + rng.random((cell_count**2, 2))
    ) / cell_count
    distances, _ = KDTree(centres, boxsize=np.ones(2)).query(np.dstack([u, v]), k=2)
    nearest, second = np.moveaxis(np.asarray(distances) * cell_count, -1, 0)
    return _normalize_pattern(blur_image(0.6 * np.tanh(3.0 * (second - nearest)) - nearest, 0.8))


def create_holes(rng: np.random.Generator, cell_count: int) -> FloatArray:
    """A net of cloud around round holes."""
    v, u = _create_warped_grid(rng, cell_count, 0.07)
    distance = create_worley_distance(rng, MAP_SHAPE, cell_count, jitter=0.75)
    return _normalize_pattern(sample_texture(np.minimum(distance, 0.62) ** 1.5, u, v))


def create_rolls(rng: np.random.Generator, cycles_x: int, cycles_y: int, warp: float = 0.15) -> FloatArray:
    """Parallel waves with the given whole numbers of cycles per tile; `warp` is in wavelengths."""
    v, u = np.indices(MAP_SHAPE) / MAP_SHAPE[0]
    phase = warp * create_fractal_noise(rng, MAP_SHAPE, 3.0, float(np.hypot(cycles_x, cycles_y)) / 6.0)
    return _normalize_pattern(np.cos(2.0 * np.pi * (cycles_x * u + cycles_y * v + phase)))
