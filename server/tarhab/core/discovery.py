from importlib import import_module
from pathlib import Path
from types import ModuleType


def import_matching_modules(package: str, pattern: str) -> list[ModuleType]:
    """Import the modules of `package` whose relative path matches the glob `pattern`."""
    directory = Path(import_module(package).__path__[0])
    paths = sorted(path.relative_to(directory) for path in directory.glob(pattern))
    return [import_module(".".join([package, *path.with_suffix("").parts])) for path in paths]
