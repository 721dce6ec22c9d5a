"""What a guest can do with the token of their ticket page."""

import re

from flask_babel import gettext as _
from sqlalchemy import select

from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.errors import NotFoundError, RuleError
from tarhab.core.tenancy import across_workspaces, activate_workspace
from tarhab.guests.models import Guest
from tarhab.guests.operations import cancel_guest, lock_guest
from tarhab.tickets.ticket import Ticket, load_ticket
from tarhab.workspaces.models import Workspace

_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]+")


def open_ticket(token: str) -> Ticket:
    """Find the ticket of `token` and activate its workspace."""
    if not _TOKEN_PATTERN.fullmatch(token):
        raise NotFoundError()
    statement = (
        select(Workspace, Guest)
        .join(Guest, Guest.workspace_id == Workspace.id)
        .where(Guest.ticket_token == token)
        .where(Guest.erased_at.is_(None), Workspace.deleted_at.is_(None))
    )
    row = db.session.execute(across_workspaces(statement)).first()
    if row is None:
        raise NotFoundError()
    workspace, guest = row
    activate_workspace(workspace)
    return load_ticket(guest)


def cancel_ticket(ticket: Ticket) -> None:
    """Does nothing for a ticket that is already cancelled."""
    lock_guest(ticket.guest.id)
    if not ticket.is_valid:
        return
    if not ticket.is_cancellable:
        raise RuleError("ticket_not_cancellable", _("This ticket can no longer be cancelled."))
    cancel_guest(ticket.guest.id)


def opt_out_guest(guest: Guest) -> None:
    """Stop the organizer's messages to `guest`. A ticket that is asked for is still emailed."""
    guest.opted_out_at = guest.opted_out_at or get_now()


def opt_in_guest(guest: Guest) -> None:
    guest.opted_out_at = None
