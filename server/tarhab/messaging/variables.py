"""The three variables of a template, and their values for one recipient."""

import re
from dataclasses import asdict, dataclass
from enum import StrEnum

from tarhab.config import get_settings
from tarhab.events.models import Event
from tarhab.guests.models import Guest
from tarhab.tickets.links import build_ticket_url

PLACEHOLDER_PATTERN = re.compile(r"\{\{\s*([^{}]*?)\s*\}\}")
# Stands for a ticket token in a test message, which must not open a real guest's ticket.
SAMPLE_TOKEN = "sample"


class Variable(StrEnum):
    GUEST_NAME = "guest_name"
    EVENT_NAME = "event_name"
    QR_LINK = "qr_link"


@dataclass(frozen=True)
class VariableValues:
    guest_name: str
    event_name: str
    qr_link: str

    def get_value(self, variable: str) -> str:
        """Return the value on one line, which email headers and WhatsApp both require."""
        return " ".join(asdict(self)[variable].split())


def build_guest_values(guest: Guest, event: Event) -> VariableValues:
    return VariableValues(guest.name, event.name, build_ticket_url(guest))


def build_sample_guest(name: str = "") -> Guest:
    """Return an unsaved guest whose ticket opens nothing."""
    return Guest(name=name, qr_token=SAMPLE_TOKEN, ticket_token=SAMPLE_TOKEN)


def get_ticket_url_prefix() -> str:
    return f"{get_settings().public_url}/t/"


def list_placeholders(text: str) -> list[str]:
    """Return the distinct names between double braces, in order of appearance."""
    return list(dict.fromkeys(PLACEHOLDER_PATTERN.findall(text)))


def split_text(text: str, values: VariableValues) -> list[tuple[str, str | None]]:
    """Fill `text` in one pass, so braces in a value stay text. Each part names its variable."""
    return [
        (values.get_value(part), part) if index % 2 else (part, None)
        for index, part in enumerate(PLACEHOLDER_PATTERN.split(text))
    ]


def fill_text(text: str, values: VariableValues) -> str:
    return "".join(part for part, _variable in split_text(text, values))
