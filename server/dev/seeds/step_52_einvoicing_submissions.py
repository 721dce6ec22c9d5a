"""Submits the seeded invoices on their issue dates, and adds one that the stub rejects."""

from decimal import Decimal

import time_machine
from sqlalchemy import select

from dev.seeds.agency import Agency
from dev.stubs.zatca.state import Mode, sellers
from tarhab.core.database import db
from tarhab.einvoicing.models import EInvoiceDocument
from tarhab.einvoicing.submission import submit_document
from tarhab.invoices.operations import create_invoice


def seed_records(agency: Agency) -> None:
    line = {
        "description": "Simultaneous interpretation, per day",
        "qty": Decimal(2),
        "unit_price": Decimal(3_200),
        "vat_rate": agency.workspace.default_vat_rate,
    }
    rejected = create_invoice({"client_id": agency.contacts["najm"].id, "lines": [line]})
    modes = sellers[rejected.seller.vat_number or ""].modes
    modes[rejected.number] = Mode.REJECT
    for document in db.session.scalars(select(EInvoiceDocument)).all():
        with time_machine.travel(document.created_at.timestamp()):
            submit_document(document)
    del modes[rejected.number]
