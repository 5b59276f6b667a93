"""The parameters of each kind of landscape."""

from dataclasses import dataclass
from enum import Enum

Albedo = tuple[float, float, float]


@dataclass(frozen=True)
class Terrain:
    """The ground rises from flat to `relief_km` between half of `relief_distance_km` and that distance."""

    observer_height_km: float
    relief_km: float
    relief_distance_km: float
    feature_size_km: float
    ground_albedos: tuple[Albedo, Albedo]
    rolling_height_km: float = 0.0
    ruggedness: float = 0.0
    tree_cover: float = 0.0
    has_conifers: bool = False
    has_fields: bool = False
    has_buildings: bool = False
    shore_distance_km: float = 0.0
    wave_slope: float = 0.0
    snow_line_km: float = 99.0


GRASS: tuple[Albedo, Albedo] = ((0.04, 0.075, 0.016), (0.13, 0.135, 0.035))
CROPS: tuple[Albedo, Albedo] = ((0.06, 0.09, 0.02), (0.3, 0.21, 0.06))
MOOR: tuple[Albedo, Albedo] = ((0.03, 0.045, 0.018), (0.08, 0.07, 0.035))
SAND: tuple[Albedo, Albedo] = ((0.17, 0.08, 0.04), (0.3, 0.18, 0.09))


class Landscape(Enum):
    HILLS = Terrain(0.075, 0.4, 13.0, 6.0, GRASS, rolling_height_km=0.017, tree_cover=0.2, has_fields=True)
    PLAIN = Terrain(0.022, 0.1, 20.0, 9.0, CROPS, rolling_height_km=0.002, tree_cover=0.07, has_fields=True)
    SEA = Terrain(0.02, 0.3, 13.0, 5.0, MOOR, ruggedness=0.3, shore_distance_km=99.0, wave_slope=0.05)
    LAKE = Terrain(
        0.004,
        0.26,
        9.0,
        4.0,
        MOOR,
        tree_cover=0.9,
        has_conifers=True,
        shore_distance_km=1.1,
        wave_slope=0.004,
    )
    MOUNTAINS = Terrain(0.5, 1.9, 22.0, 9.0, MOOR, rolling_height_km=0.11, ruggedness=1.0, snow_line_km=1.25)
    SNOW = Terrain(
        0.035,
        0.75,
        14.0,
        6.0,
        MOOR,
        rolling_height_km=0.007,
        ruggedness=0.8,
        tree_cover=0.2,
        has_conifers=True,
        snow_line_km=-1.0,
    )
    FOREST = Terrain(
        0.085, 0.42, 10.0, 4.5, MOOR, rolling_height_km=0.024, tree_cover=0.85, has_conifers=True
    )
    TOWN = Terrain(0.04, 0.25, 14.0, 7.0, GRASS, rolling_height_km=0.003, tree_cover=0.5, has_buildings=True)
    DESERT = Terrain(0.05, 0.75, 17.0, 5.0, SAND, rolling_height_km=0.008, ruggedness=1.0)
