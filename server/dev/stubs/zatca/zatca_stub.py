"""ZATCA's Fatoora API. `PUT /zatca/modes/<VAT number>` makes it misbehave for one seller."""

import time
from base64 import b64decode, b64encode
from collections.abc import Iterator, Sequence
from typing import Any, NoReturn

from cryptography import x509
from flask import Blueprint, abort, make_response, request
from lxml import etree

from dev.stubs.zatca import authority, checks
from dev.stubs.zatca.checks import Finding, SubmittedDocument
from dev.stubs.zatca.state import Mode, Seller, sellers

OTP = "123345"

blueprint = Blueprint("zatca", __name__, url_prefix="/zatca")

Body = dict[str, Any]

_REQUIRED_CHECK_COUNT = 6
_STALL_SECONDS = 60
_FAILURE_STATUSES = {Mode.TOO_LARGE: 413, Mode.RATE_LIMITED: 429, Mode.OFFLINE: 503}
_REQUESTED_ERROR = ("BR-KSA-44", "The buyer's VAT registration number is not valid")
_REQUESTED_WARNING = ("BR-KSA-63", "The buyer's address does not match its national address")


@blueprint.before_request
def require_api_version() -> tuple[str, int] | None:
    if request.method == "PUT" or request.headers.get("Accept-Version") == "V2":
        return None
    return "This version is not supported or not provided in the header.", 406


@blueprint.put("/modes/<vat_number>")
def set_mode(vat_number: str) -> tuple[str, int]:
    """The body is `{mode, number?}`; `number` limits the mode to one document."""
    body = request.get_json()
    if body.get("mode") not in list(Mode):
        return f"mode must be one of: {', '.join(Mode)}\n", 400
    sellers[vat_number].modes[body.get("number")] = Mode(body["mode"])
    return "", 204


@blueprint.post("/compliance")
def issue_compliance_csid() -> Body:
    return authority.issue_csid(_read_csr(), "compliance")


@blueprint.post("/compliance/invoices")
def check_compliance_document() -> tuple[Body, int]:
    certificate, seller = _authenticate_request("compliance")
    document = _read_document()
    _simulate_failure(seller.get_mode(document.number))
    if errors := list(_check_document(document, certificate, seller)):
        return _build_results(errors=errors), 400
    passed_checks = seller.passed_checks.setdefault(certificate.serial_number, set())
    passed_checks.add((document.is_standard, document.type_code))
    _simulate_lost_response(seller.get_mode(document.number))
    return _build_results(), 200


@blueprint.post("/production/csids")
def issue_production_csid() -> Body:
    certificate, seller = _authenticate_request("compliance")
    _simulate_failure(seller.get_mode())
    if request.get_json()["compliance_request_id"] != str(authority.get_request_id(certificate)):
        _refuse_request(400, {"code": "Invalid-RequestId", "message": "Unknown request id"})
    if len(seller.passed_checks.get(certificate.serial_number, ())) < _REQUIRED_CHECK_COUNT:
        message = "The compliance steps are not complete"
        _refuse_request(400, {"code": "Missing-ComplianceSteps", "message": message})
    return authority.issue_csid(certificate, "production")


@blueprint.patch("/production/csids")
def renew_production_csid() -> tuple[Body, int]:
    certificate, seller = _authenticate_request("production")
    csr = _read_csr()
    if seller.get_mode() == Mode.RENEWAL_CHECKS:
        return authority.issue_csid(csr, "compliance"), 428
    seller.revoked_serial_numbers.add(certificate.serial_number)
    return authority.issue_csid(csr, "production"), 200


@blueprint.post("/invoices/<any(clearance, reporting):flow>/single")
def submit_document(flow: str) -> tuple[Body, int]:
    certificate, seller = _authenticate_request("production")
    document = _read_document()
    seller.received_xmls.append(document.xml)
    mode = seller.get_mode(document.number)
    _simulate_failure(mode)
    is_clearance = flow == "clearance"
    if is_clearance and mode == Mode.CLEARANCE_OFF:
        return {"message": "Clearance is deactivated. Use the reporting API."}, 303

    errors = [*_check_document(document, certificate, seller)]
    errors += [*seller.check_chain(document), *_check_flow(document, is_clearance, mode)]
    if errors:
        return {**_build_results(errors=errors), **_build_status(is_clearance, "NOT_")}, 400
    is_repeat = document.hash in seller.accepted_hashes
    seller.accepted_hashes.add(document.hash)
    _simulate_lost_response(mode)
    return _accept_document(document, is_clearance, is_repeat, mode)


def _accept_document(
    document: SubmittedDocument, is_clearance: bool, is_repeat: bool, mode: Mode
) -> tuple[Body, int]:
    if is_repeat and not is_clearance:
        results = _build_results(errors=[("Invoice-Errors", "The invoice was already reported")])
        return {**results, **_build_status(is_clearance, "NOT_")}, 409
    warnings = [_REQUESTED_WARNING] if mode == Mode.WARN else []
    body = {**_build_results(warnings=warnings), **_build_status(is_clearance)}
    if is_clearance:
        body["clearedInvoice"] = b64encode(_stamp_document(document)).decode()
    if is_repeat:
        return body, 208
    return body, 202 if warnings else 200


