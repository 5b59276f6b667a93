"""Maps each formation type id to the function that renders it."""

from collections.abc import Callable
from importlib import import_module

from illustrations.arrays import FloatArray
from illustrations.view import SceneContext

Scene = Callable[[SceneContext], FloatArray]

# Each module of `illustrations.scenes` defines `render_<type id>` for the ids in its row.
TYPE_IDS_BY_MODULE: dict[str, tuple[str, ...]] = {
    "heap": ("cumulus", "congestus", "flammagenitus"),
    "turret": ("castellanus", "floccus"),
    "storm": ("cumulonimbus", "incus", "mamma"),
    "outflow": ("arcus", "volutus"),
    "updraft": ("murus", "tuba"),
    "lens": ("lenticularis", "nacreous"),
    "summit": ("cap-cloud", "banner-cloud"),
    "veil": ("pileus", "velum"),
    "wave": ("fluctus", "asperitas", "horseshoe-vortex"),
    "sheet": ("stratus", "altostratus", "nimbostratus", "cirrostratus", "fog"),
    "cellular": ("stratocumulus", "altocumulus", "cirrocumulus", "undulatus", "radiatus", "duplicatus"),
    "perforated": ("lacunosus", "cavum", "distrail"),
    "fibrous": ("cirrus", "uncinus", "fibratus", "contrail", "noctilucent"),
    "precipitation": ("virga", "pannus"),
    "halo": (
        "22-degree-halo",
        "sundog",
        "circumzenithal-arc",
        "circumhorizon-arc",
        "upper-tangent-arc",
        "parhelic-circle",
        "sun-pillar",
        "subsun",
    ),
    "droplet": ("rainbow", "fogbow", "glory", "corona", "iridescence"),
    "twilight": ("crepuscular-rays", "anticrepuscular-rays", "belt-of-venus"),
}
TYPE_IDS = tuple(type_id for type_ids in TYPE_IDS_BY_MODULE.values() for type_id in type_ids)
SIGN_IN_ID = "sign-in"
BACKDROP_IDS = (SIGN_IN_ID, "clear-sky")


def load_scene(scene_id: str) -> Scene:
    """Import only the module of `scene_id`, which keeps previews of one family quick to start."""
    module_by_id = {type_id: module for module, ids in TYPE_IDS_BY_MODULE.items() for type_id in ids}
    module_by_id |= dict.fromkeys(BACKDROP_IDS, "backdrop") | {SIGN_IN_ID: "lens"}
    module = import_module(f"illustrations.scenes.{module_by_id[scene_id]}")
    scene: Scene = getattr(module, f"render_{scene_id.replace('-', '_')}")
    return scene
