"""Credit notes, the only correction that an issued invoice allows."""

from dataclasses import replace
from decimal import Decimal
from uuid import UUID

from flask_babel import gettext as _

from tarhab.core.errors import InvalidInputError, RuleError
from tarhab.core.money import Totals, calculate_vat, sum_totals
from tarhab.core.records import Values, get_record
from tarhab.core.tenancy import get_tenant
from tarhab.documents.lines import Line
from tarhab.documents.parties import Party, build_buyer
from tarhab.einvoicing.models import SubmissionStatus
from tarhab.invoices.issuing import get_issue_date, issue_document
from tarhab.invoices.models import Invoice, InvoiceKind
from tarhab.invoices.settlement import lock_invoice, settle_invoice


def issue_credit_note(invoice_id: UUID, values: Values) -> Invoice:
    """Credit the net amounts in `values["lines"]`; without them, all that is still uncredited."""
    invoice = lock_invoice(invoice_id)
    _require_creditable(invoice)
    credit_note = Invoice(
        id=values.get("id"),
        kind=InvoiceKind.CREDIT_NOTE,
        event_id=invoice.event_id,
        client_id=invoice.client_id,
        original_invoice_id=invoice.id,
        credit_reason=values["reason"],
        supply_date=invoice.supply_date,
        due_date=get_issue_date(),
        buyer=_build_credited_buyer(invoice),
        lines=_build_credit_lines(invoice, values.get("lines")),
    )
    issue_document(credit_note, invoice.event)
    invoice.amount_credited += credit_note.total
    invoice.vat_credited += credit_note.vat_total
    settle_invoice(invoice)
    return credit_note


def preview_credit_note(invoice_id: UUID, values: Values) -> Totals:
    invoice = get_record(Invoice, invoice_id)
    _require_creditable(invoice)
    lines = _build_credit_lines(invoice, values.get("lines"))
    return sum_totals(Totals(line.net_amount, line.vat_amount) for line in lines)


def calculate_uncredited_amounts(invoice: Invoice) -> list[Totals]:
    """Return the net amount and the VAT that can still be credited, for each line of `invoice`."""
    amounts = [Totals(line.net_amount, line.vat_amount) for line in invoice.lines]
    for credit_note in invoice.credit_notes:
        for line in credit_note.lines:
            if (index := line.original_line_index) is not None:
                amounts[index] = Totals(
                    amounts[index].subtotal - line.net_amount,
                    amounts[index].vat_total - line.vat_amount,
                )
    return amounts


def _require_creditable(invoice: Invoice) -> None:
    if not invoice.payable_total:
        raise RuleError("nothing_to_credit", _("Nothing is left to credit on this document."))
    if invoice.submission_status == SubmissionStatus.REJECTED:
        message = _("ZATCA rejected this invoice. Correct and resubmit it before crediting it.")
        raise RuleError("invoice_rejected", message)


def _build_credited_buyer(invoice: Invoice) -> Party:
    """Use the client's current details. A credit note keeps its invoice's subtype."""
    if invoice.client is None:
        return invoice.buyer
    return replace(build_buyer(invoice.client), is_business=invoice.buyer.is_business)


def _build_credit_lines(invoice: Invoice, requested_lines: list[Values] | None) -> list[Line]:
    invoice_lines = invoice.lines
    uncredited = calculate_uncredited_amounts(invoice)
    if requested_lines is None:
        net_amounts = {index: totals.subtotal for index, totals in enumerate(uncredited)}
    else:
        net_amounts = _read_net_amounts(requested_lines, uncredited)
    return [
        _build_credit_line(invoice_lines[index], index, net_amount, uncredited[index])
        for index, net_amount in net_amounts.items()
        if net_amount
    ]


def _read_net_amounts(
    requested_lines: list[Values], uncredited: list[Totals]
) -> dict[int, Decimal]:
    net_amounts: dict[int, Decimal] = {}
    for position, requested in enumerate(requested_lines):
        index = requested["line_index"]
        if index >= len(uncredited) or index in net_amounts:
            message = _("Choose each line of the invoice at most once.")
            raise InvalidInputError({f"lines.{position}.lineIndex": message})
        if requested["amount"] > uncredited[index].subtotal:
            message = _("This is more than what is left to credit on this line.")
            raise RuleError("credit_exceeds_invoice", message, field=f"lines.{position}.amount")
        net_amounts[index] = requested["amount"]
    return net_amounts


def _build_credit_line(line: Line, index: int, net_amount: Decimal, uncredited: Totals) -> Line:
    if net_amount == uncredited.subtotal:
        vat_amount = uncredited.vat_total
    else:
        proportional_vat = calculate_vat(net_amount, line.vat_rate, get_tenant().currency)
        vat_amount = min(proportional_vat, uncredited.vat_total)
    qty, unit_price = _split_net_amount(line, net_amount)
    return replace(
        line,
        qty=qty,
        unit_price=unit_price,
        net_amount=net_amount,
        vat_amount=vat_amount,
        original_line_index=index,
    )


def _split_net_amount(line: Line, net_amount: Decimal) -> tuple[Decimal, Decimal]:
    """Return a quantity and unit price for `net_amount`, with the line's price where it divides."""
    if net_amount == line.net_amount:
        return line.qty, line.unit_price
    unit_count, remainder = divmod(net_amount, line.unit_price)
    return (Decimal(1), net_amount) if remainder else (unit_count, line.unit_price)
