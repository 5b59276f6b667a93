import math

import numpy as np
import pytest

from illustrations import lighting
from illustrations.view import View
from illustrations.volume.grid import create_grid
from illustrations.volume.medium import Surface
from illustrations.volume.renderer import Cloud, render_cloud
from illustrations.volume.spheres import rasterize_spheres

VIEW = View(
    width_px=121,
    height_px=91,
    field_of_view_deg=30,
    pitch_deg=0,
    sun_azimuth_deg=-90,
    sun_elevation_deg=0,
    lighting=lighting.NOON,
)
CENTRE_ROW, CENTRE_COLUMN = 45, 60


def create_sphere_cloud(extinction_per_km):
    """A uniform sphere with a radius of 1 km, 10 km ahead."""
    grid = create_grid(
        VIEW, slope=(-0.15, 0.15), y_km=(8.5, 11.5), z_km=(-1.5, 1.5), voxel_counts=(450, 450, 450)
    )
    depth_km = rasterize_spheres(grid, np.array([[0.0, 10.0, 0.0, 1.0]]), margin_km=0.3, blend_km=0.01)
    surface = Surface(extinction_per_km, 0.01, 0.0, (1.0, 1.0, 1.0))
    return Cloud(grid, depth_km, wispiness=0.0, crisp=surface, wispy=surface)


@pytest.mark.parametrize(("max_distance_km", "path_km"), [(100, 2), (10, 1), (8, 0)])
def test_opacity_follows_beer_lambert_law_up_to_max_distance(max_distance_km, path_km):
    layer = render_cloud(VIEW, create_sphere_cloud(extinction_per_km=0.5), max_distance_km=max_distance_km)

    assert layer.opacity[CENTRE_ROW, CENTRE_COLUMN] == pytest.approx(1 - math.exp(-0.5 * path_km), abs=0.02)


def test_side_facing_the_sun_receives_more_sunlight():
    sunlight = render_cloud(VIEW, create_sphere_cloud(extinction_per_km=30)).sun[CENTRE_ROW]

    assert sunlight[CENTRE_COLUMN - 15] > 3 * sunlight[CENTRE_COLUMN + 15]


def test_top_receives_more_skylight_than_base():
    skylight = render_cloud(VIEW, create_sphere_cloud(extinction_per_km=30)).sky[:, CENTRE_COLUMN]

    assert skylight[CENTRE_ROW - 15] > 1.5 * skylight[CENTRE_ROW + 15]
