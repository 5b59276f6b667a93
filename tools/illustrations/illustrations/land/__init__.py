"""The landscape at the bottom of each image, which gives the sky its scale."""

from illustrations.land.landscapes import Landscape, Terrain
from illustrations.land.renderer import Weather, draw_landscape

__all__ = ["Landscape", "Terrain", "Weather", "draw_landscape"]
