"""The HTTP calls of ZATCA's Fatoora API, version 2."""

from base64 import b64encode
from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

import requests

from tarhab.config import Settings, ZatcaEnvironment

CONNECT_TIMEOUT_SECONDS = 5.0
READ_TIMEOUT_SECONDS = 30.0

_API_URLS: dict[ZatcaEnvironment, str] = {
    "sandbox": "https://gw-fatoora.zatca.gov.sa/e-invoicing/developer-portal",
    "simulation": "https://gw-fatoora.zatca.gov.sa/e-invoicing/simulation",
    "production": "https://gw-fatoora.zatca.gov.sa/e-invoicing/core",
}


class SubmissionEndpoint(StrEnum):
    COMPLIANCE = "/compliance/invoices"
    CLEARANCE = "/invoices/clearance/single"
    REPORTING = "/invoices/reporting/single"


_SUBMISSION_HEADERS = {
    SubmissionEndpoint.COMPLIANCE: {},
    SubmissionEndpoint.CLEARANCE: {"Clearance-Status": "1"},
    SubmissionEndpoint.REPORTING: {"Clearance-Status": "0"},
}


@dataclass(frozen=True, repr=False)
class Csid:
    """A certificate, as the `binarySecurityToken` that ZATCA returned, and its API secret."""

    token: str
    secret: str


@dataclass(frozen=True, repr=False)
class ZatcaResponse:
    # None after a timeout or a connection error.
    status_code: int | None
    text: str
    # Empty when `text` is not a JSON object.
    body: dict[str, Any]

    @property
    def csid(self) -> Csid | None:
        token, secret = self.body.get("binarySecurityToken"), self.body.get("secret")
        return Csid(token, secret) if isinstance(token, str) and isinstance(secret, str) else None

    @property
    def warnings(self) -> list[str]:
        return _format_messages(self._validation_results.get("warningMessages"))

    @property
    def errors(self) -> list[str]:
        """Documents and certificates are refused with four different body shapes."""
        messages = self._validation_results.get("errorMessages") or self.body.get("errors")
        return _format_messages(messages or [self.body])

    @property
    def _validation_results(self) -> dict[str, Any]:
        results = self.body.get("validationResults")
        return results if isinstance(results, dict) else {}


class ZatcaClient:
    """`language` is that of ZATCA's messages. No method raises for a status or a network error."""

    def __init__(self, settings: Settings, language: str) -> None:
        self._api_url = settings.zatca_api_url or _API_URLS[settings.zatca_environment]
        self._language = language

    def request_compliance_csid(self, csr_pem: str, otp: str) -> ZatcaResponse:
        body = {"csr": b64encode(csr_pem.encode()).decode()}
        return self._send_request("POST", "/compliance", body, None, {"OTP": otp})

    def request_production_csid(self, compliance_csid: Csid, request_id: str) -> ZatcaResponse:
        body = {"compliance_request_id": request_id}
        return self._send_request("POST", "/production/csids", body, compliance_csid, {})

    def renew_production_csid(self, csid: Csid, csr_pem: str, otp: str) -> ZatcaResponse:
        body = {"csr": b64encode(csr_pem.encode()).decode()}
        return self._send_request("PATCH", "/production/csids", body, csid, {"OTP": otp})

    def submit_document(
        self, endpoint: SubmissionEndpoint, csid: Csid, uuid: UUID, invoice_hash: str, xml: bytes
    ) -> ZatcaResponse:
        body = {"invoiceHash": invoice_hash, "uuid": str(uuid), "invoice": b64encode(xml).decode()}
        return self._send_request("POST", endpoint, body, csid, _SUBMISSION_HEADERS[endpoint])

    def _send_request(
        self,
        method: str,
        path: str,
        body: dict[str, str],
        csid: Csid | None,
        headers: dict[str, str],
    ) -> ZatcaResponse:
        try:
            response = requests.request(
                method,
                f"{self._api_url}{path}",
                json=body,
                auth=(csid.token, csid.secret) if csid else None,
                headers={
                    "Accept": "application/json",
                    "Accept-Language": self._language,
                    "Accept-Version": "V2",
                    **headers,
                },
                timeout=(CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS),
                # 303 is an instruction to report the document, not a redirect to follow.
                allow_redirects=False,
            )
        except requests.RequestException as error:
            return ZatcaResponse(None, type(error).__name__, {})
        # PostgreSQL cannot store NUL in text.
        text = response.content.decode(errors="replace").replace("\0", "")
        return ZatcaResponse(response.status_code, text, _parse_body(response))


def _parse_body(response: requests.Response) -> dict[str, Any]:
    try:
        body = response.json()
    except requests.JSONDecodeError:
        return {}
    return body if isinstance(body, dict) else {}


def _format_messages(items: Any) -> list[str]:
    messages = map(_format_message, items if isinstance(items, list) else [])
    return [message for message in messages if message]


def _format_message(item: Any) -> str:
    if not isinstance(item, dict):
        return str(item or "")
    code = item.get("code") or item.get("errorCode")
    message = item.get("message") or item.get("errorMessage")
    return f"{message} ({code})" if message and code else str(message or code or "")
