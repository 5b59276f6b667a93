"""Flat-based heap clouds, alone or as a field that recedes to the horizon."""

from collections.abc import Sequence

import numpy as np

from illustrations.arrays import smoothstep
from illustrations.view import View
from illustrations.volume.fields import intersect_fields, sample_smooth_noise, warp_field
from illustrations.volume.grid import Grid, create_grid
from illustrations.volume.medium import Surface
from illustrations.volume.renderer import Cloud
from illustrations.volume.spheres import Tower, add_billows, rasterize_spheres, stack_spheres


def build_heap(
    rng: np.random.Generator,
    grid: Grid,
    towers: Sequence[Tower],
    *,
    base_km: float,
    scale_km: float,
    wispiness: float = 0.1,
) -> Cloud:
    """`scale_km`, the radius of a typical tower, sets the density and the size of every detail."""
    spheres = add_billows(rng, stack_spheres(rng, towers, base_km))
    depth_km = rasterize_spheres(grid, spheres, 0.3 * scale_km, 0.025 * scale_km)
    depth_km = warp_field(rng, grid, depth_km, 0.03 * scale_km, 0.8 * scale_km)
    x, y, z = grid.x_km / scale_km, grid.y_km / scale_km, (grid.z_km - base_km) / scale_km
    above_base_km = scale_km * (z + 0.025 * sample_smooth_noise(rng, x / 1.5, y / 1.5))
    patches = sample_smooth_noise(rng, x / 2.5, z / 2)
    return Cloud(
        grid,
        intersect_fields(depth_km, above_base_km, 0.12 * scale_km),
        wispiness=wispiness * (1 + 1.3 * patches) + 0.85 * smoothstep(0.6, 0.1, z),
        crisp=Surface(48 / scale_km, 0.028 * scale_km, 0.036 * scale_km, (2.1 * scale_km,) * 3),
        wispy=Surface(7 / scale_km, 0.2 * scale_km, 0.075 * scale_km, (3.2 * scale_km,) * 3),
    )


def build_heap_field(
    rng: np.random.Generator,
    view: View,
    *,
    y_km: tuple[float, float],
    base_km: float,
    radius_km: float,
    cloud_count: int,
) -> Cloud:
    """Scatter `cloud_count` low heaps between the distances `y_km`."""
    half_width = 0.6 * view.pixel_angle_rad * view.width_px
    grid = create_grid(
        view,
        slope=(-half_width, half_width),
        y_km=(0.8 * y_km[0], 1.1 * y_km[1]),
        z_km=(base_km - 0.25 * radius_km, base_km + 2.8 * radius_km),
        voxel_counts=(480, 400, 42),
    )
    towers = []
    for _ in range(cloud_count):
        centre_y_km = rng.uniform(*y_km)
        centre_x_km = centre_y_km * rng.uniform(-half_width, half_width)
        size_km = radius_km * rng.uniform(0.45, 1.25)
        for x_offset, y_offset in rng.uniform(-1, 1, (9, 2)) * (2.3, 1.5):
            falloff = 1 / (1 + 0.16 * (x_offset**2 + y_offset**2))
            x_km, tower_y_km = centre_x_km + x_offset * size_km, centre_y_km + y_offset * size_km
            towers.append(Tower(x_km, tower_y_km, base_km + 1.4 * size_km * falloff, 0.9 * size_km * falloff))
    return build_heap(rng, grid, towers, base_km=base_km, scale_km=radius_km, wispiness=0.4)
