"""Clouds that form where cold outflow lifts the air ahead of it."""

from dataclasses import replace

import numpy as np

from illustrations import lighting
from illustrations.arrays import FloatArray, blend_layer, parse_color, sample_gradient, smoothstep
from illustrations.land import Landscape, draw_landscape
from illustrations.sky import render_sky
from illustrations.view import SceneContext, get_direction
from illustrations.volume.fields import (
    intersect_fields,
    sample_billow_noise,
    sample_fractal_noise,
    sample_smooth_noise,
    unite_fields,
)
from illustrations.volume.grid import create_grid
from illustrations.volume.march import Scattering
from illustrations.volume.medium import Surface
from illustrations.volume.rain import draw_rain
from illustrations.volume.renderer import Cloud, composite_cloud, render_cloud


def render_arcus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.STORM,
        field_of_view_deg=66,
        sun_azimuth_deg=-128,
        sun_elevation_deg=9,
        horizon_fraction=0.13,
    )
    grid = create_grid(
        view, slope=(-0.95, 0.9), y_km=(1.8, 15), z_km=(0.15, 3.3), voxel_counts=(400, 330, 170)
    )
    x, y, z = grid.x_km, grid.y_km, grid.z_km
    behind_front_km = (
        5.4 - np.hypot((x - 1.7) / 1.15, y - 8.0) + 0.05 * sample_smooth_noise(rng, x / 2, y / 2)
    )
    tier_height_km = z + 0.05 * sample_smooth_noise(rng, x / 2.2, y / 2.2, z / 0.7)
    tiers_km = 0.3 * np.abs(np.sin(tier_height_km * 8.5)) + 0.035 * sample_smooth_noise(
        rng, tier_height_km * 11, x / 4
    )
    wedge_km = 0.6 * (behind_front_km - 0.7 * (z - 0.5) - 0.15 + tiers_km)
    billows = sample_billow_noise(rng, x / 0.9, y / 0.9, z / 0.7)
    scud_km = 0.05 * sample_fractal_noise(rng, x / 0.5, y / 0.5) * smoothstep(1.2, 0.2, behind_front_km)
    underside_km = z - 0.48 - 0.25 * smoothstep(0.3, 2.5, behind_front_km) + 0.04 * billows + scud_km
    shelf_km = intersect_fields(wedge_km + 0.012 * billows, underside_km, 0.1)
    overhang_km = 0.7 * (z - 2.1 + 0.22 * behind_front_km.clip(-3, 2)) + 0.075 * billows
    cloud = Cloud(
        grid,
        unite_fields(shelf_km, overhang_km, 0.15),
        wispiness=0.45 + 0.5 * np.maximum(smoothstep(0.75, 0.5, z), smoothstep(1.5, 2.0, z)),
        crisp=Surface(50, 0.03, 0.008, (1.2, 1.2, 0.8)),
        wispy=Surface(16, 0.08, 0.028, (1.4, 1.4, 1.0)),
        scattering=Scattering(shadow_ratio=0.35, diffusion_ratio=0.16),
    )
    layer = render_cloud(view, cloud)
    backdrop = sample_gradient(
        view.azimuth_deg, {-36: "#c9c2a6", -22: "#6f8c90", 0: "#3c5f6b", 36: "#33485c"}
    )
    backdrop = blend_layer(backdrop, parse_color("#3d4c5a"), smoothstep(3, 9, view.elevation_deg))
    rain_color = parse_color("#2b4152")
    image = draw_rain(
        backdrop, view, rng, x_km=2, y_km=9, radius_km=3.4, top_km=1.2, color=rain_color, optical_depth=1.3
    )
    sunlight = sample_gradient(
        layer.height_km, {0.4: "#66757f", 0.7: "#c4c9cc", 1.1: "#a6b1bb", 1.7: "#727f90", 2.4: "#5c6879"}
    )
    image = composite_cloud(
        image,
        view,
        layer,
        visibility_km=22,
        haze=rain_color,
        sunlight=sunlight,
        skylight=(0.08, 0.11, 0.16),
        groundlight=(0.03, 0.05, 0.065),
    )
    return draw_landscape(image, replace(view, sun_elevation_deg=30), Landscape.PLAIN, rng)


def render_volutus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.GOLDEN,
        field_of_view_deg=66,
        sun_azimuth_deg=-160,
        sun_elevation_deg=26,
        horizon_fraction=0.16,
    )
    grid = create_grid(
        view, slope=(-1.15, 0.75), y_km=(1.1, 30), z_km=(0.35, 1.45), voxel_counts=(480, 480, 105)
    )
    heading_x, heading_y, _ = map(float, get_direction(38, 0))
    along_km = grid.x_km * heading_x + (grid.y_km - 3.2) * heading_y
    across_km = (
        grid.x_km * heading_y - (grid.y_km - 3.2) * heading_x + 0.03 * sample_smooth_noise(rng, along_km / 4)
    )
    above_axis_km = grid.z_km - 0.85
    # Stretching the noise around a helix leaves the grooves of a rolling tube.
    roll_rad = along_km * 1.6
    rolled_x = across_km * np.cos(roll_rad) - above_axis_km * np.sin(roll_rad)
    rolled_z = across_km * np.sin(roll_rad) + above_axis_km * np.cos(roll_rad)
    grooves_km = 0.02 * sample_fractal_noise(rng, along_km / 2.2, rolled_x / 0.45, rolled_z / 0.45)
    radius_km = 0.32 + 0.012 * sample_smooth_noise(rng, along_km / 2)
    cloud = Cloud(
        grid,
        radius_km - np.hypot(across_km, above_axis_km) + grooves_km,
        wispiness=0.55 - 1.0 * above_axis_km,
        crisp=Surface(70, 0.02, 0.014, (0.9, 0.9, 0.9)),
        wispy=Surface(16, 0.07, 0.02, (0.9, 0.9, 0.9)),
        scattering=Scattering(shadow_ratio=0.16, diffusion_ratio=0.08),
    )
    image = composite_cloud(render_sky(view), view, render_cloud(view, cloud), visibility_km=28)
    return draw_landscape(image, view, Landscape.SEA, rng)
