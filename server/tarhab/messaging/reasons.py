"""What the log says about each `MessageSend.error` code."""

from flask_babel import lazy_gettext as _

_DESCRIPTIONS = {
    "no_email": _("No email address"),
    "no_phone": _("No phone number"),
    "opted_out": _("Opted out of messages"),
    "guest_cancelled": _("Ticket cancelled before sending"),
    "stopped": _("Sending was stopped"),
    "interrupted": _("Sending was interrupted, so it may or may not have arrived."),
    "no_answer": _("No confirmation came back, so it may or may not have arrived."),
    "mail_server_unavailable": _("The mail server couldn’t be reached."),
    "recipient_refused": _("The mail server refused this address."),
    "message_refused": _("The mail server refused the message."),
    "not_connected": _("WhatsApp isn’t connected to this workspace."),
    "rate_limited": _("WhatsApp is limiting how fast you can send."),
    "whatsapp_unavailable": _("WhatsApp isn’t answering right now."),
    "token_invalid": _("The WhatsApp access token is wrong or has expired."),
    "permission_missing": _("The WhatsApp access token lacks a permission."),
    "account_restricted": _("Meta has restricted this WhatsApp account."),
    "billing_problem": _("The WhatsApp account has a payment problem."),
    "sender_not_registered": _("Your number isn’t registered with WhatsApp."),
    "template_unavailable": _("WhatsApp has paused or removed this template."),
    "invalid_request": _("WhatsApp refused the values for this template."),
    "not_on_whatsapp": _("This number isn’t on WhatsApp. Try email instead."),
    "marketing_limit": _("WhatsApp held back this marketing message. Wait a day."),
    "marketing_stopped": _("Stopped marketing messages on WhatsApp"),
    "recipient_not_allowed": _("Your WhatsApp account can’t message this number."),
    "whatsapp_refused": _("WhatsApp refused the message."),
}


def describe_reason(reason: str) -> str:
    return str(_DESCRIPTIONS.get(reason, _("The message couldn’t be sent.")))
