"""Thin layers with holes and slots."""

import numpy as np

from illustrations import lighting
from illustrations.arrays import FloatArray, evaluate_gaussian, smoothstep
from illustrations.land import Landscape, draw_landscape
from illustrations.layers.fibres import FibreCanvas, create_arc, create_sources, draw_ice_cloud
from illustrations.layers.plane import create_veil, get_plane_position
from illustrations.layers.slab import Slab, draw_slab
from illustrations.layers.thickness import create_cells, create_holes, create_patches
from illustrations.noise import sample_noise, sample_texture
from illustrations.sky import render_sky
from illustrations.view import SceneContext

LAYER_ALTITUDE_KM = 5.0


def _create_closed_layer(rng: np.random.Generator) -> Slab:
    thickness = 0.6 + 0.14 * create_cells(rng, 70) + 0.1 * create_patches(rng, 5)
    return Slab(thickness, 22.0, LAYER_ALTITUDE_KM, 0.13, 4.2, 0.14, detail_amplitude=0.09, edge_softness=1.2)


def render_lacunosus(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.NOON,
        field_of_view_deg=76,
        sun_azimuth_deg=65,
        sun_elevation_deg=25,
        horizon_fraction=0.04,
    )
    # Large holes merge in places, and small ones perforate the strands between them.
    net = 0.37 + 0.3 * create_holes(rng, 24) + 0.06 * create_holes(rng, 55)
    net += 0.075 * create_patches(rng, 8) + 0.03 * create_cells(rng, 110)
    v, u = np.indices(net.shape) / len(net)
    thickness = sample_texture(net, u + 0.0016 * create_patches(rng, 9), v + 0.0016 * create_patches(rng, 9))
    x, y = view.screen_position
    patch = evaluate_gaussian(y - 0.16 + 0.22 * x + 0.03 * sample_noise(rng, 2.0 * x, 3.0 * y), 0.34)
    slab = Slab(thickness, 22.0, 4.5, 0.09, 2.2, 0.14, detail_amplitude=0.1, edge_softness=1.6)
    sky = draw_ice_cloud(render_sky(view), view, 0.04 * create_veil(view, rng, 0.9))
    image = draw_slab(sky, view, slab, rng, -0.8 * smoothstep(0.75, 0.1, patch))
    return draw_landscape(image, view, Landscape.FOREST, rng)


def render_cavum(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.MORNING,
        field_of_view_deg=70,
        sun_azimuth_deg=75,
        sun_elevation_deg=25,
        horizon_fraction=0.07,
    )
    x, y = get_plane_position(view, LAYER_ALTITUDE_KM)
    centre_row = int(0.36 * view.height_px)
    centre_km = float(y[centre_row, view.width_px // 2])
    radius = np.hypot(x, 0.95 * (y - centre_km)) / (0.43 * centre_km) + 0.025 * sample_noise(
        rng, x / 2.0, y / 2.0
    )
    bias = 0.15 * evaluate_gaussian(radius - 1.1, 0.1) - 1.3 * smoothstep(1.12, 0.72, radius)
    image = draw_slab(render_sky(view), view, _create_closed_layer(rng), rng, bias)
    canvas = FibreCanvas(view, rng, 0.007)
    for offset_x in np.linspace(-0.1, 0.1, 7):
        sources = create_sources(rng, 0.026, 0.022, 20) + np.array([offset_x, 0.185 - 2.0 * offset_x**2])
        mass = 0.0035 - 0.022 * abs(offset_x)
        canvas.add_fibres(
            sources, create_arc(0.19, 180.0 + 330.0 * offset_x, -0.4 - 1.5 * offset_x), mass, 1.3
        )
    return draw_landscape(
        draw_ice_cloud(image, view, canvas.get_optical_depth(), 1.1), view, Landscape.PLAIN, rng
    )


def render_distrail(context: SceneContext) -> FloatArray:
    rng = context.rng
    view = context.create_view(
        lighting=lighting.NOON,
        field_of_view_deg=66,
        sun_azimuth_deg=-70,
        sun_elevation_deg=35,
        horizon_fraction=0.06,
    )
    across, along = get_plane_position(view, LAYER_ALTITUDE_KM, -33.0)
    offset_km = across - 5.2 + 0.03 * sample_noise(rng, across, along)
    image = draw_slab(
        render_sky(view),
        view,
        _create_closed_layer(rng),
        rng,
        -1.5 * smoothstep(0.75, 0.12, np.abs(offset_km)),
    )
    ice = evaluate_gaussian(offset_km, 0.09) * np.exp(0.6 * sample_noise(rng, across / 1.5, along / 0.7))
    return draw_landscape(draw_ice_cloud(image, view, 0.05 * ice), view, Landscape.TOWN, rng)
