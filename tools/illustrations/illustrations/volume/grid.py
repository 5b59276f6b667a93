"""A voxel grid that widens with distance, so that every voxel covers a similar number of pixels."""

import math
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numba import njit

from illustrations.arrays import FloatArray
from illustrations.view import View

Vector = tuple[float, float, float]

# Lighting and occupancy are stored once per cube of this many voxels a side.
CELL_EDGE_VOXELS = 3


class GridMapping(NamedTuple):
    """The linear maps from x / y, log(y) and z to voxel indices."""

    min_slope: float
    voxels_per_slope: float
    min_log_distance: float
    voxels_per_log_distance: float
    min_height_km: float
    voxels_per_height_km: float


@dataclass(frozen=True)
class Grid:
    """Voxel centres as arrays that broadcast to `shape`, indexed by (slope, distance, height)."""

    mapping: GridMapping
    shape: tuple[int, int, int]
    x_km: FloatArray
    y_km: FloatArray
    z_km: FloatArray


def create_grid(
    view: View,
    *,
    slope: tuple[float, float],
    y_km: tuple[float, float],
    z_km: tuple[float, float],
    voxel_counts: tuple[int, int, int],
) -> Grid:
    """Cover the given ranges of x / y, y and z with `voxel_counts` at full image size."""
    slope_count, distance_count, height_count = (
        CELL_EDGE_VOXELS * math.ceil(count * view.pixel_scale / CELL_EDGE_VOXELS) for count in voxel_counts
    )
    slopes = np.linspace(*slope, slope_count, dtype=np.float32)[:, None, None]
    distances = np.geomspace(*y_km, distance_count).astype(np.float32)[None, :, None]
    heights = np.linspace(*z_km, height_count, dtype=np.float32)[None, None, :]
    mapping = GridMapping(
        min_slope=float(slope[0]),
        voxels_per_slope=(slope_count - 1) / (slope[1] - slope[0]),
        min_log_distance=math.log(y_km[0]),
        voxels_per_log_distance=(distance_count - 1) / math.log(y_km[1] / y_km[0]),
        min_height_km=float(z_km[0]),
        voxels_per_height_km=(height_count - 1) / (z_km[1] - z_km[0]),
    )
    shape = (slope_count, distance_count, height_count)
    return Grid(mapping, shape, slopes * distances, distances, heights)


@njit(cache=True, fastmath=True, inline="always")
def to_voxel(mapping: GridMapping, x: float, y: float, z: float) -> Vector:
    """Convert a position in km to fractional voxel indices."""
    distance = max(y, 1e-3)
    return (
        (x / distance - mapping.min_slope) * mapping.voxels_per_slope,
        (math.log(distance) - mapping.min_log_distance) * mapping.voxels_per_log_distance,
        (z - mapping.min_height_km) * mapping.voxels_per_height_km,
    )


@njit(cache=True, fastmath=True, inline="always")
def to_position(mapping: GridMapping, i: float, j: float, k: float) -> Vector:
    """Convert fractional voxel indices to a position in km."""
    y = math.exp(mapping.min_log_distance + j / mapping.voxels_per_log_distance)
    x = (mapping.min_slope + i / mapping.voxels_per_slope) * y
    return x, y, mapping.min_height_km + k / mapping.voxels_per_height_km


@njit(cache=True, fastmath=True, inline="always")
def to_cell(i: float, j: float, k: float) -> Vector:
    """Convert fractional voxel indices to fractional cell indices."""
    offset = (CELL_EDGE_VOXELS - 1) / 2
    scale = 1 / CELL_EDGE_VOXELS
    return (i - offset) * scale, (j - offset) * scale, (k - offset) * scale


@njit(cache=True, fastmath=True, inline="always")
def contains_index(values: FloatArray, i: float, j: float, k: float) -> bool:
    """Return whether the fractional indices are inside the first three axes of `values`."""
    shape = values.shape
    return bool(
        (i >= 0) & (j >= 0) & (k >= 0)
        & (i <= shape[0] - 1) & (j <= shape[1] - 1) & (k <= shape[2] - 1)
    )  # fmt: skip


@njit(cache=True, fastmath=True)
def interpolate_field(values: FloatArray, i: float, j: float, k: float) -> float:
    """Interpolate `values` trilinearly, clamping the indices to its bounds."""
    i = min(max(i, 0.0), values.shape[0] - 1.001)
    j = min(max(j, 0.0), values.shape[1] - 1.001)
    k = min(max(k, 0.0), values.shape[2] - 1.001)
    i0, j0, k0 = np.uint32(i), np.uint32(j), np.uint32(k)
    i1, j1, k1 = np.uint32(i + 1), np.uint32(j + 1), np.uint32(k + 1)
    i_weight, j_weight, k_weight = i - int(i), j - int(j), k - int(k)
    edge_00 = values[i0, j0, k0] + k_weight * (values[i0, j0, k1] - values[i0, j0, k0])
    edge_01 = values[i0, j1, k0] + k_weight * (values[i0, j1, k1] - values[i0, j1, k0])
    edge_10 = values[i1, j0, k0] + k_weight * (values[i1, j0, k1] - values[i1, j0, k0])
    edge_11 = values[i1, j1, k0] + k_weight * (values[i1, j1, k1] - values[i1, j1, k0])
    face_0 = edge_00 + j_weight * (edge_01 - edge_00)
    face_1 = edge_10 + j_weight * (edge_11 - edge_10)
    value: float = face_0 + i_weight * (face_1 - face_0)
    return value
