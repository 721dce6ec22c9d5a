from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from tarhab.contacts.models import Contact
from tarhab.core.database import db
from tarhab.core.records import get_record
from tarhab.expenses.models import Expense, ExpenseStatus
from tarhab.invoices.models import Invoice, InvoiceKind
from tarhab.invoices.operations import build_balance


@dataclass(frozen=True)
class ContactTotals:
    invoiced: Decimal
    outstanding: Decimal
    spent: Decimal


def calculate_contact_totals(contact_id: UUID) -> ContactTotals:
    contact = get_record(Contact, contact_id)
    invoiced, outstanding = db.session.execute(
        select(
            func.sum(Invoice.total - Invoice.amount_credited),
            func.sum(func.greatest(build_balance(), 0)),
        )
        .select_from(Invoice)
        .where(Invoice.client_id == contact.id, Invoice.kind == InvoiceKind.INVOICE)
    ).one()
    spent = db.session.scalar(
        select(func.sum(Expense.amount + Expense.vat_amount))
        .select_from(Expense)
        .where(Expense.vendor_id == contact.id, Expense.status == ExpenseStatus.APPROVED)
    )
    return ContactTotals(Decimal(invoiced or 0), Decimal(outstanding or 0), Decimal(spent or 0))
