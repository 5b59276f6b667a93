"""Bows, rings and colours from water droplets."""

from dataclasses import replace

import numpy as np

from illustrations import lighting
from illustrations.arrays import (
    FloatArray,
    blend_layer,
    blur_image,
    evaluate_gaussian,
    parse_color,
    smoothstep,
)
from illustrations.land import Landscape, Weather, draw_landscape, draw_treetops
from illustrations.layers.aircraft import create_aircraft_mask
from illustrations.layers.deck import draw_cloud_deck
from illustrations.layers.plane import sample_plane_noise
from illustrations.layers.slab import Slab, render_slab
from illustrations.layers.thickness import create_cells, create_patches
from illustrations.noise import sample_noise
from illustrations.optics.droplets import (
    ANGLES_DEG,
    compute_bow_profile,
    compute_corona_profile,
    compute_glory_profile,
)
from illustrations.optics.spectrum import sample_profile, scale_saturation
from illustrations.sky import render_sky, render_stars, render_sun
from illustrations.view import SceneContext


def _flatten_profile(profile: FloatArray, exponent: float) -> FloatArray:
    """Compress brightness to the power `exponent` and keep the hue, so that outer rings stay visible."""
    return np.asarray(profile * profile.mean(axis=-1, keepdims=True) ** (exponent - 1.0))


def render_rainbow(context: SceneContext) -> FloatArray:
    rng = context.rng
    light = replace(lighting.STORM, sunlight=np.array([3.2, 2.6, 1.6]))
    view = context.create_view(
        lighting=lighting.GOLDEN if context.variant else light,
        field_of_view_deg=34 if context.variant else 66,
        sun_azimuth_deg=216 if context.variant else 194,
        sun_elevation_deg=8 if context.variant else 15,
        horizon_fraction=0.15,
    )
    x, y = view.screen_position
    clouds = sample_plane_noise(view, rng, 1.3, exponent=2.1) * smoothstep(4.0, 30.0, view.elevation_deg)
    rain = sample_noise(rng, 4.0 * (x + 0.2 * y), 0.5 * y, 2.2) * smoothstep(35.0, 5.0, view.elevation_deg)
    image = (
        (0.5 if context.variant else 1.35) * render_sky(view) * np.exp(0.24 * clouds + 0.08 * rain)[..., None]
    )
    image = draw_landscape(image, view, Landscape.DESERT if context.variant else Landscape.HILLS, rng)
    profile = compute_bow_profile(260.0) + 0.16 * compute_bow_profile(260.0, reflection_count=2)
    bows = sample_profile(scale_saturation(profile, 1.25), ANGLES_DEG, 180.0 - view.sun_angle_deg)
    strength = smoothstep(-2.5, 1.5, view.elevation_deg) * np.exp(0.12 * rain - view.elevation_deg / 70.0)
    return np.asarray(image + bows * strength[..., None] * np.array([0.8, 0.66, 0.58]))


def render_fogbow(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.MORNING,
        field_of_view_deg=84,
        sun_azimuth_deg=180,
        sun_elevation_deg=12,
        horizon_fraction=0.2,
    )
    x, y = view.screen_position
    wisps = sample_noise(rng, 1.5 * x, 5.0 * y, 2.2)
    fog = np.exp(-np.maximum(view.elevation_deg + 0.8 * wisps, 0.0) / 13.0)
    uplands = replace(Landscape.FOREST.value, observer_height_km=0.11, feature_size_km=2.5)
    image = blend_layer(0.8 * render_sky(view), parse_color("#b3bdc8"), fog)
    image = draw_landscape(image, view, uplands, rng, Weather(visibility_km=3.5, fog_top_km=0.02))
    profile = (
        compute_bow_profile(13.0, relative_spread=0.45) * (0.15 + smoothstep(29.0, 37.0, ANGLES_DEG))[:, None]
    )
    bow = sample_profile(profile, ANGLES_DEG, 180.0 - view.sun_angle_deg)
    strength = smoothstep(-7.0, 2.0, view.elevation_deg) * (0.3 + 0.22 * fog) * np.exp(0.05 * wisps)
    return np.asarray(image + bow * strength[..., None])


