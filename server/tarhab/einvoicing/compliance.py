"""The six test documents that ZATCA checks before it issues a production CSID."""

from dataclasses import replace
from decimal import Decimal
from itertools import product

from tarhab.core.clock import get_now
from tarhab.documents.lines import build_line
from tarhab.documents.parties import Party
from tarhab.einvoicing.signing import SAUDI_TIMEZONE
from tarhab.einvoicing.ubl import DocumentContent, DocumentType

_BUYER_NAME = "Compliance check"
# Whether the document is standard, and its type.
_CHECKS = list(product((True, False), DocumentType))
CHECK_COUNT = len(_CHECKS)


def build_compliance_document(index: int, seller: Party) -> DocumentContent:
    is_standard, document_type = _CHECKS[index]
    is_note = document_type != DocumentType.INVOICE
    # The seller's address and CR number are known to be valid; its VAT number would be refused.
    business_buyer = replace(seller, name=_BUYER_NAME, vat_number=None)
    issued_at = get_now().astimezone(SAUDI_TIMEZONE)
    return DocumentContent(
        type=document_type,
        number=f"CHECK-{index + 1}",
        issued_at=issued_at,
        supply_date=issued_at.date(),
        seller=seller,
        buyer=business_buyer if is_standard else Party(_BUYER_NAME),
        lines=[build_line("Event services", Decimal(1), Decimal(100), Decimal("0.15"))],
        original_number="CHECK-1" if is_note else None,
        reason="Compliance check" if is_note else None,
    )
