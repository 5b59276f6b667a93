"""Refraction and diffraction of sunlight by ice crystals and water droplets."""
