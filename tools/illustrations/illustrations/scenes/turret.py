"""Middle-level convection: turrets on a shared base, and the tufts that remain when it evaporates."""

from dataclasses import replace

import numpy as np
from scipy import ndimage
from scipy.stats import qmc

from illustrations import lighting
from illustrations.arrays import FloatArray, blur_image, smoothstep
from illustrations.land import Landscape, draw_landscape
from illustrations.layers.fibres import draw_ice_cloud
from illustrations.noise import sample_noise
from illustrations.sky import render_sky
from illustrations.view import SceneContext, View
from illustrations.volume.fields import sample_smooth_noise, warp_field
from illustrations.volume.grid import create_grid
from illustrations.volume.heaps import build_heap
from illustrations.volume.march import Scattering
from illustrations.volume.medium import Surface
from illustrations.volume.renderer import Cloud, CloudLayer, composite_cloud, render_cloud
from illustrations.volume.spheres import Tower, add_billows, rasterize_spheres
from illustrations.volume.telephoto import compress_sky, raise_observer


def _create_turret_row(
    rng: np.random.Generator, x_km: tuple[float, float], y_km: float, base_km: float
) -> list[Tower]:
    """Return a meandering strip that recedes to the right, with clusters of turrets at uneven intervals."""
    towers = []
    next_turret_km = x_km[0] + 0.7
    centres_km = np.arange(*x_km, 0.04)
    envelopes = np.sin(np.linspace(0.05, 3.1, centres_km.size)) ** 0.7
    envelopes *= (0.92 + 0.14 * sample_smooth_noise(rng, centres_km / 3)).clip(0.4, 1.1)
    rows_y_km = y_km + 0.3 * centres_km + 0.18 * sample_smooth_noise(rng, centres_km / 4)
    for centre_km, row_y_km, envelope in zip(centres_km, rows_y_km, envelopes, strict=True):
        offset = np.clip(rng.normal(0, 0.6), -1.3, 1.3)
        radius_km = rng.uniform(0.26, 0.48) * (0.3 + 0.7 * envelope) / (1 + offset**2)
        towers.append(
            Tower(centre_km, row_y_km + offset * envelope, base_km + radius_km, radius_km, taper=0.9)
        )
        if centre_km >= next_turret_km:
            height_km = rng.uniform(1.0, 2.0) * envelope
            radius_km = 0.12 + height_km * rng.uniform(0.125, 0.17)
            for side, scale in ((0, 1.0), (-1, rng.uniform(0.3, 0.6)), (1, rng.uniform(0.3, 0.5))):
                turret_x_km, top_km = centre_km + side * radius_km, base_km + scale * height_km
                lean_km = scale * height_km * rng.uniform(0.05, 0.3)
                towers.append(Tower(turret_x_km, row_y_km - 0.2, top_km, radius_km * scale**0.5, lean_km))
            next_turret_km = centre_km + radius_km * rng.uniform(2.0, 3.6)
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
        y_range_km = (y_km + 0.3 * x_km[0] - 2, y_km + 0.3 * x_km[1] + 2)
        grid = create_grid(
            view, slope=(-0.33, 0.31), y_km=y_range_km, z_km=(2.7, 5.4), voxel_counts=(540, 190, 120)
        )
        towers = _create_turret_row(rng, x_km, y_km, base_km)
        row = build_heap(rng, grid, towers, base_km=base_km, scale_km=0.45, wispiness=0.38)
        row = replace(row, depth_km=warp_field(rng, grid, row.depth_km, 0.04, 1.6))
        image = composite_cloud(image, view, render_cloud(view, row), visibility_km=50, haze=sky)
    return draw_landscape(image, view, raise_observer(Landscape.HILLS, 0.15), rng)


def _create_trails(view: View, rng: np.random.Generator, layer: CloudLayer) -> FloatArray:
    """Optical depth of the ice that falls from the dense parts of `layer` and drifts to the left."""
    x, y = view.screen_position
    fibres = np.exp(0.7 * sample_noise(rng, 26 * (x - 0.5 * y), 4 * y, 1.5))
    source = layer.opacity**4 * fibres * smoothstep(30, 8, layer.distance_km)
    source *= smoothstep(-1.6, 1, sample_noise(rng, 4 * x, 4 * y))
    length_px = 120 * view.pixel_scale
    optical_depth = np.zeros_like(x)
    for age in np.linspace(0, 1, 40):
        offset_px = (length_px * age, -length_px * (0.2 * age + 0.55 * age**2))
        optical_depth += 0.085 * (1 - age) ** 1.5 * ndimage.shift(source, offset_px, order=1)
    return blur_image(optical_depth, 1.2 * view.pixel_scale)


def render_floccus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=compress_sky(lighting.MORNING, 1.6),
        field_of_view_deg=38,
        sun_azimuth_deg=80,
        sun_elevation_deg=30,
        horizon_fraction=0.07,
    )
    base_km = 4.0
    grid = create_grid(view, slope=(-0.52, 0.52), y_km=(6, 40), z_km=(3.5, 4.6), voxel_counts=(440, 640, 60))
    tufts = []
    sampler = qmc.PoissonDisk(2, radius=0.95, l_bounds=(-17, 7), u_bounds=(17, 38), rng=rng)
    for x_km, y_km in sampler.fill_space():
        if rng.random() > 10 / y_km:
            continue
        size_km = 0.09 + 0.22 * rng.random() ** 1.6
        spread = (rng.uniform(0.6, 1.3), 0.9, 0.22)
        for offset in rng.standard_normal((rng.integers(6, 16), 3)).clip(-2, 2) * spread:
            centre_km = np.array([x_km, y_km, base_km]) + offset * size_km
            tufts.append((*centre_km, size_km / (1 + 0.45 * offset @ offset)))
    heads_km = rasterize_spheres(grid, add_billows(rng, np.array(tufts), 1), 0.2, 0.008)
    heads_km = warp_field(rng, grid, heads_km, 0.025, 0.4)
    cloud = Cloud(
        grid,
        heads_km,
        wispiness=0.5 + 0.5 * smoothstep(0.18, -0.03, grid.z_km - base_km),
        crisp=Surface(55, 0.03, 0.03, (0.7, 0.7, 0.7)),
        wispy=Surface(4.5, 0.17, 0.065, (1.1, 1.1, 1.1)),
        scattering=Scattering(shadow_ratio=0.4, diffusion_ratio=0.15),
    )
    layer = render_cloud(view, cloud)
    sky = draw_ice_cloud(render_sky(view), view, _create_trails(view, rng, layer))
    image = composite_cloud(sky, view, layer, visibility_km=45)
    return draw_landscape(image, view, Landscape.DESERT, rng)
