from datetime import timedelta

from tarhab.accounts.email_codes import delete_expired_codes
from tarhab.accounts.sessions import delete_expired_sessions
from tarhab.core.background import schedule_job


@schedule_job(timedelta(hours=1))
def purge_expired_credentials() -> None:
    delete_expired_codes()
    delete_expired_sessions()
