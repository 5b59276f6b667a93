import numpy as np
import pytest

from illustrations.optics.droplets import ANGLES_DEG, compute_bow_profile, compute_corona_profile

RAINDROP_RADIUS_UM = 300.0
FOG_DROPLET_RADIUS_UM = 13.0
RED, GREEN, BLUE = range(3)


@pytest.fixture(scope="module")
def primary_bow():
    return compute_bow_profile(RAINDROP_RADIUS_UM)


@pytest.fixture(scope="module")
def secondary_bow():
    return compute_bow_profile(RAINDROP_RADIUS_UM, reflection_count=2)


def find_peak_deg(profile, channel):
    return ANGLES_DEG[profile[:, channel].argmax()]


def test_primary_bow_peaks_near_42_degrees(primary_bow):
    assert find_peak_deg(primary_bow, RED) == pytest.approx(42.0, abs=0.6)


def test_primary_bow_is_red_on_the_outside(primary_bow):
    assert find_peak_deg(primary_bow, RED) > find_peak_deg(primary_bow, BLUE)


def test_secondary_bow_peaks_near_51_degrees(secondary_bow):
    assert find_peak_deg(secondary_bow, RED) == pytest.approx(51.0, abs=0.8)


def test_secondary_bow_is_red_on_the_inside(secondary_bow):
    assert find_peak_deg(secondary_bow, RED) < find_peak_deg(secondary_bow, BLUE)


def test_fogbow_is_white_at_its_peak():
    profile = compute_bow_profile(FOG_DROPLET_RADIUS_UM)
    assert profile[profile[:, GREEN].argmax()].min() > 0.85


def test_corona_radius_is_inversely_proportional_to_droplet_radius():
    small, large = (
        ANGLES_DEG[np.argmax(compute_corona_profile(radius)[:, GREEN] < 0.1)] for radius in (4, 8)
    )
    assert small / large == pytest.approx(2.0, abs=0.1)
