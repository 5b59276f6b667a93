"""Heap clouds that rise from the boundary layer."""

from dataclasses import replace

import numpy as np

from illustrations import lighting
from illustrations.arrays import FloatArray, blend_layer, evaluate_gaussian, smoothstep
from illustrations.land import Landscape, draw_landscape
from illustrations.sky import render_sky
from illustrations.view import SceneContext
from illustrations.volume.fields import sample_fractal_noise
from illustrations.volume.grid import create_grid
from illustrations.volume.heaps import build_heap, build_heap_field
from illustrations.volume.medium import Surface
from illustrations.volume.renderer import composite_cloud, render_cloud
from illustrations.volume.spheres import Tower
from illustrations.volume.telephoto import compress_sky, raise_observer


def render_cumulus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=compress_sky(lighting.MORNING if context.variant else lighting.NOON, 1.25),
        field_of_view_deg=44,
        sun_azimuth_deg=-112,
        sun_elevation_deg=40,
    )
    sky = render_sky(view)
    far_field = build_heap_field(rng, view, y_km=(12, 45), base_km=1.15, radius_km=0.36, cloud_count=60)
    image = composite_cloud(sky, view, render_cloud(view, far_field), visibility_km=32)

    grid = create_grid(view, slope=(-0.42, 0.42), y_km=(4, 6.3), z_km=(1, 2.7), voxel_counts=(360, 180, 165))
    towers = [
        Tower(x_km=0.05, y_km=5.1, top_km=2.42, radius_km=0.54, lean_km=0.08),
        Tower(x_km=-0.55, y_km=4.95, top_km=2.0, radius_km=0.42),
        Tower(x_km=0.62, y_km=5.1, top_km=2.02, radius_km=0.42),
        Tower(x_km=-1.08, y_km=5.0, top_km=1.65, radius_km=0.3),
        Tower(x_km=1.12, y_km=5.0, top_km=1.6, radius_km=0.28),
        Tower(x_km=0.25, y_km=4.65, top_km=1.65, radius_km=0.3),
        Tower(x_km=-0.3, y_km=5.5, top_km=1.7, radius_km=0.4),
    ]
    heap = build_heap(rng, grid, towers, base_km=1.15, scale_km=0.45, wispiness=0.22)
    image = composite_cloud(image, view, render_cloud(view, heap), visibility_km=45, haze=sky)
    return draw_landscape(image, view, Landscape.LAKE if context.variant else Landscape.HILLS, rng)


def render_congestus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=compress_sky(lighting.GOLDEN if context.variant else lighting.MORNING, 1.7),
        field_of_view_deg=44,
        sun_azimuth_deg=108,
        sun_elevation_deg=26,
    )
    sky = render_sky(view)
    far_field = build_heap_field(rng, view, y_km=(18, 45), base_km=1.0, radius_km=0.65, cloud_count=36)
    image = composite_cloud(sky, view, render_cloud(view, far_field), visibility_km=40)

    grid = create_grid(
        view, slope=(-0.33, 0.33), y_km=(12, 17.5), z_km=(0.8, 8), voxel_counts=(320, 165, 250)
    )
    towers = [
        Tower(x_km=0.0, y_km=15.0, top_km=7.3, radius_km=1.45, lean_km=0.3, taper=0.88),
        Tower(x_km=-1.6, y_km=14.6, top_km=5.3, radius_km=1.15, lean_km=-0.2, taper=0.85),
        Tower(x_km=1.8, y_km=14.8, top_km=4.3, radius_km=1.1, lean_km=0.2, taper=0.85),
        Tower(x_km=0.3, y_km=13.7, top_km=3.3, radius_km=0.85),
        Tower(x_km=-2.6, y_km=14.6, top_km=2.8, radius_km=0.75),
        Tower(x_km=2.8, y_km=14.6, top_km=2.3, radius_km=0.65),
        Tower(x_km=-3.5, y_km=14.8, top_km=1.7, radius_km=0.5),
    ]
    heap = build_heap(rng, grid, towers, base_km=1.0, scale_km=0.95, wispiness=0.05)
    image = composite_cloud(image, view, render_cloud(view, heap), visibility_km=75, haze=sky)
    return draw_landscape(image, view, Landscape.TOWN if context.variant else Landscape.SEA, rng)


def render_flammagenitus(context: SceneContext) -> FloatArray:
    rng = context.rng
    smoky_gradient = {0.0: "#c09a76", 4: "#c4ad95", 11: "#9fabb5", 22: "#5f8ab6", 45: "#3a66a0"}
    view = context.create_view(
        lighting=replace(lighting.MORNING, solar_gradient=smoky_gradient, antisolar_gradient=smoky_gradient),
        field_of_view_deg=46,
        sun_azimuth_deg=-110,
        sun_elevation_deg=28,
        horizon_fraction=0.12,
    )
    grid = create_grid(
        view, slope=(-0.28, 0.48), y_km=(10, 15), z_km=(-0.3, 6.6), voxel_counts=(360, 150, 250)
    )
    towers = [
        Tower(x_km=-1.5, y_km=12.0, top_km=6.0, radius_km=0.3, lean_km=1.9, taper=3.9),
        Tower(x_km=-1.0, y_km=11.8, top_km=4.6, radius_km=0.25, lean_km=2.5, taper=3.4),
        Tower(x_km=-2.0, y_km=12.0, top_km=4.7, radius_km=0.22, lean_km=1.3, taper=3.5),
        Tower(x_km=-0.5, y_km=12.6, top_km=2.9, radius_km=0.4, lean_km=3.0, taper=2.3),
        Tower(x_km=1.0, y_km=13.0, top_km=2.5, radius_km=0.3, lean_km=3.4, taper=2.5),
        Tower(x_km=2.5, y_km=13.0, top_km=2.3, radius_km=0.3, lean_km=3.2, taper=2.6),
    ]
    plume = build_heap(rng, grid, towers, base_km=-0.2, scale_km=0.8, wispiness=0.03)
    drift = smoothstep(-0.4, 1.8, grid.x_km) * smoothstep(3.6, 2.4, grid.z_km)
    smoke = Surface(
        extinction_per_km=1.6, edge_width_km=0.45, noise_amplitude_km=0.09, noise_tile_km=(6, 4, 3)
    )
    layer = render_cloud(view, replace(plume, wispiness=np.maximum(plume.wispiness, drift), wispy=smoke))

    x_km = layer.distance_km * view.directions[..., 0]
    turbulence = sample_fractal_noise(rng, x_km / 1.5, layer.height_km / 1.5)
    condensation = smoothstep(2.4, 4.3, layer.height_km + 0.2 * turbulence - 0.1 * x_km)
    smoke_albedo = blend_layer([0.13, 0.09, 0.065], [0.42, 0.29, 0.19], smoothstep(0.2, 2.8, layer.height_km))
    albedo = blend_layer(smoke_albedo, [1.0, 1.0, 1.0], condensation)
    image = composite_cloud(render_sky(view), view, layer, visibility_km=110, albedo=albedo)
    fire = evaluate_gaussian(x_km + 1.2, 0.8) * np.exp(
        0.6 * turbulence - np.abs(layer.height_km - 0.15) / 0.17
    )
    image += (fire * layer.opacity)[..., None] * np.array([0.8, 0.15, 0.015])
    return draw_landscape(image, view, raise_observer(Landscape.FOREST, 0.2), rng)
