"""Creating, editing and deleting features. The caller commits the result."""

import uuid
from dataclasses import asdict, dataclass

from PIL.Image import Image

from skyfolio.core.database import db
from skyfolio.daily.models import DailyFeature
from skyfolio.media.images import THUMB_EDGE_PX, encode_resized_jpeg
from skyfolio.media.service import release_media_files, retain_media_files, stage_media_files
from skyfolio.media.storage import create_media_key
from skyfolio.spottings.models import Spotting

IMAGE_EDGE_PX = 2048


@dataclass(frozen=True, kw_only=True)
class FeatureText:
    photographer_name: str
    caption: str
    quote_text: str
    quote_source: str
    art_title: str | None = None
    art_artist: str | None = None


def create_feature(
    text: FeatureText, photo: Image | Spotting, artwork: Image | None = None
) -> DailyFeature:
    """Add a draft. Staging its images commits the session, so call this before other changes."""
    feature = DailyFeature(id=uuid.uuid4())
    update_feature(feature, text, photo, artwork)
    db.session.add(feature)
    return feature


def update_feature(
    feature: DailyFeature,
    text: FeatureText,
    photo: Image | Spotting | None = None,
    artwork: Image | None = None,
) -> None:
    """Replace the text and any image that is given. Staging the images commits the session."""
    previous_keys = feature.own_media_keys
    values = asdict(text) | stage_images(feature.id, photo, artwork)
    for name, value in values.items():
        setattr(feature, name, value)
    if isinstance(photo, Spotting):
        feature.spotting_id = photo.id
        feature.image_key = str(photo.display_key or photo.image_key)
        feature.thumb_key = str(photo.thumb_key)
    elif photo:
        feature.spotting_id = None
    retain_media_files(feature.own_media_keys)
    release_media_files(previous_keys - feature.own_media_keys)


def stage_images(
    feature_id: uuid.UUID, photo: Image | Spotting | None, artwork: Image | None
) -> dict[str, str]:
    """Write the uploaded images, and return their keys by column name."""
    content_by_name = {}
    if isinstance(photo, Image):
        content_by_name["image"] = encode_resized_jpeg(photo, IMAGE_EDGE_PX)
        content_by_name["thumb"] = encode_resized_jpeg(photo, THUMB_EDGE_PX)
    if artwork:
        content_by_name["art_image"] = encode_resized_jpeg(artwork, IMAGE_EDGE_PX)
    keys = {name: create_media_key("daily", feature_id, f"{name}.jpg") for name in content_by_name}
    if keys:
        stage_media_files({keys[name]: content for name, content in content_by_name.items()})
    return {f"{name}_key": key for name, key in keys.items()}


def remove_artwork(feature: DailyFeature) -> None:
    if feature.art_image_key:
        release_media_files([feature.art_image_key])
    feature.art_image_key = feature.art_title = feature.art_artist = None


def delete_feature(feature: DailyFeature) -> None:
    release_media_files(feature.own_media_keys)
    db.session.delete(feature)
