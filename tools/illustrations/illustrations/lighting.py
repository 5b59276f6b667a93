"""Light and sky colours for each time of day and kind of weather."""

from dataclasses import dataclass

import numpy as np

from illustrations.arrays import FloatArray


@dataclass(frozen=True)
class Lighting:
    """`sunlight` and `skylight` are the linear RGB radiance of a white surface under each source.

    The two gradients map elevation in degrees to a displayed colour, facing the sun and facing away.
    """

    sunlight: FloatArray
    skylight: FloatArray
    solar_gradient: dict[float, str]
    antisolar_gradient: dict[float, str]
    aureole_strength: float = 1.0


NOON = Lighting(
    sunlight=np.array([1.3, 1.26, 1.18]),
    skylight=np.array([0.17, 0.25, 0.42]),
    solar_gradient={0: "#c9dbe8", 5: "#a9c9e6", 15: "#74a6d9", 32: "#3f80c0", 60: "#2564a8", 90: "#1f5a9b"},
    antisolar_gradient={
        0: "#bcd3e4",
        5: "#98bfe2",
        15: "#6199d3",
        32: "#2e70b6",
        60: "#195197",
        90: "#1f5a9b",
    },
)
MORNING = Lighting(
    sunlight=np.array([1.35, 1.2, 0.98]),
    skylight=np.array([0.19, 0.27, 0.41]),
    solar_gradient={0: "#ebdfcd", 4: "#d3dcdc", 13: "#9ac0dc", 30: "#5b93c6", 60: "#3a6cab", 90: "#31609f"},
    antisolar_gradient={
        0: "#d5d8d8",
        4: "#b5d0df",
        13: "#80b2d8",
        30: "#4d89c3",
        60: "#3163a5",
        90: "#31609f",
    },
)
GOLDEN = Lighting(
    sunlight=np.array([1.5, 1.0, 0.55]),
    skylight=np.array([0.16, 0.2, 0.32]),
    solar_gradient={0: "#f0b778", 3: "#f0cf9a", 9: "#c9c9b9", 19: "#84a3bd", 38: "#4c739f", 90: "#2d4c7e"},
    antisolar_gradient={
        0: "#d3b5a2",
        3: "#d3c6b3",
        9: "#a3b9c4",
        19: "#6d98bc",
        38: "#426d9f",
        90: "#2d4c7e",
    },
)
SUNSET = Lighting(
    sunlight=np.array([1.55, 0.58, 0.24]),
    skylight=np.array([0.11, 0.11, 0.21]),
    solar_gradient={0: "#ec8a4e", 3: "#f2b06d", 8: "#d2b496", 16: "#8790a9", 32: "#495d8f", 90: "#222f5e"},
    antisolar_gradient={
        0: "#8b82a0",
        3: "#c595a0",
        8: "#b8a3ad",
        16: "#7c8bb0",
        32: "#475f93",
        90: "#222f5e",
    },
    aureole_strength=0.5,
)
DUSK = Lighting(
    sunlight=np.array([0.6, 0.22, 0.16]),
    skylight=np.array([0.035, 0.045, 0.11]),
    solar_gradient={0: "#cf6f42", 2: "#d99e63", 6: "#96949a", 13: "#4b6391", 30: "#22366b", 90: "#101a3d"},
    antisolar_gradient={
        0: "#4a5079",
        3: "#665f88",
        8: "#525a89",
        16: "#36477b",
        32: "#202f60",
        90: "#101a3d",
    },
    aureole_strength=0.0,
)
NIGHT = Lighting(
    sunlight=np.array([0.02, 0.022, 0.03]),
    skylight=np.array([0.006, 0.01, 0.024]),
    solar_gradient={0: "#27344f", 12: "#162340", 40: "#0c152c", 90: "#080e20"},
    antisolar_gradient={0: "#222c45", 12: "#131e38", 40: "#0a1227", 90: "#080e20"},
    aureole_strength=0.0,
)
OVERCAST = Lighting(
    sunlight=np.array([0.1, 0.1, 0.1]),
    skylight=np.array([0.46, 0.49, 0.54]),
    solar_gradient={0: "#c2c4c4", 8: "#b4b8bd", 30: "#a5abb4", 90: "#aeb3bb"},
    antisolar_gradient={0: "#b5b9bd", 8: "#a8aeb6", 30: "#9aa1ac", 90: "#aeb3bb"},
    aureole_strength=0.0,
)
STORM = Lighting(
    sunlight=np.array([0.75, 0.66, 0.5]),
    skylight=np.array([0.13, 0.17, 0.23]),
    solar_gradient={0: "#d6cdb0", 4: "#aab0a8", 12: "#667685", 30: "#434f62", 90: "#333c4d"},
    antisolar_gradient={0: "#8794a0", 4: "#6d7e8f", 12: "#4f6074", 30: "#3c485b", 90: "#333c4d"},
    aureole_strength=0.0,
)
