from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from dev.stubs.zatca.state import Mode
from tarhab.core.background import run_job
from tarhab.einvoicing.jobs import alert_expiring_certificates, alert_unreported_invoices
from tarhab.einvoicing.models import EInvoiceCredential
from tarhab.mail.jobs import send_queued_emails
from tests.einvoicing.factories import create_standard_invoice, run_submissions
from tests.invoices.factories import create_invoice


@pytest.fixture
def run_alert_jobs(app, mailbox, time_machine):
    """Advance the clock, run the jobs, and return every email sent so far."""

    def run_jobs(hours=0):
        time_machine.move_to(datetime.now(UTC) + timedelta(hours=hours))
        for job in (alert_unreported_invoices, alert_expiring_certificates, send_queued_emails):
            run_job(app, job)
        return list(mailbox.mails)

    return run_jobs


def test_an_invoice_unreported_for_11_hours_alerts_nobody(seller, run_alert_jobs):
    create_invoice(seller)

    assert run_alert_jobs(hours=11) == []


def test_invoices_unreported_for_12_hours_send_the_owner_one_email(seller, manager, run_alert_jobs):
    create_invoice(manager)
    create_invoice(manager)

    run_alert_jobs(hours=12)
    [mail] = run_alert_jobs(hours=1)

    assert mail.to == seller.get("/me")["email"]
    assert "INV-00001, INV-00002" in mail.get_body("plain")


def test_a_rejected_simplified_invoice_counts_as_unreported(seller, zatca, run_alert_jobs):
    zatca.modes[None] = Mode.REJECT
    run_submissions(seller, create_invoice(seller))

    assert len(run_alert_jobs(hours=12)) == 1


def test_reported_and_standard_invoices_alert_nobody(seller, run_alert_jobs):
    run_submissions(seller, create_invoice(seller))
    create_standard_invoice(seller)

    assert run_alert_jobs(hours=13) == []


def test_an_alert_is_in_the_workspaces_language(seller, run_alert_jobs):
    seller.patch("/workspace", {"locale": "ar"})
    create_invoice(seller)

    [mail] = run_alert_jobs(hours=12)

    assert mail.subject == "فواتير لم تُبلَّغ بها الهيئة بعد"


def test_a_refused_certificate_sends_one_email(seller, zatca, run_alert_jobs):
    zatca.modes[None] = Mode.REVOKE
    create_invoice(seller)
    run_submissions(seller, create_invoice(seller))

    assert [mail.subject for mail in run_alert_jobs()] == ["ZATCA is refusing your certificate"]


def test_a_certificate_that_expires_within_30_days_sends_one_email(seller, run_alert_jobs):
    expires_at = datetime.now(UTC) + timedelta(days=29)
    with seller.open_session() as session:
        session.execute(update(EInvoiceCredential).values(expires_at=expires_at))

    run_alert_jobs()
    mails = run_alert_jobs(hours=1)

    assert [mail.subject for mail in mails] == ["Your ZATCA certificate expires soon"]
