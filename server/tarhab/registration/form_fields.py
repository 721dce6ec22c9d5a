"""The questions of an event's registration form."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.errors import InvalidInputError, NotFoundError, RuleError
from tarhab.core.records import Values, assign_values, get_record, insert_record, lock_record
from tarhab.events.models import Event
from tarhab.registration.models import MAX_FORM_FIELD_COUNT, FormField, FormFieldKind


def list_form_fields(event_id: UUID, *, include_removed: bool = False) -> list[FormField]:
    statement = select(FormField).where(FormField.event_id == event_id)
    if not include_removed:
        statement = statement.where(FormField.removed_at.is_(None))
    return list(db.session.scalars(statement.order_by(FormField.order, FormField.created_at)))


def get_form(event_id: UUID) -> dict[str, list[FormField]]:
    get_record(Event, event_id)
    form_fields = list_form_fields(event_id, include_removed=True)
    return {
        "items": [field for field in form_fields if not field.removed_at],
        "removed_items": [field for field in form_fields if field.removed_at],
    }


def create_form_field(event_id: UUID, values: Values) -> FormField:
    lock_record(Event, event_id)
    existing_fields = list_form_fields(event_id)
    if len(existing_fields) >= MAX_FORM_FIELD_COUNT:
        message = _("A form can have up to %(limit)d fields.", limit=MAX_FORM_FIELD_COUNT)
        raise RuleError("too_many_form_fields", message)
    order = existing_fields[-1].order + 1 if existing_fields else 0
    form_field = FormField(event_id=event_id, order=order, options=[])
    _apply_values(form_field, values)
    return insert_record(form_field)


def update_form_field(form_field_id: UUID, values: Values) -> FormField:
    form_field = lock_record(FormField, form_field_id)
    if form_field.removed_at:
        raise NotFoundError()
    _apply_values(form_field, values)
    return form_field


def remove_form_field(form_field_id: UUID) -> None:
    form_field = lock_record(FormField, form_field_id)
    form_field.removed_at = form_field.removed_at or get_now()


def reorder_form_fields(event_id: UUID, ordered_ids: list[UUID]) -> None:
    """Put `ordered_ids` first. Unlisted fields follow in their current order."""
    lock_record(Event, event_id)
    fields_by_id = {field.id: field for field in list_form_fields(event_id, include_removed=True)}
    if not fields_by_id.keys() >= set(ordered_ids):
        raise NotFoundError()
    for order, field_id in enumerate(dict.fromkeys([*ordered_ids, *fields_by_id])):
        fields_by_id[field_id].order = order


def _apply_values(form_field: FormField, values: Values) -> None:
    assign_values(form_field, values)
    if not any(form_field.label.values()):
        raise InvalidInputError({"label.en": _("Enter the question in at least one language.")})
    is_select = form_field.kind == FormFieldKind.SELECT
    form_field.options = list(dict.fromkeys(form_field.options)) if is_select else []
    if is_select and not form_field.options:
        raise InvalidInputError({"options": _("Add at least one option.")})
