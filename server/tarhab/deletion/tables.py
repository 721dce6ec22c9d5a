"""What happens to each workspace table on deletion. A test requires every table to be listed."""

from sqlalchemy import Table

from tarhab.core.database import db

# Written to the export, one CSV file each.
EXPORTED_TABLES = (
    "activity_notes",
    "check_in_scans",
    "contacts",
    "events",
    "expenses",
    "form_fields",
    "guests",
    "invoices",
    "members",
    "message_sends",
    "message_templates",
    "messages",
    "microsites",
    "payments",
    "quotations",
    "tasks",
    "ticket_invoices",
    "ticket_types",
)

# Get no CSV file: credentials, bookkeeping, and what the export holds as image and XML files.
INTERNAL_TABLES = (
    "einvoice_credentials",
    "einvoice_documents",
    "einvoice_onboardings",
    "einvoice_responses",
    "invitations",
    "media",
    "number_counters",
    "outgoing_emails",
    "scanners",
    "stored_responses",
    "whatsapp_accounts",
    "workspace_exports",
)

# Outlive the purge until the legal retention ends.
RETAINED_TABLES = ("invoices", "einvoice_documents", "einvoice_responses")

# Outlive the purge while an e-invoice still waits to be submitted.
SUBMISSION_TABLES = ("einvoice_credentials",)


def list_workspace_tables() -> list[Table]:
    """Return the tables that have a `workspace_id`, each after the tables that it references."""
    return [table for table in db.metadata.sorted_tables if "workspace_id" in table.c]
