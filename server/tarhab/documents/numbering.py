from enum import StrEnum

from sqlalchemy.dialects.postgresql import insert

from tarhab.core.database import db
from tarhab.core.tenancy import get_workspace_id
from tarhab.documents.models import NumberCounter


class NumberSeries(StrEnum):
    QUOTATION = "QUO"
    INVOICE = "INV"
    CREDIT_NOTE = "CN"


def take_next_number(series: NumberSeries) -> str:
    """Return the next number of `series`, whose counter stays locked until the transaction ends."""
    statement = (
        insert(NumberCounter)
        .values(workspace_id=get_workspace_id(), prefix=series.value, last_value=1)
        .on_conflict_do_update(
            index_elements=["workspace_id", "prefix"],
            set_={"last_value": NumberCounter.last_value + 1},
        )
        .returning(NumberCounter.last_value)
    )
    return f"{series}-{db.session.execute(statement).scalar_one():05d}"
