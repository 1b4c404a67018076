from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import AsyncMock

import aiosmtplib
import pytest
from aiosmtplib import SMTPRecipientRefused, SMTPRecipientsRefused
from sqlalchemy import update

from tests import factories
from tests.support import get_error
from trenchlog.auth import codes
from trenchlog.auth.models import SignInCode
from trenchlog.config import SmtpSecurity, get_settings
from trenchlog.database import get_current_time, open_privileged_session
from trenchlog.rate_limits import RateLimit


@pytest.fixture
def email():
    return factories.generate_email()


def request_code(client, email, **options):
    return client.post("/auth/code", json={"email": email}, **options)


def submit_code(client, email, code):
    return client.post("/auth/session", json={"email": email, "code": code})


def sign_in(client, mailbox, email):
    request_code(client, email)
    return submit_code(client, email, mailbox.get_last_code())


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def test_first_sign_in_creates_an_account_without_a_profile(client, mailbox, email):
    result = sign_in(client, mailbox, email).json()

    user = client.get("/me", headers={"Authorization": f"Bearer {result['accessToken']}"}).json()
    assert user == result["user"]
    assert (user["email"], user["displayName"], user["canCreateProjects"]) == (email, None, True)


@pytest.mark.parametrize("template", [" {}\n", "\u00a0{}", "Maria <{}>"])
def test_email_as_typed_or_pasted_is_one_identity(client, mailbox, manager, template):
    response = sign_in(client, mailbox, template.format(manager.email.upper()))

    assert response.json()["user"]["id"] == str(manager.id)


@pytest.mark.parametrize(
    "value",
    ["name", "a@b", "a@example.com\nBcc: b@example.com", "a b@c.de", "=?utf-8?q?b?=@example.com"],
)
def test_malformed_email_names_its_field(client, value):
    assert request_code(client, value).json()["fields"] == {"email": "invalid"}


def test_code_may_contain_spaces(client, mailbox, email):
    request_code(client, email)
    code = mailbox.get_last_code()

    assert submit_code(client, email, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_code_request_does_not_reveal_an_account(client, manager, email):
    known, unknown = request_code(client, manager.email), request_code(client, email)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_mail_has_the_code_as_text_and_html_in_the_requested_language(client, mailbox, email):
    request_code(client, email, headers={"Accept-Language": "pl, de-AT;q=0.9, en;q=0.8"})

    code = mailbox.get_last_code()
    assert mailbox.messages[-1]["Subject"] == f"{code} ist Ihr Anmeldecode für Trenchlog"
    assert code in mailbox.get_last_body("html")


def test_database_holds_neither_code_nor_email(client, mailbox, email):
    request_code(client, email)

    with open_privileged_session() as session:
        row = session.get_one(SignInCode, codes.hash_email(email))
    assert row.code_hash != mailbox.get_last_code()
    assert email not in row.email_hash


def test_code_works_once(client, mailbox, email):
    request_code(client, email)
    code = mailbox.get_last_code()

    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(lambda _: submit_code(client, email, code), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_code_of_another_email_is_refused(client, mailbox, manager, email):
    request_code(client, email)

    assert submit_code(client, manager.email, mailbox.get_last_code()).status_code == 400


def test_expired_code_is_refused(client, mailbox, email):
    request_code(client, email)
    factories.execute_statement(
        update(SignInCode)
        .filter_by(email_hash=codes.hash_email(email))
        .values(expires_at=get_current_time() - timedelta(seconds=1))
    )

    assert get_error(submit_code(client, email, mailbox.get_last_code())) == (400, "code_expired")


@pytest.mark.parametrize(
    ("failure_count", "expected"), [(4, (200, None)), (5, (400, "code_expired"))]
)
def test_code_allows_five_attempts(client, mailbox, email, failure_count, expected):
    request_code(client, email)
    code = mailbox.get_last_code()

    failures = [submit_code(client, email, build_wrong_code(code)) for _ in range(failure_count)]

    assert {get_error(response) for response in failures} == {(400, "invalid_code")}
    assert get_error(submit_code(client, email, code)) == expected


def test_sixth_code_request_for_one_email_is_rate_limited(client, email):
    responses = [request_code(client, email) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 15 * 60


def test_new_code_does_not_reset_the_failure_limit(client, mailbox, email):
    for _ in range(codes.FAILURES_PER_EMAIL.rate.amount):
        submit_code(client, email, "000000")

    assert get_error(sign_in(client, mailbox, email)) == (429, "rate_limited")


def test_failures_of_one_address_are_limited_across_emails(client, mailbox, email, monkeypatch):
    monkeypatch.setattr(codes, "FAILURES_PER_ADDRESS", RateLimit("test-failures", "1 per hour"))
    submit_code(client, factories.generate_email(), "000000")

    assert get_error(sign_in(client, mailbox, email)) == (429, "rate_limited")


def test_crew_of_forty_signs_in_from_one_address(client, mailbox):
    responses = [sign_in(client, mailbox, factories.generate_email()) for _ in range(40)]

    assert {response.status_code for response in responses} == {200}


def test_unreachable_smtp_server_is_reported(client, email, refusing_port, monkeypatch):
    monkeypatch.setattr(get_settings(), "smtp_port", refusing_port)

    assert get_error(request_code(client, email)) == (503, "mail_unavailable")


@pytest.mark.parametrize(
    ("smtp_code", "expected"),
    [(550, (422, "validation_failed")), (451, (503, "mail_unavailable"))],
)
def test_only_a_permanent_smtp_refusal_is_a_field_error(
    client, email, monkeypatch, smtp_code, expected
):
    refusal = SMTPRecipientsRefused([SMTPRecipientRefused(smtp_code, "Refused", email)])
    monkeypatch.setattr(aiosmtplib, "send", AsyncMock(side_effect=refusal))

    assert get_error(request_code(client, email)) == expected


def test_code_is_not_sent_when_starttls_is_unavailable(client, mailbox, email, monkeypatch):
    monkeypatch.setattr(get_settings(), "smtp_security", SmtpSecurity.STARTTLS)

    assert get_error(request_code(client, email)) == (503, "mail_unavailable")
    assert mailbox.messages == []
