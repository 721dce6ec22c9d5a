"""ZATCA's VAT categories, and the reasons for which a line carries no VAT."""

from dataclasses import dataclass
from enum import StrEnum

from flask_babel import gettext as _


class VatCategory(StrEnum):
    STANDARD = "S"
    ZERO_RATED = "Z"
    EXEMPT = "E"
    OUT_OF_SCOPE = "O"


@dataclass(frozen=True)
class Exemption:
    code: str
    category: VatCategory
    name: str


def list_exemptions() -> list[Exemption]:
    """Return the exemptions, named in the current language."""
    zero_rated, exempt = VatCategory.ZERO_RATED, VatCategory.EXEMPT
    return [
        Exemption("VATEX-SA-33", zero_rated, _("Export of services")),
        Exemption("VATEX-SA-32", zero_rated, _("Export of goods")),
        Exemption("VATEX-SA-34-1", zero_rated, _("International transport of goods")),
        Exemption("VATEX-SA-34-2", zero_rated, _("International transport of passengers")),
        Exemption("VATEX-SA-35", zero_rated, _("Medicines and medical equipment")),
        Exemption("VATEX-SA-36", zero_rated, _("Qualifying metals")),
        Exemption("VATEX-SA-29", exempt, _("Financial services")),
        Exemption("VATEX-SA-29-7", exempt, _("Life insurance services")),
        Exemption("VATEX-SA-30", exempt, _("Real estate transactions")),
        Exemption("VATEX-SA-OOS", VatCategory.OUT_OF_SCOPE, _("Outside the scope of VAT")),
    ]


def find_exemption(code: str | None) -> Exemption | None:
    if code is None:
        return None
    return next((exemption for exemption in list_exemptions() if exemption.code == code), None)
