"""Sky colours for narrow views, which would otherwise hold only the pale band near the horizon."""

from dataclasses import replace

from illustrations.lighting import Lighting


def compress_sky(lighting: Lighting, factor: float) -> Lighting:
    """Divide each elevation of the sky gradients by `factor`."""
    solar, antisolar = (
        {elevation_deg / factor: color for elevation_deg, color in gradient.items()}
        for gradient in (lighting.solar_gradient, lighting.antisolar_gradient)
    )
    return replace(lighting, solar_gradient=solar, antisolar_gradient=antisolar)
