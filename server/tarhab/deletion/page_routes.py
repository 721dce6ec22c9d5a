"""The public account deletion page, and the download of a workspace's export."""

from collections.abc import Callable
from typing import Any

from flask import Response, current_app, request, send_file
from flask_babel import gettext as _
from itsdangerous import BadData, URLSafeTimedSerializer
from marshmallow import ValidationError, fields
from sqlalchemy import select

from tarhab.accounts.email_codes import consume_code, send_code
from tarhab.accounts.models import User
from tarhab.core.database import db
from tarhab.core.error_handlers import flatten_validation_messages
from tarhab.core.errors import ApiError, InvalidInputError, NotFoundError
from tarhab.core.fields import Email, NumericText, Text
from tarhab.core.i18n import get_language
from tarhab.core.rate_limits import limit_codes_per_address
from tarhab.deletion.accounts import delete_account, list_sole_owned_workspaces
from tarhab.deletion.export import find_export_path
from tarhab.deletion.workspaces import delete_workspace
from tarhab.pages.rendering import create_page_blueprint, render_page, use_page_language
from tarhab.team.members import activate_owned_workspace, transfer_ownership

blueprint = create_page_blueprint("deletion_pages", __name__)

_PROOF_LIFETIME_SECONDS = 15 * 60


@blueprint.get("/exports/<token>")
def download_export(token: str) -> Response:
    if not token.isascii() or not token.isprintable():
        raise NotFoundError()
    response = send_file(
        find_export_path(token), "application/zip", True, "tarhab-export.zip", max_age=0
    )
    response.headers["Cache-Control"] = "no-store"
    return response


@blueprint.get("/account/delete")
def show_email_form() -> Response:
    with use_page_language(get_language()):
        return render_page("deletion/email_form.html")


@blueprint.post("/account/delete")
@limit_codes_per_address
def request_code() -> Response:
    def send_deletion_code() -> Response:
        email = _read_field("email", Email())
        send_code(email, _("Enter this code on the page to delete your account:"))
        return render_page("deletion/code_form.html", email=email)

    return _run_step(send_deletion_code, "deletion/email_form.html")


@blueprint.post("/account/delete/verify")
def verify_code() -> Response:
    def show_options() -> Response:
        email = _read_field("email", Email())
        consume_code(email, _read_field("code", NumericText(6)))
        user = db.session.scalar(select(User).filter_by(email=email))
        return _render_options(user) if user else render_page("deletion/done.html")

    return _run_step(show_options, "deletion/code_form.html")


@blueprint.post("/account/delete/confirm")
def confirm_action() -> Response:
    """Transfer or delete one workspace, or delete the account."""
    with use_page_language(get_language()):
        user = _read_proof()
        try:
            if "workspace" not in request.form:
                _require_confirmation(user.email)
                delete_account(user)
                return render_page("deletion/done.html")
            _release_workspace(user)
        except InvalidInputError as error:
            return _render_options(user, error)
        return _render_options(user)


def _release_workspace(user: User) -> None:
    owner = activate_owned_workspace(user, _read_field("workspace", fields.UUID()))
    if "successor" in request.form:
        transfer_ownership(owner, _read_field("successor", fields.UUID()))
    else:
        _require_confirmation(owner.workspace.name)
        delete_workspace(user)


def _run_step(step: Callable[[], Response], form_template: str) -> Response:
    """Run `step`, and show `form_template` again with the input kept when it is refused."""
    with use_page_language(get_language()):
        try:
            return step()
        except ApiError as error:
            email = request.form.get("email", "")
            return render_page(form_template, error.status, email=email, error=error.message)


def _render_options(user: User, error: ApiError | None = None) -> Response:
    return render_page(
        "deletion/options.html",
        error.status if error else 200,
        user=user,
        workspaces=list_sole_owned_workspaces(user),
        proof=_create_serializer().dumps(str(user.id)),
        error=error and error.message,
    )


def _read_proof() -> User:
    """Return the user who entered their emailed code in the last 15 minutes."""
    try:
        user_id = _create_serializer().loads(request.form.get("proof", ""), _PROOF_LIFETIME_SECONDS)
    except BadData:
        raise ApiError(403, "proof_expired", _("This page has expired. Start again.")) from None
    user = db.session.get(User, user_id)
    if user is None:
        raise NotFoundError()
    return user


def _require_confirmation(expected: str) -> None:
    if _read_field("confirmation", Text(300)).casefold() != expected.casefold():
        raise InvalidInputError({"confirmation": _("That doesn’t match. Type it exactly.")})


def _read_field(name: str, field: fields.Field[Any]) -> Any:
    try:
        return field.deserialize(request.form.get(name, ""))
    except ValidationError as error:
        raise InvalidInputError(flatten_validation_messages({name: error.messages})) from None


def _create_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt="account-deletion")
