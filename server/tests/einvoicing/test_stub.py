"""The stub must refuse faulty documents, or its acceptance of ours would prove nothing."""

from dataclasses import replace
from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from tarhab.adapters.zatca import SubmissionEndpoint
from tarhab.einvoicing import signing, ubl
from tarhab.einvoicing.certificates import encrypt_private_key, generate_private_key
from tarhab.einvoicing.credentials import create_client, decrypt_csid, get_credential
from tarhab.einvoicing.models import EInvoiceCredential, EInvoiceDocument
from tests.einvoicing.factories import run_submissions
from tests.invoices.factories import create_invoice


def list_errors_of_new_invoice(seller):
    return " ".join(run_submissions(seller, create_invoice(seller))["errors"])


def send_stored_document(seller, change_xml=lambda xml: xml, **csid_changes):
    create_invoice(seller)
    with seller.open_session() as session:
        document = session.scalars(select(EInvoiceDocument)).one()
        csid = replace(decrypt_csid(get_credential()), **csid_changes)
        return create_client().submit_document(
            SubmissionEndpoint.REPORTING, csid, document.id, document.hash, change_xml(document.xml)
        )


def test_a_wrong_secret_gets_401(seller):
    assert send_stored_document(seller, secret="wrong").status_code == 401


@pytest.mark.parametrize(
    ("old", "new", "code"),
    [
        (b"Stage production", b"Stage Production", "invalid-invoice-hash"),
        (b"  <xades:SigningTime>", b"<xades:SigningTime>", "signed-properties-hashing"),
        (b"</Invoice>", b"", "XSD_ZATCA_INVALID"),
    ],
)
def test_a_document_changed_after_signing_is_rejected(seller, old, new, code):
    response = send_stored_document(seller, lambda xml: xml.replace(old, new))

    assert (response.status_code, code in response.text) == (400, True)


def test_a_signature_by_another_key_is_rejected(seller):
    with seller.open_session() as session:
        other_key = encrypt_private_key(generate_private_key())
        session.execute(update(EInvoiceCredential).values(encrypted_private_key=other_key))

    assert "invalid-signature" in list_errors_of_new_invoice(seller)


@pytest.mark.parametrize(
    ("change", "code"),
    [
        ({"last_hash": "Zm9yaw=="}, "KSA-13"),
        ({"last_counter": 0, "chain_id": uuid4()}, "duplicate-icv"),
    ],
)
def test_a_forked_chain_is_rejected(seller, change, code):
    run_submissions(seller, create_invoice(seller))
    with seller.open_session() as session:
        session.execute(update(EInvoiceCredential).values(**change))

    assert code in list_errors_of_new_invoice(seller)


def test_a_qr_code_without_its_last_tag_is_rejected(seller, monkeypatch):
    encode_qr_content = signing.encode_qr_content
    monkeypatch.setattr(signing, "encode_qr_content", lambda tags: encode_qr_content(tags[:-1]))

    assert "QR code tag 9" in list_errors_of_new_invoice(seller)


def test_totals_that_differ_from_the_lines_are_rejected(seller, monkeypatch):
    monkeypatch.setattr(ubl, "_sum_amounts", lambda lines: (Decimal(1999), Decimal(300)))

    assert "BR-CO-10" in list_errors_of_new_invoice(seller)
