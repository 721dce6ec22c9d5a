"""What a client can do with the token of a quotation's public page."""

import re
from collections.abc import Mapping

from flask_babel import gettext as _
from marshmallow import EXCLUDE, ValidationError
from sqlalchemy import select

from tarhab.core.database import db
from tarhab.core.error_handlers import flatten_validation_messages
from tarhab.core.errors import InvalidInputError, NotFoundError, RuleError
from tarhab.core.records import Values
from tarhab.core.schemas import InputSchema
from tarhab.core.tenancy import across_workspaces, activate_workspace
from tarhab.quotations.models import Quotation, QuotationStatus
from tarhab.quotations.schemas import AcceptanceFormSchema, DeclineFormSchema
from tarhab.quotations.workflow import accept_quotation, decline_quotation
from tarhab.workspaces.models import Workspace

_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]+")


def open_quotation(token: str, *, should_lock: bool = False) -> Quotation:
    """Find the quotation of `token` and activate its workspace."""
    if not _TOKEN_PATTERN.fullmatch(token):
        raise NotFoundError()
    statement = (
        select(Workspace, Quotation)
        .join(Quotation, Quotation.workspace_id == Workspace.id)
        .where(Quotation.public_token == token, Workspace.deleted_at.is_(None))
    )
    if should_lock:
        statement = statement.with_for_update(key_share=True, of=Quotation)
    row = db.session.execute(across_workspaces(statement)).first()
    if row is None:
        raise NotFoundError()
    workspace, quotation = row
    activate_workspace(workspace)
    return quotation


def record_answer(locked_quotation: Quotation, form: Mapping[str, str]) -> None:
    """Apply the `answer` of `form`. Repeating the recorded answer changes nothing."""
    if form.get("revision") != str(locked_quotation.revision):
        message = _("This quotation changed after you opened it. Please read it again.")
        raise RuleError("quotation_changed", message)
    match form.get("answer"), locked_quotation.current_status:
        case "accept", QuotationStatus.SENT:
            name = _parse_form(AcceptanceFormSchema, form)["name"]
            accept_quotation(locked_quotation.id, name)
        case "decline", QuotationStatus.SENT:
            reason = _parse_form(DeclineFormSchema, form)["reason"]
            decline_quotation(locked_quotation.id, reason)
        case "accept", QuotationStatus.ACCEPTED | QuotationStatus.CONVERTED:
            return
        case "decline", QuotationStatus.REJECTED:
            return
        case _, QuotationStatus.SENT:
            raise InvalidInputError({"answer": _("Choose whether to accept or decline.")})
        case _:
            raise RuleError("wrong_status", _("This quotation no longer takes an answer."))


def _parse_form(schema_class: type[InputSchema], form: Mapping[str, str]) -> Values:
    try:
        values: Values = schema_class(unknown=EXCLUDE).load(form)
    except ValidationError as error:
        raise InvalidInputError(dict(flatten_validation_messages(error.messages))) from error
    return values
