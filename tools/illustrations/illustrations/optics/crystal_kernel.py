"""Compiled Monte Carlo tracing of sunlight through hexagonal ice prisms."""

import math
from typing import NamedTuple

import numpy as np
from numba import njit

from illustrations.arrays import FloatArray

MAP_STEP_DEG = 0.125
MAX_INTERNAL_HIT_COUNT = 6
# Six side faces, then the two basal faces. The prism's axis is z and its apothem is 1.
FACE_NORMALS = np.array(
    [(math.cos(index * math.pi / 3), math.sin(index * math.pi / 3), 0.0) for index in range(6)]
    + [(0.0, 0.0, 1.0), (0.0, 0.0, -1.0)]
)

Vector = tuple[float, float, float]


class Crystal(NamedTuple):
    """`half_length` is in apothems. A negative `tilt_spread_deg` means a random orientation."""

    half_length: float
    axis_zenith_deg: float
    tilt_spread_deg: float


@njit(cache=True, fastmath=True)
def _compute_dot(first: Vector, second: Vector) -> float:
    return first[0] * second[0] + first[1] * second[1] + first[2] * second[2]


@njit(cache=True, fastmath=True)
def _add_scaled(first: Vector, first_factor: float, second: Vector, second_factor: float) -> Vector:
    return (
        first[0] * first_factor + second[0] * second_factor,
        first[1] * first_factor + second[1] * second_factor,
        first[2] * first_factor + second[2] * second_factor,
    )


@njit(cache=True, fastmath=True)
def _get_normal(face: int) -> Vector:
    return FACE_NORMALS[face, 0], FACE_NORMALS[face, 1], FACE_NORMALS[face, 2]


@njit(cache=True, fastmath=True)
def _sample_axes(crystal: Crystal, rng: np.random.Generator) -> tuple[Vector, Vector, Vector]:
    """The crystal's x, y and z axes in world coordinates."""
    spread = math.radians(crystal.tilt_spread_deg)
    if spread < 0.0:
        zenith = math.acos(rng.uniform(-1.0, 1.0))
    elif crystal.axis_zenith_deg == 0.0:
        zenith = spread * math.hypot(rng.standard_normal(), rng.standard_normal())
    else:
        zenith = math.radians(crystal.axis_zenith_deg) + spread * rng.standard_normal()
    azimuth, spin = rng.uniform(0.0, math.tau), rng.uniform(0.0, math.tau)
    outward, sideways, up = (
        (math.cos(azimuth), math.sin(azimuth), 0.0),
        (-math.sin(azimuth), math.cos(azimuth), 0.0),
        (0.0, 0.0, 1.0),
    )
    downhill = _add_scaled(outward, math.cos(zenith), up, -math.sin(zenith))
    return (
        _add_scaled(downhill, math.cos(spin), sideways, math.sin(spin)),
        _add_scaled(downhill, -math.sin(spin), sideways, math.cos(spin)),
        _add_scaled(outward, math.sin(zenith), up, math.cos(zenith)),
    )


@njit(cache=True, fastmath=True)
def _intersect_prism(origin: Vector, ray: Vector, half_length: float) -> tuple[float, int, float, int]:
    """Return the distance and face of the ray's entry, then of its exit. It misses if entry > exit."""
    entry_distance, entry_face, exit_distance, exit_face = -1e9, 0, 1e9, 0
    for face in range(8):
        normal = _get_normal(face)
        cosine = _compute_dot(ray, normal)
        distance = ((1.0 if face < 6 else half_length) - _compute_dot(origin, normal)) / (cosine + 1e-12)
        if cosine < 0.0 and distance > entry_distance:
            entry_distance, entry_face = distance, face
        elif cosine > 0.0 and distance < exit_distance:
            exit_distance, exit_face = distance, face
    return entry_distance, entry_face, exit_distance, exit_face


