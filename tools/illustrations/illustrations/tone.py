"""Converts linear radiance to a displayable image."""

import numpy as np
from PIL import Image

from illustrations.arrays import DISPLAY_GAMMA, FloatArray, blur_image, resize_image

BLOOM_WEIGHT = 0.04
VIGNETTE_STRENGTH = 0.12
DITHER_LEVELS = 0.7


def encode_image(radiance: FloatArray, rng: np.random.Generator) -> Image.Image:
    """Apply lens bloom and vignetting, a soft highlight shoulder, gamma and dither."""
    height_px, width_px = radiance.shape[:2]
    reduced = resize_image(radiance, 150, 150 * height_px // width_px)
    bloom = resize_image(blur_image(reduced, 2.0), width_px, height_px)
    y, x = np.meshgrid(np.linspace(-1, 1, height_px), np.linspace(-1, 1, width_px), indexing="ij")
    vignette = 1.0 - VIGNETTE_STRENGTH * (x**2 + y**2) / 2.0
    exposed = np.maximum(radiance + BLOOM_WEIGHT * (bloom - radiance), 0.0) * vignette[..., None]
    displayed = (exposed / (1.0 + exposed**2.2) ** (1.0 / 2.2)) ** (1.0 / DISPLAY_GAMMA)
    levels = 255.0 * displayed + DITHER_LEVELS * rng.standard_normal((height_px, width_px, 1))
    return Image.fromarray(np.clip(np.rint(levels), 0, 255).astype(np.uint8))
