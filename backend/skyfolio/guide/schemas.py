import uuid

from skyfolio.core.schemas import Schema
from skyfolio.guide.models import Kind, Level, Rarity, Shape


class SimilarType(Schema):
    type_id: str
    difference: str


class ReferencePhoto(Schema):
    id: uuid.UUID
    contributor_name: str
    country: str
    image_url: str
    display_url: str
    thumb_url: str


class FormationTypeContent(Schema):
    """The fields of a type that its content file defines."""

    id: str
    name: str
    kind: Kind
    rarity: Rarity
    level: Level
    shape: Shape
    summary: str
    everyday_names: list[str]
    key_features: list[str]
    body_text: str
    safety_note: str | None
    similar_types: list[SimilarType]
    parent_type_ids: list[str]
    min_sun_elevation_degrees: float | None
    max_sun_elevation_degrees: float | None
    sort_order: int


class FormationType(FormationTypeContent):
    reference_photos: list[ReferencePhoto]


class HelperFilter(Schema):
    """The types that remain possible after an answer, likeliest first."""

    type_ids: list[str]


class HelperOption(Schema):
    label: str
    description: str
    image_type_id: str
    next_filter: HelperFilter


class HelperQuestion(Schema):
    """Each step asks its first question whose options cover every remaining type."""

    id: str
    step: int
    prompt: str
    hint: str | None
    options: list[HelperOption]


class Guide(Schema):
    types: list[FormationType]
    helper_questions: list[HelperQuestion]
