"""Precipitation under a cloud base, and the shreds that condense in it."""

from dataclasses import replace

import numpy as np

from illustrations import lighting
from illustrations.arrays import (
    FloatArray,
    blend_layer,
    evaluate_gaussian,
    parse_color,
    sample_gradient,
    smoothstep,
)
from illustrations.land import Landscape, Weather, draw_landscape
from illustrations.layers.plane import sample_plane_noise
from illustrations.noise import sample_noise
from illustrations.sky import render_sky
from illustrations.view import SceneContext, View
from illustrations.volume.fields import sample_fractal_noise, warp_field
from illustrations.volume.grid import create_grid
from illustrations.volume.heaps import build_heap
from illustrations.volume.medium import Surface
from illustrations.volume.renderer import Cloud, composite_cloud, render_cloud
from illustrations.volume.spheres import Tower
from illustrations.volume.telephoto import compress_sky

BASE_KM = 3.4
# Centre x and y, half-width and the distance that the precipitation falls, in km.
CLOUD_BANKS = (
    (-9.0, 36.0, 3.6, 1.2),
    (7.0, 23.0, 3.0, 1.3),
    (-3.9, 13.5, 1.5, 1.2),
    (0.8, 9.6, 2.3, 1.85),
)
# Centre x, y and z and radius, in km.
SHREDS = (
    (-0.12, 1.6, 0.46, 0.36),
    (0.5, 2.1, 0.46, 0.3),
    (-0.75, 2.6, 0.42, 0.4),
    (0.2, 3.3, 0.38, 0.42),
    (1.5, 4.4, 0.4, 0.5),
    (-1.3, 5.4, 0.36, 0.6),
)


def _create_bank(rng: np.random.Generator, x_km: float, y_km: float, half_width_km: float) -> list[Tower]:
    """Return low towers that are tallest at the centre and break into fragments at the rim."""
    towers = []
    for x_offset, y_offset in rng.normal(0, 0.5, (130, 2)).clip(-1.0, 1.0):
        radius_km = rng.uniform(0.25, 0.55) / (1 + 1.3 * (x_offset**2 + y_offset**2))
        top_km = BASE_KM + radius_km * rng.uniform(1, 2.6)
        towers.append(Tower(x_km + half_width_km * x_offset, y_km + 1.1 * y_offset, top_km, radius_km))
    return towers


def _create_fallstreaks(
    view: View, rng: np.random.Generator, x_km: float, y_km: float, half_width_km: float, fall_km: float
) -> FloatArray:
    """Optical depth of a curtain on the plane `y_km`, which wind shear bends to the left."""
    x, _, z = np.moveaxis(y_km * view.directions / view.directions[..., 1:2], -1, 0)
    fall = (BASE_KM - z) / fall_km
    drift_km = fall_km * (0.1 * fall + rng.uniform(0.35, 0.6) * fall.clip(0) ** 2.2)
    source_km = x - x_km + drift_km + 0.05 * fall * sample_noise(rng, x / 1.5, z / 1.2, 2.4)
    shafts = sample_noise(rng, source_km / 0.9, fall / 7, 2.2)
    fibres = sample_noise(rng, source_km / 0.5, fall / 2.5, 1.7)
    envelope = evaluate_gaussian((source_km / (0.66 * half_width_km)) ** 2, 1.0)
    remaining = smoothstep(1.1, -0.1, fall / np.exp(0.17 * shafts) / (0.55 + 0.45 * envelope))
    density = envelope * remaining * np.exp(0.42 * shafts + 0.3 * fibres)
    return density * smoothstep(-0.25, 0.15, BASE_KM - z)


