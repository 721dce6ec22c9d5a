"""Refuse changes to an issued invoice or credit note."""

from alembic import op

revision = "0003"
down_revision = "0002"

# References can still become NULL and rows can be deleted, for purges and retention expiry.
_CREATE_FUNCTION = """
CREATE FUNCTION refuse_invoice_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF (NEW.id, NEW.workspace_id, NEW.kind, NEW.number, NEW.original_invoice_id,
        NEW.issued_at, NEW.timezone, NEW.issue_date, NEW.supply_date, NEW.due_date,
        NEW.lines, NEW.subtotal, NEW.vat_total, NEW.total, NEW.notes, NEW.credit_reason)
        IS DISTINCT FROM
       (OLD.id, OLD.workspace_id, OLD.kind, OLD.number, OLD.original_invoice_id,
        OLD.issued_at, OLD.timezone, OLD.issue_date, OLD.supply_date, OLD.due_date,
        OLD.lines, OLD.subtotal, OLD.vat_total, OLD.total, OLD.notes, OLD.credit_reason)
    THEN
        RAISE integrity_constraint_violation USING MESSAGE =
            'The number, dates, lines and totals of ' || OLD.number || ' are immutable.';
    END IF;

    IF (NEW.seller, NEW.buyer) IS DISTINCT FROM (OLD.seller, OLD.buyer)
        AND OLD.submission_status IS DISTINCT FROM 'rejected'
    THEN
        RAISE integrity_constraint_violation USING MESSAGE =
            'The seller and buyer of ' || OLD.number || ' are immutable unless ZATCA rejected it.';
    END IF;

    IF (NEW.event_id IS NOT NULL AND NEW.event_id IS DISTINCT FROM OLD.event_id)
        OR (NEW.client_id IS NOT NULL AND NEW.client_id IS DISTINCT FROM OLD.client_id)
        OR (NEW.quotation_id IS NOT NULL AND NEW.quotation_id IS DISTINCT FROM OLD.quotation_id)
    THEN
        RAISE integrity_constraint_violation USING MESSAGE =
            'The references of ' || OLD.number || ' are immutable, except to become NULL.';
    END IF;

    RETURN NEW;
END
$$
"""


def upgrade() -> None:
    op.execute(_CREATE_FUNCTION)
    op.execute(
        "CREATE TRIGGER refuse_invoice_change BEFORE UPDATE ON invoices"
        " FOR EACH ROW EXECUTE FUNCTION refuse_invoice_change()"
    )


def downgrade() -> None:
    op.execute("DROP TRIGGER refuse_invoice_change ON invoices")
    op.execute("DROP FUNCTION refuse_invoice_change")
