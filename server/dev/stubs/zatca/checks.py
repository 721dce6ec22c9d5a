"""Verifies a submitted document. It shares no code with the signer, so it can catch its faults."""

import hashlib
from base64 import b64decode, b64encode
from collections.abc import Iterator
from decimal import Decimal

from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from lxml import etree

# A code and a message.
Finding = tuple[str, str]

_UBL = "urn:oasis:names:specification:ubl:schema:xsd"
_PREFIXES = {
    "cac": f"{_UBL}:CommonAggregateComponents-2",
    "cbc": f"{_UBL}:CommonBasicComponents-2",
    "ext": f"{_UBL}:CommonExtensionComponents-2",
    "ds": "http://www.w3.org/2000/09/xmldsig#",
    "xades": "http://uri.etsi.org/01903/v1.3.2#",
}
_HASH_STYLESHEET = f"""
<xsl:stylesheet version="1.0" xmlns:xsl="http://www.w3.org/1999/XSL/Transform"
    xmlns:cac="{_PREFIXES["cac"]}" xmlns:cbc="{_PREFIXES["cbc"]}" xmlns:ext="{_PREFIXES["ext"]}">
  <xsl:template match="@*|node()">
    <xsl:copy><xsl:apply-templates select="@*|node()"/></xsl:copy>
  </xsl:template>
  <xsl:template match="/*/ext:UBLExtensions | /*/cac:Signature
    | /*/cac:AdditionalDocumentReference[cbc:ID = 'QR']"/>
</xsl:stylesheet>
"""
_BER_LONG_FORM = 0x80


class SubmittedDocument:
    def __init__(self, xml: bytes) -> None:
        self.xml = xml
        self.root = etree.fromstring(xml, etree.XMLParser(resolve_entities=False))
        self.number = self.read_text("cbc:ID")
        self.uuid = self.read_text("cbc:UUID")
        self.type_code = self.read_text("cbc:InvoiceTypeCode")
        self.is_standard = self.read_text("cbc:InvoiceTypeCode/@name").startswith("01")
        self.seller_vat_number = self.read_text("cac:AccountingSupplierParty//cbc:CompanyID")
        self.counter = int(self.read_text("*[cbc:ID = 'ICV']/cbc:UUID"))
        self.previous_hash = self.read_text("*[cbc:ID = 'PIH']/cac:Attachment/*")
        self.qr_content = self.read_text("*[cbc:ID = 'QR']/cac:Attachment/*")
        self.signature_value = self.read_text("//ds:SignatureValue")
        self.certificate_text = self.read_text("//ds:X509Certificate")
        self.certificate = x509.load_der_x509_certificate(b64decode(self.certificate_text))
        hashed_tree = etree.XSLT(etree.XML(_HASH_STYLESHEET))(self.root)
        self.digest = hashlib.sha256(etree.tostring(hashed_tree, method="c14n")).digest()
        self.hash = b64encode(self.digest).decode()

    def read_text(self, xpath: str) -> str:
        return str(self.root.xpath(f"string({xpath})", namespaces=_PREFIXES))

    def sum_amounts(self, xpath: str) -> Decimal:
        texts = self.root.xpath(f"{xpath}/text()", namespaces=_PREFIXES)
        return sum(map(Decimal, texts), Decimal(0))


def decode_qr_content(content: str) -> dict[int, bytes]:
    data, tags = b64decode(content), {}
    while data:
        tag, length, data = data[0], data[1], data[2:]
        if length > _BER_LONG_FORM:
            byte_count = length - _BER_LONG_FORM
            length, data = int.from_bytes(data[:byte_count]), data[byte_count:]
        tags[tag], data = data[:length], data[length:]
    return tags


def check_signature(document: SubmittedDocument) -> Iterator[Finding]:
    certificate, read_text = document.certificate, document.read_text
    if read_text("//ds:Reference[@Id = 'invoiceSignedData']/ds:DigestValue") != document.hash:
        yield "invalid-invoice-hash", "The signed hash is not the hash of the document"
    if not _is_signature_valid(document):
        yield "invalid-signature", "The signature does not verify"
    if read_text("//xades:CertDigest/ds:DigestValue") != _hash_hex(document.certificate_text):
        yield "certificate-hashing", "The certificate digest is wrong"
    if read_text("//ds:X509SerialNumber") != str(certificate.serial_number):
        yield "certificate-serial-number", "The certificate serial number is wrong"
    if read_text("//ds:X509IssuerName") != certificate.issuer.rfc4514_string().replace(",", ", "):
        yield "certificate-issuer-name", "The certificate issuer name is wrong"
    [properties] = document.root.findall(".//xades:SignedProperties", _PREFIXES)
    canonical_text = etree.tostring(properties, method="c14n", exclusive=True).decode()
    expected_digest = _hash_hex(canonical_text.replace("></ds:DigestMethod>", "/>"))
    digest = read_text("//ds:Reference[@URI = '#xadesSignedProperties']/ds:DigestValue")
    if digest != expected_digest:
        yield "signed-properties-hashing", "The signed properties digest is wrong"


