from dev.seeds.agency import Agency, build_local_time
from tarhab.tasks.models import Task, TaskStatus
from tarhab.tasks.operations import approve_task, create_task, move_task, reject_task

_TODO, _STARTED, _DONE = TaskStatus.TODO, TaskStatus.IN_PROGRESS, TaskStatus.DONE
_SUBMITTED, _REJECTED = TaskStatus.AWAITING_APPROVAL, TaskStatus.REJECTED

# Event, title, assignee, due time as (day offset, hour), requires approval, status.
_TASKS = (
    ("summit", "Stage lighting check", "staff", (-1, 18), False, _TODO),
    ("summit", "Confirm lunch count with the caterer", "manager", (1, 11), True, _TODO),
    ("summit", "Print spare badges for walk-ins", "owner", (1, 8), False, _TODO),
    ("summit", "Send the speakers their thank-you notes", "manager", (3, 12), False, _TODO),
    ("summit", "VIP parking list", "owner", (-1, 20), False, _STARTED),
    ("summit", "تجهيز ركن القهوة السعودية", "staff", (1, 7), True, _REJECTED),
    ("summit", "Sign off the day two run sheet", "staff", (1, 6), True, _SUBMITTED),
    ("summit", "Book the interpreters", "manager", (-9, 12), False, _DONE),
    ("summit", "Test the door scanners", "staff", (-2, 16), True, _DONE),
    ("summit", "Sign the venue contract", "owner", (-30, 12), False, _DONE),
    ("wedding", "Sign off the floor plan", "staff", (2, 12), True, _SUBMITTED),
    ("wedding", "اعتماد قائمة العشاء مع العائلة", "owner", (4, 17), False, _STARTED),
    ("wedding", "Order the stage flowers", "staff", (6, 12), False, _TODO),
    ("workshop", "Agree the agenda with Studio Five", "owner", (9, 10), False, _TODO),
    ("workshop", "Find a photographer", "manager", None, False, _TODO),
    ("expo", "Mark out the exhibitor stands", "staff", (-53, 12), False, _DONE),
    ("expo", "Collect the civil defense permit", "manager", (-56, 12), False, _DONE),
    ("expo", "Send the attendance report", "manager", (-45, 12), False, _DONE),
    ("gala", "Finalize the seating plan", "owner", (-117, 12), False, _DONE),
    ("gala", "Deliver the partner gifts", "staff", (-116, 12), False, _DONE),
)


def seed_records(agency: Agency) -> None:
    for event_key, title, role, due_time, requires_approval, status in _TASKS:
        values = {
            "title": title,
            "assignee_id": getattr(agency, role).id,
            "due_at": due_time and build_local_time(*due_time),
            "requires_approval": requires_approval,
        }
        task = create_task(agency.events[event_key].id, values, agency.owner)
        _advance_task(agency, task, status)


def _advance_task(agency: Agency, task: Task, status: TaskStatus) -> None:
    move_task(task, _SUBMITTED if status == _REJECTED else status, task.assignee)
    if status == _REJECTED:
        reject_task(task.id, "Move it away from the fire exit.", agency.manager)
    elif status == _DONE:
        if task.requires_approval:
            approve_task(task.id, agency.manager)
        task.completed_at = task.due_at
