"""Array types and the image arithmetic that every renderer shares."""

from typing import Any

import numpy as np
from numpy.typing import ArrayLike, NDArray
from PIL import Image, ImageColor
from scipy import ndimage

FloatArray = NDArray[np.floating[Any]]

DISPLAY_GAMMA = 2.2


def smoothstep(start: ArrayLike, end: ArrayLike, value: ArrayLike) -> FloatArray:
    """Hermite ramp from 0 at `start` to 1 at `end`; `end` may be less than `start`."""
    fraction = np.clip(np.subtract(value, start) / np.subtract(end, start), 0.0, 1.0)
    return np.asarray(fraction * fraction * (3.0 - 2.0 * fraction), dtype=np.float32)


def evaluate_gaussian(offset: ArrayLike, width: ArrayLike) -> FloatArray:
    """Bell curve that is 1 at `offset` 0 and 1/e at `offset` equal to `width`."""
    return np.asarray(np.exp(-np.square(np.divide(offset, width))), dtype=np.float32)


def parse_color(hex_color: str) -> FloatArray:
    """Return the linear RGB radiance that `tone.encode_image` displays as `hex_color`."""
    displayed = (np.array(ImageColor.getrgb(hex_color), dtype=np.float32) / 256.0) ** DISPLAY_GAMMA
    return np.asarray(displayed / (1.0 - displayed**2.2) ** (1.0 / 2.2), dtype=np.float32)


def sample_gradient(position: FloatArray, colors_by_position: dict[float, str]) -> FloatArray:
    """Interpolate hex colours in a perceptual (square-root) space; the keys must ascend."""
    roots = np.sqrt([parse_color(color) for color in colors_by_position.values()])
    channels = [np.interp(position, list(colors_by_position), roots[:, index]) for index in range(3)]
    return np.square(np.stack(channels, axis=-1), dtype=np.float32)


def blend_layer(background: ArrayLike, color: ArrayLike, alpha: ArrayLike) -> FloatArray:
    """Composite `color` (not premultiplied) over `background`; `alpha` has no channel axis."""
    weight = np.asarray(alpha)[..., None]
    return np.asarray(np.multiply(background, 1.0 - weight) + np.multiply(color, weight), dtype=np.float32)


def blur_image(image: FloatArray, sigma_px: float) -> FloatArray:
    """Gaussian blur over the first two axes."""
    sigmas = (sigma_px, sigma_px, 0.0)[: image.ndim]
    return np.asarray(ndimage.gaussian_filter(image, sigmas, mode="nearest"), dtype=np.float32)


def resize_image(image: FloatArray, width_px: int, height_px: int) -> FloatArray:
    """Antialiased bilinear resampling of a one-channel or multi-channel float image."""
    if image.ndim == 3:
        channels = [resize_image(image[..., index], width_px, height_px) for index in range(image.shape[2])]
        return np.stack(channels, axis=-1)
    resized = Image.fromarray(image.astype(np.float32)).resize(
        (width_px, height_px), Image.Resampling.BILINEAR
    )
    return np.array(resized, dtype=np.float32)
