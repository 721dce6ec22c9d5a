"""What every public HTML page shares: its language, security headers and error pages."""

import hashlib
from contextlib import AbstractContextManager
from functools import cache
from pathlib import Path
from typing import Any

from flask import Blueprint, Response, render_template, request
from flask_babel import force_locale
from werkzeug.exceptions import HTTPException

from tarhab.config import get_settings
from tarhab.core.error_handlers import convert_http_exception
from tarhab.core.errors import ApiError
from tarhab.core.i18n import Language, get_language

_STYLESHEET_PATH = Path(__file__).parent.parent / "static" / "pages.css"


def create_page_blueprint(name: str, import_name: str) -> Blueprint:
    """Return a blueprint that answers errors with an HTML page instead of JSON."""
    blueprint = Blueprint(name, import_name)
    blueprint.register_error_handler(ApiError, _render_error_page)
    blueprint.register_error_handler(HTTPException, _render_error_page)
    return blueprint


def use_page_language(default: Language) -> AbstractContextManager[None]:
    """Translate into the language of the `lang` query parameter, or else into `default`."""
    requested = request.args.get("lang")
    context: AbstractContextManager[None] = force_locale(
        requested if requested in list(Language) else default
    )
    return context


def render_page(template: str, status: int = 200, **context: Any) -> Response:
    """Render `template`, which extends `pages/layout.html`, in the current language."""
    html = render_template(
        template, language=get_language(), stylesheet_hash=_hash_stylesheet(), **context
    )
    response = Response(html, status, mimetype="text/html")
    response.headers["Content-Security-Policy"] = (
        "default-src 'none'; style-src 'self'; font-src 'self'; "
        f"img-src 'self' {get_settings().public_url}; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    )
    return response


def _render_error_page(error: ApiError | HTTPException) -> Response:
    with use_page_language(get_language()):
        api_error = error if isinstance(error, ApiError) else convert_http_exception(error)
        return render_page("pages/error.html", api_error.status, error=api_error)


@cache
def _hash_stylesheet() -> str:
    return hashlib.sha256(_STYLESHEET_PATH.read_bytes()).hexdigest()[:12]
