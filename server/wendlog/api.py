"""What every route uses to declare its contract, parse its input and write its output."""

import json
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import TypeVar

from flask import Response, request
from pydantic import ValidationError
from pydantic_core import from_json
from werkzeug.exceptions import RequestEntityTooLarge

from wendlog.errors import ApiError, FieldError
from wendlog.schemas import ApiModel

MAX_BODY_BYTES = 8 * 1024 * 1024

Model = TypeVar("Model", bound=ApiModel)
View = Callable[[], Response]


@dataclass(frozen=True)
class Operation:
    """A route's OpenAPI description. Used as a decorator, it attaches itself to the view."""

    query: type[ApiModel] | None = None
    body: type[ApiModel] | None = None
    response: type[ApiModel] | None = None
    is_authenticated: bool = False
    error_statuses: tuple[int, ...] = ()

    def __call__(self, view: View) -> View:
        vars(view)["operation"] = self
        return view


def read_json_object() -> dict[str, object]:
    content = request.get_data(cache=False)
    if len(content) > MAX_BODY_BYTES:
        raise RequestEntityTooLarge
    try:
        body = _parse_json(content)
    except (ValueError, RecursionError) as error:
        raise ApiError(400, "invalid_json", "The request body is not valid JSON.") from error
    if not isinstance(body, dict):
        raise ApiError(400, "invalid_json", "The request body must be a JSON object.")
    return body


def parse_body(model: type[Model]) -> Model:
    try:
        return model.model_validate(read_json_object(), by_name=False)
    except ValidationError as error:
        raise create_validation_error(list_field_errors(error)) from error


def parse_query(model: type[Model]) -> Model:
    try:
        return model.model_validate(request.args.to_dict(), strict=False, by_name=False)
    except ValidationError as error:
        raise create_validation_error(list_field_errors(error)) from error


def list_field_errors(error: ValidationError) -> list[FieldError]:
    return [
        FieldError(
            path=_format_path(detail["loc"]), message=detail["msg"].removeprefix("Value error, ")
        )
        for detail in error.errors(include_url=False, include_input=False)
    ]


def create_validation_error(errors: Sequence[FieldError]) -> ApiError:
    return ApiError(422, "validation_failed", "The request has invalid fields.", errors=errors)


def create_json_response(body: ApiModel) -> Response:
    return Response(body.model_dump_json(by_alias=True), mimetype="application/json")


def _parse_json(content: bytes) -> object:
    try:
        # Faster than json, and makes no decoded copy of content, which takes up to 32 MB.
        return from_json(content, cache_strings="keys")
    except ValueError:
        # Only json accepts a lone surrogate, which lets validation name the field that holds it.
        return json.loads(content)


def _format_path(location: tuple[int | str, ...]) -> str:
    """Format ("places", 3, "lat") as places[3].lat."""
    segments = (f"[{part}]" if isinstance(part, int) else f".{part}" for part in location)
    return "".join(segments).removeprefix(".")
