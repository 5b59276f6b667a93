"""Angular colour profiles of water droplets: bows, coronae and glories."""

import numpy as np
from scipy import ndimage, special

from illustrations.arrays import FloatArray
from illustrations.optics.spectrum import RGB_WEIGHTS, WATER_REFRACTIVE_INDICES, WAVELENGTHS_NM

ANGLE_STEP_DEG = 0.04
ANGLES_DEG = np.arange(ANGLE_STEP_DEG, 80.0, ANGLE_STEP_DEG)
SUN_BLUR_SIGMA_DEG = 0.14


def _get_size_parameters(radius_um: float, relative_spread: float) -> FloatArray:
    """Circumference over wavelength, with shape (droplet size, 1, wavelength)."""
    radii_nm = 1000.0 * radius_um * (1.0 + relative_spread * np.linspace(-1.0, 1.0, 7))
    return np.asarray(2.0 * np.pi * radii_nm[:, None, None] / WAVELENGTHS_NM)


def _integrate_spectrum(intensity: FloatArray) -> FloatArray:
    """Reduce (droplet size, angle, wavelength) to RGB per angle with a maximum of 1."""
    color = intensity.mean(axis=0) @ RGB_WEIGHTS
    color = ndimage.gaussian_filter1d(color, SUN_BLUR_SIGMA_DEG / ANGLE_STEP_DEG, axis=0)
    return np.asarray(color / color.max())


def compute_bow_profile(
    radius_um: float, reflection_count: int = 1, relative_spread: float = 0.3
) -> FloatArray:
    """Airy's theory of the primary or secondary bow, by angle from the antisolar point."""
    index, chord_count = WATER_REFRACTIVE_INDICES, reflection_count + 1
    incidence = np.arccos(np.sqrt((index**2 - 1.0) / (chord_count**2 - 1.0)))
    deviation = (
        2.0 * incidence - 2.0 * chord_count * np.arcsin(np.sin(incidence) / index) + reflection_count * np.pi
    )
    # The primary bow is bright on its inner side and the secondary bow on its outer side.
    offset = (np.radians(ANGLES_DEG)[:, None] - np.abs(np.pi - deviation)) * (
        1.0 if reflection_count == 1 else -1.0
    )
    curvature = (chord_count**2 - 1.0) / chord_count**2 * np.sin(incidence) / np.cos(incidence) ** 3
    fringe_scale = (_get_size_parameters(radius_um, relative_spread) ** 2 / curvature) ** (1.0 / 3.0)
    return _integrate_spectrum(special.airy(fringe_scale * offset)[0] ** 2 * fringe_scale**0.5)


def compute_corona_profile(radius_um: float, relative_spread: float = 0.06) -> FloatArray:
    """Fraunhofer diffraction by a disc, by angle from the light source."""
    argument = _get_size_parameters(radius_um, relative_spread) * np.sin(np.radians(ANGLES_DEG))[:, None]
    return _integrate_spectrum((2.0 * special.j1(argument) / argument) ** 2)


def compute_glory_profile(radius_um: float, relative_spread: float = 0.05) -> FloatArray:
    """Van de Hulst's ring-source approximation, by angle from the antisolar point."""
    argument = _get_size_parameters(radius_um, relative_spread) * np.radians(ANGLES_DEG)[:, None]
    return _integrate_spectrum(0.35 * special.j0(argument) ** 2 + special.jv(2, argument) ** 2)
