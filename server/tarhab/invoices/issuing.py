"""Issuing invoices. A refusal rolls the transaction back, so it uses no number."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from flask_babel import gettext as _

from tarhab.contacts.models import Contact
from tarhab.core.clock import get_now, get_today
from tarhab.core.errors import InvalidInputError, RuleError
from tarhab.core.records import insert_record
from tarhab.core.search import build_search_text
from tarhab.documents.lines import Line
from tarhab.documents.numbering import NumberSeries, take_next_number
from tarhab.documents.parties import Party, build_buyer, build_seller
from tarhab.einvoicing.issuing import create_einvoice, validate_document
from tarhab.events.models import Event
from tarhab.invoices.models import Invoice, InvoiceKind
from tarhab.quotations.models import DEFAULT_PAYMENT_TERM_DAYS
from tarhab.workspaces.models import get_active_workspace
from tarhab.workspaces.regions import SAUDI_ARABIA, get_default_timezone

_NUMBER_SERIES = {
    InvoiceKind.INVOICE: NumberSeries.INVOICE,
    InvoiceKind.CREDIT_NOTE: NumberSeries.CREDIT_NOTE,
}


def issue_invoice(
    buyer: Contact | str,
    lines: Sequence[Line],
    locked_event: Event | None,
    *,
    due_date: date | None = None,
    supply_date: date | None = None,
    notes: str | None = None,
    quotation_id: UUID | None = None,
    invoice_id: UUID | None = None,
) -> Invoice:
    """Issue an invoice to a contact, or to a consumer who is known only by name.

    `due_date` defaults to the usual payment term, and `supply_date` to the event's first day.
    """
    today = get_issue_date()
    if due_date and due_date < today:
        raise InvalidInputError({"dueDate": _("The due date can’t be in the past.")})
    invoice = Invoice(
        id=invoice_id or uuid4(),
        kind=InvoiceKind.INVOICE,
        event_id=locked_event.id if locked_event else None,
        client_id=buyer.id if isinstance(buyer, Contact) else None,
        quotation_id=quotation_id,
        supply_date=supply_date or (_get_first_day(locked_event) if locked_event else today),
        due_date=due_date or today + timedelta(days=DEFAULT_PAYMENT_TERM_DAYS),
        buyer=build_buyer(buyer) if isinstance(buyer, Contact) else Party(buyer),
        lines=lines,
        notes=notes,
    )
    if not invoice.total:
        raise RuleError("zero_total", _("An invoice needs a total above zero."), field="lines")
    return issue_document(invoice, locked_event)


def issue_document(document: Invoice, event: Event | None) -> Invoice:
    """Validate, number and insert the unsaved invoice or credit note `document`."""
    document.seller = build_seller(get_active_workspace())
    document.timezone = _get_issue_timezone()
    validate_document(document)

    document.number = take_next_number(_NUMBER_SERIES[document.kind])
    # Read under the counter's lock, so that issue times follow the order of the numbers.
    document.issued_at = get_now()
    document.issue_date = document.local_issued_at.date()
    document.search_text = build_search_text(
        document.number, document.buyer.name, event.name if event else None
    )
    insert_record(document)
    create_einvoice(document)
    return document


def get_issue_date() -> date:
    return get_today(_get_issue_timezone())


def _get_issue_timezone() -> str:
    """ZATCA expects Saudi time, whatever time zone the workspace reports in."""
    workspace = get_active_workspace()
    return get_default_timezone(SAUDI_ARABIA) if workspace.is_saudi else workspace.timezone


def _get_first_day(event: Event) -> date:
    return event.start_at.astimezone(ZoneInfo(event.timezone)).date()
