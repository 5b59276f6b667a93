"""The empty sky that the app shows for a formation type it has no illustration of."""

from illustrations import lighting
from illustrations.arrays import FloatArray
from illustrations.land import Landscape, draw_landscape
from illustrations.sky import render_sky
from illustrations.view import SceneContext


def render_clear_sky(context: SceneContext) -> FloatArray:
    view = context.create_view(
        lighting=lighting.MORNING, field_of_view_deg=55, sun_azimuth_deg=-110, sun_elevation_deg=30
    )
    return draw_landscape(render_sky(view), view, Landscape.HILLS, context.rng)
