"""ContractClient checks the responses of all other tests against openapi.json."""

import pytest
from jsonschema import ValidationError
from openapi_pydantic import OpenAPI

from tests.support.clients import OPENAPI_DOCUMENT
from wendlog.openapi import build_openapi_document


def test_openapi_json_is_current():
    assert build_openapi_document() == OPENAPI_DOCUMENT, "Run `npm run generate:api`"


def test_document_is_valid_openapi():
    assert OpenAPI.model_validate(OPENAPI_DOCUMENT).openapi == "3.1.0"


def test_every_route_is_documented(client):
    paths = {rule.rule for rule in client.application.url_map.iter_rules()}

    assert paths == OPENAPI_DOCUMENT["paths"].keys()


def test_response_that_violates_the_document_fails_a_test(client):
    client.application.view_functions["health.get_health"] = lambda: {"status": "unknown"}

    with pytest.raises(ValidationError):
        client.get("/health")
