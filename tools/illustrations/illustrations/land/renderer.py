"""Draws a height field over the sky, one azimuth at a time from near to far."""

from dataclasses import dataclass

import numpy as np
from scipy import ndimage

from illustrations.arrays import FloatArray, blur_image, smoothstep
from illustrations.land.landscapes import Landscape, Terrain
from illustrations.land.surface import Surface, create_surface
from illustrations.land.water import render_water
from illustrations.noise import sample_noise
from illustrations.view import View

MAX_DISTANCE_KM = 45.0
MAX_ELEVATION_DEG = 20.0


@dataclass(frozen=True)
class Weather:
    """Ground below `fog_top_km` or above `cloud_base_km` fades into the image behind it."""

    visibility_km: float = 30.0
    fog_top_km: float | None = None
    cloud_base_km: float | None = None


CLEAR_WEATHER = Weather()


def _shade_surface(
    view: View, surface: Surface, azimuth_rad: FloatArray, distance_km: FloatArray, cloud_shadow: FloatArray
) -> FloatArray:
    shaded_km = surface.ground_km + 0.35 * (surface.height_km - surface.ground_km)
    radial_slope = np.gradient(shaded_km, distance_km, axis=1)
    lateral_slope = np.gradient(shaded_km, azimuth_rad, axis=0) / distance_km
    sun_bearing = (np.radians(view.sun_azimuth_deg) - azimuth_rad)[:, None]
    sun_elevation = np.radians(view.sun_elevation_deg)
    sunward_slope = radial_slope * np.cos(sun_bearing) + lateral_slope * np.sin(sun_bearing)
    normal_z = 1.0 / np.sqrt(1.0 + radial_slope**2 + lateral_slope**2)
    incidence = np.maximum(np.sin(sun_elevation) - np.cos(sun_elevation) * sunward_slope, 0.0) * normal_z
    direct = incidence * cloud_shadow * smoothstep(-1.0, 6.0, view.sun_elevation_deg)
    ambient = (0.55 + 0.35 * normal_z)[..., None] * view.lighting.skylight
    return np.asarray(surface.albedo * (direct[..., None] * view.lighting.sunlight + ambient), np.float32)


def _project_samples(samples: FloatArray, elevation_deg: FloatArray, row_edges_deg: FloatArray) -> FloatArray:
    """Average the visible `samples` between `row_edges_deg`; returns (azimuth, elevation, channel)."""
    skyline = np.maximum.accumulate(elevation_deg.astype(np.float64), axis=1)
    integral = np.cumsum(samples * np.diff(skyline, axis=1, prepend=skyline[:, :1])[..., None], axis=1)
    edges = [
        [np.interp(row_edges_deg, column_skyline, channel) for channel in column_integral.T]
        for column_skyline, column_integral in zip(skyline, integral, strict=True)
    ]
    return np.asarray((np.diff(edges) / np.diff(row_edges_deg)).transpose(0, 2, 1), dtype=np.float32)


def _get_horizon_color(image: FloatArray, view: View) -> FloatArray:
    row = int(np.clip(view.horizon_row - 14.0 * view.pixel_scale, 2, view.height_px))
    return np.minimum(blur_image(image[row - 2 : row].mean(axis=0, keepdims=True), 0.09 * view.width_px), 1.0)


def draw_landscape(
    image: FloatArray,
    view: View,
    landscape: Landscape | Terrain,
    rng: np.random.Generator,
    weather: Weather = CLEAR_WEATHER,
) -> FloatArray:
    """Return `image` with land in front. Haze takes its colour from the horizon of `image`."""
    terrain = landscape.value if isinstance(landscape, Landscape) else landscape
    in_range = view.elevation_deg < MAX_ELEVATION_DEG
    step_deg = np.degrees(view.pixel_angle_rad) * 0.8
    half_width_deg = float(np.abs(view.azimuth_deg[in_range]).max()) + 1.0
    azimuth_rad = np.radians(np.arange(-half_width_deg, half_width_deg, step_deg, dtype=np.float32))
    row_edges_deg = np.arange(view.elevation_deg.min() - 2.0 * step_deg, MAX_ELEVATION_DEG, step_deg)
    nearest_km = 0.3 * terrain.observer_height_km / np.tan(np.radians(max(-row_edges_deg[0], 2.0)))
    distance_km = np.geomspace(
        nearest_km, MAX_DISTANCE_KM, int(500 + 1000 * view.pixel_scale), dtype=np.float32
    )
    x, y = np.outer(np.sin(azimuth_rad), distance_km), np.outer(np.cos(azimuth_rad), distance_km)

    surface = create_surface(rng, terrain, x, y)
    patches = sample_noise(rng, x / 3.0, y / 3.0, 2.2)
    radiance = _shade_surface(
        view, surface, azimuth_rad, distance_km, 0.45 + 0.55 * smoothstep(-1, 0.3, patches)
    )
    # Water already reflects a hazy sky, so it receives no haze of its own.
    haze = (1.0 - np.exp(-distance_km / weather.visibility_km)) * (1.0 - surface.water_mask)
    opacity = np.ones_like(haze)
    if weather.fog_top_km is not None:
        fog_depth_km = weather.fog_top_km * (1.0 + 0.25 * patches) - surface.height_km
        opacity *= np.exp(-0.8 * distance_km * np.logaddexp(0.0, fog_depth_km / 0.007))
    if weather.cloud_base_km is not None:
        opacity *= smoothstep(1.15, 0.6, surface.height_km / weather.cloud_base_km + 0.1 * patches)
    samples = np.dstack([radiance * (1.0 - haze)[..., None], haze, surface.water_mask, np.ones_like(haze)])
    elevation_deg = np.degrees(np.arctan((surface.height_km - terrain.observer_height_km) / distance_km))
    elevation_deg[:, 0] = -90.0
    elevation_deg[:, -1] = np.maximum(elevation_deg[:, -1], 0.0)
    panorama = _project_samples(samples * opacity[..., None], elevation_deg, row_edges_deg)

    coordinates = (
        np.array([view.azimuth_deg + half_width_deg, view.elevation_deg - row_edges_deg[0]]) / step_deg
    )
    layers = np.dstack(
        [ndimage.map_coordinates(panorama[..., index], coordinates, order=1) for index in range(6)]
    )
    land, haze_weight, water_mask, alpha = layers[..., :3], layers[..., 3:4], layers[..., 4], layers[..., 5:]
    horizon_color = _get_horizon_color(image, view)
    # Air close to the ground scatters bluer light than the long path to the horizon does.
    haze_color = horizon_color * (1.0 - np.array([0.5, 0.38, 0.2]) * (1.0 - haze_weight**2))
    result = np.asarray(image * (1.0 - alpha) + land + haze_weight * haze_color, dtype=np.float32)
    if terrain.shore_distance_km:
        result += water_mask[..., None] * render_water(result, view, terrain, rng)
    return result
