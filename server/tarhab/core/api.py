"""The OpenAPI description, and the decorator for routes that take uploads."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import Flask, Request, abort, request
from flask_smorest import Api, Blueprint
from marshmallow import Schema, missing
from webargs.flaskparser import FlaskParser

from tarhab.core.error_handlers import ErrorSchema
from tarhab.core.fields import DecimalString

View = Callable[..., Any]

# Room for the multipart boundaries and the other form fields of an upload.
_MULTIPART_OVERHEAD_BYTES = 64 * 1024


class _Api(Api):
    ERROR_SCHEMA = ErrorSchema


class _Parser(FlaskParser):
    def use_args(self, argmap: Any, *args: Any, **kwargs: Any) -> Any:
        """Instantiate a schema class once; webargs would copy its fields on every request."""
        schema = argmap() if isinstance(argmap, type) else argmap
        return super().use_args(schema, *args, **kwargs)


Blueprint.ARGUMENTS_PARSER = _Parser()


@Blueprint.ARGUMENTS_PARSER.location_loader("json")
def _load_json_body(http_request: Request, _schema: Schema) -> Any:
    """Replace the default loader, which ignores a body that is not declared as JSON."""
    if not http_request.get_data():
        return missing
    if not http_request.is_json:
        abort(400)
    try:
        return http_request.get_json()
    except RecursionError:
        abort(400)


def create_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Tarhab API", API_VERSION="1.0.0", OPENAPI_VERSION="3.1.0")
    bearer_scheme = {"type": "http", "scheme": "bearer"}
    api = _Api(app, spec_kwargs={"components": {"securitySchemes": {"session": bearer_scheme}}})
    api.register_field(DecimalString, "string", "decimal")
    return api


def allow_upload(max_megabytes: int) -> Callable[[View], View]:
    """Raise the 1 MB body limit for one route. Place it above `require_roles`."""

    def decorate(view: View) -> View:
        @wraps(view)
        def call_view(*args: Any, **kwargs: Any) -> Any:
            request.max_content_length = max_megabytes * 1024 * 1024 + _MULTIPART_OVERHEAD_BYTES
            return view(*args, **kwargs)

        return call_view

    return decorate
