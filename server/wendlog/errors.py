"""The single error format: {code, message, errors: [{path, message}]}."""

import logging
import traceback
from collections.abc import Mapping, Sequence

from flask import Flask, Response, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from wendlog.schemas import ApiModel

logger = logging.getLogger(__name__)


class FieldError(ApiModel):
    path: str
    message: str


class ErrorResponse(ApiModel):
    code: str
    message: str
    errors: list[FieldError]


class ApiError(Exception):
    """A failure that is reported to the client as an ErrorResponse."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        errors: Sequence[FieldError] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorResponse(code=code, message=message, errors=list(errors))
        self.headers = headers or {}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _render_error)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_body)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(OperationalError, _handle_database_failure)
    app.register_error_handler(PoolTimeoutError, _handle_database_failure)
    app.register_error_handler(Exception, _handle_unexpected_exception)


def _render_error(error: ApiError) -> Response:
    response = jsonify(error.body.model_dump())
    response.status_code = error.status
    response.headers.update(error.headers)
    return response


def _handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    return _render_error(ApiError(413, "payload_too_large", "The request body exceeds 8 MiB."))


def _handle_http_exception(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    headers = {name: value for name, value in error.get_headers() if name != "Content-Type"}
    message = error.description or error.name
    return _render_error(ApiError(error.code or 500, code, message, headers=headers))


def _handle_database_failure(error: Exception) -> Response:
    _log_exception(error)
    return _render_error(ApiError(503, "database_unavailable", "The database is unavailable."))


def _handle_unexpected_exception(error: Exception) -> Response:
    _log_exception(error)
    return _render_error(ApiError(500, "internal_error", "The server failed unexpectedly."))


def _log_exception(error: Exception) -> None:
    # The exception's message is omitted because it can quote request data.
    logger.error(
        "%s (cause: %s)\n%s",
        type(error).__name__,
        type(error.__cause__).__name__,
        "".join(traceback.format_tb(error.__traceback__)),
    )
