"""Countries, currencies and time zones, from Babel's CLDR data."""

import re
from decimal import Decimal
from functools import cache
from typing import Any

from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location
from babel.numbers import get_territory_currencies
from phonenumbers import SUPPORTED_REGIONS

SAUDI_ARABIA = "SA"
SAUDI_CURRENCY = "SAR"
SAUDI_VAT_NUMBER_PATTERN = re.compile(r"3[0-9]{13}3")

# Standard rates in percent. A country that is not listed starts at 0, and each line can differ.
_VAT_PERCENTAGES = {
    "AE": 5, "AT": 20, "AU": 10, "BE": 21, "BH": 10, "DE": 19, "DZ": 19, "EG": 14, "ES": 21,
    "FR": 20, "GB": 20, "IE": 23, "IN": 18, "IT": 22, "JO": 16, "JP": 10, "LB": 11, "MA": 20,
    "NL": 21, "NZ": 15, "OM": 5, "PT": 23, "SA": 15, "SE": 25, "SG": 9, "TN": 19, "TR": 20,
    "ZA": 15,
}  # fmt: skip

# The business center of each large country that has several time zones.
_MAIN_TIMEZONES = {
    "AR": "America/Argentina/Buenos_Aires", "AU": "Australia/Sydney", "BR": "America/Sao_Paulo",
    "CA": "America/Toronto", "CL": "America/Santiago", "CN": "Asia/Shanghai",
    "CY": "Asia/Nicosia", "DE": "Europe/Berlin", "EC": "America/Guayaquil",
    "ES": "Europe/Madrid", "ID": "Asia/Jakarta", "KZ": "Asia/Almaty",
    "MX": "America/Mexico_City", "MY": "Asia/Kuala_Lumpur", "NZ": "Pacific/Auckland",
    "PT": "Europe/Lisbon", "RU": "Europe/Moscow", "UA": "Europe/Kyiv",
    "US": "America/New_York", "UZ": "Asia/Tashkent",
}  # fmt: skip


def get_standard_vat_rate(country: str) -> Decimal:
    return Decimal(_VAT_PERCENTAGES.get(country, 0)) / 100


def get_default_timezone(country: str) -> str:
    return _MAIN_TIMEZONES.get(country) or min(_get_country_timezones()[country])


@cache
def get_country_currencies() -> dict[str, str]:
    """Map each supported country to its default currency."""
    return {
        country: currencies[0]
        for country in sorted(SUPPORTED_REGIONS & _get_country_timezones().keys())
        if (currencies := get_territory_currencies(country))
    }


@cache
def list_regions(language: str) -> dict[str, list[dict[str, str]]]:
    locale = Locale(language)
    country_currencies = get_country_currencies()
    countries = [
        {
            "code": country,
            "name": locale.territories[country],
            "currency": currency,
            "timezone": get_default_timezone(country),
        }
        for country, currency in country_currencies.items()
    ]
    currencies = [
        {"code": currency, "name": locale.currencies.get(currency, currency)}
        for currency in set(country_currencies.values())
    ]
    timezones = [
        {"code": timezone, "name": get_timezone_location(timezone, locale, return_city=True)}
        for country in country_currencies
        for timezone in _get_country_timezones()[country]
    ]
    lists = {"countries": countries, "currencies": currencies, "timezones": timezones}
    return {key: sorted(items, key=lambda item: item["name"]) for key, items in lists.items()}


def _get_country_timezones() -> Any:
    return get_global("territory_zones")
