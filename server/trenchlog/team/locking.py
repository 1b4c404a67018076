from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session


def lock_team(session: Session, project_id: UUID) -> None:
    """Serialize changes to a project's members, invites and status until the transaction ends.

    Call it before the role check, so that the check sees the preceding change.
    """
    session.execute(select(func.lock_team(project_id)))
