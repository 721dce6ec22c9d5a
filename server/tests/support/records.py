"""Sample records of every kind, from the `RECORDS` of each `tests/<feature>/authorization.py`."""

from tarhab.core.discovery import import_matching_modules

AUTHORIZATION_MODULES = import_matching_modules("tests", "*/authorization.py")

_RECORDS = {
    name: create for module in AUTHORIZATION_MODULES for name, create in module.RECORDS.items()
}


class RecordIds(dict):
    """The ids of one workspace's records, each created at its first use."""

    def __init__(self, owner):
        self.owner = owner

    def __missing__(self, name):
        self[name] = _RECORDS[name](self.owner, self)
        return self[name]


def create_every_record(owner):
    ids = RecordIds(owner)
    return {name: ids[name] for name in _RECORDS}
