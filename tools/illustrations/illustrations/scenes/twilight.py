"""Shadows cast through the air by clouds and by the Earth."""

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
from illustrations.land import Landscape, draw_landscape
from illustrations.layers.plane import sample_plane_noise
from illustrations.layers.slab import Slab, draw_slab
from illustrations.layers.thickness import create_cells, create_patches
from illustrations.noise import sample_noise
from illustrations.sky import render_sky, render_sun
from illustrations.view import SceneContext, View, get_direction


def _create_beams(view: View, rng: np.random.Generator, frequency: float) -> FloatArray:
    """1 in sunlit air and 0 in shadow. Parallel shadows are constant in the angle around the sun's axis."""
    sideways = view.directions @ get_direction(view.sun_azimuth_deg + 90.0, 0.0)
    upward = view.directions @ get_direction(view.sun_azimuth_deg, view.sun_elevation_deg + 90.0)
    angle = np.arctan2(sideways, upward)
    return smoothstep(
        -1.5, 1.5, sample_noise(rng, frequency * np.cos(angle), frequency * np.sin(angle), 1.7, 60.0)
    )


def render_crepuscular_rays(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.GOLDEN,
        field_of_view_deg=56,
        sun_azimuth_deg=2,
        sun_elevation_deg=21,
        horizon_fraction=0.13,
    )
    x, y = view.screen_position
    image = sample_gradient(
        view.elevation_deg, {0.0: "#9c8570", 6.0: "#6f6f78", 16.0: "#667488", 30.0: "#7c9ab9"}
    )
    image += render_sun(view, 2.0, 1.0)
    bank = smoothstep(7.0, 19.0, view.elevation_deg + 1.5 * sample_noise(rng, 3.0 * x, 3.0 * y))
    thickness = 0.19 * create_cells(rng, 26) + 0.08 * create_cells(rng, 80) + 0.15 * create_patches(rng, 8)
    slab = Slab(
        thickness, 15.0, 1.6, 0.28, 17.0, 0.2, detail_amplitude=0.11, edge_softness=0.9, brightness=0.5
    )
    image = draw_slab(
        image, view, slab, rng, 1.65 * bank - 1.15 - 0.5 * evaluate_gaussian(view.sun_angle_deg, 2.5)
    )
    below_sun = smoothstep(1.0, -7.0, view.elevation_deg - view.sun_elevation_deg)
    strength = (0.08 + below_sun) * np.exp(-view.sun_angle_deg / 14.0)
    beams = 0.6 + (_create_beams(view, rng, 2.2) - 0.6) * smoothstep(1.0, 10.0, view.sun_angle_deg)
    image += (beams * strength + 0.7 * evaluate_gaussian(view.sun_angle_deg, 2.8))[..., None] * np.array(
        [1.35, 0.98, 0.52]
    )
    return draw_landscape(image, view, Landscape.SEA, rng)


def render_anticrepuscular_rays(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.SUNSET,
        field_of_view_deg=76,
        sun_azimuth_deg=180,
        sun_elevation_deg=1.5,
        horizon_fraction=0.13,
    )
    shadowed = sample_gradient(view.elevation_deg, {0.0: "#73799f", 10.0: "#5f76a8", 45.0: "#354f8c"})
    sunlit = sample_gradient(
        view.elevation_deg, {0.0: "#a88fa8", 7.0: "#dba8a8", 20.0: "#b79fb4", 48.0: "#6473a6"}
    )
    contrast = 0.85 * smoothstep(0.0, 14.0, 180.0 - view.sun_angle_deg)
    image = blend_layer(shadowed, sunlit, 0.5 + contrast * (_create_beams(view, rng, 1.5) - 0.5))
    image *= np.exp(0.03 * sample_plane_noise(view, rng, 1.0, 4.0, 80.0))[..., None]
    return draw_landscape(image, view, Landscape.DESERT, rng)


def render_belt_of_venus(context: SceneContext) -> FloatArray:
    """A pink band above the Earth's blue shadow, with the full moon that rises opposite the sun."""
    rng = context.rng
    bands = {
        0.0: "#5a739f",
        5.5: "#5c74a6",
        7.5: "#a08cb0",
        10.0: "#e8a8ad",
        13.5: "#e4c3bb",
        19.0: "#a9bad0",
        32.0: "#648bbb",
    }
    light = replace(lighting.SUNSET, antisolar_gradient=bands, skylight=np.array([0.3, 0.33, 0.5]))
    view = context.create_view(
        lighting=light, field_of_view_deg=48, sun_azimuth_deg=180, sun_elevation_deg=-3, horizon_fraction=0.17
    )
    moon = smoothstep(0.42, 0.35, view.get_angle_deg(get_direction(10.0, 5.0)))
    return draw_landscape(
        blend_layer(render_sky(view), parse_color("#fbeedd"), moon), view, Landscape.SNOW, rng
    )
