"""The vocabulary of `tests/<feature>/authorization.py`, which the authorization matrix reads.

Each of those files defines:
- `RECORDS`: id name -> `function(owner, ids)` that creates a record and returns its id.
  A path parameter uses the entry of the same name. `ids[name]` creates each record once.
- `OPERATIONS`: "METHOD /path" -> `Operation`, for every operation of the feature.
"""

from collections.abc import Callable
from dataclasses import dataclass, field

ANYONE = ("anonymous", "staff", "manager", "owner")
ALL_ROLES = ("staff", "manager", "owner")
MANAGERS = ("manager", "owner")
OWNERS = ("owner",)


@dataclass(frozen=True)
class Operation:
    """Who may call an operation, and a well-formed request. Each function takes `ids`."""

    roles: tuple[str, ...]
    body: Callable | None = None
    query: Callable | None = None
    form: Callable | None = None
    # Path parameter -> id name, where the parameter's own record does not suit this operation.
    path_ids: dict[str, str] = field(default_factory=dict)
    # Id names that are sent inside a batch, where a foreign one is reported per item.
    batch_ids: tuple[str, ...] = ()
