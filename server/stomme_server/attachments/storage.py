"""The attachment directory: `<home id>/<sha256>` for files, `uploads/` for unverified ones."""

import hashlib
import os
import shutil
import time
from asyncio import to_thread
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import Depends, UploadFile

from stomme_server.settings import MEBIBYTE, SettingsDependency

ABANDONED_UPLOAD_AGE_SECONDS = 3600


@dataclass(frozen=True)
class TemporaryFile:
    path: Path
    sha256: str
    byte_count: int


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class FileStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        # On the same file system as the final paths, so that a rename is atomic.
        self._upload_directory = directory / "uploads"

    def get_path(self, home_id: UUID, sha256: str) -> Path:
        return self._directory / str(home_id) / sha256

    @asynccontextmanager
    async def write_temporary(self, upload: UploadFile) -> AsyncIterator[TemporaryFile]:
        """Writes `upload` to disk, and removes it on exit unless `publish` has renamed it."""
        await aiofiles.os.makedirs(self._upload_directory, exist_ok=True)
        path = self._upload_directory / uuid4().hex
        digest = hashlib.sha256()
        byte_count = 0
        try:
            async with aiofiles.open(path, "wb") as file:
                while chunk := await upload.read(MEBIBYTE):
                    digest.update(chunk)
                    byte_count += await file.write(chunk)
                await file.flush()
                await to_thread(os.fsync, file.fileno())
            yield TemporaryFile(path, digest.hexdigest(), byte_count)
        finally:
            path.unlink(missing_ok=True)

    async def publish(self, home_id: UUID, file: TemporaryFile) -> None:
        path = self.get_path(home_id, file.sha256)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        await aiofiles.os.replace(file.path, path)
        # The app never uploads an acknowledged file again, so it must survive a power failure.
        for directory in (path.parent, self._directory):
            await to_thread(sync_directory, directory)

    async def remove_file(self, home_id: UUID, sha256: str) -> None:
        await to_thread(self.get_path(home_id, sha256).unlink, missing_ok=True)

    async def remove_home(self, home_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await to_thread(shutil.rmtree, self._directory / str(home_id))

    async def remove_abandoned_uploads(self) -> None:
        """Removes the temporary files of workers that were killed during an upload."""
        for path in await to_thread(list, self._upload_directory.glob("*")):
            with suppress(FileNotFoundError):
                if (
                    time.time() - await aiofiles.os.path.getmtime(path)
                    > ABANDONED_UPLOAD_AGE_SECONDS
                ):
                    await aiofiles.os.remove(path)


async def get_storage(settings: SettingsDependency) -> FileStorage:
    return FileStorage(settings.attachment_directory)


StorageDependency = Annotated[FileStorage, Depends(get_storage)]
