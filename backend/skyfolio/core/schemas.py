"""Base classes of the request and response schemas."""

from typing import Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import from_json


class Schema(BaseModel):
    """snake_case in Python and camelCase in JSON. Response fields have no defaults."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class InputSchema(Schema):
    """A request. Strings are trimmed before their length is checked, in code points."""

    model_config = ConfigDict(str_strip_whitespace=True, from_attributes=False)

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        if isinstance(value, str) and "\0" in value:
            raise ValueError("text must not contain U+0000")
        return value


class StrictJSONProvider(DefaultJSONProvider):
    """Rejects NaN, lone surrogates and unbounded nesting, which `json.loads` does not."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)


def create_json_response(body: Schema) -> Response:
    """Serialize `body` in one pass, where `@blueprint.output` would build a dict first."""
    return Response(body.model_dump_json(), mimetype="application/json")
