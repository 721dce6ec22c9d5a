"""Keeps `Guest.payment_due` equal to the state of the ticket's invoice."""

from sqlalchemy import select

from tarhab.core.database import db
from tarhab.core.records import lock_record
from tarhab.events.models import Event
from tarhab.guests.models import Guest
from tarhab.guests.revisions import advance_guest_revision
from tarhab.invoices.models import Invoice, InvoiceStatus
from tarhab.registration.models import TicketType
from tarhab.tickets.models import TicketInvoice


def find_ticket_invoice(guest: Guest) -> Invoice | None:
    return db.session.scalar(
        select(Invoice)
        .join(TicketInvoice, TicketInvoice.invoice_id == Invoice.id)
        .where(TicketInvoice.guest_id == guest.id)
    )


def is_payment_due(ticket_type: TicketType, invoice: Invoice | None) -> bool:
    return ticket_type.price > 0 and (invoice is None or invoice.status != InvoiceStatus.PAID)


def update_payment_due(invoice: Invoice) -> None:
    """Call after the status of `invoice` changes. Does nothing unless it is a ticket's invoice."""
    link = db.session.scalar(select(TicketInvoice).filter_by(invoice_id=invoice.id))
    if link is None or invoice.event_id is None:
        return
    event = lock_record(Event, invoice.event_id)
    guest = lock_record(Guest, link.guest_id)
    payment_due = is_payment_due(db.session.get_one(TicketType, guest.ticket_type_id), invoice)
    if guest.payment_due != payment_due:
        guest.payment_due = payment_due
        guest.revision = advance_guest_revision(event)
