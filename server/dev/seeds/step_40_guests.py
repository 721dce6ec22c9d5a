"""A few hundred invented guests with Arabic and Latin names."""

from datetime import timedelta
from itertools import product
from random import Random

from sqlalchemy import select, update

from dev.seeds.agency import Agency
from tarhab.core.clock import get_now
from tarhab.core.database import JsonObject, db
from tarhab.core.search import normalize_search_text
from tarhab.events.models import Event
from tarhab.guests.bulk import NewGuest, add_guests
from tarhab.guests.company import is_company_field
from tarhab.guests.invitations import record_rsvp
from tarhab.guests.models import Guest, RsvpStatus
from tarhab.guests.operations import cancel_guest
from tarhab.registration.models import FormField, FormFieldKind
from tarhab.registration.ticket_types import list_ticket_types

# Event: guest count, and the share of names in Arabic script.
_GUEST_LISTS = {
    "summit": (340, 0.35), "wedding": (112, 1.0), "expo": (118, 0.4), "gala": (64, 0.5),
}  # fmt: skip
_GUESTS_PER_CANCELLATION = 30
_RSVP_WEIGHTS = {RsvpStatus.ACCEPTED: 55, RsvpStatus.PENDING: 33, RsvpStatus.DECLINED: 12}

_GIVEN_NAMES = {
    "Abdullah": "عبدالله", "Amal": "أمل", "Faisal": "فيصل", "Hessa": "حصة", "Khalid": "خالد",
    "Layla": "ليلى", "Maha": "مها", "Nawaf": "نواف", "Osama": "أسامة", "Rana": "رنا",
    "Salman": "سلمان", "Shahad": "شهد", "Turki": "تركي", "Yara": "يارا", "Ziyad": "زياد",
    "Bandar": "بندر", "Dana": "دانة", "Ghada": "غادة", "Ibrahim": "إبراهيم", "Jawaher": "جواهر",
    "Majed": "ماجد", "Nouf": "نوف", "Waleed": "وليد", "Lama": "لمى", "Abeer": "عبير",
    "Adel": "عادل", "Afnan": "أفنان", "Ahmed": "أحمد", "Ali": "علي", "Anas": "أنس",
    "Arwa": "أروى", "Aseel": "أسيل", "Badr": "بدر", "Basma": "بسمة", "Dalal": "دلال",
    "Fahad": "فهد", "Farah": "فرح", "Hala": "هالة", "Hassan": "حسن", "Huda": "هدى",
    "Jamal": "جمال", "Joud": "جود", "Lina": "لينا", "Mishal": "مشعل", "Mona": "منى",
    "Nada": "ندى", "Naif": "نايف", "Rakan": "راكان", "Rawan": "روان", "Saad": "سعد",
    "Sami": "سامي", "Sultan": "سلطان", "Talal": "طلال", "Wafa": "وفاء", "Yousef": "يوسف",
}  # fmt: skip
_FAMILY_NAMES = {
    "Al-Otaibi": "العتيبي", "Al-Zahrani": "الزهراني", "Al-Shammari": "الشمري",
    "Al-Mutairi": "المطيري", "Al-Harbi": "الحربي", "Nasser": "ناصر", "Al-Dossari": "الدوسري",
    "Al-Qahtani": "القحطاني", "Al-Ghamdi": "الغامدي", "Rashed": "راشد", "Al-Subaie": "السبيعي",
    "Haddad": "حداد", "Al-Anazi": "العنزي", "Bakr": "بكر", "Al-Juhani": "الجهني",
    "Mansour": "منصور",
}  # fmt: skip
_VISITOR_NAMES = [
    "Daniel Okafor", "José Lindqvist", "Jörg Müller", "Zoë Marín", "Priya Raman", "Chen Wei",
    "Amélie Laurent", "Aaron Whitfield", "Elif Yılmaz", "Adaeze Nwosu", "Tomás Ferreira",
]  # fmt: skip
_COMPANIES = [
    "Najm Capital", "Lagos Pay", "Nordic Ledger", "Wadi Ventures", "Sanad Bank", "Rawi Labs",
    "Gulf Build", "Masar Logistics", "مصرف الواحة", "تمويل الجزيرة", "شركة مدار التقنية",
]  # fmt: skip


