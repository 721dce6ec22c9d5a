"""The retry rule for each error code of the WhatsApp Cloud API."""

from tarhab.adapters.errors import DeliveryError, PermanentDeliveryError, TemporaryDeliveryError


class ThrottledError(TemporaryDeliveryError):
    """The sender is over a rate limit, so its other messages must wait too."""


class SenderRefusedError(PermanentDeliveryError):
    """The account cannot send, so the other recipients would fail in the same way."""


class TemplateRefusedError(SenderRefusedError):
    """The template is missing, paused or disabled."""


_RULES: list[tuple[tuple[int, ...], type[DeliveryError], str]] = [
    ((4, 80007, 130429), ThrottledError, "rate_limited"),
    ((131056,), TemporaryDeliveryError, "rate_limited"),
    ((1, 2, 131000, 131016, 131057, 133004), TemporaryDeliveryError, "whatsapp_unavailable"),
    ((0, 190), SenderRefusedError, "token_invalid"),
    ((3, 10, *range(200, 300), 131005), SenderRefusedError, "permission_missing"),
    ((368, 131031, 131048), SenderRefusedError, "account_restricted"),
    ((131042,), SenderRefusedError, "billing_problem"),
    ((131045, 133010), SenderRefusedError, "sender_not_registered"),
    ((132001, 132015, 132016), TemplateRefusedError, "template_unavailable"),
    (
        (100, 131008, 131009, 132000, 132005, 132007, 132012, 132018, 135000),
        PermanentDeliveryError,
        "invalid_request",
    ),
    ((131026,), PermanentDeliveryError, "not_on_whatsapp"),
    ((130472, 131049), PermanentDeliveryError, "marketing_limit"),
    ((131050,), PermanentDeliveryError, "marketing_stopped"),
    ((130497, 131021, 131030), PermanentDeliveryError, "recipient_not_allowed"),
]


def classify_error_code(code: int | None) -> DeliveryError:
    """Decide by `code` alone, because WhatsApp reports throttling as HTTP 400."""
    for codes, error_type, reason in _RULES:
        if code in codes:
            return error_type(reason)
    return PermanentDeliveryError("whatsapp_refused")
