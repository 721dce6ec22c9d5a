from datetime import timedelta

from tarhab.core.background import schedule_job
from tarhab.sso.operations import delete_expired_grants


@schedule_job(timedelta(minutes=10))
def purge_sso_grants() -> None:
    delete_expired_grants()
