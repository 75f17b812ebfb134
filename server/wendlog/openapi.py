"""Builds the OpenAPI document from the routes. `python -m wendlog.openapi` prints it."""

import inspect
import json
from http import HTTPStatus
from typing import Any

from flask import Flask
from pydantic.alias_generators import to_camel
from pydantic.json_schema import GenerateJsonSchema, models_json_schema

from wendlog.api import Operation
from wendlog.app import register_routes
from wendlog.errors import ErrorResponse
from wendlog.schemas import ApiModel

JsonObject = dict[str, Any]

REF_TEMPLATE = "#/components/schemas/{model}"
ERROR_DESCRIPTIONS = {
    400: "The body is not a JSON object, or the sign-in code is not accepted",
    401: "The session token is missing, invalid, expired or signed out",
    409: "since is not the user's latest cursor",
    413: "The request exceeds the size or record limit",
    422: "The fields listed in errors are invalid",
    429: "A rate limit is exceeded",
    500: "The server failed unexpectedly",
    503: "The database, the mail server or the geocoder is unavailable",
}


class _SchemaGenerator(GenerateJsonSchema):
    def field_title_should_be_set(self, schema: object) -> bool:
        return False


def build_openapi_document() -> JsonObject:
    app = Flask("wendlog", static_folder=None)
    register_routes(app)

    paths: dict[str, JsonObject] = {}
    models: list[type[ApiModel]] = [ErrorResponse]
    for rule in app.url_map.iter_rules():
        view = app.view_functions[rule.endpoint]
        operation: Operation = vars(view)["operation"]
        (method,) = set(rule.methods or ()) - {"HEAD", "OPTIONS"}
        paths.setdefault(rule.rule, {})[method.lower()] = {
            "operationId": to_camel(view.__name__),
            "summary": inspect.getdoc(view),
            **_describe_operation(operation),
        }
        models += filter(None, (operation.body, operation.response))

    _, schemas = models_json_schema(
        [(model, "validation") for model in models],
        ref_template=REF_TEMPLATE,
        schema_generator=_SchemaGenerator,
    )
    return {
        "openapi": "3.1.0",
        "info": {"title": "Wendlog API", "version": "1"},
        "paths": paths,
        "components": {
            "schemas": schemas["$defs"],
            "securitySchemes": {
                "sessionToken": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
            },
        },
    }


def _describe_operation(operation: Operation) -> JsonObject:
    description: JsonObject = {}
    error_statuses = {500, 503, *operation.error_statuses}
    if operation.is_authenticated:
        description["security"] = [{"sessionToken": []}]
        error_statuses.add(401)
    if operation.query:
        description["parameters"] = _describe_query(operation.query)
        error_statuses.add(422)
    if operation.body:
        description["requestBody"] = {"required": True, **_describe_content(operation.body)}
        error_statuses.update((400, 413, 422))

    if operation.response:
        responses = {"200": {"description": "OK", **_describe_content(operation.response)}}
    else:
        responses = {"204": {"description": "No content"}}
    responses |= {str(status): _describe_error(status) for status in sorted(error_statuses)}
    return {**description, "responses": responses}


def _describe_query(model: type[ApiModel]) -> list[JsonObject]:
    schema = model.model_json_schema(schema_generator=_SchemaGenerator)
    return [
        {
            "name": name,
            "in": "query",
            "required": name in schema.get("required", ()),
            # An optional field is `T | None`, but a query string cannot express null.
            "schema": field.get("anyOf", [field])[0],
        }
        for name, field in schema["properties"].items()
    ]


def _describe_error(status: int) -> JsonObject:
    description = {"description": ERROR_DESCRIPTIONS[status], **_describe_content(ErrorResponse)}
    if status == HTTPStatus.TOO_MANY_REQUESTS:
        description["headers"] = {"Retry-After": {"schema": {"type": "integer"}}}
    return description


def _describe_content(model: type[ApiModel]) -> JsonObject:
    schema = {"$ref": REF_TEMPLATE.format(model=model.__name__)}
    return {"content": {"application/json": {"schema": schema}}}


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
