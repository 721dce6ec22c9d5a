"""The signer's routines, and the stub's checks, against the samples that ZATCA publishes."""

import pytest

from dev.stubs.zatca import checks
from tarhab.einvoicing import signing
from tarhab.einvoicing.certificates import Certificate
from tarhab.einvoicing.elements import parse_xml
from tarhab.einvoicing.ubl import FIRST_PREVIOUS_HASH

SAMPLE_NAMES = [
    "simplified_invoice",
    "simplified_credit_note",
    "simplified_debit_note",
    "standard_invoice",
    "standard_credit_note",
    "standard_debit_note",
    "standard_invoice_exempt",
    "standard_invoice_usd_prepayment",
]
INVOICE_HASH_PATH = "//ds:Reference[@Id = 'invoiceSignedData']/ds:DigestValue"


@pytest.fixture(params=SAMPLE_NAMES)
def sample(request, reference_directory):
    path = reference_directory / "samples" / f"{request.param}.xml"
    return checks.SubmittedDocument(path.read_bytes())


def test_the_invoice_hash_is_reproduced(sample):
    invoice_hash = signing.calculate_invoice_hash(parse_xml(sample.xml))

    assert invoice_hash == sample.read_text(INVOICE_HASH_PATH)


def test_the_certificate_digest_is_reproduced(sample):
    digest = signing.calculate_hex_digest(sample.certificate_text)

    assert digest == sample.read_text("//xades:CertDigest/ds:DigestValue")


def test_the_signed_properties_digest_is_reproduced(sample):
    properties = signing.build_signed_properties(
        Certificate(sample.certificate_text), sample.read_text("//xades:SigningTime")
    )

    expected = sample.read_text("//ds:Reference[@URI = '#xadesSignedProperties']/ds:DigestValue")
    assert signing.calculate_hex_digest(properties) == expected


def test_the_qr_code_is_reproduced(sample):
    qr_content = signing.build_qr_content(
        parse_xml(sample.xml),
        sample.read_text(INVOICE_HASH_PATH),
        sample.signature_value,
        Certificate(sample.certificate_text),
    )

    assert qr_content == sample.qr_content


def test_the_first_previous_hash_is_the_samples(sample):
    assert sample.previous_hash == FIRST_PREVIOUS_HASH


def test_the_stub_accepts_the_signature_and_the_qr_code(sample):
    assert [*checks.check_signature(sample), *checks.check_qr_code(sample)] == []
