"""A registration form may ask for the company; that answer is also the guest's `company`."""

import re
from uuid import UUID

from tarhab.core.database import JsonObject, db
from tarhab.core.search import normalize_search_text
from tarhab.registration.models import FormField, FormFieldKind

# Matches the output of `normalize_search_text`.
_COMPANY_LABEL_PATTERN = re.compile(
    "(company|organi[sz]ation|employer)( name)?|(اسم )?(الشركه|الجهه|المنظمه|الموسسه|جهه العمل)"
)


def is_company_label(label: str) -> bool:
    return bool(_COMPANY_LABEL_PATTERN.fullmatch(normalize_search_text(label)))


def is_company_field(field: FormField) -> bool:
    return field.kind == FormFieldKind.TEXT and any(
        is_company_label(label) for label in field.label.values() if label
    )


def find_company_answer(answers: JsonObject) -> str | None:
    for field_id, answer in answers.items():
        field = db.session.get(FormField, UUID(field_id))
        if field and not field.removed_at and is_company_field(field):
            return str(answer)
    return None
