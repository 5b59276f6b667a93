"""The fibrous top of a thunderstorm."""

from dataclasses import dataclass, replace

import numpy as np

from illustrations.arrays import smoothstep
from illustrations.volume.fields import (
    intersect_fields,
    sample_fractal_noise,
    sample_smooth_noise,
    unite_fields,
)
from illustrations.volume.medium import Surface
from illustrations.volume.renderer import Cloud


@dataclass(frozen=True)
class Anvil:
    """A disc that flares from a stem at `x_km` and `y_km`. The wind blows to the right."""

    x_km: float
    y_km: float
    top_km: float
    radius_km: float
    flare_height_km: float
    downwind_stretch: float


def add_anvil(rng: np.random.Generator, heap: Cloud, anvil: Anvil) -> Cloud:
    """Join `anvil` to `heap`, whose surface turns from water billows to ice fibres near the join."""
    grid = heap.grid
    x, y = (grid.x_km - anvil.x_km) / anvil.radius_km, (grid.y_km - anvil.y_km) / anvil.radius_km
    x = x / (1 + (anvil.downwind_stretch - 1) * smoothstep(-0.5, 0.8, x))
    radius = np.hypot(x, y) + 1e-3
    ribs = sample_fractal_noise(rng, 1.9 * x / radius, 1.9 * y / radius, 0.25 * radius)
    undulation_km = 0.07 * sample_smooth_noise(rng, 1.2 * x, 1.2 * y)
    radius *= 1 + 0.04 * ribs

    below_top_km = anvil.top_km + undulation_km - 0.45 * radius**2 - grid.z_km
    thickness_km = anvil.flare_height_km * np.exp(-((radius / 0.45) ** 1.3)) + 1.0 * (1 - radius**2)
    flare_slope = 1 + 0.5 * below_top_km.clip(0)
    anvil_km = intersect_fields(below_top_km, (thickness_km - below_top_km) / flare_slope, 0.2)
    anvil_km = np.minimum(anvil_km, 0.8 * anvil.flare_height_km - below_top_km)

    ice_fraction = smoothstep(-0.35, 0.05, anvil_km - heap.depth_km) * smoothstep(-0.5, -0.2, anvil_km)
    return replace(
        heap,
        depth_km=unite_fields(heap.depth_km, anvil_km, 0.15),
        wispiness=np.maximum(heap.wispiness, ice_fraction),
        wispy=Surface(2.8, 0.42, 0.04, (18.0, 10.0, 5.0)),
    )
