"""The camera. Axes are x right, y forward and z up, in km, with the observer at the origin."""

import math
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import ArrayLike

from illustrations.arrays import FloatArray
from illustrations.lighting import Lighting

REFERENCE_WIDTH_PX = 1200


def get_direction(azimuth_deg: ArrayLike, elevation_deg: ArrayLike) -> FloatArray:
    """Unit vector for an azimuth (0 is forward, positive is right) and an elevation."""
    azimuth, elevation = np.broadcast_arrays(np.radians(azimuth_deg), np.radians(elevation_deg))
    components = [np.sin(azimuth) * np.cos(elevation), np.cos(azimuth) * np.cos(elevation), np.sin(elevation)]
    return np.stack(components, axis=-1).astype(np.float32)


@dataclass(frozen=True)
class View:
    """A rectilinear camera with its light. Per-pixel properties have shape (height, width)."""

    width_px: int
    height_px: int
    field_of_view_deg: float
    pitch_deg: float
    sun_azimuth_deg: float
    sun_elevation_deg: float
    lighting: Lighting

    @property
    def pixel_scale(self) -> float:
        """Multiplier for lengths given in pixels of a full-size image."""
        return self.width_px / REFERENCE_WIDTH_PX

    @property
    def pixel_angle_rad(self) -> float:
        return 2.0 * math.tan(math.radians(self.field_of_view_deg / 2.0)) / self.width_px

    @property
    def horizon_row(self) -> float:
        return self.height_px / 2.0 + math.tan(math.radians(self.pitch_deg)) / self.pixel_angle_rad

    @property
    def sun_direction(self) -> FloatArray:
        return get_direction(self.sun_azimuth_deg, self.sun_elevation_deg)

    @cached_property
    def basis(self) -> FloatArray:
        """Rows are the camera's right, forward and up vectors."""
        return get_direction([90.0, 0.0, 0.0], [0.0, self.pitch_deg, self.pitch_deg + 90.0])

    @cached_property
    def screen_position(self) -> tuple[FloatArray, FloatArray]:
        """(x right, y up) of each pixel from the image centre, in image widths."""
        rows, columns = np.indices((self.height_px, self.width_px), dtype=np.float32) + 0.5
        return columns / self.width_px - 0.5, (self.height_px / 2.0 - rows) / self.width_px

    @cached_property
    def directions(self) -> FloatArray:
        """Unit ray per pixel, with shape (height, width, 3)."""
        x, y = self.screen_position
        focal_length = np.full_like(x, 1.0 / (self.pixel_angle_rad * self.width_px))
        rays = np.stack([x, focal_length, y], axis=-1) @ self.basis
        return np.ascontiguousarray(rays / np.linalg.norm(rays, axis=-1, keepdims=True), dtype=np.float32)

    @cached_property
    def elevation_deg(self) -> FloatArray:
        return np.asarray(np.degrees(np.arcsin(np.clip(self.directions[..., 2], -1.0, 1.0))))

    @cached_property
    def azimuth_deg(self) -> FloatArray:
        return np.asarray(np.degrees(np.arctan2(self.directions[..., 0], self.directions[..., 1])))

    @cached_property
    def sun_angle_deg(self) -> FloatArray:
        return self.get_angle_deg(self.sun_direction)

    def get_angle_deg(self, direction: FloatArray) -> FloatArray:
        """Angle between each ray and `direction`, from the chord, which stays precise near 0."""
        chord = np.linalg.norm(self.directions - direction, axis=-1)
        return np.asarray(np.degrees(2.0 * np.arcsin(np.minimum(chord / 2.0, 1.0))))

    def project_points(self, points: FloatArray) -> tuple[FloatArray, FloatArray]:
        """Return the (column, row) of each point; points behind the camera land far outside the image."""
        local = points @ self.basis.T
        pixel_size = np.maximum(local[..., 1], 1e-6) * self.pixel_angle_rad
        return self.width_px / 2.0 + local[..., 0] / pixel_size, self.height_px / 2.0 - local[
            ..., 2
        ] / pixel_size


@dataclass(frozen=True)
class SceneContext:
    """What a scene receives. Variant 0 is the guide's image; other variants change the seed and crop."""

    width_px: int
    height_px: int
    variant: int
    rng: np.random.Generator

    def create_view(
        self,
        *,
        lighting: Lighting,
        field_of_view_deg: float,
        sun_azimuth_deg: float,
        sun_elevation_deg: float,
        horizon_fraction: float = 0.1,
        pitch_deg: float | None = None,
    ) -> View:
        """`horizon_fraction` is the share of the image below the horizon, unless `pitch_deg` is given."""
        if self.variant:
            field_of_view_deg *= self.rng.uniform(0.9, 1.15)
            horizon_fraction += self.rng.uniform(0.02, 0.07)
        if pitch_deg is None:
            image_height = (
                2.0 * math.tan(math.radians(field_of_view_deg / 2.0)) * self.height_px / self.width_px
            )
            pitch_deg = math.degrees(math.atan((0.5 - horizon_fraction) * image_height))
        return View(
            self.width_px,
            self.height_px,
            field_of_view_deg,
            pitch_deg,
            sun_azimuth_deg,
            sun_elevation_deg,
            lighting,
        )
