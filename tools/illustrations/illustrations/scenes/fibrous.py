"""Clouds made of falling or drifting ice."""

from dataclasses import replace

import numpy as np

from illustrations import lighting
from illustrations.arrays import FloatArray, blend_layer, evaluate_gaussian, sample_gradient, smoothstep
from illustrations.land import Landscape, draw_landscape
from illustrations.layers.aircraft import create_aircraft_mask
from illustrations.layers.fibres import FibreCanvas, Trajectory, create_arc, create_sources, draw_ice_cloud
from illustrations.layers.plane import create_veil, get_plane_position, rotate_coordinates, sample_plane_noise
from illustrations.noise import sample_noise
from illustrations.sky import render_sky, render_stars
from illustrations.view import SceneContext, View


def _create_hook(size: float) -> Trajectory:
    """Ice falls from the tuft into slower wind, which draws it out into a long tail."""
    return lambda age: (
        size * (0.1 * age - 1.35 * age**1.8),
        -size * (0.17 * (1.0 - np.exp(-5.0 * age)) + 0.2 * age),
    )


def render_cirrus(context: SceneContext) -> FloatArray:
    """Feathery plumes: short fibres that fan out from curved spines."""
    rng = context.rng
    view = context.create_view(
        lighting=lighting.NOON, field_of_view_deg=66, sun_azimuth_deg=120, sun_elevation_deg=40
    )
    canvas = FibreCanvas(view, rng, 0.0065)
    for start_x, start_y, length in (
        (-0.42, -0.05, 0.75),
        (-0.02, -0.13, 0.5),
        (-0.55, 0.17, 0.4),
        (-0.4, -0.2, 0.3),
    ):
        for position in np.linspace(0.0, 1.0, 16):
            size = length * (0.35 + np.sin(np.pi * position**0.8)) * rng.uniform(0.6, 1.2)
            origin = np.array([start_x + length * position, start_y + length**2 * 0.45 * position**1.5])
            sources = create_sources(rng, 0.045 * length, 0.022 * length, 9) + origin
            arc = create_arc(0.4 * size, rng.normal(-72.0 + 25.0 * position, 8.0), rng.uniform(0.2, 0.6))
            canvas.add_fibres(sources, arc, 0.0052 * size * length, 1.7)
            canvas.add_fibres(sources, create_arc(0.4 * size, -112.0, 0.15), 0.002 * size * length)
    optical_depth = canvas.get_optical_depth(0.35) + 0.025 * create_veil(view, rng, 1.2)
    return draw_landscape(draw_ice_cloud(render_sky(view), view, optical_depth), view, Landscape.SEA, rng)


def render_uncinus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.MORNING, field_of_view_deg=66, sun_azimuth_deg=-120, sun_elevation_deg=30
    )
    canvas = FibreCanvas(view, rng, 0.0055)
    tufts = [
        (0.3, 0.29, 0.55),
        (-0.04, 0.31, 0.42),
        (0.37, 0.06, 0.42),
        (0.04, 0.06, 0.36),
        (-0.27, 0.15, 0.28),
    ]
    tufts += [(0.22, -0.11, 0.24), (-0.2, -0.09, 0.2), (0.44, -0.17, 0.15), (-0.02, -0.19, 0.12)]
    for x, y, size in tufts:
        origin = np.array([x, y]) + rng.normal(0.0, 0.012, 2)
        sources = create_sources(rng, 0.034 * size, 0.036 * size, 14) + origin
        canvas.add_fibres(sources, _create_hook(1.15 * size), rng.uniform(0.035, 0.055) * size**2, 0.7)
        canvas.add_fibres(sources, create_arc(0.1 * size, -80.0, 0.3), 0.004 * size**2)
    optical_depth = canvas.get_optical_depth(0.35) + 0.03 * create_veil(view, rng, 1.1)
    return draw_landscape(draw_ice_cloud(render_sky(view), view, optical_depth), view, Landscape.HILLS, rng)


def render_fibratus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.GOLDEN, field_of_view_deg=66, sun_azimuth_deg=110, sun_elevation_deg=12
    )
    canvas = FibreCanvas(view, rng, 0.0018)
    for y in np.linspace(-0.27, 0.33, 34):
        size = 0.5 + 1.2 * (y + 0.27)
        sources = create_sources(rng, 0.05, 0.006 * size, 5) + np.array([rng.uniform(-0.75, 0.25), y])
        arc = create_arc(0.8 * size, 80.0 - 26.0 * size + 10.0 + rng.normal(0.0, 1.5), 0.07)
        canvas.add_fibres(sources, arc, 0.0036 * size**2, 0.6)
    optical_depth = canvas.get_optical_depth(0.15) + 0.015 * create_veil(view, rng, 0.9)
    return draw_landscape(draw_ice_cloud(render_sky(view), view, optical_depth), view, Landscape.SNOW, rng)


