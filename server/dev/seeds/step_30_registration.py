from decimal import Decimal

from dev.seeds.agency import Agency, build_local_time
from tarhab.core.i18n import Language
from tarhab.core.records import insert_record
from tarhab.microsites.models import Microsite
from tarhab.registration.form_fields import create_form_field
from tarhab.registration.models import FormFieldKind
from tarhab.registration.ticket_types import create_ticket_type, list_ticket_types

# Event short name: new name of the default ticket type, then (name, price, quantity) of the others.
_TICKET_TYPES = {
    "summit": ("Delegate", [("VIP", 1500, 40), ("Speaker", 0, 30), ("Press", 0, 20)]),
    "wedding": ("دعوة", []),
    "expo": ("Visitor", [("Exhibitor", 0, 40)]),
}
_TEAM_ONLY_TYPES = {"Speaker", "Press", "Exhibitor"}

# Event short name: (English label, Arabic label, kind, required, options).
_FORM_FIELDS: dict[str, list[tuple[str, str, FormFieldKind, bool, list[str]]]] = {
    "summit": [
        ("Company", "جهة العمل", FormFieldKind.TEXT, True, []),
        ("Job title", "المسمى الوظيفي", FormFieldKind.TEXT, False, []),
        ("Meal choice", "الوجبة", FormFieldKind.SELECT, False, ["Lamb", "Fish", "Vegetarian"]),
        ("I need step-free access", "أحتاج إلى مدخل مهيأ", FormFieldKind.CHECKBOX, False, []),
    ],
    "expo": [("Company", "جهة العمل", FormFieldKind.TEXT, False, [])],
}

# Event short name: slug, language, English and Arabic description.
_MICROSITES = {
    "summit": (
        "riyadh-fintech",
        Language.ENGLISH,
        "Two days with the people building payments, lending and open banking across the Gulf."
        "\n\nForty speakers, hands-on workshops and a demo floor. Lunch is included on both days.",
        "يومان مع صنّاع المدفوعات والتمويل والمصرفية المفتوحة في الخليج."
        "\n\nأربعون متحدثًا، وورش عمل تطبيقية، ومعرض للحلول. الغداء مشمول في اليومين.",
    ),
    "wedding": (
        "qahtani-wedding",
        Language.ARABIC,
        "The Al-Qahtani family would be honored to have you at their son’s wedding.",
        "تتشرف أسرة آل قحطاني بدعوتكم لحضور حفل زفاف ابنهم، وبحضوركم تكتمل فرحتنا.",
    ),
    "expo": (
        "gulf-build",
        Language.ENGLISH,
        "Three days of building materials, machinery and the contractors who use them.",
        "ثلاثة أيام مع مواد البناء والمعدات وكبرى شركات المقاولات.",
    ),
}


def seed_records(agency: Agency) -> None:
    _seed_ticket_types(agency)
    for key, form_fields in _FORM_FIELDS.items():
        for english, arabic, kind, required, options in form_fields:
            label = {"en": english, "ar": arabic}
            values = {"label": label, "kind": kind, "required": required, "options": options}
            create_form_field(agency.events[key].id, values)
    for key, (slug, language, english, arabic) in _MICROSITES.items():
        insert_record(
            Microsite(
                event_id=agency.events[key].id,
                slug=slug,
                language=language,
                description={"en": english, "ar": arabic},
                published=True,
            )
        )


def _seed_ticket_types(agency: Agency) -> None:
    for key, (default_name, other_types) in _TICKET_TYPES.items():
        event_id = agency.events[key].id
        list_ticket_types(event_id)[0].name = default_name
        for name, price, quantity in other_types:
            values = {"name": name, "price": Decimal(price), "quantity": quantity}
            create_ticket_type(event_id, {**values, "is_public": name not in _TEAM_ONLY_TYPES})
    create_ticket_type(
        agency.events["workshop"].id,
        {
            "name": "Workshop and dinner",
            "price": Decimal(950),
            "quantity": 15,
            "sales_start": build_local_time(5, 9),
            "sales_end": build_local_time(20, 18),
        },
    )
