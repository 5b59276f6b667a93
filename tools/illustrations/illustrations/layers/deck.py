"""The top of a cloud layer, seen from an aircraft or a summit."""

import numpy as np

from illustrations.arrays import FloatArray, blend_layer, smoothstep
from illustrations.layers.slab import Slab, draw_slab
from illustrations.layers.thickness import create_cells, create_patches
from illustrations.view import View


def draw_cloud_deck(
    image: FloatArray, view: View, rng: np.random.Generator, distance_below_km: float, brightness: float
) -> FloatArray:
    thickness = (
        0.75 + 0.09 * create_cells(rng, 30) + 0.05 * create_cells(rng, 90) + 0.16 * create_patches(rng, 5)
    )
    slab = Slab(
        thickness,
        22.0,
        -distance_below_km,
        0.45,
        9.0,
        0.3,
        0.06,
        0.9,
        visibility_km=60.0,
        brightness=brightness,
    )
    return blend_layer(image, draw_slab(image, view, slab, rng), smoothstep(-0.5, -2.0, view.elevation_deg))
