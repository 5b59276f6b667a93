"""Featureless layers. Each scene adds the clue that tells it from the others."""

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
from illustrations.land import Landscape, Weather, draw_landscape
from illustrations.layers.fibres import draw_ice_cloud
from illustrations.layers.plane import create_veil, sample_plane_noise
from illustrations.noise import sample_noise
from illustrations.optics.halos import render_ring
from illustrations.sky import render_sky, render_sun
from illustrations.view import SceneContext


def render_stratus(context: SceneContext) -> FloatArray:
    """A low grey base that hides the hilltops and leaves the valley clear."""
    rng = context.rng
    light = replace(lighting.OVERCAST, skylight=np.array([0.9, 0.95, 0.95]))
    view = context.create_view(
        lighting=light, field_of_view_deg=44, sun_azimuth_deg=60, sun_elevation_deg=40, horizon_fraction=0.16
    )
    image = sample_gradient(
        view.elevation_deg, {0.0: "#d2d5d3", 4.0: "#bcc1c5", 9.0: "#adb3b9", 32.0: "#c0c4c9"}
    )
    image *= np.exp(0.08 * sample_plane_noise(view, rng, 1.2, 2.0, 85.0, 2.1))[..., None]
    valley = replace(
        Landscape.HILLS.value,
        observer_height_km=0.05,
        relief_km=0.62,
        relief_distance_km=3.2,
        feature_size_km=1.7,
        rolling_height_km=0.003,
        ruggedness=0.4,
        tree_cover=0.35,
    )
    return draw_landscape(image, view, valley, rng, Weather(visibility_km=15.0, cloud_base_km=0.27))


def render_altostratus(context: SceneContext) -> FloatArray:
    """The sun shows as through ground glass, with no halo."""
    rng = context.rng
    view = context.create_view(
        lighting=lighting.OVERCAST, field_of_view_deg=58, sun_azimuth_deg=7, sun_elevation_deg=21
    )
    image = sample_gradient(
        view.elevation_deg, {0.0: "#b4ad9f", 6.0: "#9598a0", 20.0: "#7d8594", 45.0: "#6b7588"}
    )
    bands = sample_plane_noise(view, rng, 0.9, 3.5, 72.0, 2.1)
    glow = 1.1 * evaluate_gaussian(view.sun_angle_deg, 1.5) + 0.75 * np.exp(-view.sun_angle_deg / 5.5)
    image = (image + glow[..., None] * np.array([1.0, 0.92, 0.72])) * np.exp(0.11 * bands)[..., None]
    return draw_landscape(image, view, Landscape.PLAIN, rng)


def render_nimbostratus(context: SceneContext) -> FloatArray:
    """A dark, sunless layer whose base is blurred by steady rain."""
    rng = context.rng
    light = replace(lighting.OVERCAST, skylight=np.array([0.3, 0.34, 0.38]))
    view = context.create_view(
        lighting=light, field_of_view_deg=58, sun_azimuth_deg=60, sun_elevation_deg=40, horizon_fraction=0.14
    )
    x, y = view.screen_position
    slanted_x = x - 0.18 * y
    base = sample_plane_noise(view, rng, 1.2, 1.3, 80.0, 2.15)
    image = sample_gradient(
        view.elevation_deg + 1.2 * base, {0.0: "#8d969c", 9.0: "#6c7681", 20.0: "#4d5663", 40.0: "#414955"}
    )
    image *= np.exp(0.2 * base * smoothstep(5.0, 25.0, view.elevation_deg))[..., None]
    curtains = smoothstep(-1.8, 1.8, sample_noise(rng, 4.0 * slanted_x, 0.3 * y, 1.9))
    image = blend_layer(
        image, parse_color("#59636f"), 0.75 * curtains * smoothstep(26.0, 8.0, view.elevation_deg)
    )
    image = draw_landscape(image, view, Landscape.HILLS, rng, Weather(visibility_km=4.5))
    drops = smoothstep(0.6, 3.5, sample_noise(rng, 14.0 * slanted_x, 0.5 * y, 0.0, 400.0))
    return blend_layer(image, parse_color("#a9b2bc"), 0.2 * drops)


def render_cirrostratus(context: SceneContext) -> FloatArray:
    """A milky veil that advances over blue sky, with a sharp sun and a faint halo."""
    rng = context.rng
    light = replace(lighting.MORNING, sunlight=lighting.NOON.sunlight)
    view = context.create_view(
        lighting=light, field_of_view_deg=76, sun_azimuth_deg=-20, sun_elevation_deg=29
    )
    x, y = view.screen_position
    veil = create_veil(view, rng, 0.3, 50.0)
    cover = 0.12 + smoothstep(0.75, 0.1, x + 0.8 * y - 0.12 * np.log(veil))
    image = draw_ice_cloud(0.8 * render_sky(view), view, 0.95 * cover * veil, 0.62)
    image += 0.13 * render_ring(view, rng) * (cover * veil)[..., None] + render_sun(view, 1.1, 1.3)
    return draw_landscape(image, view, Landscape.SEA, rng)


def render_fog(context: SceneContext) -> FloatArray:
    """Fog fills the valleys at sunrise, with wooded ridges standing out of it."""
    rng = context.rng
    view = context.create_view(
        lighting=lighting.GOLDEN,
        field_of_view_deg=38,
        sun_azimuth_deg=-9,
        sun_elevation_deg=7,
        horizon_fraction=0.5,
    )
    x, y = view.screen_position
    colors = {
        -18.0: "#9aa6b6",
        -8.0: "#c2c4c9",
        -2.0: "#e2d6c8",
        1.5: "#ead9c2",
        6.0: "#d5d2cc",
        15.0: "#a3b8cc",
    }
    image = sample_gradient(view.elevation_deg, colors)
    billows = sample_noise(rng, 2.0 * x, 10.0 * y, 2.1) * smoothstep(1.0, -5.0, view.elevation_deg)
    image = image * np.exp(0.07 * billows)[..., None] + 0.5 * render_sun(view, 0.6, 2.5)
    ridges = replace(
        Landscape.FOREST.value, observer_height_km=0.22, rolling_height_km=0.034, feature_size_km=2.2
    )
    return draw_landscape(image, view, ridges, rng, Weather(visibility_km=7.0, fog_top_km=0.058))
