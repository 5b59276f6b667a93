"""Builds the OpenAPI document from which the app's types are generated."""

import json
import re
from typing import Any, TextIO, cast

import click
from apiflask import APIFlask
from flask import current_app
from flask.cli import with_appcontext

from skyfolio.core.error_handlers import ErrorResponse

SECURITY_SCHEME_NAME = "BearerAuth"
SCHEMA_REFERENCE_PREFIX = "#/components/schemas/"


def init_openapi(app: APIFlask) -> None:
    app.security_schemes = {SECURITY_SCHEME_NAME: {"type": "http", "scheme": "bearer"}}
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_404_RESPONSE=False,
    )
    app.spec_processor(process_spec)  # type: ignore[arg-type]
    app.cli.add_command(export_openapi)


def process_spec(spec: dict[str, Any]) -> dict[str, Any]:
    spec = flatten_schema_names(spec)
    error_schema = ErrorResponse.model_json_schema(ref_template=SCHEMA_REFERENCE_PREFIX + "{model}")
    schemas = spec["components"]["schemas"] | error_schema.pop("$defs")
    spec["components"]["schemas"] = schemas | {"ErrorResponse": error_schema}
    for operations in spec["paths"].values():
        for operation in operations.values():
            complete_operation(operation)
    # openapi-typescript makes a property with a default required, also in a request body.
    for schema in spec["components"]["schemas"].values():
        for property_schema in schema.get("properties", {}).values():
            property_schema.pop("default", None)
    return spec


def flatten_schema_names(spec: dict[str, Any]) -> dict[str, Any]:
    """Rename each nested model from APIFlask's `Parent.Child` to `Child`."""
    schemas = spec["components"]["schemas"]
    spec["components"]["schemas"] = {
        name.rpartition(".")[2]: schema for name, schema in schemas.items()
    }
    text = re.sub(rf"({SCHEMA_REFERENCE_PREFIX})\w+\.", r"\1", json.dumps(spec))
    return cast(dict[str, Any], json.loads(text))


def complete_operation(operation: dict[str, Any]) -> None:
    operation["responses"]["default"] = {
        "description": "Error",
        "content": {
            "application/json": {"schema": {"$ref": SCHEMA_REFERENCE_PREFIX + "ErrorResponse"}}
        },
    }
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True


@click.command("export-openapi")
@click.argument("output_file", type=click.File("w", encoding="utf-8"))
@with_appcontext
def export_openapi(output_file: TextIO) -> None:
    """Write the OpenAPI document to OUTPUT_FILE, or to standard output for `-`."""
    spec = cast(APIFlask, current_app).spec
    output_file.write(json.dumps(spec, indent=2, sort_keys=True) + "\n")
