"""One-time sign-in codes. Nothing here reads the users table, so nothing reveals an account."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from trenchlog.auth.models import SignInCode
from trenchlog.auth.schemas import CODE_LENGTH
from trenchlog.database import get_current_time, open_privileged_session
from trenchlog.errors import ApiError, ErrorCode
from trenchlog.mail.content import MailContent
from trenchlog.rate_limits import RateLimit
from trenchlog.signing import compute_keyed_hash
from trenchlog.translation import Catalogue, Language

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5

# The limits per address are wide because a whole crew can share one router or carrier gateway.
REQUESTS_PER_EMAIL = RateLimit("code-requests-per-email", "5 per 15 minutes")
REQUESTS_PER_ADDRESS = RateLimit("code-requests-per-address", "300 per 15 minutes")
FAILURES_PER_EMAIL = RateLimit("code-failures-per-email", "15 per hour")
FAILURES_PER_ADDRESS = RateLimit("code-failures-per-address", "200 per hour")

catalogue = Catalogue("trenchlog.auth")


def hash_email(email: str) -> str:
    return compute_keyed_hash("sign-in-email", email)


def hash_code(email: str, code: str) -> str:
    return compute_keyed_hash("sign-in-code", f"{email}:{code}")


def issue_code(email: str, client_address: str) -> str:
    """Replace the pending code of `email`, in a session that ends before the mail is sent."""
    REQUESTS_PER_ADDRESS.consume(client_address)
    REQUESTS_PER_EMAIL.consume(email)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    now = get_current_time()
    values = {
        "code_hash": hash_code(email, code),
        "failed_attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    with open_privileged_session() as session:
        session.execute(delete(SignInCode).where(SignInCode.expires_at < now))
        session.execute(
            insert(SignInCode)
            .values(email_hash=hash_email(email), **values)
            .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
        )
        session.commit()
    return code


def redeem_code(session: Session, email: str, code: str, client_address: str) -> None:
    """Delete the matching code in the caller's transaction, or commit the failure and raise."""
    FAILURES_PER_ADDRESS.check(client_address)
    FAILURES_PER_EMAIL.check(email)
    # The row lock serializes concurrent attempts, which keeps the attempt count exact.
    pending = session.get(SignInCode, hash_email(email), with_for_update=True)
    if (
        pending is None
        or pending.expires_at <= get_current_time()
        or pending.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE
    ):
        error_code = ErrorCode.CODE_EXPIRED
    elif hmac.compare_digest(pending.code_hash, hash_code(email, code)):
        session.delete(pending)
        REQUESTS_PER_EMAIL.reset(email)
        return
    else:
        pending.failed_attempt_count += 1
        session.commit()
        error_code = ErrorCode.INVALID_CODE
    FAILURES_PER_ADDRESS.consume(client_address)
    FAILURES_PER_EMAIL.consume(email)
    raise ApiError(error_code)


def build_code_mail(code: str, language: Language) -> MailContent:
    return MailContent(
        language=language,
        subject=catalogue.get_text(language, "subject", code=code),
        heading=catalogue.get_text(language, "heading"),
        body=catalogue.get_text(language, "body", minutes=CODE_LIFETIME // timedelta(minutes=1)),
        footer=catalogue.get_text(language, "footer"),
        code=code,
    )
