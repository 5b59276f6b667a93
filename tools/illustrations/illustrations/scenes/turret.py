"""Middle-level convection: turrets on a shared base, and the tufts that remain when it evaporates."""

import numpy as np
from scipy.stats import qmc

from illustrations import lighting
from illustrations.arrays import FloatArray, smoothstep
from illustrations.land import Landscape, draw_landscape
from illustrations.sky import render_sky
from illustrations.view import SceneContext
from illustrations.volume.fields import sample_fractal_noise, warp_field
from illustrations.volume.grid import create_grid
from illustrations.volume.heaps import build_heap
from illustrations.volume.march import Scattering
from illustrations.volume.medium import Surface
from illustrations.volume.renderer import Cloud, composite_cloud, render_cloud
from illustrations.volume.spheres import Tower, add_billows, rasterize_spheres
from illustrations.volume.telephoto import compress_sky, raise_observer


def _create_turret_row(
    rng: np.random.Generator, x_km: tuple[float, float], y_km: float, base_km: float
) -> list[Tower]:
    """Return a low strip that recedes to the right, with turrets at uneven intervals."""
    towers = []
    next_turret_km = x_km[0] + 0.7
    for centre_km in np.arange(*x_km, 0.05):
        envelope = np.sin(np.pi * (centre_km - x_km[0]) / (x_km[1] - x_km[0])) ** 0.5
        row_y_km = y_km + 0.3 * centre_km
        radius_km = rng.uniform(0.2, 0.38) * (0.3 + 0.7 * envelope)
        strip_y_km = row_y_km + rng.uniform(-0.55, 0.55) * envelope
        towers.append(Tower(centre_km, strip_y_km, base_km + radius_km, radius_km, taper=0.9))
        if centre_km >= next_turret_km:
            height_km = rng.uniform(0.85, 1.85) * envelope
            radius_km = 0.13 + height_km * rng.uniform(0.11, 0.17)
            lean_km = height_km * rng.uniform(0, 0.2)
            towers.append(
                Tower(centre_km, row_y_km - 0.2, base_km + height_km, radius_km, lean_km, taper=0.75)
            )
            next_turret_km = centre_km + radius_km * rng.uniform(1.4, 3.2)
    return towers


def render_castellanus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=compress_sky(lighting.GOLDEN, 2.0),
        field_of_view_deg=30,
        sun_azimuth_deg=-124,
        sun_elevation_deg=18,
    )
    image = sky = render_sky(view)
    base_km = 3.0
    for x_km, y_km in (((-19.0, 1.0), 50.0), ((-1.5, 12.0), 29.0), ((-4.4, 5.4), 15.5)):
        y_range_km = (y_km + 0.3 * x_km[0] - 1, y_km + 0.3 * x_km[1] + 1)
        grid = create_grid(
            view, slope=(-0.33, 0.31), y_km=y_range_km, z_km=(2.85, 5.15), voxel_counts=(540, 190, 120)
        )
        towers = _create_turret_row(rng, x_km, y_km, base_km)
        row = build_heap(rng, grid, towers, base_km=base_km, scale_km=0.45, wispiness=0.38)
        image = composite_cloud(image, view, render_cloud(view, row), visibility_km=70, haze=sky)
    return draw_landscape(image, view, raise_observer(Landscape.TOWN, 0.055), rng)


def render_floccus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=compress_sky(lighting.MORNING, 1.6),
        field_of_view_deg=38,
        sun_azimuth_deg=100,
        sun_elevation_deg=35,
        horizon_fraction=0.07,
    )
    base_km = 4.0
    grid = create_grid(view, slope=(-0.52, 0.52), y_km=(6, 40), z_km=(2.9, 4.6), voxel_counts=(400, 600, 81))
    tufts = []
    sampler = qmc.PoissonDisk(2, radius=1.2, l_bounds=(-17, 7), u_bounds=(17, 38), rng=rng)
    for x_km, y_km in sampler.fill_space():
        if rng.random() > 11 / y_km:
            continue
        size_km = rng.uniform(0.15, 0.33)
        for offset in rng.uniform(-1, 1, (7, 3)) * (1.3, 0.8, 0.25):
            centre_km = np.array([x_km, y_km, base_km]) + offset * size_km
            tufts.append((*centre_km, size_km * (0.95 - 0.42 * abs(offset[0]))))
    heads = np.array(tufts)
    # Each head sheds a tapering trail that the wind shear bends to the left.
    fall = rng.random(len(heads))[:, None] * np.linspace(0.3, 1, 7)
    trails = np.repeat(heads[:, None], fall.shape[1], axis=1)
    trails[..., 0] -= 2.2 * heads[:, 3:] * fall**2
    trails[..., 2] -= 3.6 * heads[:, 3:] * fall
    trails[..., 3] *= 0.75 - 0.42 * fall
    spheres = np.concatenate([add_billows(rng, heads, 1), trails.reshape(-1, 4)])
    depth_km = warp_field(rng, grid, rasterize_spheres(grid, spheres, 0.15, 0.008), 0.016, 0.3)
    patches = sample_fractal_noise(rng, grid.x_km, grid.y_km)
    cloud = Cloud(
        grid,
        depth_km,
        wispiness=0.3 + 0.7 * smoothstep(0.12, -0.1, grid.z_km - base_km + 0.02 * patches),
        crisp=Surface(60, 0.02, 0.025, (0.7, 0.7, 0.7)),
        wispy=Surface(3.0, 0.17, 0.05, (1.0, 1.0, 1.6)),
        scattering=Scattering(shadow_ratio=0.2, diffusion_ratio=0.15),
    )
    image = composite_cloud(render_sky(view), view, render_cloud(view, cloud), visibility_km=45)
    return draw_landscape(image, view, Landscape.DESERT, rng)