def _create_trail(
    view: View, rng: np.random.Generator, head: tuple[float, float], heading_deg: float, initial_age: float
) -> FloatArray:
    """Optical depth of the two engine trails behind `head`, which widen, merge and turn lumpy with age."""
    x, y = view.screen_position
    across, along = rotate_coordinates(x - head[0], y - head[1], heading_deg)
    age = np.maximum(initial_age - along, 0.0)
    width = 0.0018 + 0.011 * age
    across = across + 0.3 * width * smoothstep(0.1, 0.7, age) * sample_noise(
        rng, along * 18.0, across * 14.0, 1.6
    )
    profile = evaluate_gaussian(np.abs(across) - 0.0055, width) * smoothstep(0.025, 0.07, age)
    lumps = np.exp(0.5 * smoothstep(0.0, 0.6, age) * sample_noise(rng, along * 26.0, across * 18.0, 1.5))
    return np.asarray(2.2 * profile * lumps / (1.0 + 2.2 * age**2))


def render_contrail(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.SUNSET if context.variant else lighting.NOON,
        field_of_view_deg=62,
        sun_azimuth_deg=-40 if context.variant else -130,
        sun_elevation_deg=2 if context.variant else 35,
        horizon_fraction=0.06,
    )
    head, heading_deg = (0.24, 0.25), rng.uniform(56.0, 62.0)
    if context.variant:
        head, heading_deg = (-0.2, 0.22), -24.0
    optical_depth = _create_trail(view, rng, head, heading_deg, 0.0) + 0.01 * create_veil(view, rng, 1.0)
    if context.variant:
        optical_depth += 0.06 * create_veil(view, rng, 1.2)
    else:
        optical_depth += _create_trail(view, rng, (-0.2, 0.17), -58.0, 1.5)
        optical_depth += 0.5 * _create_trail(view, rng, (0.1, -0.17), 98.0, 0.7)
    optical_depth *= smoothstep(0.0, 10.0, view.elevation_deg)
    image = draw_ice_cloud(render_sky(view), view, optical_depth, 1.15)
    image = blend_layer(image, [0.9, 0.92, 0.98], create_aircraft_mask(view, head, heading_deg, 0.028))
    return draw_landscape(image, view, Landscape.SEA if context.variant else Landscape.FOREST, rng)


def render_noctilucent(context: SceneContext) -> FloatArray:
    rng = context.rng
    twilight = {
        0.0: "#b06a3c",
        1.5: "#a58a62",
        4.0: "#41617f",
        10.0: "#1b3768",
        24.0: "#0c1a40",
        90.0: "#050a1e",
    }
    light = replace(lighting.NIGHT, solar_gradient=twilight)
    view = context.create_view(
        lighting=light, field_of_view_deg=56, sun_azimuth_deg=5, sun_elevation_deg=-10, horizon_fraction=0.2
    )
    across, along = get_plane_position(view, 83.0, -25.0)
    warp = sample_noise(rng, across / 130.0, along / 200.0, 2.7)
    billows = np.sin(across / 0.9 + 9.0 * warp + 1.2 * sample_plane_noise(view, rng, 0.25)) * smoothstep(
        -0.2, 1.6, sample_plane_noise(view, rng, 0.9, 1.5)
    )
    bands = sample_plane_noise(view, rng, 0.7, 6.0, 62.0, 1.9)
    filaments = np.exp(-2.2 * np.abs(bands)) + 0.6 * np.exp(
        -2.5 * np.abs(sample_plane_noise(view, rng, 0.9, 5.0, -50))
    )
    patches = sample_plane_noise(view, rng, 1.5, 2.0, 80.0)
    extent = smoothstep(1.0, 5.0, view.elevation_deg) * smoothstep(
        27.0, 7.0, view.elevation_deg - 2.2 * patches
    )
    glow = extent * (0.12 + filaments) * (1.0 + 0.45 * billows) * np.exp(0.3 * patches)
    color = sample_gradient(
        view.elevation_deg, {2.0: "#d0bd96", 6.0: "#b4d4e2", 12.0: "#86bbe8", 24.0: "#4a83d0"}
    )
    image = render_sky(view) + render_stars(view, rng) + 0.7 * glow[..., None] * color
    return draw_landscape(image, view, Landscape.LAKE, rng)
