from contextlib import suppress
from pathlib import Path
from typing import Protocol
from uuid import UUID

from belfry.core.errors import DependencyUnavailableError


class FileStorage(Protocol):
    def write_file(self, file_id: UUID, content: bytes) -> None: ...

    def read_file(self, file_id: UUID) -> bytes: ...

    def delete_file(self, file_id: UUID) -> None: ...


class DirectoryFileStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def write_file(self, file_id: UUID, content: bytes) -> None:
        path = self._get_path(file_id)
        try:
            path.parent.mkdir(parents=True, exist_ok=True)
            path.write_bytes(content)
        except OSError as error:
            with suppress(OSError):
                path.unlink()
            raise DependencyUnavailableError("STORAGE_DIRECTORY") from error

    def read_file(self, file_id: UUID) -> bytes:
        return self._get_path(file_id).read_bytes()

    def delete_file(self, file_id: UUID) -> None:
        self._get_path(file_id).unlink(missing_ok=True)

    def _get_path(self, file_id: UUID) -> Path:
        return self._directory / file_id.hex[:2] / file_id.hex
