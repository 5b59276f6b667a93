import pytest
from PIL import Image

from skyfolio.core.database import db
from skyfolio.daily.service import (
    FeatureText,
    create_feature,
    delete_feature,
    remove_artwork,
    update_feature,
)
from skyfolio.media.service import delete_due_media_files
from skyfolio.media.storage import read_media_file
from tests.support.factories import create_daily_feature, create_spotting, list_media_keys
from tests.support.images import open_image

pytestmark = pytest.mark.usefixtures("app")

TEXT = FeatureText(photographer_name="Ada", caption="Caption", quote_text="Q", quote_source="S")
PHOTO = Image.new("RGB", (40, 30))


def commit_and_list_media_keys():
    db.session.commit()
    delete_due_media_files()
    return list_media_keys()


def test_create_feature_stores_resized_images():
    feature = create_feature(TEXT, Image.new("RGB", (4096, 64)), artwork=PHOTO)

    keys = (feature.image_key, feature.thumb_key, feature.art_image_key)
    assert [open_image(read_media_file(key)).width for key in keys] == [2048, 400, 40]


def test_text_edit_keeps_images():
    feature = create_daily_feature()
    expected_keys = list_media_keys()

    update_feature(feature, TEXT)

    assert (feature.caption, commit_and_list_media_keys()) == ("Caption", expected_keys)


def test_replacing_photo_with_spotting_deletes_uploaded_files():
    feature = create_daily_feature()
    spotting = create_spotting()

    update_feature(feature, TEXT, spotting)

    assert commit_and_list_media_keys() == spotting.media_keys


def test_replacing_spotting_with_photo_keeps_files_of_spotting():
    spotting = create_spotting()
    feature = create_daily_feature(spotting)

    update_feature(feature, TEXT, PHOTO)

    assert feature.spotting_id is None
    assert set(commit_and_list_media_keys()) == {*spotting.media_keys, *feature.own_media_keys}


def test_remove_artwork_deletes_its_file():
    feature = create_feature(TEXT, PHOTO, artwork=PHOTO)

    remove_artwork(feature)

    assert set(commit_and_list_media_keys()) == {feature.image_key, feature.thumb_key}


def test_delete_feature_deletes_artwork_but_not_files_of_spotting():
    spotting = create_spotting()
    feature = create_feature(TEXT, spotting, artwork=PHOTO)
    db.session.commit()

    delete_feature(feature)

    assert commit_and_list_media_keys() == spotting.media_keys
