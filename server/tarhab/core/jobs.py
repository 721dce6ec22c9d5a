from datetime import timedelta

from tarhab.core.background import schedule_job
from tarhab.core.idempotency import delete_expired_responses


@schedule_job(timedelta(hours=1))
def purge_stored_responses() -> None:
    delete_expired_responses()
