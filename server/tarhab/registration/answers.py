"""Validates a guest's answers against the form fields of their event."""

from collections.abc import Iterable, Mapping
from typing import Any

from flask_babel import gettext as _
from marshmallow import ValidationError, fields

from tarhab.core.database import JsonObject
from tarhab.core.error_handlers import flatten_validation_messages
from tarhab.core.errors import InvalidInputError
from tarhab.core.fields import Email, Phone, Text
from tarhab.registration.models import FormField, FormFieldKind

MAX_ANSWER_LENGTH = 500

_PARSERS: dict[FormFieldKind, fields.Field[Any]] = {
    FormFieldKind.TEXT: Text(MAX_ANSWER_LENGTH, allow_none=True),
    FormFieldKind.EMAIL: Email(allow_none=True),
    FormFieldKind.PHONE: Phone(allow_none=True),
    FormFieldKind.SELECT: Text(MAX_ANSWER_LENGTH, allow_none=True),
    FormFieldKind.CHECKBOX: fields.Boolean(allow_none=True),
}


def validate_answers(
    form_fields: Iterable[FormField], answers: Mapping[str, Any], *, enforce_required: bool = True
) -> JsonObject:
    """Return the normalized, non-blank `answers`, keyed by form field id.

    Raises `InvalidInputError` with one `answers.<field id>` entry per invalid or unknown answer.
    """
    fields_by_id = {str(form_field.id): form_field for form_field in form_fields}
    errors: dict[str, Any] = {
        field_id: _("This field isn’t recognized.")
        for field_id in answers
        if field_id not in fields_by_id
    }
    valid_answers = {}
    for field_id, form_field in fields_by_id.items():
        try:
            answer = parse_answer(form_field, answers.get(field_id))
        except ValidationError as error:
            errors[field_id] = error.messages
            continue
        if enforce_required and form_field.required and not answer:
            errors[field_id] = _("This field is required.")
        elif answer is not None:
            valid_answers[field_id] = answer
    if errors:
        raise InvalidInputError(flatten_validation_messages({"answers": errors}))
    return valid_answers


def parse_answer(form_field: FormField, value: Any) -> str | bool | None:
    """Return `value` as it is stored, or None when blank. Raises `ValidationError`."""
    answer: str | bool | None = _PARSERS[form_field.kind].deserialize(
        None if value == "" else value
    )
    if form_field.kind == FormFieldKind.SELECT and answer and answer not in form_field.options:
        raise ValidationError(_("Choose one of the listed options."))
    return answer
