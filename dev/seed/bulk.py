"""Inserts a large collection: `python -m dev.seed.bulk PROFILE_ID COUNT`."""

import uuid
from datetime import timedelta

import click
from sqlalchemy import select

from dev.seed.context import open_app_context
from dev.seed.images import ILLUSTRATION_DIRECTORY
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.guide.models import FormationType
from skyfolio.media.storage import create_media_key, write_media_file
from skyfolio.spottings.models import REQUIRED_VOTE_COUNT, Spotting, SpottingState

BULK_SPOTTING_INTERVAL = timedelta(hours=8)


@click.command()
@click.argument("profile_id", type=click.UUID)
@click.argument("count", type=int)
def create_spottings(profile_id: uuid.UUID, count: int) -> None:
    """Insert COUNT confirmed spottings, each with a thumbnail, but no image, votes or stars."""
    type_ids = db.session.scalars(select(FormationType.id).order_by(FormationType.sort_order)).all()
    for index in range(count):
        spotting_id = uuid.uuid4()
        type_id = type_ids[index % len(type_ids)]
        key = create_media_key("spottings", spotting_id, "thumb.jpg")
        write_media_file(key, (ILLUSTRATION_DIRECTORY / f"thumbnails/{type_id}.jpg").read_bytes())
        image_key = create_media_key("spottings", spotting_id, "image.jpg")
        taken_at = get_current_time() - index * BULK_SPOTTING_INTERVAL
        db.session.add(
            Spotting(
                id=spotting_id,
                user_id=profile_id,
                type_id=type_id,
                image_key=image_key,
                thumb_key=key,
                display_key=image_key,
                taken_at=taken_at,
                country="IE",
                state=SpottingState.CONFIRMED,
                agree_count=REQUIRED_VOTE_COUNT,
                decided_at=taken_at,
                created_at=taken_at,
            )
        )
    db.session.commit()


if __name__ == "__main__":
    with open_app_context():
        create_spottings()