def check_qr_code(document: SubmittedDocument) -> Iterator[Finding]:
    texts = [
        document.read_text("cac:AccountingSupplierParty//cbc:RegistrationName"),
        document.seller_vat_number,
        document.read_text("concat(cbc:IssueDate, 'T', cbc:IssueTime)"),
        document.read_text("//cbc:PayableAmount"),
        document.read_text("cac:TaxTotal[1]/cbc:TaxAmount"),
        document.hash,
        document.signature_value,
    ]
    public_key = document.certificate.public_key()
    expected = [text.encode() for text in texts]
    expected.append(public_key.public_bytes(Encoding.DER, PublicFormat.SubjectPublicKeyInfo))
    if not document.is_standard:
        expected.append(document.certificate.signature)
    tags = decode_qr_content(document.qr_content)
    for tag, value in enumerate(expected, start=1):
        if tags.get(tag) != value:
            yield "invalid-qr-code", f"QR code tag {tag} does not match the document"


def check_totals(document: SubmittedDocument) -> Iterator[Finding]:
    sum_amounts = document.sum_amounts
    net_total = sum_amounts("//cbc:TaxExclusiveAmount")
    vat_total = sum_amounts("cac:TaxTotal[1]/cbc:TaxAmount")
    line_net_total = sum_amounts("cac:InvoiceLine/cbc:LineExtensionAmount")
    line_vat_total = sum_amounts("cac:InvoiceLine/cac:TaxTotal/cbc:TaxAmount")
    gross_total = sum_amounts("//cbc:TaxInclusiveAmount")
    if line_net_total != sum_amounts("cac:LegalMonetaryTotal/cbc:LineExtensionAmount"):
        yield "BR-CO-10", "The sum of the line net amounts is wrong"
    if not line_net_total == net_total == sum_amounts("//cbc:TaxableAmount"):
        yield "BR-CO-13", "The total without VAT is wrong"
    if vat_total != sum_amounts("//cac:TaxSubtotal/cbc:TaxAmount"):
        yield "BR-CO-14", "The total VAT is not the sum of the VAT categories"
    if gross_total != net_total + vat_total:
        yield "BR-CO-15", "The total with VAT is not the net total plus the VAT"
    if sum_amounts("//cbc:PayableAmount") != gross_total:
        yield "BR-CO-16", "The amount due is wrong"
    if sum_amounts("//cbc:RoundingAmount") != line_net_total + line_vat_total:
        yield "BR-KSA-51", "A line's amount with VAT is wrong"


def check_content(document: SubmittedDocument) -> Iterator[Finding]:
    read_text = document.read_text
    is_note = document.type_code != "388"
    if is_note and not read_text("cac:BillingReference//cbc:ID"):
        yield "BR-KSA-56", "A note must reference its invoice"
    if is_note and not read_text("//cbc:InstructionNote"):
        yield "BR-KSA-17", "A note must give its reason"
    if read_text("//*[cbc:ID = 'S'][cbc:Percent != 15 and cbc:Percent != 5]"):
        yield "BR-KSA-84", "The standard VAT rate must be 15 or 5"
    if read_text("//cac:TaxCategory[cbc:ID != 'S'][not(cbc:TaxExemptionReasonCode)]"):
        yield "BR-KSA-69", "A category without VAT must have an exemption code"
    if document.is_standard and not read_text("cac:AccountingCustomerParty//cbc:StreetName"):
        yield "BR-KSA-10", "A standard document must have the buyer's address"


def _is_signature_valid(document: SubmittedDocument) -> bool:
    public_key = document.certificate.public_key()
    if not isinstance(public_key, ec.EllipticCurvePublicKey):
        return False
    try:
        signature = b64decode(document.signature_value)
        public_key.verify(signature, document.digest, ec.ECDSA(hashes.SHA256()))
    except InvalidSignature:
        return False
    return True


def _hash_hex(text: str) -> str:
    return b64encode(hashlib.sha256(text.encode()).hexdigest().encode()).decode()
