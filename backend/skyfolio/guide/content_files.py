"""Reads and validates the guide's source files."""

from dataclasses import dataclass
from pathlib import Path
from typing import Any

import yaml

from skyfolio.guide.schemas import FormationTypeContent, HelperQuestion

CONTENT_DIRECTORY = Path(__file__).parent / "content"
QUESTIONS_FILE_NAME = "helper_questions.yaml"
FRONT_MATTER_DELIMITER = "---\n"

TYPE_DEFAULTS: dict[str, Any] = {
    "safety_note": None,
    "parent_type_ids": [],
    "min_sun_elevation_degrees": None,
    "max_sun_elevation_degrees": None,
}
QUESTION_DEFAULTS = {"hint": None}


class ContentError(Exception):
    """A content file is invalid. The message starts with its name."""


@dataclass(frozen=True)
class GuideContent:
    types: list[FormationTypeContent]
    helper_questions: list[HelperQuestion]


def read_guide_content(directory: Path = CONTENT_DIRECTORY) -> GuideContent:
    types = [read_type_file(path) for path in sorted((directory / "types").glob("*.md"))]
    types.sort(key=lambda formation_type: formation_type.sort_order)
    content = GuideContent(types, read_questions_file(directory / QUESTIONS_FILE_NAME))
    validate_type_references(content)
    return content


def read_type_file(path: Path) -> FormationTypeContent:
    sections = path.read_text(encoding="utf-8-sig").split(FRONT_MATTER_DELIMITER, maxsplit=2)
    if len(sections) != 3:
        raise ContentError(f"{path.name}: expected YAML front matter between two '---' lines")
    _, front_matter, body_text = sections
    try:
        fields = TYPE_DEFAULTS | yaml.safe_load(front_matter)
        return FormationTypeContent.model_validate(
            fields | {"id": path.stem, "body_text": body_text.strip()}, extra="forbid"
        )
    except (yaml.YAMLError, TypeError, ValueError) as error:
        raise ContentError(f"{path.name}: {error}") from error


def read_questions_file(path: Path) -> list[HelperQuestion]:
    try:
        return [
            HelperQuestion.model_validate(QUESTION_DEFAULTS | fields, extra="forbid")
            for fields in yaml.safe_load(path.read_text(encoding="utf-8-sig"))
        ]
    except (yaml.YAMLError, TypeError, ValueError) as error:
        raise ContentError(f"{path.name}: {error}") from error


def validate_type_references(content: GuideContent) -> None:
    known_ids = {formation_type.id for formation_type in content.types}

    def require_known_ids(file_name: str, type_ids: list[str]) -> None:
        if unknown_ids := sorted(set(type_ids) - known_ids):
            raise ContentError(f"{file_name}: unknown type ids {unknown_ids}")

    for formation_type in content.types:
        similar_ids = [similar_type.type_id for similar_type in formation_type.similar_types]
        require_known_ids(f"{formation_type.id}.md", similar_ids + formation_type.parent_type_ids)
    for question in content.helper_questions:
        for option in question.options:
            require_known_ids(
                QUESTIONS_FILE_NAME, [option.image_type_id, *option.next_filter.type_ids]
            )
