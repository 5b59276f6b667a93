"""The files of a spotting: the upload that publishes it, and the display-size rendition."""

import uuid

from sqlalchemy import select, update

from skyfolio.core.database import db
from skyfolio.core.threads import run_in_native_thread
from skyfolio.media import images
from skyfolio.media.service import discard_media_files, retain_media_files, stage_media_files
from skyfolio.media.storage import create_media_key, read_media_file
from skyfolio.spottings.models import IS_UPLOADING, Spotting, SpottingState
from skyfolio.spottings.queries import create_not_found_error


def publish_spotting(
    profile_id: uuid.UUID, spotting_id: uuid.UUID, image: bytes, thumb: bytes
) -> bool:
    """Store the files and open the spotting to votes. Return False if it was published before."""
    state = db.session.scalar(select(Spotting.state).filter_by(id=spotting_id, user_id=profile_id))
    # Returns the connection to the pool while the images are decoded.
    db.session.commit()
    if state is None:
        raise create_not_found_error(spotting_id)
    if state != SpottingState.UPLOADING:
        return False

    image_key = create_media_key("spottings", spotting_id, "image.jpg")
    thumb_key = create_media_key("spottings", spotting_id, "thumb.jpg")
    content_by_key = {
        image_key: run_in_native_thread(
            images.sanitize_jpeg, image, "image", images.MAX_IMAGE_EDGE_PX, images.MAX_IMAGE_BYTES
        ),
        thumb_key: run_in_native_thread(
            images.sanitize_jpeg, thumb, "thumb", images.THUMB_EDGE_PX, images.MAX_THUMB_BYTES
        ),
    }
    stage_media_files(content_by_key)
    published_id = db.session.scalar(
        update(Spotting)
        .where(Spotting.id == spotting_id, Spotting.user_id == profile_id, IS_UPLOADING)
        .values(state=SpottingState.AWAITING_VOTES, image_key=image_key, thumb_key=thumb_key)
        .returning(Spotting.id)
    )
    if published_id is None:
        # A concurrent request published or deleted the spotting.
        discard_media_files(content_by_key)
        return False
    retain_media_files(content_by_key)
    db.session.commit()
    return True


def store_display_rendition(spotting_id: uuid.UUID) -> None:
    needs_rendition = (Spotting.id == spotting_id) & Spotting.display_key.is_(None)
    image_key = db.session.scalar(select(Spotting.image_key).where(needs_rendition))
    if image_key is None:
        return
    display_key, content_by_key = image_key, {}
    if rendition := images.create_display_rendition(read_media_file(image_key)):
        display_key = create_media_key("spottings", spotting_id, "display.jpg")
        content_by_key = {display_key: rendition}
    stage_media_files(content_by_key)
    updated_id = db.session.scalar(
        update(Spotting)
        .where(needs_rendition, Spotting.image_key == image_key)
        .values(display_key=display_key, updated_at=Spotting.updated_at)
        .returning(Spotting.id)
    )
    if updated_id is None:
        discard_media_files(content_by_key)
        return
    retain_media_files(content_by_key)
    db.session.commit()
