"""A client for the WhatsApp Cloud API. Every call raises a `DeliveryError` when it fails."""

import hashlib
import hmac
from dataclasses import dataclass, field
from typing import Any

import requests
from urllib3.exceptions import ConnectTimeoutError

from tarhab.adapters.errors import TemporaryDeliveryError, UnknownOutcomeError
from tarhab.adapters.whatsapp_errors import classify_error_code

JsonObject = dict[str, Any]

_TIMEOUT_SECONDS = 10
_TEMPLATE_FIELDS = "id,name,language,status,category,parameter_format,components"
_SENDER_FIELDS = "display_phone_number,verified_name,whatsapp_business_manager_messaging_limit"
_DAILY_LIMITS = {
    "TIER_50": 50,
    "TIER_250": 250,
    "TIER_1K": 1_000,
    "TIER_2K": 2_000,
    "TIER_10K": 10_000,
    "TIER_100K": 100_000,
}


@dataclass(frozen=True)
class Sender:
    display_phone_number: str
    verified_name: str
    daily_limit: int | None


@dataclass(frozen=True, kw_only=True)
class WhatsAppClient:
    api_url: str
    phone_number_id: str
    business_account_id: str
    access_token: str = field(repr=False)

    def fetch_sender(self) -> Sender:
        body = self._call_api("GET", self.phone_number_id, params={"fields": _SENDER_FIELDS})
        return Sender(
            display_phone_number=body.get("display_phone_number", ""),
            verified_name=body.get("verified_name", ""),
            daily_limit=_DAILY_LIMITS.get(
                body.get("whatsapp_business_manager_messaging_limit", "")
            ),
        )

    def list_templates(self) -> list[JsonObject]:
        """Return the templates of every page."""
        path = f"{self.business_account_id}/message_templates"
        query = {"fields": _TEMPLATE_FIELDS, "limit": "100"}
        templates: list[JsonObject] = []
        while True:
            page = self._call_api("GET", path, params=query)
            templates += page["data"]
            paging = page.get("paging", {})
            if "next" not in paging:
                return templates
            query["after"] = paging["cursors"]["after"]

    def send_template(self, phone: str, template: JsonObject, callback_data: str) -> None:
        """Send to the E.164 `phone`. Status webhooks repeat `callback_data`."""
        body = {
            "messaging_product": "whatsapp",
            "recipient_type": "individual",
            "to": phone,
            "type": "template",
            "template": template,
            "biz_opaque_callback_data": callback_data,
        }
        self._call_api("POST", f"{self.phone_number_id}/messages", json=body)

    def _call_api(self, method: str, path: str, **options: Any) -> JsonObject:
        try:
            response = requests.request(
                method,
                f"{self.api_url}/{path}",
                headers={"Authorization": f"Bearer {self.access_token}"},
                timeout=_TIMEOUT_SECONDS,
                allow_redirects=False,
                **options,
            )
            body: JsonObject = response.json()
        except requests.RequestException as error:
            if _is_connection_failure(error):
                raise TemporaryDeliveryError("whatsapp_unavailable") from error
            # The API has no idempotency key, and a gateway's error page proves nothing.
            raise UnknownOutcomeError("no_answer") from error
        if response.status_code == requests.codes.ok:
            return body
        if "error" not in body:
            raise UnknownOutcomeError("no_answer")
        raise classify_error_code(body["error"].get("code"))


def is_valid_signature(app_secret: str, raw_body: bytes, signature: str) -> bool:
    """Check a webhook's `X-Hub-Signature-256` header."""
    digest = hmac.new(app_secret.encode(), raw_body, hashlib.sha256).hexdigest()
    return hmac.compare_digest(f"sha256={digest}".encode(), signature.encode())


def _is_connection_failure(error: requests.RequestException) -> bool:
    """Return whether no connection was made. DNS failures and refusals subclass the timeout."""
    cause = getattr(error.args[0], "reason", None) if error.args else None
    return isinstance(cause, ConnectTimeoutError)
