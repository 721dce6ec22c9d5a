"""The sample workspaces and their test logins."""

from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from tarhab.accounts.models import User
from tarhab.accounts.operations import get_or_create_user
from tarhab.accounts.sessions import list_memberships
from tarhab.contacts.models import Contact
from tarhab.core.clock import get_today
from tarhab.core.i18n import Language
from tarhab.events.models import Event, EventType
from tarhab.events.operations import create_event
from tarhab.workspaces.models import Member, Role, Workspace
from tarhab.workspaces.operations import add_member, create_workspace, update_workspace

_OWNER_EMAIL = "owner@sadu.example"


@dataclass
class Agency:
    """What the seed steps share. A step adds the records that later steps need, by short name."""

    workspace: Workspace
    owner: Member
    manager: Member
    staff: Member
    contacts: dict[str, Contact] = field(default_factory=dict)
    events: dict[str, Event] = field(default_factory=dict)


def build_local_time(days_from_today: int, hour: int, timezone: str = "Asia/Riyadh") -> datetime:
    day = get_today(timezone) + timedelta(days=days_from_today)
    return datetime.combine(day, time(hour), ZoneInfo(timezone))


def create_agency() -> Agency:
    owner = _create_user(_OWNER_EMAIL, "Noura Khaled")
    workspace = create_workspace(
        owner,
        {"name": "Sadu Events", "country": "SA", "currency": "SAR", "locale": Language.ENGLISH},
    )
    update_workspace(
        {
            "legal_name": "شركة سدو للفعاليات",
            "vat_number": "300000000000003",
            "cr_number": "1010000001",
            "street": "طريق العليا",
            "building_number": "2410",
            "district": "حي العليا",
            "city": "الرياض",
            "postal_code": "12211",
            "payment_instructions": "Bank transfer to SA00 0000 0000 0000 0000 0000",
        }
    )
    [(owner_member, _workspace)] = list_memberships(owner)
    return Agency(
        workspace=workspace,
        owner=owner_member,
        manager=add_member(_create_user("manager@sadu.example", "Reem Aziz"), Role.MANAGER),
        staff=add_member(_create_user("staff@sadu.example", "Omar Saleh"), Role.STAFF),
    )


def create_second_workspace() -> None:
    """A one-person Arabic workspace in a 3-decimal currency, with no VAT number."""
    workspace = create_workspace(
        get_or_create_user(_OWNER_EMAIL),
        {"name": "ليالي الكويت", "country": "KW", "currency": "KWD", "locale": Language.ARABIC},
    )
    create_event(
        {
            "name": "غبقة الشركاء السنوية",
            "type": EventType.CORPORATE,
            "venue": "قاعة الراية، مدينة الكويت",
            "start_at": build_local_time(40, 20, workspace.timezone),
            "end_at": build_local_time(40, 23, workspace.timezone),
            "capacity": 180,
        }
    )


def _create_user(email: str, name: str) -> User:
    user = get_or_create_user(email)
    user.name = name
    return user
