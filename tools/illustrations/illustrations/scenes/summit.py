"""Clouds that are anchored to a mountain's summit."""

from dataclasses import replace

import numpy as np

from illustrations import lighting
from illustrations.arrays import FloatArray, smoothstep
from illustrations.land import Landscape, draw_landscape
from illustrations.sky import render_sky
from illustrations.view import SceneContext, get_direction
from illustrations.volume.fields import sample_billow_noise, sample_fractal_noise, sample_smooth_noise
from illustrations.volume.grid import create_grid
from illustrations.volume.march import Scattering
from illustrations.volume.medium import Surface
from illustrations.volume.mountain import Mountain, draw_mountain
from illustrations.volume.renderer import Cloud, composite_cloud, render_cloud
from illustrations.volume.telephoto import compress_sky, raise_observer


def render_cap_cloud(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=compress_sky(lighting.GOLDEN, 2.2),
        field_of_view_deg=27,
        sun_azimuth_deg=-110,
        sun_elevation_deg=11,
        horizon_fraction=0.1,
    )

    def get_massif_height_km(x: FloatArray, y: FloatArray) -> FloatArray:
        radius_km = np.hypot(x + 0.3, y) + 0.12 * sample_smooth_noise(rng, x / 2.4, y / 2.4)
        summit_km = np.minimum(3.9 * np.exp(-radius_km / 3.0) - 0.5, 2.85)
        shoulder_km = 2.5 * np.exp(-np.hypot(x - 2.3, y + 0.8) / 2.6) - 0.5
        return np.asarray(np.maximum(summit_km, shoulder_km))

    massif = Mountain(
        get_massif_height_km,
        distance_km=15,
        half_width_km=6.5,
        roughness_km=0.095,
        snow_line_km=1.0,
        max_snow_slope=1.3,
    )
    sky = render_sky(view)
    image, distance_km = draw_mountain(sky, view, massif, rng, visibility_km=42)
    grid = create_grid(
        view, slope=(-0.22, 0.28), y_km=(12.2, 17.8), z_km=(1.5, 4.0), voxel_counts=(340, 180, 165)
    )
    # The cloud follows streamlines that rise steeply upwind and sink slowly in the lee, where it frays.
    x, y = grid.x_km + 0.3, grid.y_km - 14.75
    lee_fraction = smoothstep(-0.8, 2.6, x)
    squared_radius = (x / (2.1 + 1.1 * lee_fraction)) ** 2 + (y / 2.3) ** 2
    height_km = grid.z_km - 1.95 - 1.05 * np.exp(-1.4 * squared_radius)
    height_km += 0.025 * sample_smooth_noise(rng, x / 2, y / 2)
    strata_km = 0.04 * sample_fractal_noise(rng, x / 4, y / 4, (height_km + grid.z_km) / 0.7)
    cap = Cloud(
        grid,
        0.56 * (1 - squared_radius) - np.abs(height_km) + strata_km,
        wispiness=0.15 + 0.6 * lee_fraction + 0.7 * smoothstep(0.1, -0.25, height_km),
        crisp=Surface(11, 0.2, 0.006, (5.0, 3.0, 1.0)),
        wispy=Surface(4, 0.3, 0.055, (3.2, 2.4, 1.4)),
        scattering=Scattering(shadow_ratio=0.32, diffusion_ratio=0.2, diffuse_gain=0.4),
    )
    layer = render_cloud(view, cap, max_distance_km=distance_km)
    image = composite_cloud(image, view, layer, visibility_km=90, haze=sky)
    return draw_landscape(image, view, raise_observer(Landscape.FOREST, 0.2), rng)


def render_banner_cloud(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=compress_sky(replace(lighting.MORNING, sunlight=np.array([1.6, 1.35, 1.05])), 2.4),
        field_of_view_deg=29,
        sun_azimuth_deg=-112,
        sun_elevation_deg=20,
        horizon_fraction=-0.1,
    )
    summit_x_km, summit_km = -0.85, 2.65

    def get_horn_height_km(x: FloatArray, y: FloatArray) -> FloatArray:
        x = x - summit_x_km + 0.05 * sample_smooth_noise(rng, x / 1.3, y / 1.3)
        # The distance to a square's centre gives four faces that meet in sharp ridges.
        radius_km = np.maximum(np.abs(0.82 * x + 0.57 * y), np.abs(0.82 * y - 0.57 * x))
        radius_km = np.hypot(radius_km, 0.07) - 0.07
        horn_km = (summit_km + 0.3) * (0.6 * np.exp(-radius_km / 0.95) + 0.4 * np.exp(-radius_km / 2.6)) - 0.3
        return np.asarray(
            horn_km + 0.1 * sample_smooth_noise(rng, x / 2.0, y / 2.0) * smoothstep(0.6, 1.6, radius_km)
        )

    horn = Mountain(
        get_horn_height_km,
        distance_km=9,
        half_width_km=4.0,
        roughness_km=0.125,
        snow_line_km=-0.3,
        max_snow_slope=1.85,
    )
    sky = render_sky(view)
    image, distance_km = draw_mountain(sky, view, horn, rng, visibility_km=70)
    grid = create_grid(
        view, slope=(-0.13, 0.38), y_km=(8, 10.2), z_km=(1.3, 3.3), voxel_counts=(330, 120, 150)
    )
    downwind_km = grid.x_km - summit_x_km
    radius_km = 0.5 * smoothstep(-0.6, 0.5, downwind_km) * (1 - (downwind_km / 3.5).clip(0, 2) ** 1.3)
    axis_km = summit_km - 0.03 - 0.95 * radius_km + 0.04 * sample_smooth_noise(rng, downwind_km / 1.3)
    billows_km = 0.035 * sample_billow_noise(rng, grid.x_km / 0.55, grid.y_km / 0.45, grid.z_km / 0.4)
    plume_km = radius_km - np.hypot(grid.y_km - 9.0, grid.z_km - axis_km) + billows_km
    plume = Cloud(
        grid,
        np.minimum(plume_km, downwind_km - 0.05),
        wispiness=0.35 + 0.65 * smoothstep(0.2, 2.2, downwind_km),
        crisp=Surface(55, 0.02, 0.02, (0.9, 0.9, 0.9)),
        wispy=Surface(4, 0.18, 0.06, (1.9, 1.1, 0.9)),
        scattering=Scattering(shadow_ratio=0.15, diffusion_ratio=0.1),
    )
    layer = render_cloud(view, plume, sun_direction=get_direction(-112, 34), max_distance_km=distance_km)
    return composite_cloud(image, view, layer, visibility_km=90, haze=sky)
