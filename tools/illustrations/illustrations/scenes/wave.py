"""Clouds that wind shear and gravity waves deform."""

from dataclasses import replace

import numpy as np
from scipy import ndimage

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
from illustrations.layers.fibres import draw_ice_cloud
from illustrations.layers.plane import create_veil
from illustrations.sky import render_sky
from illustrations.view import SceneContext, get_direction
from illustrations.volume.fields import sample_fractal_noise, sample_smooth_noise
from illustrations.volume.grid import create_grid
from illustrations.volume.heaps import build_heap_field
from illustrations.volume.march import Scattering
from illustrations.volume.medium import Surface
from illustrations.volume.renderer import Cloud, composite_cloud, render_cloud
from illustrations.volume.telephoto import compress_sky, raise_observer

ADVECTION_STEP_COUNT = 60


def _trace_shear_layer(x: FloatArray, z: FloatArray, duration: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return where each point was `duration` ago in a row of Stuart vortices with a period of 2 pi."""
    concentration = 0.45
    step = duration / ADVECTION_STEP_COUNT
    for _ in range(ADVECTION_STEP_COUNT):
        x = x - step * np.sinh(z) / (np.cosh(z) - concentration * np.cos(x))
        z = z + step * concentration * np.sin(x) / (np.cosh(z) - concentration * np.cos(x))
    return x, z


def render_fluctus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=replace(compress_sky(lighting.SUNSET, 2.8), sunlight=np.array([2.0, 1.2, 0.65])),
        field_of_view_deg=23,
        sun_azimuth_deg=-60,
        sun_elevation_deg=7,
    )
    distance_km, layer_height_km, km_per_radian = 14.0, 2.3, 0.17
    grid = create_grid(
        view, slope=(-0.3, 0.28), y_km=(13.3, 14.7), z_km=(1.2, 3.2), voxel_counts=(540, 66, 170)
    )
    # The section is extruded along the line of sight, so that the curls stay open.
    x_km = grid.x_km[:, :1] / grid.y_km[:, :1] * distance_km
    section_z_km = grid.z_km - layer_height_km - 0.035 * x_km
    # The billows grow from left to right, so each is at a later stage than its neighbour.
    x = (x_km - 0.045 * x_km**2) / km_per_radian + 0.45 * sample_smooth_noise(rng, x_km / 3)
    size = 0.5 + 0.95 * evaluate_gaussian(x_km - 0.5, 2.1)
    z = section_z_km / km_per_radian / size + 0.09 * sample_fractal_noise(rng, x_km / 1.2, section_z_km / 0.8)
    _, origin_z = _trace_shear_layer(x, z, 4.1 + 0.6 * x_km)
    is_cloud = (
        (origin_z < 0) & (section_z_km > -0.62 - 0.07 * x_km + 0.07 * sample_smooth_noise(rng, x_km / 3))
    )[:, 0]
    spacing_km = (distance_km / grid.mapping.voxels_per_slope, 1 / grid.mapping.voxels_per_height_km)
    section_km = np.subtract(
        *(ndimage.distance_transform_edt(mask, spacing_km) for mask in (is_cloud, ~is_cloud))
    )
    apparent_z_km = grid.z_km * distance_km / grid.y_km
    height_indices = (apparent_z_km - grid.mapping.min_height_km) * grid.mapping.voxels_per_height_km
    indices = np.array(np.broadcast_arrays(np.arange(grid.shape[0])[:, None, None], height_indices))
    depth_km = ndimage.map_coordinates(
        ndimage.gaussian_filter(section_km, 1), indices, order=1, mode="nearest"
    )
    streaks_km = 0.02 * sample_fractal_noise(rng, x_km / 2.2, origin_z.clip(-4, 1) / 1.1, grid.y_km)
    cloud = Cloud(
        grid,
        np.minimum(depth_km, 0.11 + 0.2 * smoothstep(-0.7, 0, section_z_km))
        + streaks_km
        + 0.035
        - 0.6 * (grid.y_km - distance_km) ** 2,
        wispiness=0.6 + 0.4 * smoothstep(-0.1, -0.5, section_z_km),
        crisp=Surface(24, 0.07, 0.04, (0.9, 0.9, 0.9)),
        wispy=Surface(3.5, 0.19, 0.05, (1.8, 1.0, 0.7)),
        scattering=Scattering(shadow_ratio=0.3, diffusion_ratio=0.2),
    )
    layer = render_cloud(view, cloud, sun_direction=get_direction(-96, 24))
    above_layer_km = layer.height_km - layer_height_km - 0.035 * distance_km * view.directions[..., 0]
    sunlight = blend_layer([0.22, 0.12, 0.14], view.lighting.sunlight, smoothstep(-0.7, 0.35, above_layer_km))
    streaks = create_veil(view, rng, 0.9, 80.0) * smoothstep(9, 4, view.elevation_deg)
    sky = draw_ice_cloud(render_sky(view), view, 0.22 * streaks, 0.4)
    image = composite_cloud(sky, view, layer, visibility_km=70, sunlight=sunlight)
    return draw_landscape(image, view, raise_observer(Landscape.FOREST, 0.25), rng, Weather(visibility_km=70))


def render_asperitas(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.STORM,
        field_of_view_deg=44,
        sun_azimuth_deg=-40,
        sun_elevation_deg=12,
        horizon_fraction=0.09,
    )
    grid = create_grid(
        view, slope=(-0.65, 0.55), y_km=(1.7, 30), z_km=(1.05, 2.1), voxel_counts=(400, 640, 96)
    )
    u = grid.x_km + 0.7 * grid.y_km + 0.17 * sample_smooth_noise(rng, grid.x_km / 1.7, grid.y_km / 2.0)
    v = 0.8 * grid.y_km - 0.7 * grid.x_km + 0.2 * sample_smooth_noise(rng, grid.x_km / 1.4, grid.y_km / 2.0)
    swell = sample_smooth_noise(rng, u / 2.4, v / 1.2)
    crests = np.hypot(sample_smooth_noise(rng, u / 1.7, v / 0.85), 0.15)
    ripples = sample_fractal_noise(rng, u / 1.6, swell * 0.8)
    base_km = 1.55 + 0.06 * swell - 0.085 * crests + 0.009 * ripples
    surface = Surface(40, 0.04, 0.004, (2.0, 2.0, 1.0))
    scattering = Scattering(shadow_ratio=0.2, diffusion_ratio=0.14, forward_gain=0.05)
    cloud = Cloud(
        grid, grid.z_km - base_km, wispiness=1.0, crisp=surface, wispy=surface, scattering=scattering
    )
    layer = render_cloud(view, cloud, sun_direction=get_direction(-45, -10))
    layer = replace(layer, opacity=layer.opacity * smoothstep(30, 17, layer.distance_km))

    backdrop = sample_gradient(view.elevation_deg, {0: "#e0cda6", 3: "#c9c2ab", 7: "#8d9698", 20: "#66737f"})
    # Daylight diffuses down through the layer, most of all where the base is highest.
    transmitted = np.exp((layer.height_km - 1.6) / 0.08).clip(0, 1.5)[..., None] * parse_color("#a4b0b6")
    image = composite_cloud(
        backdrop, view, layer, visibility_km=36, sunlight=(0.1, 0.1, 0.1), groundlight=(0.012, 0.022, 0.04)
    )
    image = blend_layer(image, image + transmitted, layer.opacity * np.exp(-layer.distance_km / 14))
    return draw_landscape(image, view, Landscape.HILLS, rng)


def render_horseshoe_vortex(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=compress_sky(lighting.NOON, 2.4),
        field_of_view_deg=23,
        sun_azimuth_deg=-105,
        sun_elevation_deg=42,
        horizon_fraction=0.07,
    )
    sky = render_sky(view)
    far_field = build_heap_field(rng, view, y_km=(24, 55), base_km=1.2, radius_km=0.3, cloud_count=24)
    image = composite_cloud(sky, view, render_cloud(view, far_field), visibility_km=35)

    grid = create_grid(
        view, slope=(-0.15, 0.15), y_km=(5.75, 6.25), z_km=(0.3, 1.55), voxel_counts=(260, 75, 200)
    )
    x = grid.x_km + 0.28 * (grid.z_km - 1.0) + 0.02 * sample_smooth_noise(rng, grid.z_km / 0.5, grid.x_km)
    y, z = grid.y_km - 6, (grid.z_km - 0.9) / 1.2
    arc_rad = np.arctan2(x, z)
    radial_km = np.hypot(x, np.maximum(z, 0.4 * z)) - 0.34
    leg_fraction = np.abs(arc_rad + 0.05) / 2.55
    twist_rad = arc_rad * 5
    twisted_x = radial_km * np.cos(twist_rad) - y * np.sin(twist_rad)
    twisted_y = radial_km * np.sin(twist_rad) + y * np.cos(twist_rad)
    strands_km = 0.011 * sample_fractal_noise(rng, arc_rad * 1.1, twisted_x / 0.16, twisted_y / 0.16)
    cloud = Cloud(
        grid,
        (0.043 + 0.017 * evaluate_gaussian(arc_rad - 0.3, 0.9)) * (1 - leg_fraction**4)
        - 0.1 * smoothstep(0.85, 1.05, leg_fraction)
        - np.hypot(radial_km, y)
        + strands_km,
        wispiness=0.7 + 0.4 * leg_fraction,
        crisp=Surface(70, 0.02, 0.008, (0.35, 0.35, 0.35)),
        wispy=Surface(12, 0.07, 0.01, (0.3, 0.3, 0.3)),
        scattering=Scattering(shadow_ratio=0.25, diffusion_ratio=0.2),
    )
    image = composite_cloud(image, view, render_cloud(view, cloud), visibility_km=60)
    return draw_landscape(image, view, raise_observer(Landscape.SNOW, 0.14), rng)
