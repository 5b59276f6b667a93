import re
import shutil

import pytest

from skyfolio.guide.content_files import CONTENT_DIRECTORY, ContentError, read_guide_content

CONTENT = read_guide_content()
STORM_TYPE_IDS = {"cumulonimbus", "incus", "arcus", "tuba", "murus", "mamma"}
SUNWARD_TYPE_IDS = {"corona", "iridescence", "22-degree-halo", "sundog", "sun-pillar"}


@pytest.fixture
def content_directory(tmp_path):
    return shutil.copytree(CONTENT_DIRECTORY, tmp_path / "content")


def replace_text(path, old_text, new_text):
    path.write_text(path.read_text(encoding="utf-8").replace(old_text, new_text), encoding="utf-8")


def count_body_words(formation_type):
    return len(re.sub(r"^#.*", "", formation_type.body_text, flags=re.MULTILINE).split())


def test_content_has_58_types_with_consecutive_sort_orders():
    assert [entry.sort_order for entry in CONTENT.types] == list(range(1, 59))


def test_every_body_has_150_to_250_words():
    assert [entry.id for entry in CONTENT.types if not 150 <= count_body_words(entry) <= 250] == []


def test_every_type_has_3_to_5_key_features():
    assert [entry.id for entry in CONTENT.types if not 3 <= len(entry.key_features) <= 5] == []


def test_every_first_key_feature_fits_a_candidate_card():
    assert [entry.id for entry in CONTENT.types if len(entry.key_features[0]) > 48] == []


def test_every_type_has_an_everyday_name_and_a_similar_type():
    assert all(entry.everyday_names and entry.similar_types for entry in CONTENT.types)


def test_storms_and_effects_near_the_sun_have_a_safety_note():
    ids_with_note = {entry.id for entry in CONTENT.types if entry.safety_note}

    assert ids_with_note >= STORM_TYPE_IDS | SUNWARD_TYPE_IDS


def test_file_with_byte_order_mark_and_crlf_gives_the_same_content(content_directory):
    path = content_directory / "types" / "cumulus.md"
    path.write_text(path.read_text(encoding="utf-8"), encoding="utf-8-sig", newline="\r\n")

    assert read_guide_content(content_directory) == CONTENT


@pytest.mark.parametrize(
    ("file_name", "old_text", "new_text", "expected_message"),
    [
        ("types/cumulus.md", "---\n", "", "cumulus.md: expected YAML front matter"),
        ("types/cumulus.md", "rarity: common", "rarity: [", "cumulus.md: while parsing"),
        ("types/cumulus.md", "rarity: common", "rarity: usual", "cumulus.md: .*\nrarity"),
        ("types/tuba.md", "safety_note:", "safety_notes:", "tuba.md: .*\nsafety_notes"),
        ("types/cumulus.md", "type_id: congestus", "type_id: x", r"cumulus.md: .*\['x'\]"),
        ("helper_questions.yaml", "image_type_id: cirrus", "image_type_id: x", r"yaml: .*\['x'\]"),
    ],
)
def test_invalid_file_raises_an_error_that_names_it(
    content_directory, file_name, old_text, new_text, expected_message
):
    replace_text(content_directory / file_name, old_text, new_text)

    with pytest.raises(ContentError, match=expected_message):
        read_guide_content(content_directory)
