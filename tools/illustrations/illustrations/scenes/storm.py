"""Thunderstorms seen from afar, and the pouches under their anvils."""

from dataclasses import replace

import numpy as np

from illustrations import lighting
from illustrations.arrays import FloatArray, blend_layer, parse_color, smoothstep
from illustrations.land import Landscape, Weather, draw_landscape
from illustrations.sky import render_sky
from illustrations.view import SceneContext, get_direction
from illustrations.volume.anvils import Anvil, add_anvil
from illustrations.volume.fields import sample_smooth_noise, unite_fields, warp_field
from illustrations.volume.grid import create_grid
from illustrations.volume.heaps import build_heap
from illustrations.volume.march import Scattering
from illustrations.volume.medium import Surface
from illustrations.volume.rain import draw_rain
from illustrations.volume.renderer import Cloud, composite_cloud, render_cloud
from illustrations.volume.spheres import Tower, rasterize_spheres
from illustrations.volume.telephoto import compress_sky, raise_observer


def render_cumulonimbus(context: SceneContext) -> FloatArray:
    rng = context.rng
    afternoon = replace(lighting.NOON, sunlight=np.array([1.9, 1.62, 1.25]))
    view = context.create_view(
        lighting=compress_sky(lighting.GOLDEN if context.variant else afternoon, 1.9),
        field_of_view_deg=30,
        sun_azimuth_deg=-108,
        sun_elevation_deg=20,
    )
    grid = create_grid(
        view, slope=(-0.3, 0.31), y_km=(34, 51), z_km=(1.1, 13.8), voxel_counts=(420, 190, 220)
    )
    towers = [
        Tower(x_km=-2.4, y_km=42.0, top_km=12.9, radius_km=2.7, lean_km=0.9, taper=0.85),
        Tower(x_km=1.4, y_km=43.0, top_km=11.8, radius_km=2.8, lean_km=0.8, taper=0.9),
        Tower(x_km=-4.6, y_km=41.0, top_km=9.2, radius_km=1.8, lean_km=0.5, taper=0.85),
        Tower(x_km=0.0, y_km=39.4, top_km=7.6, radius_km=1.7, taper=0.85),
        Tower(x_km=4.2, y_km=41.0, top_km=6.6, radius_km=1.9),
        Tower(x_km=-7.0, y_km=41.0, top_km=6.0, radius_km=1.5),
        Tower(x_km=-3.6, y_km=38.6, top_km=4.6, radius_km=1.3),
        Tower(x_km=-9.2, y_km=41.0, top_km=4.0, radius_km=1.3),
        Tower(x_km=6.9, y_km=42.0, top_km=4.6, radius_km=1.7),
        Tower(x_km=9.4, y_km=42.5, top_km=3.6, radius_km=1.4),
        Tower(x_km=11.4, y_km=42.5, top_km=3.0, radius_km=1.2),
        Tower(x_km=-11.0, y_km=41.5, top_km=3.0, radius_km=1.1),
    ]
    heap = build_heap(rng, grid, towers, base_km=1.5, scale_km=1.7, wispiness=0.04)
    anvil = Anvil(
        x_km=-0.6,
        y_km=42,
        top_km=12.4,
        radius_km=5.7,
        flare_height_km=6.0,
        stem_fraction=0.47,
        downwind_stretch=1.9,
    )
    layer = render_cloud(view, add_anvil(rng, heap, anvil))
    sky = render_sky(view)
    rain_color = parse_color("#44536d")
    image = draw_rain(
        sky, view, rng, x_km=2.2, y_km=42, radius_km=6.5, top_km=1.7, color=rain_color, optical_depth=2.6
    )
    albedo = 0.25 + 0.75 * smoothstep(1.2, 5.0, layer.height_km)[..., None]
    haze = blend_layer(sky, rain_color, 0.8 * smoothstep(6, 1.5, layer.height_km))
    image = composite_cloud(image, view, layer, visibility_km=130, haze=haze, albedo=albedo)
    return draw_landscape(
        image, view, Landscape.SEA if context.variant else raise_observer(Landscape.PLAIN, 0.09), rng
    )


