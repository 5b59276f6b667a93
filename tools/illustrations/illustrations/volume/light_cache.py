"""Lighting baked per cell: optical depth to the sun, and multiply scattered light."""

import math
from typing import NamedTuple

import numpy as np
from numba import njit
from numpy.typing import NDArray

from illustrations.arrays import FloatArray
from illustrations.volume.grid import (
    CELL_EDGE_VOXELS,
    GridMapping,
    Vector,
    contains_index,
    interpolate_field,
    to_cell,
    to_position,
    to_voxel,
)
from illustrations.volume.medium import MAX_NOISE_DEVIATIONS, Medium, sample_extinction

Mask = NDArray[np.bool_]

BOUNCE_COUNT = 5
GATHER_RAY_COUNT = 14
GATHER_STEP_GROWTH = 1.45
GOLDEN_ANGLE_RAD = math.pi * (3 - math.sqrt(5))


class LightCache(NamedTuple):
    """`sun`, `sky` and `ground` are the shares of each source that arrive as diffuse light."""

    is_occupied: Mask
    sun_optical_depth: FloatArray
    sun: FloatArray
    sky: FloatArray
    ground: FloatArray


def bake_light_cache(medium: Medium, sun_direction: Vector, diffusion_ratio: float) -> LightCache:
    """Scatter light BOUNCE_COUNT times through the extinction times `diffusion_ratio`."""
    is_occupied = _find_occupied_cells(medium)
    extinction = _average_extinction(medium, is_occupied)
    optical_depth = _integrate_to_sun(medium.mapping, extinction, sun_direction)
    direct_light = np.exp(-diffusion_ratio * optical_depth)
    generator = np.random.default_rng(0)
    diffuse: FloatArray = np.zeros((*extinction.shape, 3), np.float32)
    coverage = np.maximum(_blur_cells(is_occupied.astype(np.float32)), 1e-6)[..., None]
    for _ in range(BOUNCE_COUNT):
        diffuse[..., 0] += direct_light
        jitter = generator.random(extinction.shape, np.float32)
        gathered = _gather_light(
            medium.mapping, extinction * np.float32(diffusion_ratio), is_occupied, diffuse, jitter
        )
        diffuse = _blur_cells(gathered) / coverage
    sun, sky, ground = np.ascontiguousarray(np.moveaxis(diffuse, -1, 0))
    return LightCache(is_occupied, optical_depth, sun, sky, ground)


def _blur_cells(values: FloatArray) -> FloatArray:
    for axis in range(3):
        source = np.moveaxis(values, axis, 0)
        blurred = source.copy(order="K")
        blurred[1:] += source[:-1]
        blurred[:-1] += source[1:]
        values = np.moveaxis(blurred, 0, axis) / np.float32(3)
    return values


def _find_occupied_cells(medium: Medium) -> Mask:
    """Mark the cells that noise can fill with cloud, and their neighbours."""
    amplitude_km = max(medium.crisp.noise_amplitude_km, medium.wispy.noise_amplitude_km)
    is_cloud = medium.depth_km > -MAX_NOISE_DEVIATIONS * amplitude_km
    for axis in range(3):
        source = np.moveaxis(is_cloud, axis, 0)
        parts = [source[offset::CELL_EDGE_VOXELS] for offset in range(CELL_EDGE_VOXELS)]
        is_cloud = np.moveaxis(np.logical_or.reduce(parts), 0, axis)
    return np.ascontiguousarray(_blur_cells(is_cloud.astype(np.float32)) > 0)


@njit(cache=True, fastmath=True, inline="always")
def _get_cell_centre(mapping: GridMapping, i: int, j: int, k: int) -> Vector:
    edge, offset = CELL_EDGE_VOXELS, (CELL_EDGE_VOXELS - 1) / 2
    return to_position(mapping, i * edge + offset, j * edge + offset, k * edge + offset)


