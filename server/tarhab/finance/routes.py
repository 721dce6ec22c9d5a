from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import require_roles
from tarhab.finance.operations import EventFinance, calculate_event_finance
from tarhab.finance.schemas import EventFinanceSchema
from tarhab.workspaces.models import MANAGERS

blueprint = Blueprint("finance", __name__)


@blueprint.get("/events/<uuid:event_id>/finance")
@require_roles(MANAGERS)
@blueprint.response(200, EventFinanceSchema)
def get_event_finance(event_id: UUID) -> EventFinance:
    """Get an event's payments received, approved expenses and profit."""
    return calculate_event_finance(event_id)
