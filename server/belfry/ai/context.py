"""The user's records as the language features take them."""

from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class NamedRecord:
    id: UUID
    name: str


@dataclass(frozen=True)
class PastExpense:
    note: str
    category_name: str