@njit(cache=True, fastmath=True)
def _average_extinction(medium: Medium, is_occupied: Mask) -> FloatArray:
    extinction = np.zeros(is_occupied.shape, np.float32)
    for i, j, k in np.argwhere(is_occupied):
        for corner in np.ndindex(2, 2, 2):
            voxel = (
                i * CELL_EDGE_VOXELS + 0.25 + 1.5 * corner[0],
                j * CELL_EDGE_VOXELS + 0.25 + 1.5 * corner[1],
                k * CELL_EDGE_VOXELS + 0.25 + 1.5 * corner[2],
            )
            position = to_position(medium.mapping, voxel[0], voxel[1], voxel[2])
            extinction[i, j, k] += sample_extinction(medium, position, voxel) / 8
    return extinction


@njit(cache=True, fastmath=True)
def _integrate_to_sun(mapping: GridMapping, extinction: FloatArray, sun_direction: Vector) -> FloatArray:
    optical_depth = np.zeros_like(extinction)
    for i, j, k in np.ndindex(extinction.shape):
        x, y, z = _get_cell_centre(mapping, i, j, k)
        step_km = CELL_EDGE_VOXELS * y / mapping.voxels_per_slope
        distance_km = total = 0.0
        while True:
            midpoint_km = distance_km + step_km / 2
            u, v, w = to_voxel(
                mapping,
                x + sun_direction[0] * midpoint_km,
                y + sun_direction[1] * midpoint_km,
                z + sun_direction[2] * midpoint_km,
            )
            u, v, w = to_cell(u, v, w)
            if not contains_index(extinction, u, v, w):
                break
            total += step_km * interpolate_field(extinction, u, v, w)
            distance_km += step_km
            step_km *= 1.08
        optical_depth[i, j, k] = total
    return optical_depth


@njit(cache=True, fastmath=True)
def _gather_light(
    mapping: GridMapping, extinction: FloatArray, is_occupied: Mask, radiance: FloatArray, jitter: FloatArray
) -> FloatArray:
    """Average the `radiance` seen from each cell; escaping rays see the sky or the ground."""
    gathered = np.zeros_like(radiance)
    for i, j, k in np.argwhere(is_occupied):
        x, y, z = _get_cell_centre(mapping, i, j, k)
        phase = jitter[i, j, k]
        sun = sky = ground = 0.0
        for ray_index in range(GATHER_RAY_COUNT):
            ray_z = 1 - 2 * (ray_index + phase) / GATHER_RAY_COUNT
            azimuth = ray_index * GOLDEN_ANGLE_RAD + phase * 1000
            horizontal = math.sqrt(max(1 - ray_z * ray_z, 0.0))
            ray_x, ray_y = horizontal * math.cos(azimuth), horizontal * math.sin(azimuth)
            step_km = CELL_EDGE_VOXELS * y / mapping.voxels_per_slope
            distance_km, transmittance = 0.0, 1.0
            while transmittance > 0.02:
                offset = distance_km + step_km / 2
                u, v, w = to_voxel(mapping, x + ray_x * offset, y + ray_y * offset, z + ray_z * offset)
                u, v, w = to_cell(u, v, w)
                if not contains_index(extinction, u, v, w):
                    break
                cell_i, cell_j, cell_k = int(u + 0.5), int(v + 0.5), int(w + 0.5)
                optical_depth = extinction[cell_i, cell_j, cell_k] * step_km
                if optical_depth > 0:
                    weight = transmittance * (1 - math.exp(-optical_depth))
                    sun += weight * radiance[cell_i, cell_j, cell_k, 0]
                    sky += weight * radiance[cell_i, cell_j, cell_k, 1]
                    ground += weight * radiance[cell_i, cell_j, cell_k, 2]
                    transmittance -= weight
                distance_km += step_km
                step_km *= GATHER_STEP_GROWTH
            if ray_z > 0:
                sky += transmittance
            else:
                ground += transmittance
        gathered[i, j, k, 0] = sun / GATHER_RAY_COUNT
        gathered[i, j, k, 1] = sky / GATHER_RAY_COUNT
        gathered[i, j, k, 2] = ground / GATHER_RAY_COUNT
    return gathered
