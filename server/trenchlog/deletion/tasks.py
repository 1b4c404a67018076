from uuid import UUID

from trenchlog.deletion import erasure
from trenchlog.worker import celery_app


@celery_app.task(name="deletion.erase_due_users")
def erase_due_users() -> None:
    """Queue one task per user, so that one failure delays no other erasure."""
    for user_id in erasure.list_due_user_ids():
        erase_user.delay(str(user_id))


@celery_app.task(name="deletion.erase_user")
def erase_user(user_id: str) -> None:
    erasure.erase_user(UUID(user_id))
