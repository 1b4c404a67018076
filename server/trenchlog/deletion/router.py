from fastapi import APIRouter

from trenchlog.deletion import service
from trenchlog.deletion.schemas import DeletionCheck, DeletionInput, DeletionRequest
from trenchlog.dependencies import CurrentUserId, PrivilegedSession, UserSession
from trenchlog.users.schemas import User

router = APIRouter(prefix="/me", tags=["deletion"])


@router.get("/deletion-check")
def check_deletion(session: UserSession) -> DeletionCheck:
    """List the projects that have no manager besides the user."""
    return service.check_deletion(session, session.user_id)


@router.post("/deletion-request")
def request_deletion(
    user_id: CurrentUserId, session: PrivilegedSession, body: DeletionInput
) -> DeletionRequest:
    """Promote the successors and revoke every sign-in. The user is erased after 14 days."""
    return service.request_deletion(session, user_id, body.successors)


@router.delete("/deletion-request")
def cancel_deletion(user_id: CurrentUserId, session: PrivilegedSession) -> User:
    return User.model_validate(service.cancel_deletion(session, user_id))
