import json
import re
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any

PLACEHOLDER_PATTERN = re.compile(r"{(\w+)}")


@dataclass(frozen=True)
class Example:
    """A valid request. `SampleRecords` replaces each `{placeholder}` in `path` and `body`."""

    method: str
    path: str
    body: dict[str, Any] | None = None
    creates: str | None = None
    """The placeholder that stands for the record which this request creates with `{new_id}`."""
    headers: dict[str, str] = field(default_factory=dict)
    form: dict[str, str] | None = None
    files: dict[str, bytes] | None = None
    literal_fields: dict[str, Any] = field(default_factory=dict)
    """Replace fields of `body`, and are not searched for placeholders."""

    @property
    def route(self) -> str:
        return f"{self.method} {self.path.partition('?')[0]}"

    def list_placeholders(self) -> list[str]:
        return list(dict.fromkeys(PLACEHOLDER_PATTERN.findall(json.dumps([self.path, self.body]))))

    def fill_placeholders(self, get_value: Callable[[str], str]) -> tuple[str, dict[str, Any] | None]:
        """Return the path and the body."""
        text = json.dumps([self.path, self.body])
        path, body = json.loads(PLACEHOLDER_PATTERN.sub(lambda match: get_value(match[1]), text))
        return path, body and body | self.literal_fields
