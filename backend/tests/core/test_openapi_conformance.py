"""Schemathesis sends valid and invalid requests to the application, in this process."""

import json

import pytest
import schemathesis
from hypothesis import given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.support.actions import create_decided_spotting
from tests.support.factories import create_auth_headers, create_member, create_spotting
from tests.support.processes import BACKEND_DIRECTORY

SPEC = json.loads((BACKEND_DIRECTORY.parent / "docs" / "openapi.json").read_text())
SCHEMA = schemathesis.openapi.from_dict(SPEC)
OPERATIONS = [(method, path) for path, methods in SPEC["paths"].items() for method in methods]
# Generated text is never a known type or country, so some cases use these to get past validation.
KNOWN_VALUES = {"typeId": "cumulus", "country": "GB", "timeZone": "UTC"}
CHECKS = [
    schemathesis.checks.not_a_server_error,
    content_type_conformance,
    response_schema_conformance,
]


def apply_known_values(case):
    for values in (case.body, case.query):
        if isinstance(values, dict):
            values.update({name: KNOWN_VALUES[name] for name in KNOWN_VALUES.keys() & values})


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_response_is_no_server_error_and_matches_schema(app, method, path):
    member, other = create_member(), create_spotting()
    own = create_decided_spotting(member, lat=1.5, lon=2.5, note="Over the bay")
    known_ids = [str(own.id), str(other.id), str(other.user_id)]
    operation = SCHEMA[path][method]

    @settings(max_examples=25)
    @given(
        st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode]),
        st.sampled_from(known_ids),
        st.booleans(),
    )
    def check_case(case, known_id, uses_known_values):
        for name in (case.path_parameters or {}).keys() & {"spotting_id", "profile_id"}:
            case.path_parameters[name] = known_id
        if uses_known_values:
            apply_known_values(case)
        # The WSGI transport offers gzip, but does not decode it.
        headers = create_auth_headers(member) | {"Accept-Encoding": "identity"}
        with app.app_context():
            response = case.call(app=app, headers=headers)
        case.validate_response(response, checks=CHECKS)

    check_case()
