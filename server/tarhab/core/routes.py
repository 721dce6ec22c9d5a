from flask_smorest import Blueprint
from marshmallow import fields
from sqlalchemy import literal, select

from tarhab.core.database import db
from tarhab.core.schemas import OutputSchema

blueprint = Blueprint("health", __name__)


class HealthSchema(OutputSchema):
    status = fields.String()


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Check that the server and its database answer."""
    db.session.execute(select(literal(1)))
    return {"status": "ok"}
