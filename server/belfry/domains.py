from importlib import import_module
from pathlib import Path
from types import ModuleType


def import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `belfry.<domain>.<module_name>` from every domain package that has it."""
    paths = sorted(Path(__file__).parent.glob(f"*/{module_name}.py"))
    return [import_module(f"belfry.{path.parent.name}.{module_name}") for path in paths]
