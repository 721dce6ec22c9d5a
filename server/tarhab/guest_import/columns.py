"""Recognizes what a column holds from its header."""

import re
from collections.abc import Sequence
from enum import StrEnum

from tarhab.core.search import normalize_search_text
from tarhab.guests.company import is_company_label
from tarhab.registration.models import FormField


class ColumnTarget(StrEnum):
    """Where a column goes. A form field's id is a target too."""

    NAME = "name"
    FIRST_NAME = "first_name"
    MIDDLE_NAME = "middle_name"
    LAST_NAME = "last_name"
    EMAIL = "email"
    PHONE = "phone"
    COMPANY = "company"
    TICKET_TYPE = "ticket_type"
    NOTE = "note"
    VIP = "vip"
    COMPANION_ALLOWANCE = "companion_allowance"
    STATUS = "status"
    IGNORE = "ignore"


# When several columns suit a target, the earlier header here wins: an order export has both
# the attendee's email and the buyer's.
_HEADERS = {
    ColumnTarget.NAME: (
        "attendee name, guest name, participant name, full name, name, names, guest, guests,"
        " attendee, attendees, participant, invitee, invitee name, contact name, display name,"
        " اسم المشارك, اسم الضيف, اسم المدعو, الاسم الكامل, الاسم كاملا, الاسم بالكامل,"
        " الاسم الثلاثي, الاسم الرباعي, الاسم, اسم, الأسماء, الضيف, الضيوف, المدعو, المدعوين,"
        " المشارك, أسماء الضيوف, أسماء المدعوين"
    ),
    ColumnTarget.FIRST_NAME: (
        "attendee first name, guest first name, first name, given name, forename, first,"
        " الاسم الأول"
    ),
    ColumnTarget.MIDDLE_NAME: "middle name, additional name, الاسم الأوسط, اسم الأب",
    ColumnTarget.LAST_NAME: (
        "attendee last name, guest last name, last name, family name, surname, last,"
        " اسم العائلة, الاسم الأخير, العائلة"
    ),
    ColumnTarget.EMAIL: (
        "attendee email, guest email, email, email address, email 1 value, email id, mail,"
        " work email, بريد المشارك, البريد الإلكتروني, عنوان البريد الإلكتروني, بريد إلكتروني,"
        " البريد, الإيميل, إيميل"
    ),
    ColumnTarget.PHONE: (
        "mobile, mobile number, mobile no, mobile phone, mob, cell phone, cell, whatsapp,"
        " whatsapp number, phone, phone number, phone no, phone 1 value, telephone,"
        " telephone number, tel, contact number, رقم الجوال, الجوال, جوال, رقم جوال,"
        " رقم الموبايل, الموبايل, موبايل, واتساب, الواتساب, رقم الواتساب, رقم الهاتف, الهاتف,"
        " هاتف, التلفون, رقم التلفون, رقم التواصل"
    ),
    ColumnTarget.TICKET_TYPE: (
        "ticket type, ticket name, ticket, product, نوع التذكرة, فئة التذكرة, التذكرة, المنتج"
    ),
    # Not "Notes", under which a contacts export has long private text.
    ColumnTarget.NOTE: (
        "table or note, table, table number, table no, table name, seating, note,"
        " الطاولة أو ملاحظة, الطاولة, رقم الطاولة, طاولة, ملاحظة"
    ),
    ColumnTarget.VIP: "vip, is vip, vip guest, كبار الضيوف, كبار الشخصيات, شخصية مهمة",
    ColumnTarget.COMPANION_ALLOWANCE: (
        "companions allowed, companion allowance, allowance, companions, number of companions,"
        " plus ones, plus one, additional guests, المرافقون المسموح بهم, عدد المرافقين,"
        " المرافقون, المرافقين, مرافقين"
    ),
    ColumnTarget.STATUS: "approval status, attendee status, status, rsvp, حالة التسجيل, الحالة",
}
# A form field whose label is the column's header takes the column from these.
_WEAK_TARGETS = (
    ColumnTarget.IGNORE,
    ColumnTarget.COMPANY,
    ColumnTarget.NOTE,
    ColumnTarget.VIP,
    ColumnTarget.COMPANION_ALLOWANCE,
)
_NAME_PARTS = (ColumnTarget.FIRST_NAME, ColumnTarget.MIDDLE_NAME, ColumnTarget.LAST_NAME)
_MAX_HEADER_LENGTH = 300
_PART_SEPARATOR = re.compile(r"[(\[/\n]| - |(?<=[A-Za-z]) (?=[\u0621-\u064a])")


def build_label_key(label: str) -> str:
    """Return a key under which `E-mail `, `EMAIL` and `e_mail` are equal."""
    return normalize_search_text(label[:_MAX_HEADER_LENGTH]).replace(" ", "")


_RANKED_TARGETS = {
    build_label_key(header): (target, rank)
    for target, headers in _HEADERS.items()
    for rank, header in enumerate(headers.split(","))
}


def count_known_headers(row: Sequence[str]) -> int:
    return len({match[0] for cell in row if (match := _match_header(cell))})


def has_name_column(targets: Sequence[str]) -> bool:
    return ColumnTarget.NAME in targets or ColumnTarget.FIRST_NAME in targets


def suggest_targets(header: Sequence[str], form_fields: Sequence[FormField]) -> list[str]:
    """Return the target of each column. No target but `ignore` is used twice."""
    targets: list[str] = [ColumnTarget.IGNORE] * len(header)
    matches = [
        (match, index) for index, cell in enumerate(header) if (match := _match_header(cell))
    ]
    for (target, _rank), index in sorted(matches):
        if target not in targets:
            targets[index] = target
    _resolve_name_columns(targets)

    for field in form_fields:
        label_keys = {build_label_key(label) for label in field.label.values() if label} - {""}
        for index, cell in enumerate(header):
            if targets[index] in _WEAK_TARGETS and build_label_key(cell) in label_keys:
                targets[index] = str(field.id)
                break
    return targets


def _resolve_name_columns(targets: list[str]) -> None:
    """Beside a last name and no first name, "Name" is the first name; otherwise it is complete."""
    if ColumnTarget.NAME not in targets:
        return
    if ColumnTarget.LAST_NAME in targets and ColumnTarget.FIRST_NAME not in targets:
        targets[targets.index(ColumnTarget.NAME)] = ColumnTarget.FIRST_NAME
    else:
        targets[:] = [ColumnTarget.IGNORE if item in _NAME_PARTS else item for item in targets]


def _match_header(cell: str) -> tuple[ColumnTarget, int] | None:
    """Match the whole header, or else the first part of `Name / الاسم` or `Phone (optional)`."""
    if match := _RANKED_TARGETS.get(build_label_key(cell)):
        return match
    if is_company_label(cell[:_MAX_HEADER_LENGTH]):
        return ColumnTarget.COMPANY, 0
    first_part = _PART_SEPARATOR.split(cell.strip(), maxsplit=1)[0]
    if match := _RANKED_TARGETS.get(build_label_key(first_part)):
        return match[0], match[1] + len(_RANKED_TARGETS)
    return None
