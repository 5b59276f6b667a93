"""The camera ray march. It outputs the weight of each light source, which is coloured later."""

import math
from typing import NamedTuple

import numpy as np
from numba import njit

from illustrations.arrays import FloatArray
from illustrations.volume.grid import (
    CELL_EDGE_VOXELS,
    Vector,
    interpolate_field,
    to_cell,
    to_position,
    to_voxel,
)
from illustrations.volume.light_cache import LightCache
from illustrations.volume.medium import Medium, sample_extinction

SUN, SKY, GROUND, OPACITY, DISTANCE = range(5)
SHADOW_STEP_COUNT = 4
MIN_TRANSMITTANCE = 0.004
# Lighting is reused along a ray until this much opacity has accumulated.
RELIGHT_OPACITY = 0.04


class Scattering(NamedTuple):
    """`shadow_ratio` scales the optical depth to the sun; small values let light penetrate."""

    shadow_ratio: float = 0.19
    diffusion_ratio: float = 0.06
    direct_gain: float = 0.78
    forward_gain: float = 0.25
    diffuse_gain: float = 0.5


@njit(cache=True, fastmath=True)
def march_rays(
    medium: Medium,
    light_cache: LightCache,
    scattering: Scattering,
    sun_direction: Vector,
    directions: FloatArray,
    max_distance_km: FloatArray,
    jitter: FloatArray,
) -> FloatArray:
    """Return the channels SUN to DISTANCE of each pixel, premultiplied by opacity."""
    row_count, column_count = jitter.shape
    weights = np.zeros((row_count, column_count, 5), np.float32)
    for column in range(column_count):
        for row in range(row_count):
            ray = directions[row, column]
            _march_ray(
                medium,
                light_cache,
                scattering,
                sun_direction,
                (float(ray[0]), float(ray[1]), float(ray[2])),
                max_distance_km[row, column],
                jitter[row, column],
                weights[row, column],
            )
    return weights


@njit(cache=True, fastmath=True, inline="always")
def _clip_ray(medium: Medium, ray: Vector) -> tuple[float, float]:
    """Return the distances in km at which `ray` enters and leaves the grid."""
    slope_count, distance_count, height_count = medium.depth_km.shape
    slope_index = (ray[0] / ray[1] - medium.mapping.min_slope) * medium.mapping.voxels_per_slope
    if ray[1] <= 0 or not 0 <= slope_index <= slope_count - 1:
        return 0.0, 0.0
    _, near, bottom = to_position(medium.mapping, 0.0, 0.0, 0.0)
    _, far, top = to_position(medium.mapping, 0.0, distance_count - 1.0, height_count - 1.0)
    rise = math.copysign(max(abs(ray[2]), 1e-6), ray[2])
    return (
        max(near / ray[1], min(bottom / rise, top / rise)),
        min(far / ray[1], max(bottom / rise, top / rise)),
    )


@njit(cache=True, fastmath=True, inline="always")
def _integrate_shadow(
    medium: Medium, light_cache: LightCache, origin: Vector, direction: Vector, jitter: float
) -> float:
    """Return the optical depth to the sun: detailed nearby, then from `light_cache`."""
    step_km = 0.7 * origin[1] / medium.mapping.voxels_per_slope
    distance_km = optical_depth = 0.0
    for step_index in range(SHADOW_STEP_COUNT + 1):
        is_detailed = step_index < SHADOW_STEP_COUNT
        offset_km = distance_km + (step_km * (0.35 + 0.3 * jitter) if is_detailed else 0.0)
        x = origin[0] + direction[0] * offset_km
        y = origin[1] + direction[1] * offset_km
        z = origin[2] + direction[2] * offset_km
        voxel = to_voxel(medium.mapping, x, y, z)
        if is_detailed:
            optical_depth += step_km * sample_extinction(medium, (x, y, z), voxel)
        else:
            u, v, w = to_cell(voxel[0], voxel[1], voxel[2])
            optical_depth += interpolate_field(light_cache.sun_optical_depth, u, v, w)
        distance_km += step_km
        step_km *= 1.9
    return optical_depth


@njit(cache=True, fastmath=True)
def _march_ray(
    medium: Medium,
    light_cache: LightCache,
    scattering: Scattering,
    sun_direction: Vector,
    ray: Vector,
    max_distance_km: float,
    jitter: float,
    weights: FloatArray,
) -> None:
    mapping = medium.mapping
    distance_km, exit_km = _clip_ray(medium, ray)
    exit_km = min(exit_km, max_distance_km)
    cosine = ray[0] * sun_direction[0] + ray[1] * sun_direction[1] + ray[2] * sun_direction[2]
    # Henyey-Greenstein phase function for an asymmetry of 0.6, relative to isotropic.
    forward_gain = scattering.forward_gain * 0.64 / (1.36 - 1.2 * cosine) ** 1.5
    transmittance, relight_transmittance = 1.0, 2.0
    sun = sky = ground = 0.0
    while distance_km < exit_km and transmittance > MIN_TRANSMITTANCE:
        voxel_km = 1 / max(
            mapping.voxels_per_log_distance / distance_km,
            mapping.voxels_per_height_km * abs(ray[2]),
        )
        step_km = min(0.5 * voxel_km, 0.6 * distance_km / mapping.voxels_per_slope)
        offset_km = distance_km + jitter * step_km
        position = (ray[0] * offset_km, ray[1] * offset_km, ray[2] * offset_km)
        voxel = to_voxel(mapping, position[0], position[1], position[2])
        cell_counts = light_cache.is_occupied.shape
        if not light_cache.is_occupied[
            min(int(voxel[0] / CELL_EDGE_VOXELS), cell_counts[0] - 1),
            min(int(voxel[1] / CELL_EDGE_VOXELS), cell_counts[1] - 1),
            min(int(voxel[2] / CELL_EDGE_VOXELS), cell_counts[2] - 1),
        ]:
            distance_km += (CELL_EDGE_VOXELS - 0.5) * voxel_km
            continue
        distance_km += step_km
        extinction = sample_extinction(medium, position, voxel)
        if extinction <= 0:
            continue
        weight = transmittance * (1 - math.exp(-extinction * step_km))
        transmittance -= weight
        if transmittance < relight_transmittance:
            relight_transmittance = transmittance - RELIGHT_OPACITY
            shadow = _integrate_shadow(medium, light_cache, position, sun_direction, jitter)
            u, v, w = to_cell(voxel[0], voxel[1], voxel[2])
            sun = (
                scattering.direct_gain * math.exp(-scattering.shadow_ratio * shadow)
                + forward_gain * math.exp(-0.6 * shadow)
                + scattering.diffuse_gain * interpolate_field(light_cache.sun, u, v, w)
            )
            sky = interpolate_field(light_cache.sky, u, v, w)
            ground = interpolate_field(light_cache.ground, u, v, w)
        weights[SUN] += weight * sun
        weights[SKY] += weight * sky
        weights[GROUND] += weight * ground
        weights[OPACITY] += weight
        weights[DISTANCE] += weight * offset_km
