"""How a send to an outside provider can fail. `reason` is a stable code without personal data."""


class DeliveryError(Exception):
    def __init__(self, reason: str) -> None:
        super().__init__(reason)
        self.reason = reason


class TemporaryDeliveryError(DeliveryError):
    """Nothing was sent, and a later attempt can succeed."""


class PermanentDeliveryError(DeliveryError):
    """Nothing was sent, and repeating the attempt cannot help."""


class UnknownOutcomeError(DeliveryError):
    """The provider may have accepted the message, so a retry could send it twice."""
