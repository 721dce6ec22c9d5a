from marshmallow import fields

from tarhab.core.fields import Money
from tarhab.core.schemas import OutputSchema


class EventFinanceSchema(OutputSchema):
    revenue = Money()
    expenses = Money()
    profit = Money()
    collected_vat = Money()
    profit_after_vat = Money()
    outstanding = Money()
    expenses_include_vat = fields.Boolean()
