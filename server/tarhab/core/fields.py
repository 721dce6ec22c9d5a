"""Marshmallow fields with the bounds and translated messages that all input needs."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from enum import Enum
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from flask_babel import gettext as _
from marshmallow import ValidationError, fields

from tarhab.core.digits import convert_to_ascii_digits
from tarhab.core.money import round_money
from tarhab.core.phones import parse_phone
from tarhab.core.tenancy import get_tenant

# PostgreSQL rejects NUL and lone surrogates, and XML rejects the other control characters.
_FORBIDDEN_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff\ufffe\uffff]")
_EMAIL_PATTERN = re.compile(
    r"(?!.*=\?)[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*"
    r"@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]+"
)
_DECIMAL_PATTERN = re.compile(r"[0-9]{1,15}(\.[0-9]{1,6})?")
_SUPPORTED_YEARS = range(2000, 2101)
_MAX_AMOUNT = Decimal(999_999_999_999)


class Text(fields.String):
    """Trimmed text. Blank input is None where `allow_none` is set, and an error elsewhere."""

    def __init__(self, max_length: int = 200, *, multiline: bool = False, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.max_length = max_length
        self.multiline = multiline
        self.metadata = {**self.metadata, "maxLength": max_length}

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        text = super()._deserialize(value, *args, **kwargs)
        if _FORBIDDEN_CHARACTERS.search(text):
            raise ValidationError(_("This text contains a character that isn’t allowed."))
        text = text.strip().replace("\r\n", "\n") if self.multiline else " ".join(text.split())
        if len(text) > self.max_length:
            raise ValidationError(_("The limit is %(limit)d characters.", limit=self.max_length))
        if text:
            return self.parse_text(text)
        if self.allow_none:
            return None
        raise self.make_error("required")

    def parse_text(self, text: str) -> str:
        """Validate and normalize the non-blank `text`; subclasses override this."""
        return text


class Email(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(254, **kwargs)

    def parse_text(self, text: str) -> str:
        if not _EMAIL_PATTERN.fullmatch(text.lower()):
            raise ValidationError(_("Enter an email address like name@example.com."))
        return text.lower()


class Phone(Text):
    """A number in any usual form, loaded as E.164 using the workspace's country."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(40, **kwargs)

    def parse_text(self, text: str) -> str:
        phone = parse_phone(text, get_tenant().country)
        if phone is None:
            raise ValidationError(_("Enter a valid phone number, with its country code if abroad."))
        return phone


class NumericText(Text):
    """An identifier that may be typed in Arabic-Indic digits, such as a VAT number."""

    def parse_text(self, text: str) -> str:
        return convert_to_ascii_digits(text)


class TimeZone(Text):
    def parse_text(self, text: str) -> str:
        if text not in _get_timezone_names():
            raise ValidationError(_("Choose a time zone from the list."))
        return text


class DecimalString(fields.Field[Decimal]):
    """A non-negative decimal, written as a JSON string so that no float rounds it."""

    def __init__(
        self, maximum: Decimal, decimals: int, *, allow_zero: bool = True, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.maximum = maximum
        self.decimals = decimals
        self.allow_zero = allow_zero

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else f"{Decimal(value).normalize():f}"

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Decimal:
        text = convert_to_ascii_digits(value).strip() if isinstance(value, str) else ""
        if not _DECIMAL_PATTERN.fullmatch(text):
            raise ValidationError(_("Enter a number like 1250.50."))
        number = Decimal(text)
        if number > self.maximum:
            raise ValidationError(_("The maximum is %(limit)s.", limit=format(self.maximum, ",")))
        if not number and not self.allow_zero:
            raise ValidationError(_("Enter a number above zero."))
        if number != self.round_number(number):
            raise ValidationError(_("This number has too many decimal places."))
        return number

    def round_number(self, number: Decimal) -> Decimal:
        return round(number, self.decimals)


class Money(DecimalString):
    """An amount in the workspace's currency, with exactly its minor-unit decimals."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(_MAX_AMOUNT, decimals=3, **kwargs)

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else f"{self.round_number(Decimal(value)):f}"

    def round_number(self, number: Decimal) -> Decimal:
        return round_money(number, get_tenant().currency)


class Count(fields.Integer):
    """A whole number from `minimum` to `maximum`. Pass `strict=False` in a query string."""

    def __init__(self, minimum: int, maximum: int, *, strict: bool = True, **kwargs: Any) -> None:
        super().__init__(strict=strict, **kwargs)
        self.minimum = minimum
        self.maximum = maximum
        self.metadata = {**self.metadata, "minimum": minimum, "maximum": maximum}

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> int:
        number = super()._deserialize(value, *args, **kwargs)
        if not self.minimum <= number <= self.maximum:
            raise ValidationError(
                _(
                    "Enter a number from %(minimum)s to %(maximum)s.",
                    minimum=format(self.minimum, ","),
                    maximum=format(self.maximum, ","),
                )
            )
        return number


class Instant(fields.AwareDateTime):
    """An ISO 8601 time with an offset, loaded as UTC."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        instant = super()._deserialize(value, *args, **kwargs)
        _require_supported_year(instant)
        return instant.astimezone(UTC)


class Day(fields.Date):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> date:
        day = super()._deserialize(value, *args, **kwargs)
        _require_supported_year(day)
        return day


class Choice(fields.Enum[Any]):
    def __init__(self, enum: type[Enum], **kwargs: Any) -> None:
        super().__init__(enum, by_value=fields.String, **kwargs)


class BoundedList(fields.List[Any]):
    """A list whose length is checked before its items, so an oversized one fails quickly."""

    def __init__(
        self, item: fields.Field[Any], max_length: int, *, allow_empty: bool = True, **kwargs: Any
    ) -> None:
        super().__init__(item, **kwargs)
        self.max_length = max_length
        self.allow_empty = allow_empty
        self.metadata = {**self.metadata, "maxItems": max_length}

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list) and len(value) > self.max_length:
            raise ValidationError(_("The limit is %(limit)d items.", limit=self.max_length))
        if value == [] and not self.allow_empty:
            raise ValidationError(_("Add at least one item."))
        return super()._deserialize(value, *args, **kwargs)


def _require_supported_year(day: date) -> None:
    if day.year not in _SUPPORTED_YEARS:
        raise ValidationError(_("Enter a date between the years 2000 and 2100."))


@cache
def _get_timezone_names() -> set[str]:
    return available_timezones()
