"""Renders the illustrations of the Skyfolio field guide."""
