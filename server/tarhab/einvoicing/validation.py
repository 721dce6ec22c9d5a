"""ZATCA's rules for the data that users enter, checked before a document takes a number."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from flask_babel import gettext as _

from tarhab.core.errors import RuleError
from tarhab.documents.exemptions import VatCategory
from tarhab.documents.lines import Line
from tarhab.documents.parties import Party, build_seller
from tarhab.einvoicing.credentials import find_credential
from tarhab.einvoicing.models import CertificateStatus
from tarhab.workspaces.models import Workspace
from tarhab.workspaces.regions import SAUDI_ARABIA, SAUDI_VAT_NUMBER_PATTERN

_VAT_RATES = (Decimal("0.15"), Decimal("0.05"), Decimal(0))
# A longer name can push the QR code past its 1,000 characters.
_MAX_SELLER_NAME_BYTES = 255


@dataclass(frozen=True)
class Requirement:
    # The JSON name on a workspace or contact.
    field: str
    label: str
    is_met: bool


def list_seller_requirements(workspace: Workspace) -> list[Requirement]:
    seller = build_seller(workspace)
    has_name = bool(workspace.legal_name) and len(seller.name.encode()) <= _MAX_SELLER_NAME_BYTES
    return [
        Requirement("legalName", _("Legal name"), has_name),
        _check_vat_number(seller),
        _check_cr_number(seller),
        *_list_address_requirements(seller),
    ]


def validate_seller(workspace: Workspace) -> None:
    if unmet := [item for item in list_seller_requirements(workspace) if not item.is_met]:
        message = _(
            "ZATCA needs these in the workspace’s legal details: %(fields)s.",
            fields=_join_labels(unmet),
        )
        raise RuleError("legal_details_missing", message, field=unmet[0].field)


def validate_certificate(workspace: Workspace) -> None:
    """A refused certificate passes, because its documents wait until it is replaced."""
    credential = find_credential()
    status = credential.get_status(workspace.vat_number) if credential else None
    if status == CertificateStatus.VAT_NUMBER_CHANGED:
        message = _(
            "The workspace’s VAT number isn’t the one in its ZATCA certificate."
            " An owner can get a new certificate in Settings, under E-invoicing."
        )
        raise RuleError("certificate_invalid", message)
    if status in (None, CertificateStatus.EXPIRED):
        message = _(
            "The workspace’s ZATCA certificate is no longer valid."
            " An owner can renew it in Settings, under E-invoicing."
        )
        raise RuleError("certificate_invalid", message)


def validate_buyer(buyer: Party, seller: Party) -> None:
    if not buyer.is_business:
        return
    if unmet := [item for item in _list_buyer_requirements(buyer) if not item.is_met]:
        message = _(
            "ZATCA needs these in the details of %(name)s: %(fields)s.",
            name=buyer.name,
            fields=_join_labels(unmet),
        )
        raise RuleError("buyer_details_missing", message)
    if buyer.vat_number == seller.vat_number:
        message = _("The client’s VAT number can’t be the same as the workspace’s.")
        raise RuleError("buyer_details_missing", message)


def validate_vat_rates(lines: Sequence[Line]) -> None:
    for index, line in enumerate(lines):
        if line.vat_rate not in _VAT_RATES:
            message = _(
                "ZATCA accepts only a VAT rate of 15, 5 or 0 percent. Check line %(number)d.",
                number=index + 1,
            )
            raise RuleError("invalid_line", message, field=f"lines.{index}.vatRate")


def validate_exemptions(lines: Sequence[Line]) -> None:
    """The XML has room for one exemption code per VAT category."""
    codes: dict[VatCategory, str | None] = {}
    for index, line in enumerate(lines):
        field = f"lines.{index}.exemptionCode"
        if line.vat_category is None:
            message = _(
                "Line %(number)d has no VAT. Choose its exemption reason.", number=index + 1
            )
            raise RuleError("invalid_line", message, field)
        if codes.setdefault(line.vat_category, line.exemption_code) != line.exemption_code:
            message = _(
                "ZATCA allows one exemption reason per VAT category."
                " Put line %(number)d on a separate invoice.",
                number=index + 1,
            )
            raise RuleError("invalid_line", message, field)


def _list_buyer_requirements(buyer: Party) -> list[Requirement]:
    is_saudi = buyer.country in (None, SAUDI_ARABIA)
    requirements = []
    if not buyer.vat_number and not buyer.cr_number:
        requirements.append(Requirement("vatNumber", _("VAT number or CR number"), False))
    if is_saudi and buyer.vat_number:
        requirements.append(_check_vat_number(buyer))
    if is_saudi and buyer.cr_number:
        requirements.append(_check_cr_number(buyer))
    address = _list_address_requirements(buyer)
    return requirements + [item for item in address if is_saudi or item.field in ("street", "city")]


def _check_vat_number(party: Party) -> Requirement:
    is_valid = SAUDI_VAT_NUMBER_PATTERN.fullmatch(party.vat_number or "") is not None
    return Requirement("vatNumber", _("VAT number (15 digits)"), is_valid)


def _check_cr_number(party: Party) -> Requirement:
    return Requirement("crNumber", _("CR number (10 digits)"), _has_digits(party.cr_number, 10))


def _list_address_requirements(party: Party) -> list[Requirement]:
    has_building_number = _has_digits(party.building_number, 4)
    return [
        Requirement("buildingNumber", _("Building number (4 digits)"), has_building_number),
        Requirement("street", _("Street"), bool(party.street)),
        Requirement("district", _("District"), bool(party.district)),
        Requirement("city", _("City"), bool(party.city)),
        Requirement("postalCode", _("Postal code (5 digits)"), _has_digits(party.postal_code, 5)),
    ]


def _has_digits(text: str | None, digit_count: int) -> bool:
    return re.fullmatch(f"[0-9]{{{digit_count}}}", text or "") is not None


def _join_labels(requirements: Sequence[Requirement]) -> str:
    separator: str = _(", ")
    return separator.join(requirement.label for requirement in requirements)
