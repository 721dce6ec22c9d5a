"""The sample records and operations that the `tests/<feature>/authorization.py` files define."""

from tarhab.core.discovery import import_matching_modules

AUTHORIZATION_MODULES = import_matching_modules("tests", "*/authorization.py")

OPERATIONS = {
    name: case for module in AUTHORIZATION_MODULES for name, case in module.OPERATIONS.items()
}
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
