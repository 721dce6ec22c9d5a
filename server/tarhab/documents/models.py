from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.database import Base, JsonObject
from tarhab.core.money import Totals, sum_totals
from tarhab.core.tenancy import WorkspaceScoped
from tarhab.documents.lines import Line


class Document:
    """Mixin for a quotation, invoice or credit note. Assigning `lines` sets the totals."""

    number: Mapped[str]
    stored_lines: Mapped[list[JsonObject]] = mapped_column("lines")
    subtotal: Mapped[Decimal]
    vat_total: Mapped[Decimal]
    total: Mapped[Decimal]
    notes: Mapped[str | None]

    @property
    def lines(self) -> Sequence[Line]:
        return [Line.from_json(stored) for stored in self.stored_lines]

    @lines.setter
    def lines(self, lines: Sequence[Line]) -> None:
        totals = sum_totals(Totals(line.net_amount, line.vat_amount) for line in lines)
        self.stored_lines = [line.to_json() for line in lines]
        self.subtotal = totals.subtotal
        self.vat_total = totals.vat_total
        self.total = totals.total


class NumberCounter(WorkspaceScoped, Base):
    """The last number of one series. A sequence would leave a gap at each rollback."""

    __tablename__ = "number_counters"
    __table_args__ = (UniqueConstraint("workspace_id", "prefix"),)

    prefix: Mapped[str]
    last_value: Mapped[int]
