"""Smooth accessory clouds that a growing tower lifts or pierces."""

from dataclasses import replace
from functools import partial

import numpy as np
from numpy.typing import ArrayLike

from illustrations import lighting
from illustrations.arrays import FloatArray, blend_layer, smoothstep
from illustrations.land import Landscape, draw_landscape
from illustrations.sky import render_sky
from illustrations.view import SceneContext, View
from illustrations.volume.fields import sample_fractal_noise, sample_smooth_noise
from illustrations.volume.grid import create_grid
from illustrations.volume.heaps import build_heap
from illustrations.volume.lenses import Plate, build_lenses
from illustrations.volume.medium import Surface
from illustrations.volume.renderer import Cloud, composite_cloud, render_cloud
from illustrations.volume.spheres import Tower
from illustrations.volume.telephoto import compress_sky

# Centre x, height, half-length and half-thickness, in km.
VELUM_SHEETS = ((-1.2, 3.4, 7.0, 0.22), (3.8, 3.85, 4.8, 0.14), (-5.0, 2.95, 2.8, 0.11))


def _draw_veiled_heap(view: View, heap: Cloud, veil: Cloud, veil_albedo: ArrayLike) -> FloatArray:
    """Draw all of `veil` over the sky, and over `heap` only the part that is in front of it."""
    sky = render_sky(view)
    composite = partial(composite_cloud, view=view, visibility_km=110, haze=sky)
    heap_layer = render_cloud(view, heap)
    heap_distance_km = np.where(heap_layer.opacity > 0.01, heap_layer.distance_km, heap.grid.y_km.max())
    front_layer = render_cloud(view, veil, max_distance_km=heap_distance_km)
    opaque_heap = composite(sky, layer=replace(heap_layer, opacity=np.ones_like(heap_layer.opacity)))
    veiled_heap = composite(opaque_heap, layer=front_layer, albedo=veil_albedo)
    veiled_sky = composite(sky, layer=render_cloud(view, veil), albedo=veil_albedo)
    return blend_layer(veiled_sky, veiled_heap, heap_layer.opacity)


def render_pileus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=replace(compress_sky(lighting.NOON, 2.4), sunlight=np.array([1.45, 1.2, 0.9])),
        field_of_view_deg=19,
        sun_azimuth_deg=-100,
        sun_elevation_deg=18,
        pitch_deg=17.4,
    )
    heap_grid = create_grid(
        view, slope=(-0.23, 0.23), y_km=(17, 23), z_km=(2, 7.2), voxel_counts=(380, 200, 220)
    )
    towers = [
        Tower(x_km=0.0, y_km=20.0, top_km=6.7, radius_km=1.45, taper=0.92),
        Tower(x_km=-1.8, y_km=19.2, top_km=5.2, radius_km=1.1),
        Tower(x_km=1.8, y_km=19.0, top_km=5.2, radius_km=1.1),
        Tower(x_km=0.3, y_km=18.6, top_km=4.6, radius_km=0.9),
        Tower(x_km=-2.9, y_km=19.6, top_km=4.3, radius_km=0.95),
        Tower(x_km=3.0, y_km=20.0, top_km=4.5, radius_km=0.95),
    ]
    heap = build_heap(rng, heap_grid, towers, base_km=1.5, scale_km=0.9, wispiness=0.03)
    cap_grid = create_grid(
        view, slope=(-0.15, 0.15), y_km=(18, 21.5), z_km=(5.9, 7.8), voxel_counts=(240, 120, 150)
    )
    plates = [
        Plate(x_km=0.0, y_km=19.6, z_km=7.05, radius_km=2.4, half_thickness_km=0.2, arch_km=0.8),
        Plate(x_km=0.1, y_km=19.6, z_km=7.42, radius_km=1.7, half_thickness_km=0.1, arch_km=0.48),
    ]
    cap = build_lenses(rng, cap_grid, plates, scale_km=0.24, extinction_per_km=3.2)
    return _draw_veiled_heap(view, heap, cap, veil_albedo=1.3)


def render_velum(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=compress_sky(lighting.GOLDEN, 1.5),
        field_of_view_deg=31,
        sun_azimuth_deg=104,
        sun_elevation_deg=22,
    )
    heap_grid = create_grid(
        view, slope=(-0.33, 0.31), y_km=(21, 27.5), z_km=(0.8, 8), voxel_counts=(430, 160, 230)
    )
    towers = [
        Tower(x_km=-1.4, y_km=24.5, top_km=7.3, radius_km=1.55, lean_km=0.5, taper=0.8),
        Tower(x_km=-3.2, y_km=24.6, top_km=5.0, radius_km=1.1),
        Tower(x_km=2.5, y_km=25.0, top_km=5.7, radius_km=1.2, lean_km=0.4, taper=0.8),
        Tower(x_km=0.4, y_km=23.4, top_km=2.9, radius_km=1.0),
        Tower(x_km=-4.9, y_km=24.0, top_km=2.3, radius_km=0.9),
        Tower(x_km=4.2, y_km=24.6, top_km=3.0, radius_km=1.0),
        Tower(x_km=5.8, y_km=25.0, top_km=2.1, radius_km=0.8),
        Tower(x_km=7.0, y_km=25.5, top_km=1.8, radius_km=0.6),
    ]
    heap = build_heap(rng, heap_grid, towers, base_km=1.0, scale_km=1.15, wispiness=0.05)
    grid = create_grid(
        view, slope=(-0.35, 0.35), y_km=(18.5, 26), z_km=(2.6, 4.4), voxel_counts=(340, 150, 110)
    )
    x, y = grid.x_km, grid.y_km
    depth_km = np.full(grid.shape, -1.0, np.float32)
    for centre_x_km, level_km, half_length_km, half_thickness_km in VELUM_SHEETS:
        outline = 1 - ((x - centre_x_km) / half_length_km) ** 2 - ((y - 22.0) / 2.4) ** 2
        outline += 0.18 * sample_fractal_noise(rng, x / 5, y / 2.5)
        height_km = grid.z_km - level_km - 0.04 * sample_smooth_noise(rng, x / 5, y / 4)
        depth_km = np.maximum(depth_km, half_thickness_km * outline - np.abs(height_km))
    surface = Surface(3.2, 0.16, 0.028, (9.0, 5.0, 1.3))
    veil = Cloud(grid, depth_km, wispiness=1.0, crisp=surface, wispy=surface)
    # The towers shade the veil on their left.
    veil_albedo = blend_layer(
        (0.17, 0.22, 0.34), (0.6, 0.6, 0.68), smoothstep(0.1, 0.5, view.screen_position[0])
    )
    image = _draw_veiled_heap(view, heap, veil, veil_albedo)
    return draw_landscape(image, view, Landscape.HILLS, rng)
