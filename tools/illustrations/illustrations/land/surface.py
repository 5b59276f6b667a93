"""Height and albedo of the ground at given map coordinates."""

from dataclasses import dataclass

import numpy as np

from illustrations.arrays import FloatArray, blend_layer, smoothstep
from illustrations.land.landscapes import Terrain
from illustrations.noise import create_fractal_noise, sample_noise, sample_texture

FIELD_SIZE_KM = 0.24
TREE_SPACING_KM = 0.013
BUILDING_SPACING_KM = 0.034
TREE_ALBEDO = np.array([0.016, 0.032, 0.012])
ROCK_ALBEDO = np.array([0.085, 0.078, 0.072])
SNOW_ALBEDO = np.array([0.62, 0.64, 0.68])


@dataclass(frozen=True)
class Surface:
    ground_km: FloatArray
    height_km: FloatArray
    albedo: FloatArray
    water_mask: FloatArray


@dataclass(frozen=True)
class Cells:
    """A rotated square grid: each sample's offset from its cell's centre, and 3 random values per cell."""

    offset_u: FloatArray
    offset_v: FloatArray
    random: FloatArray


def _create_cells(rng: np.random.Generator, x: FloatArray, y: FloatArray, size_km: float) -> Cells:
    u, v = (0.83 * x + 0.56 * y) / size_km, (0.83 * y - 0.56 * x) / size_km
    table = rng.random((256, 256, 3), dtype=np.float32)
    random = table[np.floor(u).astype(int) % 256, np.floor(v).astype(int) % 256]
    return Cells(u % 1.0 - 0.5, v % 1.0 - 0.5, random)


def _create_relief(rng: np.random.Generator, terrain: Terrain, x: FloatArray, y: FloatArray) -> FloatArray:
    """Blend rounded and ridged noise by `ruggedness`; the result lies between about 0 and 1."""
    texture = 0.45 + 0.2 * create_fractal_noise(rng, (1024, 1024), 2.5, 4.0)
    ridges = np.zeros_like(texture)
    for octave in range(6):
        frequency = 5.0 * 2.1**octave
        band = create_fractal_noise(rng, texture.shape, 1.0, frequency, frequency * 1.3)
        ridges += (0.8 - np.abs(band)) * 0.48**octave
    texture += 0.17 * terrain.ruggedness * ridges
    tile_km = 8.0 * terrain.feature_size_km
    return np.maximum(sample_texture(texture, x / tile_km, y / tile_km), 0.0)


def _create_canopy(
    rng: np.random.Generator, terrain: Terrain, x: FloatArray, y: FloatArray, density: FloatArray
) -> FloatArray:
    """Tree heights in km; `density` is the probability that a grid cell holds a tree."""
    canopy = np.zeros_like(x)
    for spacing_km in (TREE_SPACING_KM, TREE_SPACING_KM * 1.37):
        cells = _create_cells(rng, x, y, spacing_km * (0.7 if terrain.has_conifers else 1.0))
        radius = np.hypot(cells.offset_u, cells.offset_v) / (0.32 + 0.18 * cells.random[..., 0])
        crown = (
            np.maximum(1.0 - radius, 0.0) * 2.2
            if terrain.has_conifers
            else np.maximum(1 - radius**2, 0) ** 0.5
        )
        height_km = spacing_km * (0.35 + 0.35 * cells.random[..., 0]) * crown
        canopy = np.maximum(canopy, height_km * (cells.random[..., 1] < density))
    return canopy * rng.spawn(1)[0].uniform(0.82, 1.1, x.shape).astype(np.float32)


