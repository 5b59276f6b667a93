"""Layers broken into cloudlets, rolls and bands."""

from dataclasses import replace

import numpy as np

from illustrations import lighting
from illustrations.arrays import FloatArray, evaluate_gaussian, smoothstep
from illustrations.land import Landscape, draw_landscape
from illustrations.layers.fibres import draw_ice_cloud
from illustrations.layers.plane import create_veil, get_plane_position, sample_plane_noise
from illustrations.layers.slab import Slab, draw_slab
from illustrations.layers.thickness import create_cells, create_patches, create_rolls
from illustrations.noise import sample_noise
from illustrations.sky import render_sky
from illustrations.view import SceneContext


def render_stratocumulus(context: SceneContext) -> FloatArray:
    rng = context.rng
    light = replace(lighting.MORNING, skylight=np.array([0.2, 0.25, 0.35]))
    view = context.create_view(lighting=light, field_of_view_deg=64, sun_azimuth_deg=35, sun_elevation_deg=42)
    thickness = (
        0.4 + 0.26 * create_cells(rng, 24) + 0.09 * create_cells(rng, 70) + 0.1 * create_rolls(rng, 3, 16)
    )
    thickness += 0.1 * create_patches(rng, 5)
    slab = Slab(
        thickness, 15.0, 1.3, 0.28, 10.0, 0.16, detail_amplitude=0.11, edge_softness=0.7, visibility_km=28.0
    )
    return draw_landscape(draw_slab(render_sky(view), view, slab, rng), view, Landscape.SEA, rng)


def render_altocumulus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.NOON,
        field_of_view_deg=66,
        sun_azimuth_deg=65,
        sun_elevation_deg=28,
        horizon_fraction=0.07,
    )
    thickness = 0.27 + 0.28 * create_cells(rng, 56, 0.16) + 0.08 * create_rolls(rng, 14, 24, 0.4)
    thickness += 0.11 * create_patches(rng, 4)
    slab = Slab(thickness, 25.0, 3.6, 0.14, 3.4, 0.14, detail_amplitude=0.14, edge_softness=1.15)
    return draw_landscape(draw_slab(render_sky(view), view, slab, rng), view, Landscape.HILLS, rng)


def render_cirrocumulus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.NOON,
        field_of_view_deg=72,
        sun_azimuth_deg=-95,
        sun_elevation_deg=45,
        horizon_fraction=0.04,
    )
    ripples = create_rolls(rng, 36, 22, 0.5) * smoothstep(-1.0, 1.0, create_patches(rng, 3))
    thickness = 0.2 + 0.25 * create_cells(rng, 100) + 0.2 * ripples + 0.07 * create_patches(rng, 8)
    x, y = view.screen_position
    patch = evaluate_gaussian(y - 0.12 - 0.25 * x, 0.24) + 0.2 * sample_plane_noise(view, rng, 0.8, 2.5, 55)
    slab = Slab(thickness, 17.0, 8.0, 0.05, 1.0, 0.1, edge_softness=1.0, visibility_km=80.0, brightness=1.1)
    image = draw_ice_cloud(
        render_sky(view), view, 0.07 * smoothstep(0.1, 1.2, patch) * create_veil(view, rng, 0.6)
    )
    image = draw_slab(image, view, slab, rng, 0.9 * smoothstep(-0.1, 0.9, patch) - 0.82)
    return draw_landscape(image, view, Landscape.MOUNTAINS, rng)


def render_undulatus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.GOLDEN, field_of_view_deg=62, sun_azimuth_deg=-60, sun_elevation_deg=14
    )
    thickness = 0.33 + 0.31 * create_rolls(rng, 9, 24, 0.3) + 0.04 * create_cells(rng, 90)
    thickness += 0.12 * create_patches(rng, 4)
    slab = Slab(thickness, 20.0, 3.2, 0.13, 3.4, 0.16, detail_amplitude=0.06, edge_softness=1.3)
    return draw_landscape(draw_slab(render_sky(view), view, slab, rng), view, Landscape.PLAIN, rng)


def render_radiatus(context: SceneContext) -> FloatArray:
    """Parallel bands along the line of sight, which perspective makes converge."""
    rng = context.rng
    view = context.create_view(
        lighting=lighting.MORNING, field_of_view_deg=72, sun_azimuth_deg=-60, sun_elevation_deg=20
    )
    across, along = get_plane_position(view, 4.0, 17.0)
    phase = across / 3.6 + 0.2 * sample_noise(rng, across / 9.0, along / 200.0, 2.6)
    phase += 0.06 * sample_noise(rng, across / 3.0, along / 7.0)
    bands = 0.36 * np.cos(2.0 * np.pi * phase) + 0.14 * sample_noise(rng, across / 5.0, along / 30.0)
    # The bands end before their vanishing point.
    bands -= smoothstep(25.0, 90.0, np.hypot(across, along))
    thickness = 0.2 + 0.1 * create_cells(rng, 60) + 0.13 * create_patches(rng, 8)
    slab = Slab(thickness, 22.0, 4.0, 0.24, 5.0, 0.2, 0.11, edge_softness=1.4, visibility_km=55.0)
    sky = draw_ice_cloud(render_sky(view), view, 0.05 * create_veil(view, rng, 0.9, 17.0))
    return draw_landscape(draw_slab(sky, view, slab, rng, bands), view, Landscape.DESERT, rng)


def render_duplicatus(context: SceneContext) -> FloatArray:
    """The low sun still lights the upper layer while the lower one is in shadow."""
    rng = context.rng
    view = context.create_view(
        lighting=lighting.SUNSET, field_of_view_deg=60, sun_azimuth_deg=30, sun_elevation_deg=2
    )
    upper = 0.36 + 0.13 * create_cells(rng, 90) + 0.2 * create_rolls(rng, -34, 22, 0.4)
    upper += 0.12 * create_patches(rng, 3)
    image = draw_slab(
        render_sky(view),
        view,
        Slab(upper, 28.0, 5.5, 0.1, 1.4, 0.16, edge_softness=1.2, visibility_km=70.0, brightness=1.5),
        rng,
    )
    shaded_light = replace(view.lighting, sunlight=np.array([0.16, 0.07, 0.05]))
    lower = 0.06 + 0.17 * create_cells(rng, 34) + 0.26 * create_rolls(rng, 3, 4, 0.35)
    lower += 0.2 * create_patches(rng, 6)
    slab = Slab(lower, 16.0, 2.2, 0.2, 12.0, 0.15, detail_amplitude=0.1, edge_softness=0.6, brightness=0.7)
    image = draw_slab(image, replace(view, lighting=shaded_light), slab, rng)
    return draw_landscape(image, view, Landscape.SEA, rng)
