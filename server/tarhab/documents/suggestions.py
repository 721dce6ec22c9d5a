from sqlalchemy import select

from tarhab.core.database import db
from tarhab.documents.lines import Line
from tarhab.invoices.models import Invoice, InvoiceKind
from tarhab.quotations.models import Quotation

_RECENT_DOCUMENT_COUNT = 50
_MAX_SUGGESTION_COUNT = 100


def list_line_suggestions() -> list[Line]:
    """Return the latest line of each description on recent client documents, newest first."""
    quotations = select(Quotation.created_at, Quotation.stored_lines).order_by(
        Quotation.created_at.desc()
    )
    invoices = (
        select(Invoice.issued_at, Invoice.stored_lines)
        .where(Invoice.kind == InvoiceKind.INVOICE, Invoice.client_id.is_not(None))
        .order_by(Invoice.issued_at.desc())
    )
    documents = [
        *db.session.execute(quotations.limit(_RECENT_DOCUMENT_COUNT)),
        *db.session.execute(invoices.limit(_RECENT_DOCUMENT_COUNT)),
    ]
    latest_lines = {}
    for _time, stored_lines in sorted(documents, key=lambda row: row[0], reverse=True):
        for stored in stored_lines:
            if stored["description"] not in latest_lines:
                latest_lines[stored["description"]] = Line.from_json(stored)
    return list(latest_lines.values())[:_MAX_SUGGESTION_COUNT]