def render_virga(context: SceneContext) -> FloatArray:
    rng = context.rng
    evening = replace(lighting.GOLDEN, sunlight=np.array([1.6, 0.95, 0.5]))
    view = context.create_view(
        lighting=compress_sky(lighting.MORNING if context.variant else evening, 1.5),
        field_of_view_deg=41,
        sun_azimuth_deg=-72,
        sun_elevation_deg=12,
    )
    image = sky = render_sky(view)
    for x_km, y_km, half_width_km, fall_km in CLOUD_BANKS:
        slope = ((x_km - 1.6 * half_width_km) / y_km, (x_km + 1.6 * half_width_km) / y_km)
        grid = create_grid(
            view,
            slope=slope,
            y_km=(y_km - 1.9, y_km + 1.9),
            z_km=(BASE_KM - 0.3, BASE_KM + 1.5),
            voxel_counts=(round(520 * (slope[1] - slope[0])), 150, 90),
        )
        towers = _create_bank(rng, x_km, y_km, half_width_km)
        bank = build_heap(rng, grid, towers, base_km=BASE_KM, scale_km=0.6, wispiness=0.45)
        image = composite_cloud(image, view, render_cloud(view, bank), visibility_km=55, haze=sky)
        optical_depth = 2.1 * _create_fallstreaks(view, rng, x_km, y_km, half_width_km, fall_km)
        # The bank shades the top of its curtain.
        below_base_km = BASE_KM - y_km * view.directions[..., 2] / view.directions[..., 1]
        sunlit_fraction = 0.12 + 0.58 * smoothstep(-0.05, 1.15, below_base_km)
        color = sunlit_fraction[..., None] * view.lighting.sunlight + 0.55 * view.lighting.skylight
        image = blend_layer(image, color, (1 - np.exp(-optical_depth)) * np.exp(-y_km / 55))
    return draw_landscape(image, view, Landscape.LAKE if context.variant else Landscape.DESERT, rng)


def render_pannus(context: SceneContext) -> FloatArray:
    """Dark, ragged shreds between the ground and a paler rain cloud."""
    rng = context.rng
    view = context.create_view(
        lighting=lighting.OVERCAST, field_of_view_deg=46, sun_azimuth_deg=60, sun_elevation_deg=60
    )
    x, y = view.screen_position
    base = sample_plane_noise(view, rng, 0.45, 1.8, 80.0, 2.05)
    colors = {0.0: "#d2cfc2", 7.0: "#bfc4c6", 17.0: "#a8b1bb", 24.0: "#7e8896", 33.0: "#59626f"}
    sky = sample_gradient(view.elevation_deg + 2.2 * base, colors) * np.exp(-0.07 * base)[..., None]
    rain = smoothstep(0.0, 0.5, x + 0.1 * sample_noise(rng, 4.0 * (x - 0.25 * y), 0.3 * y))
    sky = blend_layer(sky, parse_color("#76828f"), 0.95 * rain * smoothstep(26.0, 12.0, view.elevation_deg))

    grid = create_grid(view, slope=(-0.52, 0.52), y_km=(1, 7), z_km=(0.15, 0.8), voxel_counts=(330, 240, 120))
    depth_km = np.full(grid.shape, -0.2, np.float32)
    for x_km, y_km, z_km, radius_km in SHREDS:
        along_km = grid.x_km - x_km
        above_km = grid.z_km - z_km - 0.12 * along_km
        distance_km = np.sqrt(along_km**2 + (2 * (grid.y_km - y_km)) ** 2 + (3.4 * above_km) ** 2)
        depth_km = np.maximum(depth_km, (0.85 * radius_km - distance_km) / 4.2)
    sheared_x_km = grid.x_km - 0.8 * grid.z_km
    depth_km += 0.036 * sample_fractal_noise(rng, sheared_x_km / 0.36, grid.y_km / 0.7, grid.z_km / 0.17)
    surface = Surface(30, 0.06, 0.017, (0.4, 0.6, 0.3))
    shreds = Cloud(grid, warp_field(rng, grid, depth_km, 0.013, 0.16), 1.0, crisp=surface, wispy=surface)
    image = composite_cloud(
        sky,
        view,
        render_cloud(view, shreds),
        visibility_km=26,
        sunlight=(0.03, 0.032, 0.038),
        skylight=(0.03, 0.042, 0.066),
        groundlight=(0.008, 0.012, 0.018),
    )
    return draw_landscape(image, view, Landscape.HILLS, rng, Weather(visibility_km=14.0))
