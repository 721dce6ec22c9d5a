from flask import Flask, Response, redirect, request
from flask_babel import gettext as _
from werkzeug import Response as WerkzeugResponse

from tarhab.config import get_settings
from tarhab.core.errors import ApiError

_HSTS_SECONDS = 365 * 24 * 60 * 60


def enforce_https(app: Flask) -> None:
    app.before_request(_refuse_cleartext)
    app.after_request(_add_hsts_header)


def _refuse_cleartext() -> WerkzeugResponse | None:
    # A load balancer checks health directly, without TLS.
    if request.is_secure or request.path == "/health":
        return None
    # Redirecting an API client would hide that it has just sent its token or data in cleartext.
    if request.method not in ("GET", "HEAD") or request.authorization:
        raise ApiError(400, "https_required", _("Use a secure (https) address."))
    path = request.url.removeprefix(request.host_url)
    return redirect(f"{get_settings().public_url}/{path}", 308)


def _add_hsts_header(response: Response) -> Response:
    if request.is_secure:
        response.headers["Strict-Transport-Security"] = f"max-age={_HSTS_SECONDS}"
    return response
