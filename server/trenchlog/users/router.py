from fastapi import APIRouter

from trenchlog.dependencies import UserSession
from trenchlog.users import service
from trenchlog.users.schemas import ProfileInput, User

router = APIRouter(tags=["users"])


@router.get("/me")
def get_profile(session: UserSession) -> User:
    return service.get_profile(session)


@router.put("/me")
def update_profile(session: UserSession, profile: ProfileInput) -> User:
    return service.update_profile(session, profile)
