"""Base schemas. Attributes are snake_case in Python and camelCase in JSON."""

from typing import Any

from marshmallow import Schema, fields, missing

from tarhab.core.database import Base
from tarhab.core.fields import Count, Text

_DEFAULT_PAGE_SIZE = 50
_MAX_PAGE_SIZE = 200


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class InputSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class CreateSchema(InputSchema):
    """The body of a create, which may carry an id that the client generated."""

    id = fields.UUID()


class PatchSchema(InputSchema):
    """List this base first to make every top-level field of the other base optional."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = False
        field_obj.load_default = missing


class OutputSchema(Schema):
    """A response. Every field is always present, so its TypeScript type is not optional."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)
        field_obj.required = True

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        # The general lookup costs three more calls for each value of each row.
        if isinstance(obj, Base) and "." not in attr:
            return getattr(obj, attr, default)
        return super().get_attribute(obj, attr, default)


class PageQuerySchema(InputSchema):
    cursor = Text(2000, allow_none=True)
    limit = Count(1, _MAX_PAGE_SIZE, strict=False, load_default=_DEFAULT_PAGE_SIZE)


class SearchQuerySchema(PageQuerySchema):
    search = Text(allow_none=True)


class PageSchema(OutputSchema):
    """Subclasses add `items`."""

    next_cursor = fields.String(allow_none=True)


class NamedRecordSchema(OutputSchema):
    id = fields.UUID()
    name = fields.String()


class SuggestionListSchema(OutputSchema):
    items = fields.List(fields.String())
