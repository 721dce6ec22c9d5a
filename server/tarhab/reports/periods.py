from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression, and_


@dataclass(frozen=True)
class Period:
    """Whole days in the workspace's time zone, including `first_day` and `last_day`."""

    first_day: date
    last_day: date
    timezone: str

    def build_day_filter(self, column: SQLColumnExpression[date]) -> ColumnElement[bool]:
        return column.between(self.first_day, self.last_day)

    def build_instant_filter(
        self, column: SQLColumnExpression[datetime | None]
    ) -> ColumnElement[bool]:
        zone = ZoneInfo(self.timezone)
        start = datetime.combine(self.first_day, time.min, zone)
        end = datetime.combine(self.last_day + timedelta(days=1), time.min, zone)
        return and_(column >= start, column < end)

    def list_months(self) -> list[date]:
        """Return the first day of each month that the period touches."""
        months = [self.first_day.replace(day=1)]
        while (month := (months[-1] + timedelta(days=31)).replace(day=1)) <= self.last_day:
            months.append(month)
        return months
