from dev.seeds.agency import Agency
from tarhab.contacts.models import ContactKind
from tarhab.contacts.operations import create_contact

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
                **(_BUSINESS_DETAILS if key == "najm" else {}),
            }
        )
