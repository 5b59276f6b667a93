import numpy as np
import pytest

from illustrations.optics.crystal_kernel import MAP_STEP_DEG
from illustrations.optics.halos import (
    MAP_ELEVATIONS_DEG,
    RING_ANGLES_DEG,
    compute_ring_profile,
    create_plates,
    trace_sky_map,
)

RAY_COUNT = 200_000
RED, GREEN, BLUE = range(3)


@pytest.fixture(scope="module")
def ring_profile():
    return compute_ring_profile(np.random.default_rng(0), RAY_COUNT)


def trace_plates(sun_elevation_deg):
    return trace_sky_map(create_plates(0.3), sun_elevation_deg, RAY_COUNT, np.random.default_rng(0))


def find_peak_elevation_deg(sky_map, channel, min_elevation_deg, max_elevation_deg):
    """Search the rows within the given elevations, close to the sun's azimuth."""
    in_range = np.clip(MAP_ELEVATIONS_DEG, min_elevation_deg, max_elevation_deg) == MAP_ELEVATIONS_DEG
    return MAP_ELEVATIONS_DEG[in_range][sky_map[in_range, :80, channel].sum(axis=1).argmax()]


def test_ring_peaks_near_22_degrees(ring_profile):
    assert RING_ANGLES_DEG[ring_profile[:, GREEN].argmax()] == pytest.approx(22.0, abs=0.8)


def test_ring_is_red_on_the_inside(ring_profile):
    inner_edge_deg = RING_ANGLES_DEG[(ring_profile > 0.5).argmax(axis=0)]
    assert inner_edge_deg[RED] < inner_edge_deg[BLUE]


@pytest.mark.parametrize(("sun_elevation_deg", "expected_azimuth_deg"), [(5, 22.3), (30, 29.0)])
def test_sundog_moves_outward_as_the_sun_rises(sun_elevation_deg, expected_azimuth_deg):
    sun_row = np.searchsorted(MAP_ELEVATIONS_DEG, sun_elevation_deg)
    intensity_by_azimuth = trace_plates(sun_elevation_deg)[sun_row - 8 : sun_row + 8, :, GREEN].sum(axis=0)
    assert intensity_by_azimuth.argmax() * MAP_STEP_DEG == pytest.approx(expected_azimuth_deg, abs=1.0)


def test_circumzenithal_arc_is_46_degrees_above_the_sun():
    assert find_peak_elevation_deg(trace_plates(22), GREEN, 50, 85) == pytest.approx(22 + 46, abs=1.0)


def test_circumzenithal_arc_is_red_on_the_lower_edge():
    sky_map = trace_plates(22)
    assert find_peak_elevation_deg(sky_map, RED, 50, 85) < find_peak_elevation_deg(sky_map, BLUE, 50, 85)


def test_subsun_mirrors_the_sun_about_the_horizon():
    assert find_peak_elevation_deg(trace_plates(11), GREEN, -30, 0) == pytest.approx(-11, abs=0.5)
