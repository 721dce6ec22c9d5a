import re
import subprocess
import sys
from uuid import uuid4

import pytest
import requests

from dev.settings import SERVER_DIRECTORY
from dev.stubs.mail_stub import mailbox
from tarhab.core.clock import get_now
from tests.events.factories import build_event
from tests.support.processes import wait_until

pytestmark = pytest.mark.production


class ProxiedClient(requests.Session):
    """Sends requests as the TLS proxy forwards them."""

    def __init__(self, base_url):
        super().__init__()
        self.base_url = base_url
        self.headers["X-Forwarded-Proto"] = "https"

    def request(self, method, url, **options):
        return super().request(method, self.base_url + url, **{**options, "allow_redirects": False})

    def use_token(self, response):
        self.headers["Authorization"] = f"Bearer {response.json()['token']}"


@pytest.fixture
def client(base_url):
    return ProxiedClient(base_url)


@pytest.fixture
def owner(client):
    email = f"{uuid4().hex}@example.com"
    client.post("/auth/email-code", json={"email": email})
    code = re.search(r"\d{6}", mailbox.list_mails(email)[0].subject)[0]
    client.use_token(client.post("/auth/verify", json={"email": email, "code": code}))
    workspace = {"name": "Test Co", "country": "SA", "currency": "SAR", "locale": "en"}
    client.use_token(client.post("/workspaces", json=workspace))
    return client


@pytest.fixture
def registered_guest(owner, base_url):
    event_id = owner.post("/events", json=build_event()).json()["id"]
    microsite = {"slug": uuid4().hex, "description": {"en": "", "ar": ""}, "published": True}
    owner.put(f"/events/{event_id}/microsite", json=microsite)
    form = {"name": "Layla Nasser", "email": f"{uuid4().hex}@example.com"}
    ProxiedClient(base_url).post(f"/e/{microsite['slug']}", data=form)
    [guest] = owner.get(f"/events/{event_id}/guests").json()["items"]
    return {**guest, "eventId": event_id}


def test_an_emailed_code_signs_in(owner):
    assert owner.get("/me").json()["member"]["role"] == "owner"


def test_the_worker_emails_the_ticket_of_a_registration(registered_guest):
    [mail] = wait_until(lambda: mailbox.list_mails(registered_guest["email"]))

    assert "https://events.example.com/t/" in mail.get_body("plain")


def test_a_scan_checks_the_guest_in(owner, registered_guest):
    scan = {
        "id": str(uuid4()),
        "eventId": registered_guest["eventId"],
        "qrToken": registered_guest["qrToken"],
        "deviceId": "door",
        "scannedAt": get_now().isoformat(),
        "result": "ok",
    }

    owner.post("/scans/sync", json={"scans": [scan]})

    assert owner.get(f"/events/{scan['eventId']}").json()["arrivedCount"] == 1


def test_responses_carry_hsts(client):
    assert client.get("/health").headers["Strict-Transport-Security"] == "max-age=31536000"


def test_a_cleartext_page_request_is_redirected(base_url):
    response = requests.get(f"{base_url}/e/gala?lang=ar", allow_redirects=False)

    assert response.headers["Location"] == "https://events.example.com/e/gala?lang=ar"


def test_a_cleartext_write_is_refused(base_url):
    response = requests.post(f"{base_url}/auth/email-code", json={"email": "a@example.com"})

    assert response.json()["code"] == "https_required"


def test_cors_is_closed(client):
    response = client.get("/health", headers={"Origin": "https://elsewhere.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize("path", ["/mail", "/oidc/authorize", "/auth/sso/start"])
def test_no_dev_route_exists(client, path):
    assert client.get(path).status_code == 404


def test_the_entries_import_no_dev_module(environment):
    script = (
        "import sys, tarhab.worker; print([m for m in sys.modules if m.split('.')[0] == 'dev'])"
    )

    output = subprocess.check_output(
        [sys.executable, "-c", script], env=environment, cwd=SERVER_DIRECTORY, text=True
    )

    assert output.strip() == "[]"
