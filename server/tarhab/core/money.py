"""Rounding and document totals. `src/utils/lineTotals.ts` is the app's copy of the totals."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import get_currency_precision

_MAX_VAT_DECIMALS = 2


@dataclass(frozen=True)
class Totals:
    subtotal: Decimal
    vat_total: Decimal

    @property
    def total(self) -> Decimal:
        return self.subtotal + self.vat_total


def round_money(amount: Decimal, currency: str) -> Decimal:
    """Round `amount` half up to the minor unit of `currency`."""
    return _round_half_up(amount, get_currency_precision(currency))


def calculate_vat(net_amount: Decimal, vat_rate: Decimal, currency: str) -> Decimal:
    decimals = min(get_currency_precision(currency), _MAX_VAT_DECIMALS)
    return _round_half_up(net_amount * vat_rate, decimals)


def calculate_line(qty: Decimal, unit_price: Decimal, vat_rate: Decimal, currency: str) -> Totals:
    net_amount = round_money(qty * unit_price, currency)
    return Totals(net_amount, calculate_vat(net_amount, vat_rate, currency))


def sum_totals(line_totals: Iterable[Totals]) -> Totals:
    subtotal = vat_total = Decimal(0)
    for line in line_totals:
        subtotal += line.subtotal
        vat_total += line.vat_total
    return Totals(subtotal, vat_total)


def _round_half_up(amount: Decimal, decimals: int) -> Decimal:
    return amount.quantize(Decimal(1).scaleb(-decimals), ROUND_HALF_UP)
