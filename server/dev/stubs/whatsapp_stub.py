"""The WhatsApp Cloud API: a sender's details, the template listing, sending and status webhooks.

It accepts any access token except one that starts with `expired`, and any id except `404`.
`PUT /whatsapp/scenarios/<phone>` takes the fields of `Scenario`, to make that number fail.
"""

import hashlib
import hmac
import json
import re
import time
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from threading import Timer
from typing import Any
from uuid import UUID, uuid4

import requests
from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.settings import API_PORT, PUBLIC_URL
from dev.stubs.whatsapp_templates import JsonObject, build_templates

blueprint = Blueprint("whatsapp", __name__, url_prefix="/whatsapp")

# The seeded workspace's account, whose webhook the stub knows from the start.
SEEDED_ACCOUNT_ID = UUID("5ad00000-0000-4000-8000-000000000001")
SEEDED_PHONE_NUMBER_ID = "100200300400500"
APP_SECRET = "development-app-secret"
SENDER = {
    "display_phone_number": "+966 11 000 0000",
    "verified_name": "Sadu Events",
    "whatsapp_business_manager_messaging_limit": "TIER_2K",
}

_PAGE_SIZE = 5
_WEBHOOK_DELAY_SECONDS = 2
_FORBIDDEN_WHITESPACE = re.compile(r"[\n\t]| {5}")
_HTTP_STATUSES = {
    401: (0, 190),
    403: (10, 200, 368, 130497, 131005, 131031),
    404: (132001,),
    500: (3, 131000, 131016, 131045, 131057),
    503: (2, 133004),
}

# Receives a webhook's raw body and headers.
WebhookReceiver = Callable[[bytes, dict[str, str]], Any]


@dataclass
class Scenario:
    """What happens to messages for one recipient."""

    error_code: int | None = None
    # The remaining two failures happen after the message was accepted.
    stall_seconds: float = 0
    is_bad_gateway: bool = False
    # The reports, in order, so that they can be repeated or reversed.
    statuses: list[str] = field(default_factory=lambda: ["sent", "delivered"])
    # The code of a `failed` report.
    status_error_code: int = 131026
    is_batched: bool = False
    is_reported_before_response: bool = False


class WhatsAppStub:
    def __init__(self) -> None:
        self.reset(PUBLIC_URL)

    def reset(self, public_url: str) -> None:
        self.templates = build_templates(public_url)
        self.messages: list[JsonObject] = []
        self.scenarios: dict[str, Scenario] = {}
        self.receivers: dict[str, WebhookReceiver] = {SEEDED_PHONE_NUMBER_ID: _post_to_dev_server}

    def report_statuses(self, phone_number_id: str, message: JsonObject) -> None:
        scenario = self.scenarios.get(message["to"], Scenario())
        statuses = [
            build_status(message, status, scenario.status_error_code)
            for status in scenario.statuses
        ]
        for batch in [statuses] if scenario.is_batched else [[status] for status in statuses]:
            if receiver := self.receivers.get(phone_number_id):
                receiver(*sign_notification("messages", {"statuses": batch}))


def build_status(message: JsonObject, status: str, error_code: int) -> JsonObject:
    return {
        "id": message["id"],
        "status": status,
        "timestamp": str(int(time.time())),
        "recipient_id": message["to"].removeprefix("+"),
        "biz_opaque_callback_data": message["biz_opaque_callback_data"],
        **({"errors": [{"code": error_code, "title": "Failed"}]} if status == "failed" else {}),
    }


def sign_notification(
    change_field: str, value: JsonObject, app_secret: str = APP_SECRET
) -> tuple[bytes, dict[str, str]]:
    change = {"field": change_field, "value": {"messaging_product": "whatsapp", **value}}
    entry = {"id": "900", "changes": [change]}
    body = json.dumps({"object": "whatsapp_business_account", "entry": [entry]}).encode()
    digest = hmac.new(app_secret.encode(), body, hashlib.sha256).hexdigest()
    return body, {"Content-Type": "application/json", "X-Hub-Signature-256": f"sha256={digest}"}


def _post_to_dev_server(body: bytes, headers: dict[str, str]) -> None:
    url = f"http://127.0.0.1:{API_PORT}/webhooks/whatsapp/{SEEDED_ACCOUNT_ID}"
    with suppress(requests.RequestException):
        requests.post(url, data=body, headers=headers, timeout=10)


stub = WhatsAppStub()


