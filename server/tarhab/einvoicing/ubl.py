"""The UBL 2.1 XML of an invoice, credit note or debit note, before it is signed."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from lxml import etree

from tarhab.documents.exemptions import VatCategory
from tarhab.documents.lines import Line
from tarhab.documents.parties import Party
from tarhab.einvoicing.elements import (
    CURRENCY,
    INVOICE_NAMESPACE,
    NAMESPACES,
    Element,
    add_amount,
    add_element,
    add_optional_element,
)
from tarhab.workspaces.regions import SAUDI_ARABIA

# The base64 of the hexadecimal SHA-256 of "0".
FIRST_PREVIOUS_HASH = (
    "NWZlY2ViNjZmZmM4NmYzOGQ5NTI3ODZjNmQ2OTZjNzljMmRiYzIzOWRkNGU5MWI0NjcyOWQ3M2EyN2ZiNTdlOQ=="
)

_STANDARD_SUBTYPE = "0100000"
_SIMPLIFIED_SUBTYPE = "0200000"
_UNDEFINED_PAYMENT_MEANS = "1"
_MIN_ITEM_NAME_LENGTH = 3


class DocumentType(StrEnum):
    INVOICE = "388"
    CREDIT_NOTE = "381"
    # Only the compliance checks use it.
    DEBIT_NOTE = "383"


@dataclass(frozen=True, kw_only=True)
class DocumentContent:
    type: DocumentType
    number: str
    # In Saudi time.
    issued_at: datetime
    supply_date: date
    seller: Party
    buyer: Party
    # Each has a VAT category.
    lines: Sequence[Line]
    # A note has both of these, and an invoice neither.
    original_number: str | None = None
    reason: str | None = None

    @property
    def is_standard(self) -> bool:
        return self.buyer.is_business


def build_document(
    content: DocumentContent, uuid: UUID, counter: int, previous_hash: str
) -> Element:
    """Return the unindented document, with an empty QR code and without its signature."""
    root = etree.Element(f"{{{INVOICE_NAMESPACE}}}Invoice", nsmap=_build_root_namespaces())
    _add_header(root, content, uuid)
    _add_references(root, counter, previous_hash)
    _add_party(add_element(root, "cac:AccountingSupplierParty/cac:Party"), content.seller)
    buyer = add_element(root, "cac:AccountingCustomerParty/cac:Party")
    _add_party(buyer, content.buyer if content.is_standard else Party(content.buyer.name))
    add_element(root, "cac:Delivery/cbc:ActualDeliveryDate", content.supply_date.isoformat())
    if content.reason:
        payment_means = add_element(root, "cac:PaymentMeans")
        add_element(payment_means, "cbc:PaymentMeansCode", _UNDEFINED_PAYMENT_MEANS)
        add_element(payment_means, "cbc:InstructionNote", content.reason)
    _add_totals(root, content.lines)
    for line_number, line in enumerate(content.lines, start=1):
        _add_line(root, line_number, line)
    return root


def _build_root_namespaces() -> dict[str | None, str]:
    namespaces: dict[str | None, str] = {None: INVOICE_NAMESPACE}
    namespaces.update(NAMESPACES.items())
    return namespaces


def _add_header(root: Element, content: DocumentContent, uuid: UUID) -> None:
    subtype = _STANDARD_SUBTYPE if content.is_standard else _SIMPLIFIED_SUBTYPE
    add_element(root, "cbc:ProfileID", "reporting:1.0")
    add_element(root, "cbc:ID", content.number)
    add_element(root, "cbc:UUID", str(uuid))
    add_element(root, "cbc:IssueDate", f"{content.issued_at:%Y-%m-%d}")
    add_element(root, "cbc:IssueTime", f"{content.issued_at:%H:%M:%S}")
    add_element(root, "cbc:InvoiceTypeCode", content.type.value, name=subtype)
    add_element(root, "cbc:DocumentCurrencyCode", CURRENCY)
    add_element(root, "cbc:TaxCurrencyCode", CURRENCY)
    add_optional_element(
        root, "cac:BillingReference/cac:InvoiceDocumentReference/cbc:ID", content.original_number
    )


def _add_references(root: Element, counter: int, previous_hash: str) -> None:
    counter_reference = add_element(root, "cac:AdditionalDocumentReference")
    add_element(counter_reference, "cbc:ID", "ICV")
    add_element(counter_reference, "cbc:UUID", str(counter))
    for name, value in (("PIH", previous_hash), ("QR", None)):
        reference = add_element(root, "cac:AdditionalDocumentReference")
        add_element(reference, "cbc:ID", name)
        path = "cac:Attachment/cbc:EmbeddedDocumentBinaryObject"
        add_element(reference, path, value, mimeCode="text/plain")
    signature = add_element(root, "cac:Signature")
    add_element(signature, "cbc:ID", "urn:oasis:names:specification:ubl:signature:Invoice")
    add_element(
        signature, "cbc:SignatureMethod", "urn:oasis:names:specification:ubl:dsig:enveloped:xades"
    )


def _add_party(element: Element, party: Party) -> None:
    country = party.country or SAUDI_ARABIA
    # ZATCA accepts only Saudi numbers as a CRN or a VAT number.
    is_saudi = country == SAUDI_ARABIA
    identifier = party.cr_number if is_saudi else party.cr_number or party.vat_number
    if identifier:
        scheme = "CRN" if is_saudi else "OTH"
        add_element(element, "cac:PartyIdentification/cbc:ID", identifier, schemeID=scheme)
    if party.street:
        address = add_element(element, "cac:PostalAddress")
        add_element(address, "cbc:StreetName", party.street)
        add_optional_element(address, "cbc:BuildingNumber", party.building_number)
        add_optional_element(address, "cbc:CitySubdivisionName", party.district)
        add_optional_element(address, "cbc:CityName", party.city)
        add_optional_element(address, "cbc:PostalZone", party.postal_code)
        add_element(address, "cac:Country/cbc:IdentificationCode", country)
    if is_saudi and party.vat_number:
        tax_scheme = add_element(element, "cac:PartyTaxScheme")
        add_element(tax_scheme, "cbc:CompanyID", party.vat_number)
        add_element(tax_scheme, "cac:TaxScheme/cbc:ID", "VAT")
    add_element(element, "cac:PartyLegalEntity/cbc:RegistrationName", party.name)


def _add_totals(root: Element, lines: Sequence[Line]) -> None:
    """Every total is a sum of the rounded lines, as on the screen and in the PDF."""
    net_total, vat_total = _sum_amounts(lines)
    add_amount(root, "cac:TaxTotal/cbc:TaxAmount", vat_total)
    tax_total = add_element(root, "cac:TaxTotal")
    add_amount(tax_total, "cbc:TaxAmount", vat_total)
    groups: dict[tuple[VatCategory | None, Decimal], list[Line]] = defaultdict(list)
    for line in lines:
        groups[line.vat_category, line.vat_rate].append(line)
    for group in groups.values():
        _add_tax_subtotal(tax_total, group)

    monetary_total = add_element(root, "cac:LegalMonetaryTotal")
    add_amount(monetary_total, "cbc:LineExtensionAmount", net_total)
    add_amount(monetary_total, "cbc:TaxExclusiveAmount", net_total)
    add_amount(monetary_total, "cbc:TaxInclusiveAmount", net_total + vat_total)
    add_amount(monetary_total, "cbc:PayableAmount", net_total + vat_total)


def _add_tax_subtotal(tax_total: Element, lines: Sequence[Line]) -> None:
    net_total, vat_total = _sum_amounts(lines)
    subtotal = add_element(tax_total, "cac:TaxSubtotal")
    add_amount(subtotal, "cbc:TaxableAmount", net_total)
    add_amount(subtotal, "cbc:TaxAmount", vat_total)
    category = _add_tax_category(subtotal, "cac:TaxCategory", lines[0])
    add_optional_element(category, "cbc:TaxExemptionReasonCode", lines[0].exemption_code)
    add_optional_element(category, "cbc:TaxExemptionReason", lines[0].exemption_text)
    add_element(category, "cac:TaxScheme/cbc:ID", "VAT")


def _add_line(root: Element, line_number: int, line: Line) -> None:
    element = add_element(root, "cac:InvoiceLine")
    add_element(element, "cbc:ID", str(line_number))
    add_element(element, "cbc:InvoicedQuantity", f"{line.qty:f}", unitCode="PCE")
    add_amount(element, "cbc:LineExtensionAmount", line.net_amount)
    tax_total = add_element(element, "cac:TaxTotal")
    add_amount(tax_total, "cbc:TaxAmount", line.vat_amount)
    add_amount(tax_total, "cbc:RoundingAmount", line.total)
    item = add_element(element, "cac:Item")
    # Padded, so that an accepted quotation with a line such as "DJ" can be invoiced.
    add_element(item, "cbc:Name", line.description.ljust(_MIN_ITEM_NAME_LENGTH, "."))
    category = _add_tax_category(item, "cac:ClassifiedTaxCategory", line)
    add_element(category, "cac:TaxScheme/cbc:ID", "VAT")
    add_amount(element, "cac:Price/cbc:PriceAmount", line.unit_price)


def _add_tax_category(parent: Element, name: str, line: Line) -> Element:
    category = add_element(parent, name)
    add_element(category, "cbc:ID", line.vat_category)
    add_element(category, "cbc:Percent", f"{line.vat_rate * 100:.2f}")
    return category


def _sum_amounts(lines: Sequence[Line]) -> tuple[Decimal, Decimal]:
    return (
        sum((line.net_amount for line in lines), Decimal(0)),
        sum((line.vat_amount for line in lines), Decimal(0)),
    )