def seed_records(agency: Agency) -> None:
    random = Random(40)
    for key, (guest_count, arabic_share) in _GUEST_LISTS.items():
        event = agency.events[key]
        guests = _build_guests(random, event, guest_count, arabic_share)
        if event.is_invitation_only:
            _invite_guests(random, event, guests)
        else:
            add_guests(event, guests)
            for guest in guests[1::_GUESTS_PER_CANCELLATION]:
                cancel_guest(guest.id)
        registered_at = min(event.start_at, get_now()) - timedelta(days=9, minutes=23)
        db.session.execute(
            update(Guest).where(Guest.event_id == event.id).values(created_at=registered_at)
        )


def _invite_guests(random: Random, event: Event, guests: list[NewGuest]) -> None:
    for guest in guests:
        guest.is_vip = random.random() < 0.12
        guest.note = f"طاولة {1 if guest.is_vip else random.randint(2, 20)}"
        guest.companion_allowance = random.choice([0, 1, 1, 2, 3])
    add_guests(event, guests)
    for guest in guests:
        [status] = random.choices(list(_RSVP_WEIGHTS), list(_RSVP_WEIGHTS.values()))
        companion_count = random.randint(0, guest.companion_allowance)
        given_names = random.sample(list(_GIVEN_NAMES.values()), companion_count)
        family_name = guest.name.split()[-1]
        if status != RsvpStatus.PENDING:
            record_rsvp(guest.id, status, [f"{name} {family_name}" for name in given_names])


def _build_guests(random: Random, event: Event, count: int, arabic_share: float) -> list[NewGuest]:
    is_family_event = arabic_share == 1
    seats = [
        ticket_type.id
        for ticket_type in list_ticket_types(event.id)
        for _seat in range(ticket_type.quantity - ticket_type.sold)
    ]
    fields = list(db.session.scalars(select(FormField).where(FormField.event_id == event.id)))
    names = [] if is_family_event else [(name, name) for name in _VISITOR_NAMES]
    for given, family in random.sample(list(product(_GIVEN_NAMES, _FAMILY_NAMES)), count):
        arabic_name = f"{_GIVEN_NAMES[given]} {_FAMILY_NAMES[family]}"
        latin_name = f"{given} {family}"
        names.append((arabic_name if random.random() < arabic_share else latin_name, latin_name))

    guests = []
    ticket_type_ids = random.sample(seats, min(count, len(seats)))
    for (name, latin_name), ticket_type_id in zip(names, ticket_type_ids, strict=False):
        company = random.choice(_COMPANIES) if not is_family_event else None
        company = company if random.random() < 0.7 else None
        has_email = random.random() < (0.4 if is_family_event else 0.95)
        guests.append(
            NewGuest(
                name=name,
                ticket_type_id=ticket_type_id,
                email=_build_email(latin_name) if has_email else None,
                phone=f"+96655000{random.randrange(10_000):04}" if random.random() < 0.8 else None,
                company=company,
                answers=_build_answers(random, fields, company),
            )
        )
    return guests


def _build_email(latin_name: str) -> str:
    *given_names, family_name = normalize_search_text(latin_name).split()
    return f"{given_names[0]}@{family_name}.example"


def _build_answers(random: Random, fields: list[FormField], company: str | None) -> JsonObject:
    answers: JsonObject = {}
    for field in fields:
        if field.kind == FormFieldKind.SELECT:
            answers[str(field.id)] = random.choice(field.options)
        elif field.kind == FormFieldKind.CHECKBOX:
            answers[str(field.id)] = field.required or random.random() < 0.1
        elif company and is_company_field(field):
            answers[str(field.id)] = company
    return answers