def _create_buildings(
    rng: np.random.Generator, x: FloatArray, y: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return heights in km and albedo: pitched roofs, with towers around a centre 2.6 km away."""
    cells = _create_cells(rng, x, y, BUILDING_SPACING_KM)
    centrality = np.exp(-(((x - rng.uniform(-0.6, 0.6)) / 0.45) ** 2) - ((y - 2.6) / 0.4) ** 2)
    tower_km = 0.13 * centrality * cells.random[..., 0] ** 7
    roof_km = 0.011 * (0.3 - np.abs(cells.offset_v)) * (tower_km < 0.01)
    footprint = (np.abs(cells.offset_u) < 0.36) & (np.abs(cells.offset_v) < 0.3)
    footprint &= cells.random[..., 1] < 0.6 * smoothstep(0.8, 1.5, y) * smoothstep(6.0, 4.0, y)
    height_km = (0.006 + 0.007 * cells.random[..., 0] + tower_km + roof_km) * footprint
    wall = (0.06 + 0.4 * cells.random[..., 2:] ** 2) * np.array([1.0, 0.92, 0.82])
    roof = blend_layer([0.04, 0.04, 0.045], [0.16, 0.06, 0.035], cells.random[..., 2])
    is_roof = (np.abs(cells.offset_u) < 0.27) & (np.abs(cells.offset_v) < 0.22)
    return height_km, blend_layer(wall, roof, is_roof)


def create_surface(rng: np.random.Generator, terrain: Terrain, x: FloatArray, y: FloatArray) -> Surface:
    distance_km = np.hypot(x, y)
    relief = _create_relief(rng, terrain, x, y)
    rise = smoothstep(0.2 * terrain.relief_distance_km, terrain.relief_distance_km, distance_km)
    rolling_size_km = 0.3 * terrain.feature_size_km
    rolling = sample_noise(rng, x / rolling_size_km, y / rolling_size_km, 2.7 - 0.5 * terrain.ruggedness)
    ground_km = terrain.relief_km * relief * rise
    ground_km += terrain.rolling_height_km * rolling * smoothstep(0.0, rolling_size_km, distance_km)
    patches = sample_noise(rng, x / 0.7, y / 0.7, 1.5)

    is_water = distance_km < terrain.shore_distance_km * (1.0 + 0.25 * sample_noise(rng, x, y, 2.5))
    if terrain.shore_distance_km > terrain.relief_distance_km:
        # Open sea: only a headland at one side stays above water.
        headland = smoothstep(0.1, 0.55, rng.choice([-1.0, 1.0]) * x / distance_km)
        ground_km = (ground_km + 0.1 * rise) * headland - 0.07
        is_water = ground_km < 0.0
    ground_km = np.where(is_water, 0.0, ground_km)

    tint = smoothstep(-1.5, 1.5, patches)
    tree_threshold = 1.9 - 3.6 * terrain.tree_cover
    tree_density = smoothstep(tree_threshold - 0.3, tree_threshold + 0.3, sample_noise(rng, x / 0.8, y / 0.8))
    if terrain.has_fields:
        fields = _create_cells(rng, x + 0.03 * rolling, 0.8 * y, FIELD_SIZE_KM)
        tint = 0.75 * fields.random[..., 0] + 0.25 * tint
        is_hedge = np.maximum(np.abs(fields.offset_u), np.abs(fields.offset_v)) > 0.47
        tree_density = np.maximum(tree_density, is_hedge * smoothstep(-0.4, 1.5, patches))
    albedo = blend_layer(*terrain.ground_albedos, tint)
    albedo = blend_layer(albedo, ROCK_ALBEDO, smoothstep(0.5, 0.9, ground_km))
    snow = smoothstep(-0.05, 0.05, ground_km + 0.12 * patches - terrain.snow_line_km)
    outcrops = smoothstep(0.3, 1.0, patches) * smoothstep(0.1, 0.4, ground_km)
    albedo = blend_layer(albedo, SNOW_ALBEDO, snow * (1.0 - outcrops))

    cover_km = np.zeros_like(ground_km)
    if terrain.tree_cover:
        # Trees closer than this would be magnified beyond the detail that a height field holds.
        cover_km = _create_canopy(rng, terrain, x, y, tree_density * ~is_water * (distance_km > 0.55))
        foliage = TREE_ALBEDO * (0.35 + 95.0 * cover_km * (0.6 + 0.6 * tint))[..., None]
        albedo = blend_layer(albedo, foliage, cover_km > 0.0)
    if terrain.has_buildings:
        building_km, building_albedo = _create_buildings(rng, x, y)
        albedo = blend_layer(0.8 * albedo, building_albedo, building_km > cover_km)
        cover_km = np.maximum(cover_km, building_km)
    return Surface(ground_km, ground_km + cover_km, albedo, is_water.astype(np.float32))
