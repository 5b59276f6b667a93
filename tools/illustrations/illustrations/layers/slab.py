"""A cloud layer whose shape comes from a tiling thickness map."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike

from illustrations.arrays import FloatArray, blend_layer, blur_image, smoothstep
from illustrations.layers.plane import get_plane_distance
from illustrations.layers.slab_kernel import Medium, march_slab
from illustrations.noise import create_fractal_noise
from illustrations.view import View


@dataclass(frozen=True)
class Slab:
    """Cloud exists where `thickness` is positive, and spans the whole `depth_km` where it is 1."""

    thickness: FloatArray
    tile_km: float
    altitude_km: float
    depth_km: float
    optical_depth: float
    detail_size_km: float
    detail_amplitude: float = 0.15
    edge_softness: float = 0.6
    visibility_km: float = 45.0
    brightness: float = 1.0


def render_slab(
    view: View, slab: Slab, rng: np.random.Generator, bias: ArrayLike = 0.0
) -> tuple[FloatArray, FloatArray]:
    """Return premultiplied radiance and opacity. `bias` is added to the thickness, per pixel."""
    shape = (view.height_px, view.width_px)
    distance_km = get_plane_distance(view, slab.altitude_km)
    detail = create_fractal_noise(rng, (512, 512), 1.5, 10.0, 150.0)
    medium = Medium(
        slab.depth_km,
        slab.tile_km,
        16.0 * slab.detail_size_km,
        slab.detail_amplitude,
        slab.edge_softness,
        slab.optical_depth / slab.depth_km,
    )
    weights = march_slab(
        view.directions,
        distance_km,
        np.broadcast_to(bias, shape).astype(np.float32),
        rng.spawn(1)[0].random(shape, dtype=np.float32),
        slab.thickness.astype(np.float32),
        detail,
        medium,
        view.sun_direction,
    )
    # Distant cells are smaller than a pixel and would alias.
    distant = smoothstep(7.0, 25.0, distance_km / abs(slab.altitude_km))
    weights = blend_layer(blur_image(weights, 0.5), blur_image(weights, 1.3), distant)
    weights *= np.exp(-((distance_km / slab.visibility_km) ** 1.5))[..., None]
    phase = 0.5 + 1.8 * np.exp(-view.sun_angle_deg / 18.0)
    sunlit = weights[..., 0] * phase + 0.6 * weights[..., 1]
    radiance = sunlit[..., None] * view.lighting.sunlight + weights[..., 2:3] * view.lighting.skylight
    return np.asarray(slab.brightness * radiance, dtype=np.float32), weights[..., 3]


def draw_slab(
    image: FloatArray, view: View, slab: Slab, rng: np.random.Generator, bias: ArrayLike = 0.0
) -> FloatArray:
    radiance, opacity = render_slab(view, slab, rng, bias)
    return np.asarray(image * (1.0 - opacity[..., None]) + radiance)
