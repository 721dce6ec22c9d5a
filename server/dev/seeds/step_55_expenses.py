from decimal import Decimal
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

from dev.seeds.agency import Agency, build_local_time
from tarhab.core.money import calculate_vat
from tarhab.expenses.models import ExpenseStatus
from tarhab.expenses.operations import approve_expense, create_expense, reject_expense
from tarhab.media.models import MediaPurpose
from tarhab.media.operations import store_image

APPROVED = ExpenseStatus.APPROVED
PENDING = ExpenseStatus.PENDING_APPROVAL
REJECTED = ExpenseStatus.REJECTED

# Event, category, vendor, net amount, days ago, author, status.
_EXPENSES = [
    ("summit", "Catering", "caterer", 42_000, 2, "manager", APPROVED),
    ("summit", "Sound and lighting", "sound", 31_500, 3, "manager", APPROVED),
    ("summit", "Stage flowers", None, 3_200, 1, "staff", PENDING),
    ("summit", "Printing", "printer", 8_250, 7, "staff", APPROVED),
    ("summit", "Transport", None, 640, 4, "staff", REJECTED),
    ("wedding", "الضيافة", "caterer", 18_000, 5, "manager", APPROVED),
    ("wedding", "التصوير", None, 6_500, 2, "manager", PENDING),
    ("expo", "Venue", None, 38_000, 58, "manager", APPROVED),
    ("expo", "Printing", "printer", 9_400, 53, "staff", APPROVED),
    ("gala", "Catering", "caterer", 21_500, 116, "manager", APPROVED),
]


def seed_records(agency: Agency) -> None:
    for event, category, vendor, amount, days_ago, author_name, status in _EXPENSES:
        author = getattr(agency, author_name)
        spent_at = build_local_time(-days_ago, 12)
        vat_amount = calculate_vat(Decimal(amount), Decimal("0.15"), "SAR")
        photo = _draw_receipt(Decimal(amount), vat_amount)
        values = {
            "category": category,
            "vendor_id": agency.contacts[vendor].id if vendor else None,
            "receipt_id": store_image(author, photo, {"purpose": MediaPurpose.RECEIPT}).id,
            "amount": Decimal(amount),
            "vat_amount": vat_amount,
            "expense_date": spent_at.date(),
            "created_at": spent_at,
        }
        expense = create_expense(author, agency.events[event].id, values)
        if status == APPROVED:
            approve_expense(agency.owner, expense.id)
        elif status == REJECTED:
            reject_expense(agency.owner, expense.id, "The client pays for speaker transport.")


def _draw_receipt(amount: Decimal, vat_amount: Decimal) -> BytesIO:
    image = Image.new("RGB", (480, 600), "#FDFCF8")
    draw = ImageDraw.Draw(image)
    draw.text((240, 90), "TAX INVOICE", "#222", ImageFont.load_default(40), anchor="mm")
    font = ImageFont.load_default(28)
    rows = {"Subtotal": amount, "VAT 15%": vat_amount, "Total SAR": amount + vat_amount}
    for index, (label, value) in enumerate(rows.items()):
        top = 200 + index * 90
        draw.line((40, top - 28, 440, top - 28), "#BBB", 2)
        draw.text((40, top), label, "#222", font)
        draw.text((440, top), f"{value:,.2f}", "#222", font, anchor="ra")
    output = BytesIO()
    image.save(output, "JPEG")
    output.seek(0)
    return output
