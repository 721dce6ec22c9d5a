"""What the stub remembers about each seller, and how it has been told to behave."""

import hashlib
from base64 import b64encode
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from enum import StrEnum

from dev.stubs.zatca.checks import Finding, SubmittedDocument

_FIRST_PREVIOUS_HASH = b64encode(hashlib.sha256(b"0").hexdigest().encode()).decode()


class Mode(StrEnum):
    NORMAL = "normal"
    WARN = "warn"
    REJECT = "reject"
    # These two accept the document, but the client does not learn it.
    STALL = "stall"
    GATEWAY_TIMEOUT = "gateway_timeout"
    OFFLINE = "offline"
    RATE_LIMITED = "rate_limited"
    TOO_LARGE = "too_large"
    # Revokes the next production CSID that calls, and then ends.
    REVOKE = "revoke"
    CLEARANCE_OFF = "clearance_off"
    RENEWAL_CHECKS = "renewal_checks"


@dataclass
class Seller:
    # By document number; the key None holds the mode of every other call.
    modes: dict[str | None, Mode] = field(default_factory=dict)
    # Every XML sent for clearance or reporting, repeats included.
    received_xmls: list[bytes] = field(default_factory=list)
    accepted_hashes: set[str] = field(default_factory=set)
    revoked_serial_numbers: set[int] = field(default_factory=set)
    # By certificate serial number: the subtypes and types that passed the compliance checks.
    passed_checks: dict[int, set[tuple[bool, str]]] = field(default_factory=dict)
    # By certificate serial number and counter: a document's previous hash and its own hash.
    links: dict[tuple[int, int], tuple[str, str]] = field(default_factory=dict)

    def get_mode(self, document_number: str | None = None) -> Mode:
        return self.modes.get(document_number) or self.modes.get(None, Mode.NORMAL)

    def check_chain(self, document: SubmittedDocument) -> Iterator[Finding]:
        """Compare `document` with the neighbors seen so far, since they arrive in any order."""
        serial_number, counter = document.certificate.serial_number, document.counter
        link = (document.previous_hash, document.hash)
        if self.links.setdefault((serial_number, counter), link) != link:
            yield "duplicate-icv", f"Another document has the counter {counter}"
        previous_link = self.links.get((serial_number, counter - 1))
        next_link = self.links.get((serial_number, counter + 1))
        if (
            (counter == 1 and document.previous_hash != _FIRST_PREVIOUS_HASH)
            or (previous_link and previous_link[1] != document.previous_hash)
            or (next_link and next_link[0] != document.hash)
        ):
            yield "KSA-13", "The previous invoice hash does not continue the chain"


# By VAT number.
sellers: dict[str, Seller] = defaultdict(Seller)
