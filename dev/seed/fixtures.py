"""Commands with which the Playwright tests arrange what the API cannot."""

import secrets
import uuid
from datetime import timedelta
from zoneinfo import ZoneInfo

import click
from sqlalchemy import select

from dev.seed.context import open_app_context
from dev.seed.daily import seed_daily_features
from dev.seed.images import ILLUSTRATION_DIRECTORY
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.daily.models import DailyFeature
from skyfolio.guide.models import FormationType
from skyfolio.media.storage import create_media_key, write_media_file
from skyfolio.membership.models import SocietyMember
from skyfolio.spottings.models import REQUIRED_VOTE_COUNT, Spotting, SpottingState

BULK_SPOTTING_INTERVAL = timedelta(hours=8)


@click.group()
@click.pass_context
def cli(context: click.Context) -> None:
    context.with_resource(open_app_context())


@cli.command("create-member-number")
def create_member_number() -> None:
    number = str(10**7 + secrets.randbelow(9 * 10**7))
    db.session.add(SocietyMember(number=number))
    db.session.commit()
    click.echo(number)


@cli.command("create-spottings")
@click.argument("profile_id", type=click.UUID)
@click.argument("count", type=int)
def create_spottings(profile_id: uuid.UUID, count: int) -> None:
    """Insert COUNT confirmed spottings, each with its own file, and without votes or stars."""
    type_ids = db.session.scalars(select(FormationType.id).order_by(FormationType.sort_order)).all()
    for index in range(count):
        spotting_id = uuid.uuid4()
        type_id = type_ids[index % len(type_ids)]
        key = create_media_key("spottings", spotting_id, "thumb.jpg")
        write_media_file(key, (ILLUSTRATION_DIRECTORY / f"thumbnails/{type_id}.jpg").read_bytes())
        taken_at = get_current_time() - index * BULK_SPOTTING_INTERVAL
        db.session.add(
            Spotting(
                id=spotting_id,
                user_id=profile_id,
                type_id=type_id,
                image_key=key,
                thumb_key=key,
                display_key=key,
                taken_at=taken_at,
                country="IE",
                state=SpottingState.CONFIRMED,
                agree_count=REQUIRED_VOTE_COUNT,
                decided_at=taken_at,
                created_at=taken_at,
            )
        )
    db.session.commit()


@cli.command("remove-daily-feature")
@click.argument("time_zone")
def remove_daily_feature(time_zone: str) -> None:
    """Turn today's feature in TIME_ZONE into a draft."""
    today = get_current_time().astimezone(ZoneInfo(time_zone)).date()
    if feature := db.session.scalar(select(DailyFeature).filter_by(publish_date=today)):
        feature.publish_date = None
        db.session.commit()


@cli.command("restore-daily-features")
def restore_daily_features() -> None:
    seed_daily_features()


if __name__ == "__main__":
    cli()
