import os
import time
from uuid import uuid4

import pytest

from trenchlog import storage
from trenchlog.worker import BEAT_SCHEDULE, celery_app

EXPIRED_AGE_S = storage.MAX_TEMPORARY_FILE_AGE_S + 60


@pytest.mark.parametrize(
    ("file_name", "age_s", "is_kept"),
    [("a.tmp", EXPIRED_AGE_S, False), ("a.tmp", 0, True), ("a.jpg", EXPIRED_AGE_S, True)],
)
def test_periodic_task_deletes_only_old_temporary_files(file_name, age_s, is_kept):
    key = f"photos/{uuid4()}/{file_name}"
    storage.write_file(key, b"content")
    path = storage.get_file_path(key)
    os.utime(path, (time.time() - age_s,) * 2)

    celery_app.tasks[BEAT_SCHEDULE["purge-files"]["task"]]()

    assert path.exists() == is_kept
