"""Schedules a sample feature on each empty date of the archive, in every time zone."""

import uuid
from datetime import date, timedelta
from pathlib import Path

import yaml
from pydantic import BaseModel, TypeAdapter
from sqlalchemy import select

from dev.seed.images import encode_artwork, is_file_missing, restore_photo
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.daily.models import DailyFeature
from skyfolio.media.storage import create_media_key, write_media_file

SAMPLES_PATH = Path(__file__).with_name("daily_features.yaml")
# Local dates differ from the UTC date by up to one day, and the archive holds 30 days.
DAY_OFFSETS = range(-31, 2)
ART_ARTIST = "Skyfolio sample artwork"


class Sample(BaseModel):
    type_id: str
    photographer_name: str
    caption: str
    quote_text: str
    quote_source: str
    art_title: str


def create_feature(sample: Sample, publish_date: date) -> DailyFeature:
    feature_id = uuid.uuid4()
    return DailyFeature(
        id=feature_id,
        publish_date=publish_date,
        image_key=create_media_key("daily", feature_id, "image.jpg"),
        thumb_key=create_media_key("daily", feature_id, "thumb.jpg"),
        art_image_key=create_media_key("daily", feature_id, "art.jpg"),
        art_artist=ART_ARTIST,
        **sample.model_dump(exclude={"type_id"}),
    )


def seed_daily_features() -> None:
    samples = TypeAdapter(list[Sample]).validate_python(yaml.safe_load(SAMPLES_PATH.read_bytes()))
    for day_offset in DAY_OFFSETS:
        publish_date = get_current_time().date() + timedelta(days=day_offset)
        sample = samples[publish_date.toordinal() % len(samples)]
        feature = db.session.scalar(select(DailyFeature).filter_by(publish_date=publish_date))
        if feature is None:
            feature = create_feature(sample, publish_date)
            db.session.add(feature)
        restore_photo(sample.type_id, feature.image_key, feature.thumb_key)
        if feature.art_image_key and is_file_missing(feature.art_image_key):
            write_media_file(feature.art_image_key, encode_artwork(sample.type_id))
    db.session.commit()
