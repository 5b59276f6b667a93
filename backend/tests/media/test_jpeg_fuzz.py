import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from skyfolio.core.errors import ApiError
from skyfolio.media.images import MAX_IMAGE_BYTES, MAX_IMAGE_EDGE_PX, sanitize_jpeg
from skyfolio.media.jpeg import MAX_SEGMENT_COUNT, strip_metadata
from tests.support.images import create_image, open_image

EXIF = Image.Exif()
EXIF[ExifTags.Base.Orientation] = 6
EXIF[ExifTags.Base.Make] = "Camera"
CLEAN_JPEG = create_image((16, 16), progressive=True)
SAMPLES = [CLEAN_JPEG, create_image((16, 16), exif=EXIF)]
METADATA_MARKERS = [0xE1, *range(0xE3, 0xEE), 0xEF, 0xFE]


def build_segment(marker, payload):
    return bytes([0xFF, marker]) + (len(payload) + 2).to_bytes(2) + payload


@st.composite
def generate_damaged_jpeg(draw):
    content = bytearray(draw(st.sampled_from(SAMPLES)))
    for _ in range(draw(st.integers(1, 4))):
        offset = draw(st.integers(2, len(content)))
        content[offset : offset + draw(st.integers(0, 2))] = draw(st.binary(max_size=2))
    return bytes(content)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@settings(max_examples=500)
@given(generate_damaged_jpeg())
def test_damaged_file_is_refused_or_decodable(content):
    try:
        stored = sanitize_jpeg(content, "image", MAX_IMAGE_EDGE_PX, MAX_IMAGE_BYTES)
    except ApiError:
        return
    assert open_image(stored).tobytes()
    assert strip_metadata(stored) == stored


@given(st.sampled_from(METADATA_MARKERS), st.binary(), st.binary(), st.booleans())
def test_any_metadata_segment_is_removed(marker, payload, trailing_data, is_after_scans):
    offset = len(CLEAN_JPEG) - 2 if is_after_scans else 2
    content = CLEAN_JPEG[:offset] + build_segment(marker, payload) + CLEAN_JPEG[offset:]

    assert strip_metadata(content + trailing_data) == CLEAN_JPEG


def test_every_truncation_is_detected():
    for length in range(len(CLEAN_JPEG)):
        with pytest.raises(ValueError, match=r"ends before|invalid length"):
            strip_metadata(CLEAN_JPEG[:length])


def test_segment_count_is_bounded():
    content = CLEAN_JPEG[:2] + build_segment(0xFE, b"") * MAX_SEGMENT_COUNT + CLEAN_JPEG[2:]

    with pytest.raises(ValueError, match="MAX_SEGMENT_COUNT"):
        strip_metadata(content)
