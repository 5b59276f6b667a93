"""Halos from ice crystals."""

from dataclasses import replace

import numpy as np

from illustrations import lighting
from illustrations.arrays import FloatArray, evaluate_gaussian, smoothstep
from illustrations.land import Landscape, draw_landscape, draw_treetops
from illustrations.layers.deck import draw_cloud_deck
from illustrations.layers.fibres import draw_ice_cloud
from illustrations.layers.plane import create_veil, sample_plane_noise
from illustrations.noise import sample_noise
from illustrations.optics.halos import HORIZONTAL_COLUMNS, create_plates, render_arcs, render_ring
from illustrations.optics.spectrum import scale_saturation
from illustrations.sky import render_sky, render_sun
from illustrations.view import SceneContext, View

# A camera that points at the sun exposes for it, which darkens the sky.
BACKLIT_EXPOSURE = 0.55


def _render_halo_sky(
    view: View, halos: FloatArray, veil: FloatArray, optical_depth: float = 0.05
) -> FloatArray:
    """Halos are brighter where `veil`, the relative thickness of the ice cloud, is greater."""
    sky = BACKLIT_EXPOSURE * draw_ice_cloud(render_sky(view), view, optical_depth * veil)
    return sky + halos * np.tanh(veil)[..., None] * view.lighting.sunlight + render_sun(view, 1.1)


def render_22_degree_halo(context: SceneContext) -> FloatArray:
    rng = context.rng
    if context.variant:
        view = context.create_view(
            lighting=lighting.GOLDEN, field_of_view_deg=78, sun_azimuth_deg=7, sun_elevation_deg=24
        )
    else:
        view = context.create_view(
            lighting=lighting.NOON,
            field_of_view_deg=72,
            sun_azimuth_deg=0,
            sun_elevation_deg=46,
            pitch_deg=44,
        )
    ring = scale_saturation(render_ring(view, rng), 1.4)
    image = _render_halo_sky(view, 0.55 * ring, create_veil(view, rng, 0.9 if context.variant else 0.4), 0.06)
    if context.variant:
        return draw_landscape(image, view, Landscape.MOUNTAINS, rng)
    return draw_treetops(image, view, rng, 0.2)


def render_sundog(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.GOLDEN if context.variant else lighting.MORNING,
        field_of_view_deg=62 if context.variant else 46,
        sun_azimuth_deg=0 if context.variant else -13,
        sun_elevation_deg=9 if context.variant else 14,
        horizon_fraction=0.1,
    )
    sundogs = (
        render_arcs(view, create_plates(3.3), rng) * smoothstep(6.0, 20.0, view.sun_angle_deg)[..., None]
    )
    halos = 3.4 * scale_saturation(sundogs, 1.9) / view.lighting.sunlight + 0.05 * render_ring(view, rng)
    image = 0.7 * _render_halo_sky(view, halos, create_veil(view, rng, 0.45))
    return draw_landscape(image, view, Landscape.LAKE if context.variant else Landscape.SNOW, rng)


def render_circumzenithal_arc(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.NOON, field_of_view_deg=40, sun_azimuth_deg=0, sun_elevation_deg=21, pitch_deg=69
    )
    arc = scale_saturation(render_arcs(view, create_plates(0.6), rng), 1.15)
    image = _render_halo_sky(view, 1.0 * arc, create_veil(view, rng, 0.8), 0.09)
    return draw_treetops(1.3 * image, view, rng, 0.2, has_conifers=False)


def render_circumhorizon_arc(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.NOON,
        field_of_view_deg=32,
        sun_azimuth_deg=0,
        sun_elevation_deg=60.5,
        horizon_fraction=0.05,
    )
    x, y = view.screen_position
    flames = sample_noise(rng, 7.0 * (x - 0.9 * y - 2.0 * y**2), 1.6 * y, 1.7)
    patch = evaluate_gaussian(view.elevation_deg - 11.5 - 0.9 * sample_noise(rng, 2.0 * x, 2.0 * y), 3.8)
    veil = 0.05 * create_veil(view, rng, 0.8) + 0.8 * patch * np.exp(0.75 * flames) * evaluate_gaussian(
        x, 0.36
    )
    arc = scale_saturation(render_arcs(view, create_plates(0.3), rng), 1.5)
    return draw_landscape(1.4 * _render_halo_sky(view, 1.0 * arc, veil, 0.3), view, Landscape.MOUNTAINS, rng)


def render_upper_tangent_arc(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.MORNING, field_of_view_deg=54, sun_azimuth_deg=0, sun_elevation_deg=12, pitch_deg=26
    )
    above_sun = smoothstep(18.0, 30.0, view.elevation_deg)[..., None]
    arc = scale_saturation(render_arcs(view, HORIZONTAL_COLUMNS, rng) * above_sun, 1.7)
    halos = 1.15 * (arc / arc.max()) ** 0.75 + 0.09 * render_ring(view, rng)
    return draw_treetops(_render_halo_sky(view, halos, create_veil(view, rng, 0.3)), view, rng, 0.16)


def render_parhelic_circle(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.NOON,
        field_of_view_deg=100,
        sun_azimuth_deg=-19,
        sun_elevation_deg=30,
        horizon_fraction=0.035,
    )
    arcs = render_arcs(view, create_plates(0.3, 0.7), rng)
    circle = evaluate_gaussian(view.elevation_deg - view.sun_elevation_deg, 4.0)[..., None]
    # Compressing the range keeps the sundogs from outshining the circle.
    halos = 0.95 * circle * arcs / (arcs.mean(axis=-1, keepdims=True) + 0.002) ** 0.7 + 0.08 * render_ring(
        view, rng
    )
    return draw_landscape(
        _render_halo_sky(view, halos, create_veil(view, rng, 0.3)), view, Landscape.SNOW, rng
    )


def render_sun_pillar(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.SUNSET,
        field_of_view_deg=36,
        sun_azimuth_deg=0,
        sun_elevation_deg=1.5,
        horizon_fraction=0.16,
    )
    streaks = sample_plane_noise(view, rng, 0.9, 5.0, 84.0)
    pillar = render_arcs(view, create_plates(3.2, 0.05), rng) ** 0.8 * np.exp(0.22 * streaks)[..., None]
    image = 0.45 * draw_ice_cloud(render_sky(view), view, 0.15 * np.exp(streaks), 0.7)
    image += pillar * np.array([2.6, 1.15, 0.4]) + render_sun(view, 0.45, 1.5)
    return draw_landscape(image, view, Landscape.LAKE, rng)


def render_subsun(context: SceneContext) -> FloatArray:
    """From above, the sun's reflection lies as far below the horizon as the sun is above it."""
    rng = context.rng
    high_altitude = {0.0: "#c5d3e2", 2.0: "#9dbde0", 7.0: "#5c8ccb", 20.0: "#2c559f", 90.0: "#16306b"}
    light = replace(lighting.MORNING, solar_gradient=high_altitude, aureole_strength=0.5)
    view = context.create_view(
        lighting=light, field_of_view_deg=50, sun_azimuth_deg=0, sun_elevation_deg=11, pitch_deg=-2
    )
    image = draw_cloud_deck(0.8 * render_sky(view), view, rng, 2.2, 0.22)
    subsun = render_arcs(view, create_plates(0.9, 0.05), rng) * (view.elevation_deg < 0.0)[..., None]
    glow = evaluate_gaussian(
        np.hypot(2.0 * view.azimuth_deg, view.elevation_deg + view.sun_elevation_deg), 3.5
    )
    return image + (3.5 * subsun + 0.4 * glow[..., None]) * light.sunlight + render_sun(view, 0.8)
