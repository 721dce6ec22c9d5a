from uuid import UUID, uuid4, uuid5

from flask_babel import gettext as _
from sqlalchemy import exists, or_, select

from tarhab.accounts.models import User
from tarhab.accounts.sessions import list_memberships
from tarhab.core.database import db
from tarhab.core.errors import InvalidInputError, RuleError
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, assign_values, get_record, insert_record, lock_record
from tarhab.core.tenancy import activate_workspace, get_workspace_id
from tarhab.expenses.models import Expense
from tarhab.invoices.models import Invoice
from tarhab.media.models import Media, MediaPurpose
from tarhab.messaging.default_templates import add_default_templates
from tarhab.quotations.models import Quotation
from tarhab.registration.models import TicketType
from tarhab.workspaces.models import Member, Role, Workspace
from tarhab.workspaces.regions import (
    SAUDI_ARABIA,
    SAUDI_CURRENCY,
    SAUDI_VAT_NUMBER_PATTERN,
    get_default_timezone,
)


def create_workspace(user: User, values: Values, idempotency_key: str | None = None) -> Workspace:
    """Create and activate a workspace that `user` owns.

    The response holds a token and is never stored, so `idempotency_key` determines the id instead.
    """
    _require_allowed_currency(values["country"], values["currency"])
    values.setdefault("id", uuid5(user.id, idempotency_key) if idempotency_key else uuid4())
    lock_record(User, user.id)
    for _member, workspace in list_memberships(user):
        if workspace.id == values["id"]:
            return workspace

    workspace = insert_record(Workspace(timezone=get_default_timezone(values["country"]), **values))
    activate_workspace(workspace)
    add_member(user, Role.OWNER)
    add_default_templates()
    return workspace


def add_member(user: User, role: Role) -> Member:
    """A returning user gets their former row, so that their earlier items are still their own."""
    member = db.session.scalar(select(Member).filter_by(former_user_id=user.id)) or Member()
    member.user_id, member.former_user_id = user.id, None
    member.role = role
    member.display_name = user.name or user.email.partition("@")[0]
    return insert_record(member)


def update_workspace(values: Values) -> Workspace:
    workspace = lock_record(Workspace, get_workspace_id())
    if values.get("currency", workspace.currency) != workspace.currency:
        _require_allowed_currency(workspace.country, values["currency"])
        _require_no_financial_records()
    if values.get("vat_number"):
        require_valid_vat_number(workspace.country, values["vat_number"])
    if values.get("logo_id"):
        _require_public_image(values["logo_id"])
    assign_values(workspace, values)
    return workspace


def list_members(query: Values) -> Page[Member]:
    statement = select(Member).where(Member.user_id.is_not(None))
    return fetch_page(statement, [Member.display_name, Member.id], query)


def require_valid_vat_number(country: str, vat_number: str) -> None:
    if country == SAUDI_ARABIA and not SAUDI_VAT_NUMBER_PATTERN.fullmatch(vat_number):
        message = _("A Saudi VAT number has 15 digits, and starts and ends with 3.")
        raise InvalidInputError({"vatNumber": message})


def _require_allowed_currency(country: str, currency: str) -> None:
    if country == SAUDI_ARABIA and currency != SAUDI_CURRENCY:
        raise InvalidInputError({"currency": _("A Saudi workspace uses the Saudi riyal.")})


def _require_public_image(media_id: UUID) -> None:
    if get_record(Media, media_id).purpose == MediaPurpose.RECEIPT:
        raise RuleError("image_not_public", _("A receipt can’t be the logo."), field="logoId")


def _require_no_financial_records() -> None:
    has_records = or_(
        exists(select(Quotation.id)),
        exists(select(Invoice.id)),
        exists(select(Expense.id)),
        exists(select(TicketType.id).where(TicketType.price > 0)),
    )
    if db.session.scalar(select(has_records)):
        message = _("The currency can’t change once amounts have been recorded in it.")
        raise RuleError("currency_locked", message, field="currency")
