"""The visible spectrum, and the dispersion of ice and water."""

import numpy as np

from illustrations.arrays import FloatArray, evaluate_gaussian

WAVELENGTHS_NM = np.linspace(410.0, 680.0, 28)


def _create_rgb_weights() -> FloatArray:
    """A camera-like response per wavelength, normalised so that a flat spectrum is white."""
    red = evaluate_gaussian(WAVELENGTHS_NM - 612.0, 42.0) + 0.14 * evaluate_gaussian(
        WAVELENGTHS_NM - 420.0, 22.0
    )
    green = evaluate_gaussian(WAVELENGTHS_NM - 540.0, 46.0)
    blue = evaluate_gaussian(WAVELENGTHS_NM - 455.0, 36.0)
    weights = np.stack([red, green, blue], axis=-1)
    return np.asarray(weights / weights.sum(axis=0))


RGB_WEIGHTS = _create_rgb_weights()
# Cauchy's two-term dispersion formula.
ICE_REFRACTIVE_INDICES = 1.3008 + 2970.0 / WAVELENGTHS_NM**2
WATER_REFRACTIVE_INDICES = 1.3240 + 3100.0 / WAVELENGTHS_NM**2


def sample_profile(profile: FloatArray, profile_angles_deg: FloatArray, angle_deg: FloatArray) -> FloatArray:
    """Look up the RGB `profile`, which is tabulated at `profile_angles_deg`."""
    return np.stack([np.interp(angle_deg, profile_angles_deg, channel) for channel in profile.T], axis=-1)


def scale_saturation(color: FloatArray, factor: float) -> FloatArray:
    mean = color.mean(axis=-1, keepdims=True)
    return np.asarray(np.maximum(mean + factor * (color - mean), 0.0))