@blueprint.before_request
def check_access() -> ResponseReturnValue | None:
    if request.headers.get("Authorization", "").startswith("Bearer expired"):
        return _build_error(190)
    if (request.view_args or {}).get("object_id") == "404":
        return _build_error(100)
    return None


@blueprint.get("/v26.0/<object_id>")
def get_sender(object_id: str) -> JsonObject:
    return {"id": object_id, **SENDER}


@blueprint.get("/v26.0/<object_id>/message_templates")
def list_templates(object_id: str) -> JsonObject:
    start = request.args.get("after", 0, type=int)
    end = start + _PAGE_SIZE
    paging: JsonObject = {"cursors": {"before": str(start), "after": str(end)}}
    if end < len(stub.templates):
        paging["next"] = f"{request.base_url}?after={end}"
    return {"data": stub.templates[start:end], "paging": paging}


@blueprint.post("/v26.0/<object_id>/messages")
def send_message(object_id: str) -> ResponseReturnValue:
    body = request.get_json()
    scenario = stub.scenarios.get(body["to"], Scenario())
    error_code = scenario.error_code if scenario.error_code is not None else _find_error(body)
    if error_code is not None:
        return _build_error(error_code)

    message = {**body, "id": f"wamid.{uuid4().hex}"}
    stub.messages.append(message)
    if scenario.is_reported_before_response:
        stub.report_statuses(object_id, message)
    elif object_id == SEEDED_PHONE_NUMBER_ID:
        Timer(_WEBHOOK_DELAY_SECONDS, stub.report_statuses, (object_id, message)).start()
    time.sleep(scenario.stall_seconds)
    if scenario.is_bad_gateway:
        return "<html><h1>502 Bad Gateway</h1></html>", 502
    return {
        "messaging_product": "whatsapp",
        "contacts": [{"input": body["to"], "wa_id": body["to"].removeprefix("+")}],
        "messages": [{"id": message["id"], "message_status": "accepted"}],
    }


@blueprint.get("/messages")
def list_messages() -> list[JsonObject]:
    """Return the accepted messages for the number `to`, or all of them, newest first."""
    phone = request.args.get("to")
    return [message for message in reversed(stub.messages) if phone in (None, message["to"])]


@blueprint.put("/scenarios/<phone>")
def set_scenario(phone: str) -> JsonObject:
    stub.scenarios[phone] = Scenario(**request.get_json())
    return {}


def _find_error(body: JsonObject) -> int | None:
    """Return the code with which Meta would refuse `body`."""
    if not re.fullmatch(r"\+\d{7,15}", body["to"]):
        return 131009
    sent = body["template"]
    identity = (sent["name"], sent["language"]["code"], "APPROVED")
    for template in stub.templates:
        if (template["name"], template["language"], template["status"]) == identity:
            return _find_parameter_error(template, sent["components"])
    return 132001


def _find_parameter_error(template: JsonObject, components: list[JsonObject]) -> int | None:
    expected = _list_expected_parameters(template)
    received = {
        (component["type"], component.get("index")): component["parameters"]
        for component in components
    }
    for key in expected.keys() | received.keys():
        names, parameters = expected.get(key, []), received.get(key, [])
        if len(names) != len(parameters):
            return 132000
        texts = [parameter["text"] for parameter in parameters if parameter["type"] == "text"]
        if not all(texts):
            return 131008
        if any(_FORBIDDEN_WHITESPACE.search(text) for text in texts):
            return 132018
        if {parameter.get("parameter_name") for parameter in parameters} != set(names):
            return 100
    return None


def _list_expected_parameters(
    template: JsonObject,
) -> dict[tuple[str, str | None], list[str | None]]:
    """Map each component to its parameters' names. An image or a positional one has none."""
    expected: dict[tuple[str, str | None], list[str | None]] = {}
    for component in template["components"]:
        is_media = component.get("format", "TEXT") != "TEXT"
        names = _list_names(component.get("text", ""))
        expected[component["type"].lower(), None] = [None] if is_media else names
        for index, button in enumerate(component.get("buttons", [])):
            expected["button", str(index)] = _list_names(button.get("url", ""))
    return expected


def _list_names(text: str) -> list[str | None]:
    return [None if name.isdigit() else name for name in set(re.findall(r"{{(\w+)}}", text))]


def _build_error(code: int) -> ResponseReturnValue:
    status = next((status for status, codes in _HTTP_STATUSES.items() if code in codes), 400)
    error = {"message": f"(#{code})", "type": "OAuthException", "code": code, "fbtrace_id": "stub"}
    return {"error": error}, status
