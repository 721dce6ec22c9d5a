from tarhab.events.models import Event


def advance_guest_revision(event: Event) -> int:
    """Return the `revision` for the guests that this transaction changes.

    `event` must be locked: the lock makes revisions commit in order, so no phone skips one.
    """
    event.guest_revision += 1
    return event.guest_revision
