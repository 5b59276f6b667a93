"""Ray-marched clouds. Coordinates are km from the camera: x right, y forward, z up."""
