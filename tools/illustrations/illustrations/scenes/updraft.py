"""Lowerings of a thunderstorm's base under a rotating updraft."""

import numpy as np

from illustrations import lighting
from illustrations.arrays import FloatArray, parse_color, sample_gradient, smoothstep
from illustrations.land import Landscape, draw_landscape
from illustrations.view import SceneContext, View, get_direction
from illustrations.volume.fields import (
    intersect_fields,
    sample_billow_noise,
    sample_fractal_noise,
    sample_smooth_noise,
    unite_fields,
)
from illustrations.volume.grid import Grid, create_grid
from illustrations.volume.march import Scattering
from illustrations.volume.medium import Surface
from illustrations.volume.rain import draw_rain
from illustrations.volume.renderer import Cloud, CloudLayer, composite_cloud, render_cloud


def _build_storm_base(rng: np.random.Generator, grid: Grid, base_km: float, centre_y_km: float) -> FloatArray:
    """Return a lumpy ceiling whose texture spirals around x = 0 and `centre_y_km`."""
    x, y = grid.x_km, grid.y_km - centre_y_km
    twist_rad = 2.2 * np.exp(-np.hypot(x, y) / 1.6)
    u, v = x * np.cos(twist_rad) - y * np.sin(twist_rad), x * np.sin(twist_rad) + y * np.cos(twist_rad)
    lumps_km = 0.04 * sample_billow_noise(rng, u / 0.8, v / 0.8) + 0.04 * sample_fractal_noise(
        rng, u / 2.5, v / 2.5
    )
    # The base lifts out of the grid towards its far edge, which exposes the bright horizon.
    far_km = float(grid.y_km.max())
    lift_km = 0.9 * smoothstep(0.78 * far_km, 1.05 * far_km, grid.y_km)
    return np.asarray(grid.z_km - base_km - lift_km + lumps_km)


def _render_storm_base(view: View, grid: Grid, depth_km: FloatArray, wispiness: FloatArray) -> CloudLayer:
    """Light the cloud from the clear horizon on the left."""
    cloud = Cloud(
        grid,
        depth_km,
        wispiness,
        crisp=Surface(55, 0.03, 0.004, (1.0, 1.0, 1.0)),
        wispy=Surface(22, 0.06, 0.024, (1.1, 1.1, 0.9)),
        scattering=Scattering(shadow_ratio=0.16, diffusion_ratio=0.14, forward_gain=0.1),
    )
    return render_cloud(view, cloud, sun_direction=get_direction(-104, -7))


def render_murus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.STORM,
        field_of_view_deg=52,
        sun_azimuth_deg=-80,
        sun_elevation_deg=25,
        horizon_fraction=0.13,
    )
    grid = create_grid(
        view, slope=(-0.75, 0.62), y_km=(1.5, 7.6), z_km=(0.1, 1.9), voxel_counts=(400, 330, 150)
    )
    x, y, z = grid.x_km, grid.y_km - 4.4, grid.z_km
    bands_km = 0.05 * sample_smooth_noise(rng, x / 2.5, y / 2.5, (z + 0.06 * x) / 0.2)
    lumps_km = 0.03 * sample_billow_noise(rng, x / 0.5, y / 0.5, z / 0.4)
    side_km = 1.0 + 0.1 * (z - 0.5) - np.hypot(x + 0.1, y) + bands_km + lumps_km
    scud_km = 0.035 * sample_fractal_noise(rng, x / 0.55, y / 0.55)
    wall_km = intersect_fields(side_km, z - 0.43 + 0.035 * x + 0.7 * scud_km + 0.4 * lumps_km, 0.07)
    tail_km = 0.17 - 0.11 * (x - 0.8).clip(0) - np.hypot(y / 2, z - 0.47) + 0.6 * lumps_km
    lowering_km = unite_fields(wall_km, np.minimum(tail_km, x), 0.12)
    depth_km = unite_fields(lowering_km, _build_storm_base(rng, grid, 1.22, 4.4), 0.15)
    layer = _render_storm_base(view, grid, depth_km, 0.6 + 0.4 * smoothstep(0.7, 0.45, z))

    backdrop = sample_gradient(view.elevation_deg, {0: "#e6b877", 3: "#ecd5a0", 8: "#c4c1aa", 14: "#8b9698"})
    sunlight = sample_gradient(
        layer.height_km, {0.4: "#5c6168", 0.8: "#8a8a88", 1.1: "#7d838a", 1.3: "#777f89"}
    )
    rain_color = parse_color("#4d5f6e")
    image = draw_rain(
        backdrop, view, rng, x_km=4.3, y_km=8, radius_km=1.5, top_km=2.2, color=rain_color, optical_depth=3
    )
    image = composite_cloud(
        image,
        view,
        layer,
        visibility_km=45,
        haze=parse_color("#66727a"),
        sunlight=sunlight,
        skylight=(0.05, 0.07, 0.1),
        groundlight=(0.018, 0.032, 0.05),
    )
    return draw_landscape(image, view, Landscape.PLAIN, rng)


def render_tuba(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.STORM,
        field_of_view_deg=44,
        sun_azimuth_deg=-80,
        sun_elevation_deg=20,
        horizon_fraction=0.12,
    )
    grid = create_grid(
        view, slope=(-0.6, 0.52), y_km=(1.3, 5.8), z_km=(0.1, 1.5), voxel_counts=(400, 380, 140)
    )
    descent = ((1.0 - grid.z_km) / 0.82).clip(0, 1.2)
    x = grid.x_km + 0.06 - 0.2 * descent**2 - 0.035 * np.sin(descent * 6.5)
    y = grid.y_km - 2.9
    radius_km = 0.12 * (1 - descent) + 0.17 * np.exp(-descent / 0.2) + 0.03
    grooves_km = 0.04 * radius_km * sample_smooth_noise(rng, x / 0.5, y / 0.5, (grid.z_km + 0.3 * x) / 0.09)
    funnel_km = np.minimum(radius_km - np.hypot(x, y) + grooves_km, 0.4 * (1.03 - descent))
    collar_km = 0.14 * np.exp(-((np.hypot(grid.x_km, y) / 0.6) ** 2))
    depth_km = unite_fields(funnel_km, _build_storm_base(rng, grid, 1.1, 2.9) + collar_km, 0.12)
    layer = _render_storm_base(view, grid, depth_km, 0.25 + 0.65 * smoothstep(0.65, 1.0, grid.z_km))

    backdrop = sample_gradient(view.elevation_deg, {0: "#b9c5c6", 3: "#d3dad3", 8: "#bcc8cb", 14: "#93a3b0"})
    rain_color = parse_color("#657789")
    image = draw_rain(
        backdrop, view, rng, x_km=-3.2, y_km=8, radius_km=1.2, top_km=2.0, color=rain_color, optical_depth=1.3
    )
    image = composite_cloud(
        image,
        view,
        layer,
        visibility_km=40,
        haze=parse_color("#7c8c9b"),
        sunlight=(0.125, 0.145, 0.175),
        skylight=(0.04, 0.06, 0.1),
        groundlight=(0.014, 0.024, 0.045),
    )
    return draw_landscape(image, view, Landscape.SEA, rng)
