import subprocess
import sys

import pytest
import requests

from dev.settings import SERVER_DIRECTORY
from dev.stubs.mail_stub import mailbox
from tests.checkin.factories import build_scan
from tests.production.factories import create_published_event, register_guest
from tests.support.processes import wait_until

pytestmark = pytest.mark.production


@pytest.fixture
def registered_guest(owner):
    return register_guest(owner, create_published_event(owner))


def test_an_emailed_code_signs_in(owner):
    assert owner.get("/me").json()["member"]["role"] == "owner"


def test_the_worker_emails_the_ticket_of_a_registration(registered_guest):
    [mail] = wait_until(lambda: mailbox.list_mails(registered_guest["email"]))

    assert "https://events.example.com/t/" in mail.get_body("plain")


def test_a_scan_checks_the_guest_in(owner, registered_guest):
    scan = build_scan(registered_guest)

    owner.post("/scans/sync", json={"scans": [scan]})

    assert owner.get(f"/events/{scan['eventId']}").json()["arrivedCount"] == 1


def test_responses_carry_hsts(client):
    assert client.get("/health").headers["Strict-Transport-Security"] == "max-age=31536000"


def test_a_cleartext_page_request_is_redirected(deployment):
    response = requests.get(f"{deployment.base_url}/e/gala?lang=ar", allow_redirects=False)

    assert response.headers["Location"] == "https://events.example.com/e/gala?lang=ar"


def test_a_cleartext_write_is_refused(deployment):
    response = requests.post(
        f"{deployment.base_url}/auth/email-code", json={"email": "a@example.com"}
    )

    assert response.json()["code"] == "https_required"


def test_cors_is_closed(client):
    response = client.get("/health", headers={"Origin": "https://elsewhere.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize("path", ["/mail", "/oidc/authorize", "/auth/sso/start"])
def test_no_dev_route_exists(client, path):
    assert client.get(path).status_code == 404


def test_the_entries_import_no_dev_module(deployment):
    script = (
        "import sys, tarhab.worker; print([m for m in sys.modules if m.split('.')[0] == 'dev'])"
    )

    output = subprocess.check_output(
        [sys.executable, "-c", script], env=deployment.environment, cwd=SERVER_DIRECTORY, text=True
    )

    assert output.strip() == "[]"
