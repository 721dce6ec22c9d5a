"""Keys, certificate signing requests, and the certificates that ZATCA returns."""

from base64 import b64decode
from dataclasses import dataclass
from functools import cached_property
from typing import Self, cast
from uuid import uuid4

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.x509.oid import NameOID

from tarhab.config import ZatcaEnvironment
from tarhab.core.encryption import decrypt_secret, encrypt_secret
from tarhab.documents.parties import Party

_TEMPLATE_NAMES: dict[ZatcaEnvironment, str] = {
    "sandbox": "TSTZATCA-Code-Signing",
    "simulation": "PREZATCA-Code-Signing",
    "production": "ZATCA-Code-Signing",
}
_TEMPLATE_NAME_OID = x509.ObjectIdentifier("1.3.6.1.4.1.311.20.2")
_REGISTERED_ADDRESS_OID = x509.ObjectIdentifier("2.5.4.26")
_UTF8_STRING_TAG = 0x0C
_STANDARD_AND_SIMPLIFIED = "1100"


@dataclass(frozen=True)
class Certificate:
    # The DER certificate as single-line base64, which is what a signature embeds and hashes.
    text: str

    @classmethod
    def from_token(cls, binary_security_token: str) -> Self:
        return cls(b64decode(binary_security_token).decode())

    @cached_property
    def parsed(self) -> x509.Certificate:
        return x509.load_der_x509_certificate(b64decode(self.text))

    @property
    def issuer_name(self) -> str:
        """RFC 4514, except that ZATCA puts a space after each comma."""
        return ", ".join(name.rfc4514_string() for name in reversed(self.parsed.issuer.rdns))

    @property
    def public_key_der(self) -> bytes:
        return self.parsed.public_key().public_bytes(
            serialization.Encoding.DER, serialization.PublicFormat.SubjectPublicKeyInfo
        )


def generate_private_key() -> ec.EllipticCurvePrivateKey:
    return ec.generate_private_key(ec.SECP256K1())


def encrypt_private_key(private_key: ec.EllipticCurvePrivateKey) -> str:
    pem = private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    return encrypt_secret(pem.decode())


def decrypt_private_key(ciphertext: str) -> ec.EllipticCurvePrivateKey:
    private_key = serialization.load_pem_private_key(decrypt_secret(ciphertext).encode(), None)
    return cast(ec.EllipticCurvePrivateKey, private_key)


def build_csr(
    private_key: ec.EllipticCurvePrivateKey, seller: Party, environment: ZatcaEnvironment
) -> str:
    """Return the PEM request for a new unit that issues standard and simplified documents."""
    unit_id = uuid4()
    vat_number = seller.vat_number or ""
    # A member of a VAT group, marked by the 11th digit, must give its 10-digit TIN as the branch.
    branch_name = vat_number[:10] if vat_number[10] == "1" else "Main branch"
    subject = _build_name(
        {
            NameOID.COUNTRY_NAME: "SA",
            NameOID.ORGANIZATIONAL_UNIT_NAME: branch_name,
            NameOID.ORGANIZATION_NAME: seller.name,
            NameOID.COMMON_NAME: f"Tarhab-{unit_id}",
        }
    )
    unit_details = _build_name(
        {
            NameOID.SURNAME: f"1-Tarhab|2-1.0|3-{unit_id}",
            NameOID.USER_ID: vat_number,
            NameOID.TITLE: _STANDARD_AND_SIMPLIFIED,
            _REGISTERED_ADDRESS_OID: f"{seller.building_number} {seller.city} {seller.postal_code}",
            NameOID.BUSINESS_CATEGORY: "Event management",
        }
    )
    template_name = _TEMPLATE_NAMES[environment].encode()
    template_der = bytes([_UTF8_STRING_TAG, len(template_name)]) + template_name
    csr = (
        x509.CertificateSigningRequestBuilder()
        .subject_name(subject)
        .add_extension(x509.UnrecognizedExtension(_TEMPLATE_NAME_OID, template_der), False)
        .add_extension(x509.SubjectAlternativeName([x509.DirectoryName(unit_details)]), False)
        .sign(private_key, hashes.SHA256())
    )
    return csr.public_bytes(serialization.Encoding.PEM).decode()


def _build_name(attributes: dict[x509.ObjectIdentifier, str]) -> x509.Name:
    return x509.Name([x509.NameAttribute(oid, value) for oid, value in attributes.items()])