def render_incus(context: SceneContext) -> FloatArray:
    rng = context.rng
    evening = replace(compress_sky(lighting.SUNSET, 3.6), skylight=np.array([0.1, 0.12, 0.23]))
    view = context.create_view(
        lighting=evening,
        field_of_view_deg=17,
        sun_azimuth_deg=-120,
        sun_elevation_deg=-2,
        horizon_fraction=0.1,
    )
    grid = create_grid(
        view, slope=(-0.17, 0.18), y_km=(77, 103), z_km=(0.8, 14.6), voxel_counts=(420, 220, 210)
    )
    towers = [
        Tower(x_km=-3.6, y_km=89.0, top_km=13.0, radius_km=2.9, lean_km=1.2, taper=0.85),
        Tower(x_km=-0.6, y_km=90.0, top_km=11.5, radius_km=2.6, lean_km=0.4),
        Tower(x_km=-5.6, y_km=87.5, top_km=7.4, radius_km=1.9),
        Tower(x_km=-1.4, y_km=86.0, top_km=6.2, radius_km=1.8),
        Tower(x_km=3.2, y_km=87.0, top_km=5.2, radius_km=1.9),
        Tower(x_km=-8.4, y_km=88.0, top_km=4.8, radius_km=1.7),
        Tower(x_km=6.2, y_km=88.0, top_km=3.8, radius_km=1.5),
        Tower(x_km=-11.2, y_km=88.0, top_km=3.4, radius_km=1.4),
        Tower(x_km=7.8, y_km=85.0, top_km=3.1, radius_km=1.4),
        Tower(x_km=9.5, y_km=85.0, top_km=2.4, radius_km=1.1),
    ]
    heap = build_heap(rng, grid, towers, base_km=1.2, scale_km=1.9, wispiness=0.05)
    anvil = Anvil(
        x_km=-2.6,
        y_km=90,
        top_km=12.7,
        radius_km=10.2,
        flare_height_km=7.5,
        stem_fraction=0.34,
        downwind_stretch=1.7,
    )
    layer = render_cloud(view, add_anvil(rng, heap, anvil))
    # The Earth's shadow rises through the storm, so the light is reddest at its foot.
    sunlight = blend_layer([0.9, 0.28, 0.17], [2.1, 1.2, 0.65], smoothstep(3, 13, layer.height_km))
    sunlight *= smoothstep(1, 6, layer.height_km)[..., None]
    sky = render_sky(view)
    image = draw_rain(
        sky,
        view,
        rng,
        x_km=-1,
        y_km=90,
        radius_km=7,
        top_km=1.6,
        color=parse_color("#6b5678"),
        optical_depth=1.4,
    )
    image = composite_cloud(image, view, layer, visibility_km=300, sunlight=sunlight)
    return draw_landscape(image, view, raise_observer(Landscape.HILLS, 0.3), rng, Weather(visibility_km=80))


def _create_pouches(rng: np.random.Generator, spacing_km: float, base_km: float) -> FloatArray:
    """Return spheres on a jittered lattice, in patches of larger and smaller pouches."""
    x, y = np.meshgrid(np.arange(-34, 30, spacing_km), np.arange(2, 46, spacing_km))
    x[::2] += spacing_km / 2
    x, y = (values.ravel() + rng.uniform(-0.33, 0.33, values.size) * spacing_km for values in (x, y))
    vigour = sample_smooth_noise(rng, x / 3.5, y / 3.5)
    radius_km = spacing_km * (0.47 + 0.06 * vigour) * rng.uniform(0.7, 1.25, x.size)
    z_km = base_km - radius_km * (rng.uniform(0, 0.7, x.size) + 0.2 * vigour)
    return np.column_stack([x, y, z_km, radius_km])


def render_mamma(context: SceneContext) -> FloatArray:
    rng = context.rng
    light = replace(
        lighting.SUNSET, sunlight=np.array([1.7, 0.78, 0.28]), skylight=np.array([0.1, 0.1, 0.17])
    )
    view = context.create_view(
        lighting=lighting.STORM if context.variant else light,
        field_of_view_deg=48,
        sun_azimuth_deg=-55,
        sun_elevation_deg=1,
        horizon_fraction=0.08,
    )
    base_km = 3.0
    grid = create_grid(view, slope=(-0.8, 0.66), y_km=(2.5, 46), z_km=(2.2, 3.5), voxel_counts=(380, 600, 78))
    pouches_km = rasterize_spheres(grid, _create_pouches(rng, 0.46, base_km), 0.16, 0.03)
    deck_km = grid.z_km - base_km + 0.05 * sample_smooth_noise(rng, grid.x_km / 3, grid.y_km / 3)
    depth_km = warp_field(rng, grid, unite_fields(pouches_km, deck_km, 0.1), 0.036, 0.9)
    cloud = Cloud(
        grid,
        depth_km,
        wispiness=0.6 + 0.25 * sample_smooth_noise(rng, grid.x_km / 2, grid.y_km / 2),
        crisp=Surface(45, 0.04, 0.004, (1.2, 1.2, 1.2)),
        wispy=Surface(18, 0.11, 0.014, (1.5, 1.5, 1.5)),
        scattering=Scattering(shadow_ratio=0.26, diffusion_ratio=0.16, direct_gain=0.6, forward_gain=0.15),
    )
    layer = render_cloud(view, cloud, sun_direction=get_direction(-65, -9))
    layer = replace(layer, opacity=layer.opacity * smoothstep(46, 26, layer.distance_km))
    sky = render_sky(view)
    image = composite_cloud(sky, view, layer, visibility_km=55, groundlight=0.55 * view.lighting.skylight)
    return draw_landscape(image, view, Landscape.TOWN if context.variant else Landscape.PLAIN, rng)
