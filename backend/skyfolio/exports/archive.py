"""The ZIP file of an account's data and photos."""

import uuid
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from flask import render_template
from pydantic_core import to_json

from skyfolio.core.database import db
from skyfolio.core.errors import ApiError, ErrorCode
from skyfolio.exports.datasets import (
    SELECT_PROFILE,
    STATEMENT_BY_FILE_NAME,
    fetch_records,
    fetch_spotting_records,
)
from skyfolio.media.storage import read_media_file


def write_archive(profile_id: uuid.UUID, output_file: IO[bytes]) -> None:
    """Write the archive, holding one photo in memory at a time. Commits the session."""
    spottings = fetch_spotting_records(profile_id)
    content_by_file_name: dict[str, object] = {
        "profile.json": fetch_records(SELECT_PROFILE, profile_id)[0],
        "spottings.json": spottings,
    }
    for file_name, statement in STATEMENT_BY_FILE_NAME.items():
        content_by_file_name[file_name] = fetch_records(statement, profile_id)
    # Ends the transaction, which would otherwise stay open while the photos are copied.
    db.session.commit()

    with ZipFile(output_file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("README.txt", render_template("exports/README.txt"))
        for spotting in spottings:
            image_key = spotting.pop("imageKey")
            spotting["photo"] = image_key and add_photo(archive, spotting, image_key)
        for file_name, content in content_by_file_name.items():
            archive.writestr(file_name, to_json(content, indent=2))


def add_photo(archive: ZipFile, spotting: dict[str, Any], image_key: str) -> str | None:
    """Return the photo's path in the archive, or None if the spotting has just been deleted."""
    try:
        content = read_media_file(image_key)
    except ApiError as error:
        if error.code == ErrorCode.NOT_FOUND:
            return None
        raise
    path = f"photos/{spotting['takenAt'].date()}-{spotting['typeId']}-{spotting['id']}.jpg"
    archive.writestr(path, content, ZIP_STORED)
    return path