@njit(cache=True, fastmath=True)
def _split_ray(ray: Vector, normal: Vector, index_ratio: float) -> tuple[float, Vector, Vector]:
    """Return Fresnel reflectance and the reflected and refracted rays. `index_ratio` is old over new."""
    cosine = abs(_compute_dot(ray, normal))
    side = math.copysign(1.0, _compute_dot(ray, normal))
    reflected = _add_scaled(ray, 1.0, normal, -2.0 * side * cosine)
    discriminant = 1.0 - index_ratio**2 * (1.0 - cosine**2)
    if discriminant <= 0.0:
        return 1.0, reflected, reflected
    refracted_cosine = math.sqrt(discriminant)
    perpendicular = (index_ratio * cosine - refracted_cosine) / (index_ratio * cosine + refracted_cosine)
    parallel = (cosine - index_ratio * refracted_cosine) / (cosine + index_ratio * refracted_cosine)
    refracted = _add_scaled(ray, index_ratio, normal, side * (refracted_cosine - index_ratio * cosine))
    return (perpendicular**2 + parallel**2) / 2.0, reflected, refracted


@njit(cache=True, fastmath=True)
def _record_ray(
    sky_map: FloatArray, axes: tuple[Vector, Vector, Vector], ray: Vector, weight: float, color: FloatArray
) -> None:
    source = _add_scaled(_add_scaled(axes[0], -ray[0], axes[1], -ray[1]), 1.0, axes[2], -ray[2])
    row = int((math.degrees(math.asin(max(min(source[2], 1.0), -1.0))) + 90.0) / MAP_STEP_DEG)
    column = int(math.degrees(math.atan2(abs(source[0]), source[1])) / MAP_STEP_DEG)
    for channel in range(3):
        sky_map[min(row, len(sky_map) - 1), min(column, len(sky_map) - 1), channel] += weight * color[channel]


@njit(cache=True, fastmath=True)
def trace_crystals(
    crystal: Crystal,
    sun_elevation_deg: float,
    ray_count: int,
    refractive_indices: FloatArray,
    rgb_weights: FloatArray,
    rng: np.random.Generator,
) -> FloatArray:
    """Return RGB energy by elevation (-90° to 90°) and by azimuth from the sun (0° to 180°)."""
    size = int(180.0 / MAP_STEP_DEG)
    sky_map = np.zeros((size, size, 3), dtype=np.float32)
    elevation = math.radians(sun_elevation_deg)
    sunlight = (0.0, -math.cos(elevation), -math.sin(elevation))
    upward = (0.0, -math.sin(elevation), math.cos(elevation))
    bounding_radius = math.sqrt(4.0 / 3.0 + crystal.half_length**2)
    for ray_index in range(ray_count):
        axes = _sample_axes(crystal, rng)
        radius, angle = bounding_radius * math.sqrt(rng.random()), rng.uniform(0.0, math.tau)
        start = _add_scaled((1.0, 0.0, 0.0), radius * math.cos(angle), upward, radius * math.sin(angle))
        position = (_compute_dot(start, axes[0]), _compute_dot(start, axes[1]), _compute_dot(start, axes[2]))
        incident = (
            _compute_dot(sunlight, axes[0]),
            _compute_dot(sunlight, axes[1]),
            _compute_dot(sunlight, axes[2]),
        )
        distance, face, exit_distance, _ = _intersect_prism(position, incident, crystal.half_length)
        if distance > exit_distance:
            continue
        wavelength_index = ray_index % len(refractive_indices)
        refractive_index, color = refractive_indices[wavelength_index], rgb_weights[wavelength_index]
        position = _add_scaled(position, 1.0, incident, distance)
        reflectance, reflected, ray = _split_ray(incident, _get_normal(face), 1.0 / refractive_index)
        _record_ray(sky_map, axes, reflected, reflectance, color)
        weight = 1.0 - reflectance
        for _ in range(MAX_INTERNAL_HIT_COUNT):
            _, _, distance, face = _intersect_prism(position, ray, crystal.half_length)
            position = _add_scaled(position, 1.0, ray, distance)
            reflectance, ray, refracted = _split_ray(ray, _get_normal(face), refractive_index)
            # Light that leaves undeviated belongs to the sun's disc, which is drawn separately.
            if reflectance < 1.0 and _compute_dot(refracted, incident) < 0.99999:
                _record_ray(sky_map, axes, refracted, weight * (1.0 - reflectance), color)
            weight *= reflectance
            if weight < 0.01:
                break
    return sky_map
