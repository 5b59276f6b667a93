"""The landscape at the bottom of each image, which gives the sky its scale."""

from illustrations.land.landscapes import Landscape, Terrain
from illustrations.land.renderer import Weather, draw_landscape
from illustrations.land.trees import draw_treetops

__all__ = ["Landscape", "Terrain", "Weather", "draw_landscape", "draw_treetops"]
