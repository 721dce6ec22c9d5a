"""Runs the backup and restore commands exactly as `docs/production.md` gives them."""

import re
import subprocess
import sys
from types import SimpleNamespace

import pytest

from dev.settings import SERVER_DIRECTORY
from dev.stubs.mail_stub import mailbox
from tests.checkin.factories import build_scan
from tests.contacts.factories import build_contact
from tests.invoices.factories import build_line
from tests.media.factories import build_image
from tests.production.factories import create_published_event, register_guest
from tests.support.api import SAUDI_LEGAL_DETAILS
from tests.support.deployment import create_deployment
from tests.support.processes import wait_until

pytestmark = pytest.mark.production


def read_documented_scripts():
    page = (SERVER_DIRECTORY.parent / "docs" / "production.md").read_text(encoding="utf-8")
    section = page.split("## Backup and restore")[1].split("\n## ")[0]
    return re.findall(r"```sh\n(.*?)```", section, re.DOTALL)


def run_script(script, deployment, directory):
    """Run `script` in `directory`, which keeps the backup files out of the source tree."""
    subprocess.run(
        ["sh", "-ec", script.replace("poetry run", f"'{sys.executable}' -m")],
        env={**deployment.environment, "PYTHONPATH": str(SERVER_DIRECTORY)},
        cwd=directory,
        check=True,
    )


def issue_invoice(owner):
    client_id = owner.post("/contacts", json=build_contact()).json()["id"]
    return owner.post("/invoices", json={"clientId": client_id, "lines": [build_line()]}).json()


@pytest.fixture(scope="module")
def original(deployment):
    """The workspace that is backed up."""
    owner = deployment.create_owner()
    owner.patch("/workspace", json=SAUDI_LEGAL_DETAILS)
    event = create_published_event(owner)
    guest = register_guest(owner, event)
    owner.post("/scans/sync", json={"scans": [build_scan(guest)]})
    receipt = owner.post("/media", data={"purpose": "receipt"}, files={"file": build_image()})
    return SimpleNamespace(
        owner=owner,
        event=event,
        guest=guest,
        invoice=issue_invoice(owner),
        receipt_id=receipt.json()["id"],
        cursor=owner.get(f"/events/{event['id']}/guests/changes").json()["nextCursor"],
    )


@pytest.fixture(scope="module")
def restored_deployment(settings, deployment, original, tmp_path_factory):
    directory = tmp_path_factory.mktemp("restore")
    backup_script, restore_script = read_documented_scripts()
    with create_deployment(settings, directory) as restored_deployment:
        run_script(backup_script, deployment, directory)
        run_script(restore_script, restored_deployment, directory)
        restored_deployment.start_services()
        yield restored_deployment


@pytest.fixture
def restored_owner(restored_deployment, original):
    return restored_deployment.create_client(original.owner.token)


@pytest.mark.parametrize(
    "path_template",
    [
        "/workspace",
        "/guests/{0.guest[id]}",
        "/guests/{0.guest[id]}/scans",
        "/invoices/{0.invoice[id]}",
        "/media/{0.receipt_id}",
        "{0.guest[ticketPath]}",
    ],
)
def test_a_record_is_the_same_after_the_restore(original, restored_owner, path_template):
    path = path_template.format(original)

    response = restored_owner.get(path)

    assert (response.status_code, response.content) == (200, original.owner.get(path).content)


def test_invoice_numbers_continue(restored_owner):
    assert issue_invoice(restored_owner)["number"] == "INV-00002"


def test_a_phone_downloads_its_guest_list_again(original, restored_owner):
    path = f"/events/{original.event['id']}/guests/changes"

    assert restored_owner.get(path, params={"cursor": original.cursor}).json()["isReset"]


def test_a_new_guest_registers_and_gets_the_ticket_email(original, restored_owner):
    guest = register_guest(restored_owner, original.event)

    assert len(wait_until(lambda: mailbox.list_mails(guest["email"]))) == 1
