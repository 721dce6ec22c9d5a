import logging
from datetime import timedelta

from flask import current_app
from sqlalchemy import select

from tarhab.adapters.errors import DeliveryError
from tarhab.core.background import schedule_job
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.tenancy import across_workspaces, activate_workspace
from tarhab.mail.delivery import send_due_deliveries
from tarhab.messaging.models import MessageSend, WhatsAppAccount
from tarhab.messaging.sending import send_to_guest
from tarhab.messaging.whatsapp_account import REFRESH_INTERVAL, refresh_account
from tarhab.workspaces.models import Workspace

logger = logging.getLogger(__name__)


@schedule_job(timedelta(seconds=3))
def send_queued_messages() -> None:
    send_due_deliveries(MessageSend, send_to_guest)


@schedule_job(timedelta(seconds=30))
def refresh_whatsapp_accounts() -> None:
    while True:
        # A new context gives a new database session, which each workspace needs.
        with current_app.app_context():
            account = _claim_due_account()
            if account is None:
                return
            try:
                refresh_account(account)
            except DeliveryError as error:
                logger.warning("WhatsApp account %s was not refreshed: %s", account.id, error)
            db.session.commit()


def _claim_due_account() -> WhatsAppAccount | None:
    statement = (
        select(WhatsAppAccount)
        .join(Workspace, Workspace.id == WhatsAppAccount.workspace_id)
        .where(WhatsAppAccount.refresh_due_at <= get_now(), Workspace.deleted_at.is_(None))
        .limit(1)
        .with_for_update(skip_locked=True, of=WhatsAppAccount)
    )
    account = db.session.scalar(across_workspaces(statement))
    if account:
        activate_workspace(db.session.get_one(Workspace, account.workspace_id))
        account.refresh_due_at = get_now() + REFRESH_INTERVAL
        db.session.commit()
    return account
