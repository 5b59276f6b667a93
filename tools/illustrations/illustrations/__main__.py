"""Command line: `python -m illustrations --help`."""

import argparse
import time
from pathlib import Path

from illustrations.catalog import BACKDROP_IDS, TYPE_IDS
from illustrations.import_table import IMPORT_TABLE_FILE_NAME, format_import_table
from illustrations.output import create_contact_sheet, create_thumbnail, render_image, save_jpeg

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]
ASSET_DIRECTORY = REPOSITORY_DIRECTORY / "src/assets/illustrations"
CONTACT_SHEET_PATH = REPOSITORY_DIRECTORY / "docs/images/illustrations.jpg"
SCENE_IDS = TYPE_IDS + BACKDROP_IDS


def parse_scene_id(value: str) -> str:
    if value not in SCENE_IDS:
        raise argparse.ArgumentTypeError(f"unknown id {value!r}; expected one of {', '.join(SCENE_IDS)}")
    return value


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m illustrations")
    commands = parser.add_subparsers(dest="command", required=True)

    render = commands.add_parser("render", help="render the given ids, or all of them")
    render.add_argument("ids", nargs="*", type=parse_scene_id)
    render.add_argument("--scale", type=float, default=1.0, help="fraction of full size, 0.1 to 2")
    render.add_argument("--variant", type=int, default=0, help="1 or more selects another seed and crop")
    render.add_argument("--output", type=Path, help="output directory (default: the app's assets)")

    sheet = commands.add_parser("contact-sheet", help="tile the given ids, or all formation types")
    sheet.add_argument("ids", nargs="*", type=parse_scene_id)
    sheet.add_argument("--input", type=Path, default=ASSET_DIRECTORY, help="directory of rendered images")
    sheet.add_argument("--output", type=Path, default=CONTACT_SHEET_PATH, help="output file")
    sheet.add_argument("--columns", type=int, default=8)
    sheet.add_argument("--tile-width", type=int, default=240, help="in pixels")

    commands.add_parser("import-table", help=f"regenerate the app's {IMPORT_TABLE_FILE_NAME}")

    arguments = parser.parse_args()
    if arguments.command == "render":
        if not 0.1 <= arguments.scale <= 2.0 or arguments.variant < 0:
            render.error("--scale must be between 0.1 and 2, and --variant must not be negative")
        if arguments.output is None and (arguments.scale != 1.0 or arguments.variant):
            render.error(
                "--scale and --variant require --output, so that they cannot replace the app's assets"
            )
    return arguments


def render_scenes(scene_ids: list[str], scale: float, variant: int, output_directory: Path | None) -> None:
    for index, scene_id in enumerate(scene_ids, start=1):
        print(f"[{index}/{len(scene_ids)}] {scene_id}", end=" ", flush=True)
        start_time = time.perf_counter()
        image = render_image(scene_id, scale, variant)
        save_jpeg(image, (output_directory or ASSET_DIRECTORY) / f"{scene_id}.jpg")
        if output_directory is None and scene_id in TYPE_IDS:
            save_jpeg(create_thumbnail(image), ASSET_DIRECTORY / "thumbnails" / f"{scene_id}.jpg")
        print(f"{time.perf_counter() - start_time:.1f} s")


def main() -> None:
    arguments = parse_arguments()
    if arguments.command == "render":
        render_scenes(arguments.ids or list(SCENE_IDS), arguments.scale, arguments.variant, arguments.output)
    elif arguments.command == "contact-sheet":
        paths = [arguments.input / f"{scene_id}.jpg" for scene_id in arguments.ids or TYPE_IDS]
        save_jpeg(create_contact_sheet(paths, arguments.columns, arguments.tile_width), arguments.output)
    else:
        (ASSET_DIRECTORY / IMPORT_TABLE_FILE_NAME).write_text(format_import_table())


if __name__ == "__main__":
    main()
