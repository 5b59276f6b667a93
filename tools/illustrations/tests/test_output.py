import subprocess
import sys

import pytest
from PIL import Image

from illustrations.__main__ import ASSET_DIRECTORY
from illustrations.catalog import BACKDROP_IDS, TYPE_IDS, load_scene
from illustrations.import_table import IMPORT_TABLE_FILE_NAME, format_import_table
from illustrations.output import IMAGE_SIZE_PX, THUMBNAIL_SIZE_PX, render_image

MAX_BUNDLE_BYTES = 7_000_000


def test_every_id_has_a_scene():
    assert all(callable(load_scene(scene_id)) for scene_id in TYPE_IDS + BACKDROP_IDS)


def test_render_image_is_repeatable():
    assert render_image("clear-sky", 0.1) == render_image("clear-sky", 0.1)


def test_variant_differs_from_the_guide_image():
    assert render_image("clear-sky", 0.1, variant=2) != render_image("clear-sky", 0.1)


@pytest.mark.parametrize(
    ("directory", "expected_size"), [(".", IMAGE_SIZE_PX), ("thumbnails", THUMBNAIL_SIZE_PX)]
)
def test_every_type_has_a_bundled_image(directory, expected_size):
    for type_id in TYPE_IDS:
        with Image.open(ASSET_DIRECTORY / directory / f"{type_id}.jpg") as image:
            assert image.size == expected_size, type_id


def test_bundled_images_fit_the_size_budget():
    assert sum(path.stat().st_size for path in ASSET_DIRECTORY.rglob("*.jpg")) < MAX_BUNDLE_BYTES


def test_import_table_is_up_to_date():
    assert (ASSET_DIRECTORY / IMPORT_TABLE_FILE_NAME).read_text() == format_import_table()


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [(["nimbus"], "unknown id 'nimbus'"), (["clear-sky", "--scale", "0.2"], "require --output")],
)
def test_render_command_rejects_invalid_arguments(arguments, expected_message, pytestconfig):
    command = [sys.executable, "-m", "illustrations", "render", *arguments]
    result = subprocess.run(command, cwd=pytestconfig.rootpath, capture_output=True, text=True, check=False)
    assert result.returncode == 2
    assert expected_message in result.stderr
