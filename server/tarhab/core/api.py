"""The OpenAPI description, and the decorator for routes that take uploads."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import Flask, request
from flask_smorest import Api

from tarhab.core.error_handlers import ErrorSchema
from tarhab.core.fields import DecimalString

View = Callable[..., Any]

# Room for the multipart boundaries and the other form fields of an upload.
_MULTIPART_OVERHEAD_BYTES = 64 * 1024


class _Api(Api):
    ERROR_SCHEMA = ErrorSchema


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
