"""Figures on a printed or public document: Western digits in both languages."""

from decimal import Decimal

from babel.numbers import get_currency_precision


def format_amount(amount: Decimal, currency: str) -> str:
    return f"{amount:,.{get_currency_precision(currency)}f}"


def format_number(number: Decimal) -> str:
    return f"{number.normalize():,f}"
