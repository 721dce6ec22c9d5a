"""Quotations in every status, and six months of invoices, payments and a credit note."""

from decimal import Decimal

import time_machine

from dev.seeds.agency import Agency, build_local_time
from tarhab.core.records import Values
from tarhab.invoices.credit_notes import issue_credit_note
from tarhab.invoices.models import Invoice, PaymentMethod
from tarhab.invoices.operations import create_invoice
from tarhab.invoices.payments import record_payment
from tarhab.quotations import workflow
from tarhab.quotations.models import Quotation
from tarhab.quotations.operations import create_quotation

# Description, quantity, unit price.
LineRow = tuple[str, int, int]

_GALA_LINES = [("Private dining hall", 1, 32_000), ("Five-course dinner, per guest", 80, 450)]
_EXPO_LINES = [("Stand construction", 24, 3_500), ("Floor management, per day", 3, 12_000)]
_SUMMIT_LINES = [
    ("Hall and stage production", 2, 85_000),
    ("Catering, per guest", 1_600, 45),
    ("Registration desk staff", 16, 500),
]
_WEDDING_LINES = [
    ("تنسيق القاعة والكوشة", 1, 68_000),
    ("الضيافة والعشاء، لكل ضيف", 200, 210),
    ("التصوير والتوثيق", 1, 10_000),
]
_WORKSHOP_LINES = [("Studio hire and set-up", 1, 9_500), ("Lunch and coffee, per guest", 40, 120)]


def seed_records(agency: Agency) -> None:
    """The steps run in date order, so that the numbers follow the dates."""
    gala = _invoice_quotation(agency, -160, "gala", _GALA_LINES)
    _pay(gala, -150, "39100")
    _pay(gala, -112, "39100")

    expo = _invoice_quotation(agency, -95, "expo", _EXPO_LINES)
    _pay(expo, -84, "69000")
    _pay(expo, -52, "60950")
    with _travel_to(-46):
        credit_line = {"line_index": 0, "amount": Decimal(7_000)}
        issue_credit_note(expo.id, {"reason": "Two stands were cancelled", "lines": [credit_line]})
    extras = _issue_invoice(agency, -45, "expo", [("Extra power and rigging", 6, 2_400)])
    _pay(extras, -27, "6000", PaymentMethod.CARD)

    _send_quotation(agency, -40, "workshop", [("Two-day workshop package", 1, 26_000)])
    declined = _send_quotation(agency, -32, "wedding", [("عرض الألعاب النارية", 1, 24_000)])
    with _travel_to(-29):
        workflow.decline_quotation(declined.id, "القاعة لا تسمح بالألعاب النارية")

    wedding = _invoice_quotation(agency, -24, "wedding", _WEDDING_LINES)
    _pay(wedding, -20, "100000")
    _pay(wedding, -9, "38000", PaymentMethod.CASH)
    summit = _invoice_quotation(agency, -10, "summit", _SUMMIT_LINES)
    _pay(summit, -5, "230000")

    accepted = _send_quotation(agency, -6, "workshop", _WORKSHOP_LINES)
    with _travel_to(-3):
        workflow.accept_quotation(accepted.id)
    _send_quotation(agency, -3, "summit", [("Highlights film", 1, 18_000)])
    pending = _draft_quotation(agency, -2, "summit", [("VIP majlis and hospitality", 1, 82_000)])
    with _travel_to(-1):
        workflow.submit_quotation(agency.manager, pending.id)
    _draft_quotation(agency, -1, "wedding", [("هدايا الضيوف", 200, 35)])


def _travel_to(day: int) -> time_machine.travel:
    """An issued invoice cannot be backdated, so the clock moves instead."""
    return time_machine.travel(build_local_time(day, 10).timestamp())


def _build_document(agency: Agency, event_key: str, line_rows: list[LineRow]) -> Values:
    event = agency.events[event_key]
    lines = [
        {
            "description": description,
            "qty": Decimal(qty),
            "unit_price": Decimal(unit_price),
            "vat_rate": agency.workspace.default_vat_rate,
        }
        for description, qty, unit_price in line_rows
    ]
    return {"event_id": event.id, "client_id": event.client_id, "lines": lines}


def _draft_quotation(agency: Agency, day: int, event_key: str, lines: list[LineRow]) -> Quotation:
    with _travel_to(day):
        return create_quotation(agency.manager, _build_document(agency, event_key, lines))


def _send_quotation(agency: Agency, day: int, event_key: str, lines: list[LineRow]) -> Quotation:
    quotation = _draft_quotation(agency, day, event_key, lines)
    with _travel_to(day + 1):
        workflow.submit_quotation(agency.manager, quotation.id)
        workflow.approve_quotation(agency.owner, quotation.id)
        return workflow.send_quotation(quotation.id)


def _invoice_quotation(agency: Agency, day: int, event_key: str, lines: list[LineRow]) -> Invoice:
    quotation = _send_quotation(agency, day, event_key, lines)
    with _travel_to(day + 2):
        workflow.accept_quotation(quotation.id)
    with _travel_to(day + 3):
        return workflow.convert_quotation(quotation.id)


def _issue_invoice(agency: Agency, day: int, event_key: str, lines: list[LineRow]) -> Invoice:
    with _travel_to(day):
        return create_invoice(_build_document(agency, event_key, lines))


def _pay(
    invoice: Invoice, day: int, amount: str, method: PaymentMethod = PaymentMethod.TRANSFER
) -> None:
    with _travel_to(day):
        record_payment(invoice.id, {"amount": Decimal(amount), "method": method})
