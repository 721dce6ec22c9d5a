"""A test certificate authority. Its key is fixed, so its CSIDs outlive a restart of the stub."""

import hashlib
import hmac
from base64 import b64decode, b64encode
from datetime import UTC, datetime, timedelta
from typing import Literal

from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.x509.oid import NameOID

CsidKind = Literal["compliance", "production"]

_SEED = hashlib.sha256(b"Tarhab development certificate authority").digest()
_PRIVATE_KEY = ec.derive_private_key(int.from_bytes(_SEED), ec.SECP256K1())
_NAME = x509.Name.from_rfc4514_string("CN=Tarhab Test CA,DC=tarhab,DC=example")
_LIFETIME = timedelta(days=5 * 365)
_TEMPLATE_OID = x509.ObjectIdentifier("1.3.6.1.4.1.311.20.2")
_SANDBOX_TEMPLATE = b"\x0c\x15TSTZATCA-Code-Signing"
_UNIT_OIDS = {"2.5.4.4", "0.9.2342.19200300.100.1.1", "2.5.4.12", "2.5.4.26", "2.5.4.15"}

Unit = x509.Certificate | x509.CertificateSigningRequest


def parse_csr(encoded_pem: str) -> x509.CertificateSigningRequest | None:
    """Return None unless the request is signed, on secp256k1, and describes a sandbox unit."""
    try:
        csr = x509.load_pem_x509_csr(b64decode(encoded_pem))
        template = csr.extensions.get_extension_for_oid(_TEMPLATE_OID).value.public_bytes()
        unit_oids = {attribute.oid.dotted_string for attribute in _get_unit_name(csr)}
    except (ValueError, x509.ExtensionNotFound):
        return None
    key = csr.public_key()
    has_curve = isinstance(key, ec.EllipticCurvePublicKey) and key.curve.name == "secp256k1"
    describes_unit = template == _SANDBOX_TEMPLATE and unit_oids == _UNIT_OIDS
    return csr if csr.is_signature_valid and has_curve and describes_unit else None


def issue_csid(unit: Unit, kind: CsidKind) -> dict[str, str | int]:
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(unit.subject)
        .issuer_name(_NAME)
        .public_key(unit.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now)
        .not_valid_after(now + _LIFETIME)
        .add_extension(
            x509.SubjectAlternativeName([x509.DirectoryName(_get_unit_name(unit))]), critical=False
        )
        .sign(_PRIVATE_KEY, hashes.SHA256())
    )
    token = b64encode(b64encode(certificate.public_bytes(Encoding.DER))).decode()
    return {
        "requestID": get_request_id(certificate),
        "dispositionMessage": "ISSUED",
        "binarySecurityToken": token,
        "secret": _derive_secret(token, kind),
    }


def authenticate_csid(token: str, secret: str, kind: CsidKind) -> x509.Certificate | None:
    if secret != _derive_secret(token, kind):
        return None
    certificate = x509.load_der_x509_certificate(b64decode(b64decode(token)))
    return certificate if certificate.not_valid_after_utc > datetime.now(UTC) else None


def is_issued_here(certificate: x509.Certificate) -> bool:
    try:
        _PRIVATE_KEY.public_key().verify(
            certificate.signature, certificate.tbs_certificate_bytes, ec.ECDSA(hashes.SHA256())
        )
    except InvalidSignature:
        return False
    return True


def sign_digest(digest: bytes) -> bytes:
    return _PRIVATE_KEY.sign(digest, ec.ECDSA(hashes.SHA256()))


def get_request_id(certificate: x509.Certificate) -> int:
    return certificate.serial_number % 10**13


def get_vat_number(unit: Unit) -> str:
    return str(_get_unit_name(unit).get_attributes_for_oid(NameOID.USER_ID)[0].value)


def _get_unit_name(unit: Unit) -> x509.Name:
    names = unit.extensions.get_extension_for_class(x509.SubjectAlternativeName).value
    return names.get_values_for_type(x509.DirectoryName)[0]


def _derive_secret(token: str, kind: CsidKind) -> str:
    return b64encode(hmac.digest(_SEED, f"{kind}:{token}".encode(), "sha256")).decode()
