"""Smooth wave clouds built from arched plates."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from illustrations.volume.fields import sample_smooth_noise, unite_fields
from illustrations.volume.grid import Grid
from illustrations.volume.march import Scattering
from illustrations.volume.medium import Surface
from illustrations.volume.renderer import Cloud


@dataclass(frozen=True)
class Plate:
    """A lens whose rim hangs `arch_km` below its centre. `depth_ratio` is its y radius over x radius."""

    x_km: float
    y_km: float
    z_km: float
    radius_km: float
    half_thickness_km: float
    arch_km: float
    depth_ratio: float = 0.5
    tilt: float = 0.0


def build_lenses(
    rng: np.random.Generator,
    grid: Grid,
    plates: Sequence[Plate],
    *,
    scale_km: float,
    extinction_per_km: float,
) -> Cloud:
    """`scale_km`, the half-thickness of a typical plate, sets the size of the strata and the edge."""
    depth_km = np.full(grid.shape, -4 * scale_km, np.float32)
    for plate in plates:
        x = (grid.x_km - plate.x_km) / plate.radius_km
        y = (grid.y_km - plate.y_km) / (plate.radius_km * plate.depth_ratio)
        squared_radius = (x**2 + y**2) * np.exp(0.07 * sample_smooth_noise(rng, x / 1.6, y / 1.6))
        centre_km = plate.z_km - plate.arch_km * squared_radius + plate.tilt * plate.radius_km * x
        height_km = grid.z_km - centre_km - 0.1 * scale_km * sample_smooth_noise(rng, x / 1.5, y / 1.5)
        strata_km = 0.06 * scale_km * sample_smooth_noise(rng, height_km / (0.7 * scale_km), x / 3)
        plate_depth_km = plate.half_thickness_km * (1 - squared_radius) - np.abs(height_km) + strata_km
        depth_km = unite_fields(depth_km, plate_depth_km, 0.15 * scale_km)
    surface = Surface(
        extinction_per_km, 0.5 * scale_km, 0.045 * scale_km, (60 * scale_km, 25 * scale_km, 7 * scale_km)
    )
    scattering = Scattering(
        shadow_ratio=0.3, diffusion_ratio=0.2, direct_gain=0.85, forward_gain=0.2, diffuse_gain=0.4
    )
    return Cloud(grid, depth_km, wispiness=1.0, crisp=surface, wispy=surface, scattering=scattering)
