import re
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

from tarhab.core.background import run_job
from tarhab.core.clock import get_now
from tarhab.deletion.export import build_pending_exports
from tarhab.deletion.jobs import purge_deleted_workspaces
from tarhab.mail.jobs import send_queued_emails
from tests.support.api import Api


def request_export_url(app, owner, workspace_id, mailbox):
    email = owner.get("/me")["email"]
    owner.delete(f"/workspaces/{workspace_id}")
    run_job(app, build_pending_exports)
    run_job(app, send_queued_emails)
    return re.search(r"https://\S+", mailbox.list_mails(email)[0].get_body("plain"))[0]


def download_export(app, owner, workspace_id, mailbox):
    url = request_export_url(app, owner, workspace_id, mailbox)
    return ZipFile(BytesIO(Api(app).send("GET", url).data))


def purge_after(app, time_machine, **delay):
    time_machine.move_to(get_now() + timedelta(**delay))
    run_job(app, purge_deleted_workspaces)
