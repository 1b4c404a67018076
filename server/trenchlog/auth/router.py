from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from trenchlog.auth import codes, service
from trenchlog.auth.schemas import (
    CodeRequest,
    RefreshTokenInput,
    SignInInput,
    SignInResult,
    TokenPair,
)
from trenchlog.dependencies import ClientAddress, PrivilegedSession
from trenchlog.mail.smtp import send_mail
from trenchlog.translation import RequestLanguage

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(
    body: CodeRequest, client_address: ClientAddress, language: RequestLanguage
) -> None:
    code = await run_in_threadpool(codes.issue_code, body.email, client_address)
    await send_mail(body.email, codes.build_code_mail(code, language))


@router.post("/session")
def sign_in(
    session: PrivilegedSession, body: SignInInput, client_address: ClientAddress
) -> SignInResult:
    return service.sign_in(session, body, client_address)


@router.post("/refresh")
def refresh_tokens(session: PrivilegedSession, body: RefreshTokenInput) -> TokenPair:
    return service.refresh_tokens(session, body.refresh_token)


@router.post("/sign-out", status_code=204)
def sign_out(session: PrivilegedSession, body: RefreshTokenInput) -> None:
    service.sign_out(session, body.refresh_token)
