"""Renders a cloud to a layer of light weights, and composites that layer over an image."""

from dataclasses import dataclass, field

import numpy as np
from numpy.typing import ArrayLike

from illustrations.arrays import FloatArray, blend_layer, blur_image
from illustrations.view import View
from illustrations.volume.grid import Grid
from illustrations.volume.light_cache import bake_light_cache
from illustrations.volume.march import DISTANCE, GROUND, OPACITY, SKY, SUN, Scattering, march_rays
from illustrations.volume.medium import Medium, Surface
from illustrations.volume.textures import get_billow_texture, get_fractal_texture

ANTIALIAS_SIGMA_PX = 0.6
# Light reflected by the ground, as a share of sunlight plus skylight.
GROUND_ALBEDO = np.array([0.07, 0.088, 0.12])


@dataclass(frozen=True)
class Cloud:
    """`depth_km` is the signed field. `wispiness` blends from the `crisp` to the `wispy` surface."""

    grid: Grid
    depth_km: FloatArray
    wispiness: ArrayLike
    crisp: Surface
    wispy: Surface
    scattering: Scattering = field(default_factory=Scattering)


@dataclass(frozen=True)
class CloudLayer:
    """Per-pixel weights of each light source, with the mean distance and height of what is seen."""

    sun: FloatArray
    sky: FloatArray
    ground: FloatArray
    opacity: FloatArray
    distance_km: FloatArray
    height_km: FloatArray


def render_cloud(
    view: View, cloud: Cloud, *, sun_direction: FloatArray | None = None, max_distance_km: ArrayLike = 1e4
) -> CloudLayer:
    """`sun_direction` overrides that of `view`: at sunset a high cloud is lit from below."""
    sun_x, sun_y, sun_z = map(float, view.sun_direction if sun_direction is None else sun_direction)
    image_shape = (view.height_px, view.width_px)
    medium = Medium(
        cloud.grid.mapping,
        _expand_array(cloud.depth_km, cloud.grid.shape),
        _expand_array(np.clip(cloud.wispiness, 0, 1), cloud.grid.shape),
        cloud.crisp,
        cloud.wispy,
        get_billow_texture(),
        get_fractal_texture(),
    )
    light_cache = bake_light_cache(medium, (sun_x, sun_y, sun_z), cloud.scattering.diffusion_ratio)
    # Interleaved gradient noise has little low-frequency content, so a small blur removes it.
    rows, columns = np.indices(image_shape)
    jitter = 52.9829189 * ((0.06711056 * columns + 0.00583715 * rows) % 1) % 1
    weights = march_rays(
        medium,
        light_cache,
        cloud.scattering,
        (sun_x, sun_y, sun_z),
        view.directions,
        _expand_array(max_distance_km, image_shape),
        _expand_array(jitter, image_shape),
    )
    weights = blur_image(weights, ANTIALIAS_SIGMA_PX)
    opacity = weights[..., OPACITY]
    means = weights / np.maximum(opacity, 1e-6)[..., None]
    distance_km = means[..., DISTANCE]
    height_km = distance_km * view.directions[..., 2]
    return CloudLayer(means[..., SUN], means[..., SKY], means[..., GROUND], opacity, distance_km, height_km)


def composite_cloud(
    image: FloatArray,
    view: View,
    layer: CloudLayer,
    *,
    visibility_km: float,
    haze: ArrayLike | None = None,
    sunlight: ArrayLike | None = None,
    skylight: ArrayLike | None = None,
    groundlight: ArrayLike | None = None,
    albedo: ArrayLike = 1.0,
) -> FloatArray:
    """Colour `layer` and fade it into `haze` (default: `image`) by 1/e per `visibility_km`.

    Each light is an RGB triple or an image, and defaults to the lighting of `view`.
    """
    sunlight = view.lighting.sunlight if sunlight is None else sunlight
    skylight = view.lighting.skylight if skylight is None else skylight
    groundlight = GROUND_ALBEDO * np.add(sunlight, skylight) if groundlight is None else groundlight
    radiance = (
        np.multiply(layer.sun[..., None], sunlight)
        + np.multiply(layer.sky[..., None], skylight)
        + np.multiply(layer.ground[..., None], groundlight)
    )
    transmittance = np.exp(-layer.distance_km / visibility_km)
    color = blend_layer(image if haze is None else haze, np.multiply(radiance, albedo), transmittance)
    return blend_layer(image, color, layer.opacity)


def _expand_array(values: ArrayLike, shape: tuple[int, ...]) -> FloatArray:
    """Return a writable C-ordered float32 array, so that each kernel compiles only once."""
    return np.array(np.broadcast_to(values, shape), np.float32, order="C")