def _stamp_document(document: SubmittedDocument) -> bytes:
    """Put the authority's signature in place of the seller's, in the XML and in its QR code."""
    old_value = document.signature_value.encode()
    new_value = b64encode(authority.sign_digest(document.digest))
    qr_data = b64decode(document.qr_content).replace(
        bytes([len(old_value)]) + old_value, bytes([len(new_value)]) + new_value
    )
    xml = document.xml.replace(old_value, new_value)
    return xml.replace(document.qr_content.encode(), b64encode(qr_data))


def _check_document(
    document: SubmittedDocument, caller: x509.Certificate, seller: Seller
) -> Iterator[Finding]:
    body = request.get_json()
    if body["invoiceHash"] != document.hash:
        yield "invalid-invoice-hash", "invoiceHash is not the hash of the document"
    if body["uuid"] != document.uuid:
        yield "invalid-uuid", "uuid is not the UUID of the document"
    if not authority.is_issued_here(document.certificate):
        yield "invalid-certificate", "Another authority issued the signing certificate"
    elif {authority.get_vat_number(unit) for unit in (caller, document.certificate)} != {
        document.seller_vat_number
    }:
        yield "certificate-permissions", "The seller's VAT number is not the certificate's"
    yield from checks.check_signature(document)
    yield from checks.check_qr_code(document)
    yield from checks.check_totals(document)
    yield from checks.check_content(document)
    if seller.get_mode(document.number) == Mode.REJECT:
        yield _REQUESTED_ERROR


def _check_flow(document: SubmittedDocument, is_clearance: bool, mode: Mode) -> Iterator[Finding]:
    if request.headers.get("Clearance-Status") != str(int(is_clearance)):
        yield "invalid-clearance-status", "Clearance-Status does not match the endpoint"
    if is_clearance != document.is_standard and mode != Mode.CLEARANCE_OFF:
        yield "invalid-invoice-type", "The subtype does not match the endpoint"


def _authenticate_request(kind: authority.CsidKind) -> tuple[x509.Certificate, Seller]:
    credentials = request.authorization or abort(401)
    token, secret = credentials.username or "", credentials.password or ""
    certificate = authority.authenticate_csid(token, secret, kind) or abort(401)
    seller = sellers[authority.get_vat_number(certificate)]
    if kind == "production" and seller.get_mode() == Mode.REVOKE:
        seller.revoked_serial_numbers.add(certificate.serial_number)
        del seller.modes[None]
    if certificate.serial_number in seller.revoked_serial_numbers:
        abort(401)
    return certificate, seller


def _read_csr() -> x509.CertificateSigningRequest:
    csr = authority.parse_csr(request.get_json()["csr"])
    if csr is None:
        _refuse_request(400, {"errorCode": "Invalid-CSR", "errorMessage": "The CSR is invalid"})
    _simulate_failure(sellers[authority.get_vat_number(csr)].get_mode())
    if request.headers.get("OTP") != OTP:
        _refuse_request(400, {"errors": [{"code": "Invalid-OTP", "message": "The OTP is invalid"}]})
    return csr


def _read_document() -> SubmittedDocument:
    try:
        return SubmittedDocument(b64decode(request.get_json()["invoice"]))
    except (ValueError, etree.XMLSyntaxError):
        _refuse_request(400, _build_results(errors=[("XSD_ZATCA_INVALID", "Unreadable XML")]))


def _simulate_failure(mode: Mode) -> None:
    if mode in _FAILURE_STATUSES:
        abort(_FAILURE_STATUSES[mode])


def _simulate_lost_response(mode: Mode) -> None:
    if mode == Mode.STALL:
        time.sleep(_STALL_SECONDS)
    if mode in (Mode.STALL, Mode.GATEWAY_TIMEOUT):
        abort(504)


def _refuse_request(status: int, body: Body) -> NoReturn:
    abort(make_response(body, status))


def _build_status(is_clearance: bool, prefix: str = "") -> Body:
    if is_clearance:
        return {"clearanceStatus": f"{prefix}CLEARED"}
    return {"reportingStatus": f"{prefix}REPORTED"}


def _build_results(errors: Sequence[Finding] = (), warnings: Sequence[Finding] = ()) -> Body:
    passing_status = "WARNING" if warnings else "PASS"
    return {
        "validationResults": {
            "status": "ERROR" if errors else passing_status,
            "infoMessages": [],
            "warningMessages": _build_messages(warnings, "WARNING"),
            "errorMessages": _build_messages(errors, "ERROR"),
        }
    }


def _build_messages(findings: Sequence[Finding], level: str) -> list[Body]:
    return [
        {"type": level, "code": code, "category": None, "message": message, "status": level}
        for code, message in findings
    ]
