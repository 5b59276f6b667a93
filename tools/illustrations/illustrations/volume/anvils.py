"""The fibrous top of a thunderstorm."""

from dataclasses import dataclass, replace

import numpy as np

from illustrations.arrays import smoothstep
from illustrations.volume.fields import (
    intersect_fields,
    sample_billow_noise,
    sample_fractal_noise,
    sample_smooth_noise,
    unite_fields,
)
from illustrations.volume.medium import Surface
from illustrations.volume.renderer import Cloud


@dataclass(frozen=True)
class Anvil:
    """A disc that flares from a stem at `x_km` and `y_km`. The wind blows to the right.

    `stem_fraction` is the radius of the stem as a fraction of `radius_km`.
    """

    x_km: float
    y_km: float
    top_km: float
    radius_km: float
    flare_height_km: float
    stem_fraction: float
    downwind_stretch: float


def add_anvil(rng: np.random.Generator, heap: Cloud, anvil: Anvil) -> Cloud:
    """Join `anvil` to `heap`, whose surface turns from water billows to ice fibres near the join."""
    grid = heap.grid
    x, y = (grid.x_km - anvil.x_km) / anvil.radius_km, (grid.y_km - anvil.y_km) / anvil.radius_km
    x = x / (1 + (anvil.downwind_stretch - 1) * smoothstep(-0.5, 0.8, x))
    radius = np.hypot(x, y) + 1e-3
    ribs = sample_fractal_noise(rng, 1.9 * x / radius, 1.9 * y / radius, 0.25 * radius)
    lobes = sample_smooth_noise(rng, 1.3 * x, 1.3 * y)
    radius *= 1 + 0.045 * ribs + 0.04 * lobes

    below_top_km = anvil.top_km + 0.1 * lobes - 0.9 * radius**2 + 0.45 * x - grid.z_km
    thickness_km = anvil.flare_height_km * np.exp(-((radius / anvil.stem_fraction) ** 1.7)) + 1.35 * (
        1 - radius**3
    )
    flare_slope = 1 + 0.3 * below_top_km.clip(0)
    anvil_km = intersect_fields(below_top_km, (thickness_km - below_top_km) / flare_slope, 0.4)
    anvil_km = np.minimum(anvil_km, anvil.flare_height_km - below_top_km)

    # Billows persist in the stem and on the upwind rim, and smooth out as the cloud freezes.
    patches = sample_smooth_noise(rng, grid.x_km / 5, grid.y_km / 5, grid.z_km / 4)
    ice_fraction = smoothstep(6.5, 0.5, below_top_km - 2.2 * x + 0.5 * patches)
    billows = sample_billow_noise(rng, grid.x_km / 2.6, grid.y_km / 2.6, grid.z_km / 1.9)
    anvil_km += (0.25 - 0.2 * ice_fraction) * billows
    return replace(
        heap,
        depth_km=unite_fields(heap.depth_km, anvil_km, 0.3),
        wispiness=np.maximum(heap.wispiness, 0.97 * ice_fraction),
        wispy=Surface(2.2, 0.5, 0.075, (15.0, 10.0, 4.0)),
    )
