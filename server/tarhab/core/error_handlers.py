"""Turns every exception into the one error body of the API."""

from collections.abc import Iterator
from typing import Any

from flask import Flask, Response, jsonify, request
from flask_babel import gettext as _
from marshmallow import Schema, fields
from werkzeug.exceptions import HTTPException

from tarhab.core.errors import ApiError, InvalidInputError, NotFoundError, RateLimitError
from tarhab.core.outages import is_database_outage

_BYTES_PER_MEGABYTE = 1024 * 1024


class ErrorSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_errors = fields.Dict(fields.String(), fields.String(), data_key="fieldErrors")


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _build_error_response)
    app.register_error_handler(HTTPException, _handle_http_exception)


def flatten_validation_messages(messages: Any) -> dict[str, str]:
    """Turn marshmallow's nested `messages` into one translated message per dotted path."""
    return dict(_iterate_messages(messages, ()))


def _iterate_messages(messages: Any, path: tuple[str, ...]) -> Iterator[tuple[str, str]]:
    if isinstance(messages, dict):
        for key, nested in messages.items():
            yield from _iterate_messages(nested, path if key == "_schema" else (*path, str(key)))
    elif isinstance(messages, list):
        yield from _iterate_messages(messages[0], path)
    else:
        # An unknown field's name comes from the client, and may not be encodable.
        name = ".".join(path).encode(errors="replace").decode()
        yield name or "body", _translate_library_message(str(messages))


def _translate_library_message(message: str) -> str:
    """Replace marshmallow's own English messages; ours are translated where they are raised."""
    if message in ("Missing data for required field.", "Field may not be null."):
        return _("This field is required.")
    if message == "Unknown field.":
        return _("This field isn’t recognized.")
    if message.startswith(("Not a valid", "Invalid ", "Must be one of", "Number too large")):
        return _("This value isn’t valid.")
    return message


def convert_http_exception(error: HTTPException) -> ApiError:
    match error.code:
        case 400:
            message = _("The request couldn’t be read.")
            return ApiError(400, "malformed_request", message, {"body": message})
        case 404:
            return NotFoundError()
        case 405:
            return ApiError(405, "method_not_allowed", _("This action isn’t available here."))
        case 413:
            limit = (request.max_content_length or 0) // _BYTES_PER_MEGABYTE
            return ApiError(413, "too_large", _("The limit is %(limit)d MB.", limit=limit))
        case 422:
            [messages] = getattr(error, "data", {})["messages"].values()
            return InvalidInputError(flatten_validation_messages(messages))
        case 429:
            return RateLimitError()
        case status if status and status < 500:
            return ApiError(status, "bad_request", _("The request couldn’t be read."))
        case _:
            message = _("Something went wrong on our side. Try again.")
            if is_database_outage(getattr(error, "original_exception", None)):
                return ApiError(503, "unavailable", message)
            return ApiError(500, "server_error", message)


def _handle_http_exception(error: HTTPException) -> Response:
    response = _build_error_response(convert_http_exception(error))
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    return response


def _build_error_response(error: ApiError) -> Response:
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if error.field_errors:
        body["fieldErrors"] = error.field_errors
    response = jsonify(body)
    response.status_code = error.status
    return response
