"""Standing wave clouds in the troposphere and the stratosphere."""

from dataclasses import replace

import numpy as np

from illustrations import lighting
from illustrations.arrays import FloatArray, blend_layer, sample_gradient, smoothstep
from illustrations.land import Landscape, Weather, draw_landscape
from illustrations.noise import sample_noise
from illustrations.sky import render_sky
from illustrations.view import SceneContext, View, get_direction
from illustrations.volume.grid import create_grid
from illustrations.volume.lenses import Plate, build_lenses
from illustrations.volume.renderer import composite_cloud, render_cloud
from illustrations.volume.telephoto import compress_sky

CLEAR_MOUNTAIN_AIR = Weather(visibility_km=110)
STACKED_PLATES = (
    Plate(x_km=0.7, y_km=19, z_km=4.45, radius_km=5.3, half_thickness_km=0.28, arch_km=0.15, tilt=0.03),
    Plate(x_km=-0.3, y_km=19, z_km=5.15, radius_km=6.1, half_thickness_km=0.38, arch_km=0.4, tilt=0.04),
    Plate(x_km=0.4, y_km=19, z_km=5.95, radius_km=4.9, half_thickness_km=0.34, arch_km=0.4, tilt=0.02),
    Plate(x_km=-0.1, y_km=19, z_km=6.5, radius_km=3.9, half_thickness_km=0.3, arch_km=0.4, tilt=0.05),
    Plate(x_km=0.9, y_km=19, z_km=7.45, radius_km=3.0, half_thickness_km=0.3, arch_km=0.28, tilt=0.02),
)
DISTANT_PLATES = (
    Plate(x_km=-10, y_km=42, z_km=4.6, radius_km=5.0, half_thickness_km=0.34, arch_km=0.2),
    Plate(x_km=11, y_km=40, z_km=4.8, radius_km=6.0, half_thickness_km=0.38, arch_km=0.25),
    Plate(x_km=12, y_km=40, z_km=5.5, radius_km=3.6, half_thickness_km=0.3, arch_km=0.25),
)
# Centre x and y, half-length and half-thickness in image widths, then slope.
NACREOUS_SHEETS = (
    (-0.36, -0.15, 0.3, 0.014, 0.03),
    (0.33, -0.1, 0.36, 0.026, 0.07),
    (-0.3, 0.17, 0.36, 0.04, 0.12),
    (0.2, 0.17, 0.42, 0.06, 0.14),
    (-0.12, -0.03, 0.42, 0.05, 0.1),
    (0.02, 0.06, 0.4, 0.075, 0.12),
)
NACREOUS_COLORS_BY_ORDER = {
    0: "#e9a3c4",
    0.2: "#b5aee8",
    0.4: "#8ad3e0",
    0.57: "#b4e3c4",
    0.73: "#f1e2a4",
    0.87: "#f4b79c",
    1: "#e9a3c4",
}


def _draw_lenses(view: View, rng: np.random.Generator, light_elevation_deg: float) -> FloatArray:
    image = sky = render_sky(view)
    far_grid = create_grid(
        view, slope=(-0.5, 0.5), y_km=(35, 47), z_km=(3.8, 6.2), voxel_counts=(300, 90, 66)
    )
    near_grid = create_grid(
        view, slope=(-0.4, 0.4), y_km=(15, 23.5), z_km=(3.7, 8), voxel_counts=(300, 165, 210)
    )
    for grid, plates in ((far_grid, DISTANT_PLATES), (near_grid, STACKED_PLATES)):
        cloud = build_lenses(rng, grid, plates, scale_km=0.35, extinction_per_km=8)
        layer = render_cloud(view, cloud, sun_direction=get_direction(-88, light_elevation_deg))
        image = composite_cloud(
            image, view, layer, visibility_km=160, haze=sky, groundlight=0.7 * view.lighting.skylight
        )
    return image


def render_lenticularis(context: SceneContext) -> FloatArray:
    sunset = replace(lighting.SUNSET, sunlight=np.array([2.1, 0.85, 0.3]))
    view = context.create_view(
        lighting=compress_sky(lighting.MORNING if context.variant else sunset, 1.6),
        field_of_view_deg=41,
        sun_azimuth_deg=-50,
        sun_elevation_deg=20 if context.variant else 1.5,
    )
    image = _draw_lenses(view, context.rng, light_elevation_deg=18 if context.variant else -3)
    return draw_landscape(image, view, Landscape.MOUNTAINS, context.rng, CLEAR_MOUNTAIN_AIR)


def render_sign_in(context: SceneContext) -> FloatArray:
    """A portrait whose lower third is dark enough for white text."""
    dusk = replace(
        lighting.DUSK, sunlight=np.array([1.9, 0.7, 0.27]), skylight=np.array([0.085, 0.075, 0.16])
    )
    view = context.create_view(
        lighting=dusk, field_of_view_deg=38, sun_azimuth_deg=-35, sun_elevation_deg=-1, horizon_fraction=0.28
    )
    image = draw_landscape(
        _draw_lenses(view, context.rng, light_elevation_deg=-3),
        view,
        Landscape.MOUNTAINS,
        context.rng,
        CLEAR_MOUNTAIN_AIR,
    )
    return image * (0.4 + 0.6 * smoothstep(-8, 3, view.elevation_deg))[..., None]


def render_nacreous(context: SceneContext) -> FloatArray:
    """Particle size changes from each sheet's rim to its core, and the diffraction colour with it."""
    rng = context.rng
    view = context.create_view(
        lighting=lighting.DUSK,
        field_of_view_deg=55,
        sun_azimuth_deg=-8,
        sun_elevation_deg=-4,
        horizon_fraction=0.12,
    )
    x, y = view.screen_position
    image = render_sky(view)
    for centre_x, centre_y, half_length, half_thickness, slope in NACREOUS_SHEETS:
        along = (x - centre_x) / half_length
        across = (y - centre_y - slope * (x - centre_x)) / half_thickness + 0.3 * along**2
        across += 0.2 * sample_noise(rng, along / 1.1, across / 3, 2.8, 40)
        fibres = sample_noise(rng, along / 2.2, across / 1.1, 1.9)
        ripples = np.sin(60 * along + 9 * across + 3 * fibres) * smoothstep(
            0, 2, sample_noise(rng, along, across / 2)
        )
        thickness = 1 - along**2 - np.abs(across) ** 1.6 + 0.15 * fibres + 0.02 * ripples
        veil = smoothstep(-3.5, 0.5, thickness + 0.4 * fibres) ** 3
        order = 0.75 * thickness + 0.3 * across + 0.22 * sample_noise(rng, along / 1.2, across / 2.5, 2.6)
        color = sample_gradient(order % 1, NACREOUS_COLORS_BY_ORDER) * np.exp(0.1 * fibres)[..., None]
        color = blend_layer(color, [1.1, 1.0, 0.92], 0.16 + 0.5 * smoothstep(0.5, 1.3, thickness))
        image = blend_layer(image, color, 0.85 * smoothstep(-0.3, 1.0, thickness) ** 2 + 0.035 * veil)
    return draw_landscape(image, view, Landscape.SNOW, rng)
