"""The invoice hash, signature and QR code. The layout is XAdES, but the computation is ZATCA's."""

import hashlib
from base64 import b64decode, b64encode
from copy import deepcopy
from dataclasses import dataclass
from pathlib import Path
from string import Template
from uuid import UUID, uuid4
from xml.sax.saxutils import escape
from zoneinfo import ZoneInfo

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from lxml import etree

from tarhab.core.clock import get_now
from tarhab.einvoicing.certificates import Certificate
from tarhab.einvoicing.elements import (
    NAMESPACES,
    QR_CONTENT_PATH,
    QR_REFERENCE_PATH,
    Element,
    find_element,
    parse_xml,
    read_text,
)
from tarhab.einvoicing.qr_code import encode_qr_content
from tarhab.einvoicing.ubl import DocumentContent, build_document
from tarhab.workspaces.regions import SAUDI_ARABIA, get_default_timezone

SAUDI_TIMEZONE = ZoneInfo(get_default_timezone(SAUDI_ARABIA))

_XML_DECLARATION = b'<?xml version="1.0" encoding="UTF-8"?>\n'
_UNHASHED_PATHS = ("ext:UBLExtensions", "cac:Signature", QR_REFERENCE_PATH)
_SELLER_PATH = "cac:AccountingSupplierParty/cac:Party"


def _load_template(name: str) -> Template:
    """`read_text` converts CRLF, which would change the digest of the signed properties."""
    path = Path(__file__).parent / "xml" / name
    return Template(path.read_text(encoding="utf-8").rstrip("\n"))


_SIGNATURE_TEMPLATE = _load_template("signature.xml")
# Its indentation and namespace declarations are hashed, and must not be reformatted.
_SIGNED_PROPERTIES_TEMPLATE = _load_template("signed_properties.xml")


@dataclass(frozen=True)
class Signer:
    private_key: ec.EllipticCurvePrivateKey
    certificate: Certificate


@dataclass(frozen=True)
class SignedDocument:
    uuid: UUID
    hash: str
    qr_base64: str
    xml: bytes


def sign_document(
    content: DocumentContent, signer: Signer, counter: int, previous_hash: str
) -> SignedDocument:
    uuid = uuid4()
    root = build_document(content, uuid, counter, previous_hash)
    invoice_hash = calculate_invoice_hash(root)
    # The message is the 32-byte digest, which ECDSA hashes again.
    signature = signer.private_key.sign(b64decode(invoice_hash), ec.ECDSA(hashes.SHA256()))
    signature_value = b64encode(signature).decode()
    qr_base64 = build_qr_content(root, invoice_hash, signature_value, signer.certificate)
    find_element(root, QR_CONTENT_PATH).text = qr_base64
    root.insert(0, _build_signature(invoice_hash, signature_value, signer.certificate))
    xml = _XML_DECLARATION + etree.tostring(root, encoding="UTF-8", xml_declaration=False)
    return SignedDocument(uuid, invoice_hash, qr_base64, xml)


def calculate_invoice_hash(root: Element) -> str:
    """Hash the canonical document without its signature and QR code, but with their whitespace."""
    hashed_root = deepcopy(root)
    for path in _UNHASHED_PATHS:
        for element in hashed_root.findall(path, NAMESPACES):
            element.tag = "unhashed"
    etree.strip_elements(hashed_root, "unhashed", with_tail=False)
    canonical_xml = etree.tostring(hashed_root, method="c14n", with_comments=False)
    return b64encode(hashlib.sha256(canonical_xml).digest()).decode()


def calculate_hex_digest(text: str) -> str:
    """Return the base64 of the hexadecimal SHA-256, as certificates and properties are hashed."""
    return b64encode(hashlib.sha256(text.encode()).hexdigest().encode()).decode()


def build_signed_properties(certificate: Certificate, signing_time: str) -> str:
    return _SIGNED_PROPERTIES_TEMPLATE.substitute(
        signing_time=signing_time,
        certificate_digest=calculate_hex_digest(certificate.text),
        issuer_name=escape(certificate.issuer_name),
        serial_number=certificate.parsed.serial_number,
    )


def build_qr_content(
    root: Element, invoice_hash: str, signature_value: str, certificate: Certificate
) -> str:
    """Read the first five tags from `root`, because ZATCA compares them with it as text."""
    values: list[str | bytes] = [
        read_text(root, f"{_SELLER_PATH}/cac:PartyLegalEntity/cbc:RegistrationName"),
        read_text(root, f"{_SELLER_PATH}/cac:PartyTaxScheme/cbc:CompanyID"),
        f"{read_text(root, 'cbc:IssueDate')}T{read_text(root, 'cbc:IssueTime')}",
        read_text(root, "cac:LegalMonetaryTotal/cbc:PayableAmount"),
        read_text(root, "cac:TaxTotal/cbc:TaxAmount"),
        invoice_hash,
        signature_value,
        certificate.public_key_der,
    ]
    is_simplified = find_element(root, "cbc:InvoiceTypeCode").attrib["name"].startswith("02")
    if is_simplified:
        values.append(certificate.parsed.signature)
    return encode_qr_content(values)


def _build_signature(invoice_hash: str, signature_value: str, certificate: Certificate) -> Element:
    signing_time = f"{get_now().astimezone(SAUDI_TIMEZONE):%Y-%m-%dT%H:%M:%S}"
    signed_properties = build_signed_properties(certificate, signing_time)
    xml = _SIGNATURE_TEMPLATE.substitute(
        invoice_hash=invoice_hash,
        signature_value=signature_value,
        certificate=certificate.text,
        signed_properties=signed_properties,
        signed_properties_digest=calculate_hex_digest(signed_properties),
    )
    return parse_xml(xml.encode())
