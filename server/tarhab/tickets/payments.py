"""Paid tickets: recording the payment issues the invoice."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import delete

from tarhab.contacts.models import Contact
from tarhab.core.database import db
from tarhab.core.errors import RuleError
from tarhab.core.records import Values, get_record, insert_record
from tarhab.documents.lines import build_line
from tarhab.events.models import Event
from tarhab.guests.models import Guest, GuestStatus
from tarhab.guests.operations import get_guest, lock_guest
from tarhab.invoices.issuing import get_issue_date, issue_invoice
from tarhab.invoices.models import Invoice, InvoiceStatus
from tarhab.invoices.payments import record_payment
from tarhab.registration.models import TicketType
from tarhab.registration.ticket_types import calculate_ticket_price
from tarhab.tickets.models import TicketInvoice
from tarhab.tickets.payment_due import find_ticket_invoice
from tarhab.workspaces.models import get_active_workspace


@dataclass(frozen=True)
class TicketPayment:
    """Amounts include VAT."""

    price: Decimal
    amount_due: Decimal
    invoice: Invoice | None


def get_ticket_payment(guest_id: UUID) -> TicketPayment:
    guest = get_guest(guest_id)
    price = calculate_ticket_price(get_record(TicketType, guest.ticket_type_id)).total
    invoice = find_ticket_invoice(guest)
    amount_due = invoice.balance if invoice and invoice.status != InvoiceStatus.VOID else price
    is_due = guest.payment_due and guest.status == GuestStatus.REGISTERED
    return TicketPayment(price, amount_due if is_due else Decimal(0), invoice)


def record_ticket_payment(guest_id: UUID, values: Values) -> TicketPayment:
    """Pay the ticket in full. The invoice names `values["client_id"]`, or else the guest."""
    event, guest = lock_guest(guest_id)
    client_id = values.pop("client_id", None)
    buyer = get_record(Contact, client_id) if client_id else guest.name
    if guest.status == GuestStatus.CANCELLED:
        raise RuleError("guest_cancelled", _("This ticket was cancelled."))
    if not guest.payment_due:
        raise RuleError("nothing_due", _("Nothing is due on this ticket."))
    invoice = find_ticket_invoice(guest)
    if invoice is None or invoice.status == InvoiceStatus.VOID:
        invoice = _issue_ticket_invoice(event, guest, buyer)
    record_payment(invoice.id, {**values, "amount": invoice.balance})
    return get_ticket_payment(guest.id)


def _issue_ticket_invoice(event: Event, guest: Guest, buyer: Contact | str) -> Invoice:
    ticket_type = get_record(TicketType, guest.ticket_type_id)
    line = build_line(
        f"{event.name} – {ticket_type.name}",
        Decimal(1),
        ticket_type.price,
        get_active_workspace().default_vat_rate,
    )
    invoice = issue_invoice(buyer, [line], event, due_date=get_issue_date())
    db.session.execute(delete(TicketInvoice).where(TicketInvoice.guest_id == guest.id))
    insert_record(TicketInvoice(guest_id=guest.id, invoice_id=invoice.id))
    return invoice
