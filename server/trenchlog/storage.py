"""Files under STORAGE_DIRECTORY, addressed by a relative key that the server generates."""

import os
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

from trenchlog.config import get_settings
from trenchlog.errors import ApiError, ErrorCode

TEMPORARY_SUFFIX = ".tmp"
# Longer than the worker's task time limit, which bounds the slowest write.
MAX_TEMPORARY_FILE_AGE_S = 60 * 60


def get_file_path(key: str) -> Path:
    return get_settings().storage_directory / key


def require_file(key: str) -> Path:
    """Return the path of a file to download. A restored database can list files that are gone."""
    path = get_file_path(key)
    if not path.is_file():
        raise ApiError(ErrorCode.NOT_FOUND)
    return path


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def create_directory(directory: Path) -> None:
    if not directory.is_dir():
        create_directory(directory.parent)
        directory.mkdir(exist_ok=True)
        sync_directory(directory.parent)


@contextmanager
def open_atomic_writer(key: str) -> Iterator[BinaryIO]:
    """Yield a file that appears under `key`, complete and durable, only if the block succeeds."""
    path = get_file_path(key)
    create_directory(path.parent)
    temporary_path = path.with_name(f"{uuid4()}{TEMPORARY_SUFFIX}")
    try:
        with temporary_path.open("wb") as file:
            yield file
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    except BaseException:
        temporary_path.unlink(missing_ok=True)
        raise
    sync_directory(path.parent)


def write_file(key: str, content: bytes) -> None:
    with open_atomic_writer(key) as file:
        file.write(content)


def delete_abandoned_files() -> None:
    """Delete the temporary files that killed processes have left."""
    for path in get_settings().storage_directory.rglob(f"*{TEMPORARY_SUFFIX}"):
        # A writer can rename its file after the listing.
        with suppress(FileNotFoundError):
            if time.time() - path.stat().st_mtime > MAX_TEMPORARY_FILE_AGE_S:
                path.unlink()
