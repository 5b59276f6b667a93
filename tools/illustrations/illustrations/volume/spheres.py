"""Convective shapes built from spheres. An array of spheres has rows (x, y, z, radius) in km."""

import math
from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np
from numba import njit

from illustrations.arrays import FloatArray
from illustrations.volume.grid import Grid, GridMapping, to_position, to_voxel

# Children per parent and their relative radius, for each generation.
GENERATIONS = ((13, 0.46), (9, 0.42))


@dataclass(frozen=True)
class Tower:
    """A column of rising air. Its top is `lean_km` to the right and `taper` times as wide."""

    x_km: float
    y_km: float
    top_km: float
    radius_km: float
    lean_km: float = 0.0
    taper: float = 0.7


def stack_spheres(rng: np.random.Generator, towers: Iterable[Tower], base_km: float) -> FloatArray:
    """Fill each of `towers` from `base_km` to its top with overlapping spheres."""
    spheres = []
    for tower in towers:
        bottom_km = base_km + 0.15 * tower.radius_km
        summit_km = max(tower.top_km - 1.25 * tower.radius_km * tower.taper, bottom_km)
        count = 1 + math.ceil((summit_km - bottom_km) / (0.75 * tower.radius_km))
        for fraction in np.linspace(0, 1, count):
            radius_km = tower.radius_km * (1 + (tower.taper - 1) * fraction) * rng.uniform(0.88, 1.1)
            x_offset_km, y_offset_km = rng.uniform(-0.25, 0.25, 2) * radius_km
            x_km = tower.x_km + tower.lean_km * fraction + x_offset_km
            z_km = bottom_km + fraction * (summit_km - bottom_km)
            spheres.append((x_km, tower.y_km + y_offset_km, z_km, radius_km))
    return np.array(spheres)


def add_billows(rng: np.random.Generator, spheres: FloatArray, generation_count: int = 2) -> FloatArray:
    """Cover `spheres` with smaller ones, sunk into their parents and biased upward."""
    generations = [spheres]
    for child_count, relative_radius in GENERATIONS[:generation_count]:
        parents = np.repeat(generations[-1], child_count, axis=0)
        directions = rng.standard_normal((len(parents), 3)) + np.array([0, 0, 0.35])
        directions /= np.linalg.norm(directions, axis=1, keepdims=True)
        radii = parents[:, 3:] * relative_radius * rng.uniform(0.55, 1.25, (len(parents), 1))
        generations.append(np.hstack([parents[:, :3] + directions * (parents[:, 3:] - 0.42 * radii), radii]))
    return np.concatenate(generations)


def rasterize_spheres(grid: Grid, spheres: FloatArray, margin_km: float, blend_km: float) -> FloatArray:
    """Return the smooth union of `spheres` as a signed field that is clamped at -`margin_km`."""
    field = np.full(grid.shape, -margin_km, np.float32)
    _rasterize_spheres(grid.mapping, field, np.asarray(spheres, np.float64), margin_km, blend_km)
    return field


@njit(cache=True, fastmath=True)
def _rasterize_spheres(
    mapping: GridMapping, field: FloatArray, spheres: FloatArray, margin_km: float, blend_km: float
) -> None:
    for x, y, z, radius_km in spheres:
        extent_km = radius_km + margin_km
        _, first_j, first_k = to_voxel(mapping, x, y - extent_km, z - extent_km)
        _, last_j, last_k = to_voxel(mapping, x, y + extent_km, z + extent_km)
        for j in range(max(math.ceil(first_j), 0), min(math.ceil(last_j), field.shape[1])):
            row_y = to_position(mapping, 0, j, 0)[1]
            first_i = to_voxel(mapping, x - extent_km, row_y, z)[0]
            last_i = to_voxel(mapping, x + extent_km, row_y, z)[0]
            for i in range(max(math.ceil(first_i), 0), min(math.ceil(last_i), field.shape[0])):
                column_x = (mapping.min_slope + i / mapping.voxels_per_slope) * row_y
                squared_offset = (column_x - x) ** 2 + (row_y - y) ** 2
                if squared_offset > extent_km**2:
                    continue
                for k in range(max(math.ceil(first_k), 0), min(math.ceil(last_k), field.shape[2])):
                    height_km = mapping.min_height_km + k / mapping.voxels_per_height_km
                    depth_km = radius_km - math.sqrt(squared_offset + (height_km - z) ** 2)
                    if depth_km > -margin_km:
                        overlap = max(blend_km - abs(depth_km - field[i, j, k]), 0.0)
                        field[i, j, k] = max(field[i, j, k], depth_km) + overlap * overlap / (4 * blend_km)
