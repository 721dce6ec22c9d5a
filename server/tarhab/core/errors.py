"""Errors that reach the client. `code` is stable; `message` is already translated."""

from flask_babel import gettext as _


class ApiError(Exception):
    def __init__(
        self, status: int, code: str, message: str, field_errors: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = field_errors


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", _("Your session has ended. Sign in again."))


class ForbiddenError(ApiError):
    def __init__(self, message: str | None = None) -> None:
        super().__init__(403, "forbidden", message or _("Your role doesn’t allow this."))


class NotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "not_found", _("not found"))


class RuleError(ApiError):
    """A business rule refuses valid input. `field` is the JSON name to show it beside."""

    def __init__(self, code: str, message: str, field: str | None = None) -> None:
        super().__init__(409, code, message, {field: message} if field else None)


class InvalidInputError(ApiError):
    """`field_errors` maps a JSON path, such as `lines.0.qty`, to its message."""

    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(422, "invalid_input", next(iter(field_errors.values())), field_errors)


class RateLimitError(ApiError):
    def __init__(self, message: str | None = None) -> None:
        super().__init__(
            429, "rate_limited", message or _("Too many requests. Try again in a few minutes.")
        )
