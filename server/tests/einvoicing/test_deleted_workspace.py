import pytest

from dev.stubs.zatca.state import Mode
from tarhab.core.background import run_job
from tarhab.einvoicing.jobs import submit_due_documents
from tests.deletion.factories import download_export, purge_after
from tests.deletion.inspection import read_all_rows, read_workspace_rows
from tests.einvoicing.factories import create_standard_invoice, onboard_workspace, run_submissions
from tests.invoices.factories import create_invoice


@pytest.fixture
def workspace_id(seller):
    return seller.get("/workspace")["id"]


def test_the_export_holds_the_cleared_xml(app, seller, workspace_id, mailbox):
    invoice = create_standard_invoice(seller)
    file_name = run_submissions(seller, invoice)["xmlFileName"]
    expected = seller.send("GET", f"/invoices/{invoice['id']}/xml").data

    archive = download_export(app, seller, workspace_id, mailbox)

    assert archive.read(f"e-invoices/{file_name}") == expected


def test_a_pending_document_is_submitted_after_the_deletion(app, seller, workspace_id, zatca):
    invoice = create_invoice(seller)
    seller.delete(f"/workspaces/{workspace_id}")

    run_job(app, submit_due_documents)

    assert zatca.accepted_hashes == {invoice["einvoice"]["hash"]}


def test_a_pending_document_is_submitted_after_the_purge(
    app, seller, workspace_id, zatca, time_machine
):
    invoice = create_invoice(seller)
    seller.delete(f"/workspaces/{workspace_id}")
    purge_after(app, time_machine, days=7)

    run_job(app, submit_due_documents)

    assert zatca.accepted_hashes == {invoice["einvoice"]["hash"]}


@pytest.mark.parametrize(("mode", "credential_count"), [(Mode.NORMAL, 0), (Mode.OFFLINE, 1)])
def test_the_credentials_are_purged_once_no_document_is_pending(
    app, seller, workspace_id, zatca, time_machine, mode, credential_count
):
    create_invoice(seller)
    seller.delete(f"/workspaces/{workspace_id}")
    purge_after(app, time_machine, days=7)
    zatca.modes[None] = mode
    run_job(app, submit_due_documents)

    purge_after(app, time_machine, hours=1)

    assert len(read_all_rows(app)["einvoice_credentials"]) == credential_count


def test_a_pending_document_of_another_workspace_keeps_no_credentials(
    app, seller, other_owner, time_machine
):
    other_id = other_owner.get("/workspace")["id"]
    onboard_workspace(other_owner)
    create_invoice(other_owner)
    run_job(app, submit_due_documents)
    create_invoice(seller)
    other_owner.delete(f"/workspaces/{other_id}")

    purge_after(app, time_machine, days=7)

    assert "einvoice_credentials" not in read_workspace_rows(app, other_id)
