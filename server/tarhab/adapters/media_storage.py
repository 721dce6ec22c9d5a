"""Keeps files under one directory, with a subdirectory per workspace."""

import shutil
from pathlib import Path
from uuid import UUID

from tarhab.config import get_settings


class MediaStorage:
    def __init__(self, directory: Path, workspace_id: UUID) -> None:
        self._directory = directory.resolve() / str(workspace_id)

    def get_path(self, file_id: UUID) -> Path:
        return self._directory / str(file_id)

    def prepare_path(self, file_id: UUID) -> Path:
        """Return the path to write `file_id` to, creating its directory."""
        self._directory.mkdir(parents=True, exist_ok=True)
        return self.get_path(file_id)

    def delete_all_files(self) -> None:
        if self._directory.exists():
            shutil.rmtree(self._directory)


def open_media_storage(workspace_id: UUID) -> MediaStorage:
    return MediaStorage(get_settings().media_directory, workspace_id)
