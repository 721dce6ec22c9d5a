from dev.seeds.agency import Agency, build_local_time
from tarhab.contacts.models import ContactKind
from tarhab.contacts.operations import create_contact, create_note

# Short name: kind, name, company.
_CONTACTS = {
    "najm": (ContactKind.CLIENT, "Sara Al-Dossari", "Najm Capital"),
    "qahtani": (ContactKind.CLIENT, "فهد القحطاني", None),
    "gulf_build": (ContactKind.CLIENT, "Tariq Haddad", "Gulf Build Group"),
    "studio": (ContactKind.CLIENT, "Lina Farouk", "Studio Five"),
    "wadi": (ContactKind.LEAD, "منيرة السبيعي", "وادي التقنية"),
    "nordic": (ContactKind.LEAD, "Jörg Müller", "Nordic Ledger"),
    "caterer": (ContactKind.VENDOR, "Yousef Bakr", "Dar Al Diyafa"),
    "sound": (ContactKind.VENDOR, "Adel Mansour", "Sawt Pro"),
    "printer": (ContactKind.VENDOR, "هند العمري", "مطبعة حبر"),
}
_TAGS = {
    "najm": ["VIP", "Finance"],
    "qahtani": ["Wedding"],
    "gulf_build": ["Exhibition"],
    "nordic": ["Finance", "Referral"],
    "caterer": ["Preferred"],
}
# Contact, days ago, text.
_NOTES = [
    ("najm", 1, "Wants a bigger majlis for next year’s VIPs. Call back after the summit."),
    ("wadi", 3, "تخطط لحفل إطلاق منتج في أبريل لنحو 300 ضيف. تنتظر عرض سعر مبدئي."),
    ("caterer", 9, "Needs the final head count 72 hours before each event."),
]
_BUSINESS_DETAILS = {
    "vat_number": "310000000000003",
    "cr_number": "1010000002",
    "street": "طريق الملك فهد",
    "building_number": "7755",
    "district": "حي العقيق",
    "city": "الرياض",
    "postal_code": "13519",
}


def seed_records(agency: Agency) -> None:
    for index, (key, (kind, name, company)) in enumerate(_CONTACTS.items()):
        agency.contacts[key] = create_contact(
            {
                "kind": kind,
                "name": name,
                "company": company,
                "email": f"hello@{key.replace('_', '')}.example",
                "phone": f"+96655000010{index}",
                "tags": _TAGS.get(key, []),
                **(_BUSINESS_DETAILS if key == "najm" else {}),
            }
        )
    for key, days_ago, text in _NOTES:
        values = {"text": text, "created_at": build_local_time(-days_ago, 11)}
        create_note(agency.manager, agency.contacts[key].id, values)
