from typing import TextIO

import click
from flask.cli import AppGroup

from skyfolio.guide.content_files import ContentError, GuideContent, read_guide_content
from skyfolio.guide.loader import load_guide_content
from skyfolio.guide.schemas import FormationType, Guide

guide_commands = AppGroup("guide", help="Manage the guide's content.")


def read_content_or_exit() -> GuideContent:
    try:
        return read_guide_content()
    except ContentError as error:
        raise click.ClickException(str(error)) from error


@guide_commands.command("load")
def load_guide() -> None:
    """Load the content files into the database, keeping curators' edits."""
    result = load_guide_content(read_content_or_exit())
    click.echo(f"Created {len(result.created_ids)} types and updated {len(result.updated_ids)}.")
    if result.curator_edited_ids:
        click.echo(f"Kept curators' edits of: {', '.join(result.curator_edited_ids)}")


@guide_commands.command("export-snapshot")
@click.argument("output_file", type=click.File("w", encoding="utf-8"))
def export_snapshot(output_file: TextIO) -> None:
    """Write the guide that the app bundles to OUTPUT_FILE. Needs no database."""
    content = read_content_or_exit()
    guide = Guide(
        types=[FormationType(**dict(fields), reference_photos=[]) for fields in content.types],
        helper_questions=content.helper_questions,
    )
    output_file.write(guide.model_dump_json(indent=2) + "\n")
