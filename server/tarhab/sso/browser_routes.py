"""The two redirects of single sign-on, which run in the system browser."""

import logging
import secrets
from urllib.parse import urlencode

from flask import Blueprint, redirect, request, session
from marshmallow import ValidationError
from werkzeug import Response

from tarhab.adapters.oidc import OidcError, fetch_claims, is_oidc_configured, redirect_to_provider
from tarhab.config import get_settings
from tarhab.core.error_handlers import flatten_validation_messages
from tarhab.core.errors import InvalidInputError, NotFoundError
from tarhab.core.records import Values
from tarhab.sso.operations import create_grant
from tarhab.sso.schemas import SsoStartQuerySchema

blueprint = Blueprint("sso_browser", __name__)

logger = logging.getLogger(__name__)


@blueprint.get("/auth/sso/start")
def start_sign_in() -> Response:
    if not is_oidc_configured():
        raise NotFoundError()
    try:
        attempt: Values = SsoStartQuerySchema().load(request.args)
    except ValidationError as error:
        raise InvalidInputError(flatten_validation_messages(error.messages)) from None
    state = secrets.token_urlsafe(24)
    # One attempt at a time keeps the cookie small.
    session.clear()
    session[state] = attempt
    try:
        return redirect_to_provider(f"{get_settings().public_url}/auth/sso/callback", state)
    except OidcError as error:
        logger.warning("Single sign-on could not start: %s", error)
        return _return_to_app(attempt, error="failed")


@blueprint.get("/auth/sso/callback")
def finish_sign_in() -> Response:
    attempt = session.pop(request.args.get("state", ""), None)
    if not isinstance(attempt, dict) or "return_uri" not in attempt:
        raise NotFoundError()
    if request.args.get("error") == "access_denied":
        return _return_to_app(attempt, error="denied")
    try:
        return _return_to_app(attempt, code=create_grant(fetch_claims(), attempt["challenge"]))
    except OidcError as error:
        logger.warning("Single sign-on failed: %s", error)
        return _return_to_app(attempt, error="failed")
    except ValidationError:
        return _return_to_app(attempt, error="email_missing")


def _return_to_app(attempt: Values, **outcome: str) -> Response:
    query = urlencode({"state": attempt["app_state"], **outcome})
    return redirect(f"{attempt['return_uri']}?{query}")
