"""Building, parsing and reading UBL elements."""

import re
from decimal import Decimal

from lxml import etree

Element = etree._Element

_SCHEMA_PREFIX = "urn:oasis:names:specification:ubl:schema:xsd"
INVOICE_NAMESPACE = f"{_SCHEMA_PREFIX}:Invoice-2"
NAMESPACES = {
    "cac": f"{_SCHEMA_PREFIX}:CommonAggregateComponents-2",
    "cbc": f"{_SCHEMA_PREFIX}:CommonBasicComponents-2",
    "ext": f"{_SCHEMA_PREFIX}:CommonExtensionComponents-2",
}
CURRENCY = "SAR"
QR_REFERENCE_PATH = "cac:AdditionalDocumentReference[cbc:ID='QR']"
QR_CONTENT_PATH = f"{QR_REFERENCE_PATH}/cac:Attachment/cbc:EmbeddedDocumentBinaryObject"

_NON_XML_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def add_element(parent: Element, path: str, text: str | None = None, **attributes: str) -> Element:
    """Append a new element for each prefixed name in `path`, nested, and return the innermost."""
    for name in path.split("/"):
        prefix, local_name = name.split(":")
        parent = etree.SubElement(parent, f"{{{NAMESPACES[prefix]}}}{local_name}")
    parent.attrib.update(attributes)
    if text is not None:
        parent.text = _NON_XML_CHARACTER.sub("\ufffd", text)
    return parent


def add_optional_element(parent: Element, path: str, text: str | None) -> None:
    if text:
        add_element(parent, path, text)


def add_amount(parent: Element, path: str, amount: Decimal) -> None:
    add_element(parent, path, f"{amount:.2f}", currencyID=CURRENCY)


def find_element(root: Element, path: str) -> Element:
    element = root.find(path, NAMESPACES)
    if element is None:
        raise ValueError(f"The document has no element at {path}.")
    return element


def read_text(root: Element, path: str) -> str:
    return find_element(root, path).text or ""


def parse_xml(xml: bytes) -> Element:
    return etree.fromstring(xml, etree.XMLParser(resolve_entities=False, no_network=True))
