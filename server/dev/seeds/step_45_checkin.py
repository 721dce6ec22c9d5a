"""Arrivals at three doors: in progress at the live event, and complete at the past ones."""

from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import select

from dev.seeds.agency import Agency
from tarhab.checkin.models import ShownResult
from tarhab.checkin.uploads import upload_scans
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.records import Values
from tarhab.events.models import Event
from tarhab.guests.models import Guest, GuestStatus

_ARRIVAL_MINUTES = 130
_PEAK_MINUTE = 75
_SCANS_PER_DUPLICATE = 25
_WALK_INS = {"Mazen Al-Amoudi": "Rawi Labs", "هيفاء السديري": "مصرف الواحة", "Nina Petrova": None}


def seed_records(agency: Agency) -> None:
    random = Random(45)
    now = get_now()
    expo, gala = agency.events["expo"], agency.events["gala"]
    arrivals = [
        (agency.events["summit"], 0.72, now - timedelta(minutes=_ARRIVAL_MINUTES)),
        (expo, 0.78, expo.start_at),
        (expo, 0.55, expo.start_at + timedelta(days=1)),
        (gala, 0.9, gala.start_at),
    ]
    agency.events["summit"].is_daily_check_in = expo.is_daily_check_in = True
    doors = {"North door": agency.staff, "Main door": agency.manager, "VIP desk": agency.owner}
    for event, arrived_share, opened_at in arrivals:
        scans = _build_scans(random, event, arrived_share, opened_at)
        for index, (door, member) in enumerate(doors.items()):
            device = {"device_id": f"seed-{index}", "device_name": door}
            upload_scans([{**scan, **device} for scan in scans[index :: len(doors)]], member)
    device = {"device_id": "seed-0", "device_name": "North door"}
    walk_ins = _build_walk_in_scans(agency.events["summit"], now)
    upload_scans([{**scan, **device} for scan in walk_ins], agency.staff)


def _build_walk_in_scans(event: Event, now: datetime) -> list[Values]:
    return [
        {
            "id": uuid4(),
            "event_id": event.id,
            "qr_token": uuid4().hex,
            "scanned_at": now - timedelta(minutes=7 + 20 * index),
            "result": ShownResult.OK,
            "walk_in": {"id": uuid4(), "name": name, "company": company},
        }
        for index, (name, company) in enumerate(_WALK_INS.items())
    ]


def _build_scans(
    random: Random, event: Event, arrived_share: float, opened_at: datetime
) -> list[Values]:
    def build_scan(qr_token: str, minute: float, result: ShownResult) -> Values:
        return {
            "id": uuid4(),
            "event_id": event.id,
            "qr_token": qr_token,
            "scanned_at": opened_at + timedelta(minutes=minute),
            "result": result,
        }

    statement = select(Guest.qr_token).filter_by(event_id=event.id, status=GuestStatus.REGISTERED)
    qr_tokens = db.session.scalars(statement.order_by(Guest.search_text)).all()
    scans = [build_scan("https://menu.example", _ARRIVAL_MINUTES - 4, ShownResult.INVALID)]
    for index, qr_token in enumerate(random.sample(qr_tokens, int(len(qr_tokens) * arrived_share))):
        minute = random.triangular(0, _ARRIVAL_MINUTES, _PEAK_MINUTE)
        scans.append(build_scan(qr_token, minute, ShownResult.OK))
        if index % _SCANS_PER_DUPLICATE == 0:
            later_minute = random.uniform(minute, _ARRIVAL_MINUTES)
            scans.append(build_scan(qr_token, later_minute, ShownResult.DUPLICATE))
    return scans
