"""Schedules a sample feature on each empty date of the archive, in every time zone."""

from datetime import timedelta
from pathlib import Path

import yaml
from pydantic import BaseModel, TypeAdapter
from sqlalchemy import select

from dev.seed.images import create_artwork, open_photo, restore_artwork, restore_photo
from skyfolio.core.clock import get_current_time
from skyfolio.core.database import db
from skyfolio.daily.models import DailyFeature
from skyfolio.daily.service import FeatureText, create_feature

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


def create_sample_feature(sample: Sample) -> DailyFeature:
    text = FeatureText(art_artist=ART_ARTIST, **sample.model_dump(exclude={"type_id"}))
    return create_feature(text, open_photo(sample.type_id), create_artwork(sample.type_id))


def seed_daily_features() -> None:
    samples = TypeAdapter(list[Sample]).validate_python(yaml.safe_load(SAMPLES_PATH.read_bytes()))
    for day_offset in DAY_OFFSETS:
        publish_date = get_current_time().date() + timedelta(days=day_offset)
        sample = samples[publish_date.toordinal() % len(samples)]
        feature = db.session.scalar(select(DailyFeature).filter_by(publish_date=publish_date))
        if feature is None:
            create_sample_feature(sample).publish_date = publish_date
            db.session.commit()
        else:
            restore_photo(sample.type_id, feature.image_key, feature.thumb_key)
            if feature.art_image_key:
                restore_artwork(sample.type_id, feature.art_image_key)
