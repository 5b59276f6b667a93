"""What the media endpoint stores, or refuses, for each kind of file that a phone produces."""

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps, ImageStat

from skyfolio.media.images import MAX_IMAGE_BYTES
from skyfolio.media.storage import read_media_file
from skyfolio.spottings.models import Spotting
from tests.support.actions import upload_spotting
from tests.support.client import get_error
from tests.support.factories import JPEG, count_rows, list_media_keys
from tests.support.images import create_image, open_image

SECRET = b"53.359465N 6.258231W"
ICC_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
HEIC_HEADER = b"\0\0\0\x18ftypheic\0\0\0\0mif1heic"

OPTIONS_BY_VARIANT = {
    "baseline": {},
    "progressive": {"progressive": True},
    "restart markers": {"restart_marker_blocks": 1},
    "greyscale": {"mode": "L"},
    "colour profile": {"icc_profile": ICC_PROFILE},
    "mpo": {"image_format": "MPO", "save_all": True, "append_images": [Image.new("RGB", (8, 8))]},
}


def create_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = SECRET
    return exif


def create_tagged_image(orientation=1, **options):
    content = create_image(exif=create_exif(orientation), xmp=SECRET, comment=SECRET, **options)
    return content + SECRET


def get_corner_color(image):
    return ImageStat.Stat(image.convert("RGB").crop((0, 0, 8, 4))).mean


@pytest.fixture
def store_image(profile_client):
    """A function that uploads a file as both parts, and returns the stored image and thumbnail."""

    def upload_and_read(content):
        body = upload_spotting(profile_client, content, content).json
        return read_media_file(body["imageKey"]), read_media_file(body["thumbKey"])

    return upload_and_read


@pytest.mark.parametrize("variant", OPTIONS_BY_VARIANT)
def test_pixels_and_colour_profile_are_kept(store_image, variant):
    content = create_tagged_image(**OPTIONS_BY_VARIANT[variant])

    stored, original = open_image(store_image(content)[0]), open_image(content)

    assert stored.format == "JPEG"
    assert stored.tobytes() == original.tobytes()
    assert stored.info.get("icc_profile") == original.info.get("icc_profile")


@pytest.mark.parametrize("orientation", [1, 6])
@pytest.mark.parametrize("variant", OPTIONS_BY_VARIANT)
def test_metadata_and_trailing_data_are_removed(store_image, variant, orientation):
    for stored in store_image(create_tagged_image(orientation, **OPTIONS_BY_VARIANT[variant])):
        assert SECRET not in stored
        assert b"Exif" not in stored
        assert stored.endswith(b"\xff\xd9")


@pytest.mark.parametrize("orientation", range(1, 9))
def test_image_and_thumbnail_are_stored_upright(store_image, orientation):
    content = create_tagged_image(orientation)
    expected = ImageOps.exif_transpose(open_image(content))

    for stored in map(open_image, store_image(content)):
        assert stored.size == expected.size
        assert get_corner_color(stored) == pytest.approx(get_corner_color(expected), abs=8)


def test_rotated_image_keeps_colour_profile(store_image):
    stored, _ = store_image(create_tagged_image(6, icc_profile=ICC_PROFILE))

    assert open_image(stored).info["icc_profile"] == ICC_PROFILE


def test_cmyk_is_converted_to_rgb(store_image):
    stored = open_image(store_image(create_image(mode="CMYK"))[0])

    assert stored.mode == "RGB"
    assert get_corner_color(stored) == pytest.approx(get_corner_color(open_image(JPEG)), abs=8)


def test_image_at_both_limits_is_accepted(profile_client):
    content = create_image((4096, 707)).ljust(MAX_IMAGE_BYTES, b"\0")

    assert upload_spotting(profile_client, content).status_code == 200


REFUSED_UPLOADS = {
    "png": ({"image": create_image(image_format="PNG")}, 415, "unsupported_image_format"),
    "webp": ({"image": create_image(image_format="WEBP")}, 415, "unsupported_image_format"),
    "heic": ({"image": HEIC_HEADER}, 415, "unsupported_image_format"),
    "empty": ({"image": b""}, 415, "unsupported_image_format"),
    "truncated": ({"image": JPEG[:-40]}, 400, "invalid_image"),
    "no frame": ({"image": b"\xff\xd8\xff\xd9"}, 400, "invalid_image"),
    "truncated thumb": ({"thumb": JPEG[:-40]}, 400, "invalid_image"),
    "panorama": ({"image": create_image((4097, 64))}, 400, "image_dimensions_exceeded"),
    "large thumb": ({"thumb": create_image((300, 401))}, 400, "image_dimensions_exceeded"),
    "one byte over": ({"image": JPEG.ljust(MAX_IMAGE_BYTES + 1)}, 413, "payload_too_large"),
    "request over": ({"image": JPEG.ljust(2 * MAX_IMAGE_BYTES)}, 413, "payload_too_large"),
}


@pytest.mark.parametrize("case", REFUSED_UPLOADS)
def test_refused_upload_stores_nothing(profile_client, case):
    files, expected_status, expected_code = REFUSED_UPLOADS[case]

    assert get_error(upload_spotting(profile_client, **files)) == (expected_status, expected_code)
    assert list_media_keys() == []
    assert count_rows(Spotting, state="awaiting_votes") == 0


@pytest.mark.parametrize("tiff_data", [b"not TIFF", b"II*\0"], ids=["no header", "truncated"])
def test_image_with_damaged_exif_is_accepted(profile_client, tiff_data):
    content = create_image(exif=b"Exif\0\0" + tiff_data, dpi=(72, 72))

    assert upload_spotting(profile_client, content).status_code == 200
