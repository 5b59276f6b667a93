"""Adjustments for narrow views, which magnify the pale band of sky and the trees near the horizon."""

from dataclasses import replace

from illustrations.land import Landscape, Terrain
from illustrations.lighting import Lighting


def compress_sky(lighting: Lighting, factor: float) -> Lighting:
    """Divide each elevation of the sky gradients by `factor`."""
    solar, antisolar = (
        {elevation_deg / factor: color for elevation_deg, color in gradient.items()}
        for gradient in (lighting.solar_gradient, lighting.antisolar_gradient)
    )
    return replace(lighting, solar_gradient=solar, antisolar_gradient=antisolar)


def raise_observer(landscape: Landscape, height_km: float) -> Terrain:
    """Return `landscape` as seen from `height_km`, which moves the nearest visible ground further away."""
    return replace(landscape.value, observer_height_km=height_km)
