"""An SMTP server that keeps mail in memory, and shows it over HTTP.

A recipient that starts with `refused` gets a permanent error, and `deferred` a temporary one.
"""

import base64
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any
from uuid import uuid4

from flask import Blueprint, abort, render_template, request

blueprint = Blueprint("mail", __name__, template_folder="templates")


@dataclass(frozen=True)
class CapturedMail:
    id: str
    to: str
    raw: bytes

    @property
    def message(self) -> EmailMessage:
        return message_from_bytes(self.raw, policy=policy.default)

    @property
    def subject(self) -> str:
        return str(self.message["Subject"])

    def get_body(self, subtype: str) -> str:
        part = self.message.get_body((subtype,))
        return str(part.get_content()) if part else ""


class Mailbox:
    def __init__(self) -> None:
        self.mails: list[CapturedMail] = []

    def list_mails(self, to: str | None = None) -> list[CapturedMail]:
        """Return the mail for `to`, or all of it, newest first."""
        return [mail for mail in reversed(self.mails) if not to or mail.to == to.lower()]

    async def handle_RCPT(  # noqa: N802
        self, _server: Any, _session: Any, envelope: Any, address: str, _options: Any
    ) -> str:
        if address.startswith("refused"):
            return "550 No such mailbox"
        if address.startswith("deferred"):
            return "451 Try again later"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server: Any, _session: Any, envelope: Any) -> str:  # noqa: N802
        self.mails.extend(
            CapturedMail(uuid4().hex, to, envelope.content) for to in envelope.rcpt_tos
        )
        return "250 OK"


mailbox = Mailbox()


@blueprint.get("/")
def show_inbox() -> str:
    return render_template("inbox.html", mails=mailbox.list_mails()[:200])


@blueprint.get("/mail")
def list_mails() -> list[dict[str, str]]:
    return [
        {"id": mail.id, "to": mail.to, "subject": mail.subject, "text": mail.get_body("plain")}
        for mail in mailbox.list_mails(request.args.get("to"))
    ]


@blueprint.get("/mail/<mail_id>")
def show_mail(mail_id: str) -> str:
    """Return the HTML body, with its inline images as data URLs."""
    mail = next((mail for mail in mailbox.mails if mail.id == mail_id), None) or abort(404)
    html = mail.get_body("html")
    for part in mail.message.walk():
        if content_id := part["Content-ID"]:
            data_url = f"data:image/png;base64,{base64.b64encode(part.get_content()).decode()}"
            html = html.replace(f"cid:{content_id.strip('<>')}", data_url)
    return html
