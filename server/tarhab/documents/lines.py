"""The lines of a quotation, invoice or credit note."""

from dataclasses import asdict, dataclass
from decimal import Decimal
from typing import Self

from flask_babel import gettext as _

from tarhab.core.database import JsonObject
from tarhab.core.errors import InvalidInputError
from tarhab.core.money import calculate_line
from tarhab.core.records import Values
from tarhab.core.tenancy import get_tenant
from tarhab.documents.exemptions import VatCategory, find_exemption

MAX_LINE_COUNT = 200

_MAX_TOTAL = Decimal(999_999_999_999)
_DECIMAL_FIELDS = ("qty", "unit_price", "vat_rate", "net_amount", "vat_amount")


@dataclass(frozen=True)
class Line:
    """The amounts are stored, not derived, because a line's last credit takes its remaining VAT."""

    description: str
    qty: Decimal
    unit_price: Decimal
    vat_rate: Decimal
    net_amount: Decimal
    vat_amount: Decimal
    exemption_code: str | None = None
    # The seller's own wording, which replaces the exemption's name.
    exemption_reason: str | None = None
    # On a credit note, the index of the invoice line that this line credits.
    original_line_index: int | None = None

    @property
    def total(self) -> Decimal:
        return self.net_amount + self.vat_amount

    @property
    def vat_category(self) -> VatCategory | None:
        """None for a 0% line whose exemption was not given."""
        if self.vat_rate:
            return VatCategory.STANDARD
        exemption = find_exemption(self.exemption_code)
        return exemption.category if exemption else None

    @property
    def exemption_text(self) -> str | None:
        """The reason to print, in the current language unless the seller worded it."""
        exemption = find_exemption(self.exemption_code)
        return self.exemption_reason or (exemption.name if exemption else None)

    @classmethod
    def from_json(cls, stored: JsonObject) -> Self:
        return cls(**{**stored, **{name: Decimal(stored[name]) for name in _DECIMAL_FIELDS}})

    def to_json(self) -> JsonObject:
        return {**asdict(self), **{name: f"{getattr(self, name):f}" for name in _DECIMAL_FIELDS}}


def build_line(
    description: str,
    qty: Decimal,
    unit_price: Decimal,
    vat_rate: Decimal,
    exemption_code: str | None = None,
    exemption_reason: str | None = None,
) -> Line:
    """Calculate a line in the workspace's currency. Only a 0% line keeps its exemption."""
    totals = calculate_line(qty, unit_price, vat_rate, get_tenant().currency)
    is_exempt = not vat_rate and exemption_code is not None
    return Line(
        description=description,
        qty=qty,
        unit_price=unit_price,
        vat_rate=vat_rate,
        net_amount=totals.subtotal,
        vat_amount=totals.vat_total,
        exemption_code=exemption_code if is_exempt else None,
        exemption_reason=exemption_reason if is_exempt else None,
    )


def build_lines(line_values: list[Values]) -> list[Line]:
    """Calculate the `lines` of a request."""
    lines = [build_line(**values) for values in line_values]
    if sum(line.total for line in lines) > _MAX_TOTAL:
        message = _("The total can’t be more than %(limit)s.", limit=format(_MAX_TOTAL, ","))
        raise InvalidInputError({"lines": message})
    return lines
