import io

import pytest
from PIL import ExifTags, Image

from skyfolio.admin.daily.images import ImageFileError, decode_image
from skyfolio.media.images import encode_resized_jpeg
from tests.support.images import create_image, open_image


def encode_png(image):
    output = io.BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def convert_upload(content):
    return open_image(encode_resized_jpeg(decode_image(content), 400))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_image_is_rotated_once_and_loses_exif(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = convert_upload(create_image((64, 48), image_format, exif=exif))

    assert (image.size, dict(image.getexif())) == ((48, 64), {})


@pytest.mark.parametrize(
    ("mode", "color", "expected_level"),
    [("RGBA", (0, 0, 0, 0), 255), ("LA", (0, 0), 255), ("I;16", 32768, 128), ("1", 1, 255)],
)
def test_png_mode_keeps_its_appearance(mode, color, expected_level):
    image = convert_upload(encode_png(Image.new(mode, (8, 8), color)))

    assert image.getpixel((4, 4)) == (expected_level,) * 3


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "JPEG, PNG or WebP"),
        (create_image(image_format="GIF"), "JPEG, PNG or WebP"),
        (create_image((640, 480))[:-2000], "damaged"),
        (create_image(exif=b"Exif\0\0II*\0", dpi=(72, 72)), "damaged"),
        (encode_png(Image.new("1", (9000, 8000))), "megapixels"),
    ],
    ids=["empty", "gif", "truncated", "truncated_exif", "oversized"],
)
def test_unusable_file_names_the_cause(content, expected_message):
    with pytest.raises(ImageFileError, match=expected_message):
        decode_image(content)