def render_glory(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.NOON, field_of_view_deg=34, sun_azimuth_deg=180, sun_elevation_deg=22, pitch_deg=-22
    )
    side_lit_view = replace(view, sun_azimuth_deg=120)
    image = draw_cloud_deck(render_sky(view), side_lit_view, rng, 3.0, 0.4)
    profile = scale_saturation(compute_glory_profile(4.6), 1.2) * smoothstep(13.0, 5.0, ANGLES_DEG)[:, None]
    image = image * (0.85 + 1.6 * sample_profile(profile, ANGLES_DEG, 180.0 - view.sun_angle_deg))
    shadow = blur_image(create_aircraft_mask(view, (0.0, 0.0), -70.0, 0.11), 2.6 * view.pixel_scale)
    return blend_layer(image, 0.6 * view.lighting.skylight, 0.85 * shadow)


def render_corona(context: SceneContext) -> FloatArray:
    """Around the moon, where a corona is most often noticed."""
    rng = context.rng
    view = context.create_view(
        lighting=lighting.NIGHT, field_of_view_deg=19, sun_azimuth_deg=0, sun_elevation_deg=35, pitch_deg=34.3
    )
    thickness = 0.45 + 0.15 * create_cells(rng, 60) + 0.18 * create_patches(rng, 8)
    _, opacity = render_slab(view, Slab(thickness, 14.0, 4.0, 0.08, 1.0, 0.12, 0.08, edge_softness=1.2), rng)
    profile = scale_saturation(_flatten_profile(compute_corona_profile(7.5, 0.1), 0.55), 0.8)
    corona = sample_profile(profile * np.exp(-ANGLES_DEG / 7.0)[:, None], ANGLES_DEG, view.sun_angle_deg)
    moon = smoothstep(0.4, 0.34, view.sun_angle_deg)[..., None]
    image = render_sky(view) + render_stars(view, rng, 60) + 6.0 * moon
    image += (1.9 * corona + np.array([0.006, 0.009, 0.017])) * (0.4 + 0.8 * opacity)[..., None]
    return draw_treetops(image, view, rng, 0.2)


def render_iridescence(context: SceneContext) -> FloatArray:
    """Droplets shrink towards a cloud's edge, so bands of colour follow its outline."""
    rng = context.rng
    view = context.create_view(
        lighting=lighting.NOON, field_of_view_deg=34, sun_azimuth_deg=-17, sun_elevation_deg=47, pitch_deg=38
    )
    x, y = view.screen_position
    along, across = x + 0.35 * y, y - 0.35 * x
    outline = evaluate_gaussian(np.hypot(along / 2.3, across), 0.21)
    outline += 0.16 * sample_noise(rng, 1.8 * along, 4.5 * across, 2.5)
    wisps = sample_noise(rng, 5.0 * along, 11.0 * across, 1.7)
    opacity = smoothstep(0.05, 0.8, outline + 0.07 * wisps)
    # The diffraction pattern depends on angle times radius, so one profile serves every droplet size.
    effective_angle_deg = 2.0 + 4.4 * outline + 1.2 * along + 0.07 * wisps
    hues = _flatten_profile(compute_corona_profile(7.5, 0.03), 0.0)
    saturation = 0.42 * smoothstep(1.3, 0.6, outline) * smoothstep(0.0, 0.4, outline)
    tint = blend_layer(np.ones(3), sample_profile(hues, ANGLES_DEG, effective_angle_deg), saturation)
    color = tint * (0.85 * np.exp(0.1 * wisps - 0.7 * along))[..., None]
    image = blend_layer(0.42 * render_sky(view), color, opacity) + render_sun(view, 0.8)
    return draw_treetops(image, view, rng, 0.15, has_conifers=False)
