from datetime import datetime, timedelta

import pytest
from sqlalchemy import text

from tests import factories
from tests.factories import generate_email
from tests.support import connect_socket, get_error
from tests.team.support import find_invite, get_last_token, list_invites, send_invite
from trenchlog.config import get_settings
from trenchlog.database import get_current_time, open_privileged_session
from trenchlog.rate_limits import RateLimit
from trenchlog.team import invites


def test_invite_is_listed_as_pending(client, project, manager, recipient):
    send_invite(client, manager, project, recipient.email, "viewer")

    [invite] = list_invites(client, manager, project)
    assert (invite["email"], invite["role"], invite["status"]) == (
        recipient.email,
        "viewer",
        "pending",
    )


def test_invite_expires_after_seven_days(client, project, manager):
    before = get_current_time()

    invite = send_invite(client, manager, project, generate_email()).json()

    sent_at = datetime.fromisoformat(invite["expiresAt"]) - timedelta(days=7)
    assert before <= sent_at <= get_current_time()


def test_overdue_invite_is_listed_as_expired(client, project, manager):
    factories.create_invite(project, expires_at=get_current_time())

    assert list_invites(client, manager, project)[0]["status"] == "expired"


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_mail_names_inviter_project_and_link(client, mailbox, project, manager, subtype):
    send_invite(client, manager, project, generate_email())

    body = mailbox.get_last_body(subtype)
    assert "Maria Manager" in body
    assert "Bypass Road North" in body
    assert f"http://localhost/invite/{get_last_token(mailbox)}" in body


def test_mail_uses_the_language_of_the_request(client, mailbox, project, manager):
    send_invite(client, manager, project, generate_email(), language="de")

    assert "Einladung annehmen" in mailbox.get_last_body()


def test_project_name_stays_text_in_the_mail(client, mailbox, manager):
    project = factories.create_project(manager, name="Main <North> & {Co}")

    send_invite(client, manager, project, generate_email())

    assert "Main &lt;North&gt; &amp; {Co}" in mailbox.get_last_body("html")
    assert "Main <North> & {Co}" in mailbox.messages[-1]["Subject"]


def test_token_is_not_stored(client, mailbox, project, manager):
    invite = send_invite(client, manager, project, generate_email()).json()

    with open_privileged_session() as session:
        row = session.scalar(text("SELECT invites::text FROM invites WHERE id = :id"), invite)
    assert get_last_token(mailbox) not in row


def test_inviting_a_member_is_rejected(client, mailbox, project, manager, welder):
    response = send_invite(client, manager, project, f" {welder.email.upper()} ")

    assert get_error(response) == (409, "already_a_member")
    assert mailbox.messages == []


def test_invite_cannot_carry_the_manager_role(client, project, manager):
    response = send_invite(client, manager, project, generate_email(), "manager")

    assert response.json()["fields"] == {"role": "invalid"}


def test_inviting_again_renews_the_same_invite(client, project, manager):
    expired = factories.create_invite(project, expires_at=get_current_time())

    send_invite(client, manager, project, expired.email, "viewer")

    [invite] = list_invites(client, manager, project)
    assert (invite["id"], invite["status"], invite["role"]) == (
        str(expired.id),
        "pending",
        "viewer",
    )


def test_resending_replaces_the_link(client, mailbox, project, manager, recipient):
    send_invite(client, manager, project, recipient.email)
    first_token = get_last_token(mailbox)

    send_invite(client, manager, project, recipient.email)

    assert get_error(find_invite(client, recipient, first_token)) == (404, "not_found")
    assert find_invite(client, recipient, get_last_token(mailbox)).is_success


def test_failed_mail_stores_no_invite(client, monkeypatch, refusing_port, project, manager):
    monkeypatch.setattr(get_settings(), "smtp_port", refusing_port)

    response = send_invite(client, manager, project, generate_email())

    assert get_error(response) == (503, "mail_unavailable")
    assert list_invites(client, manager, project) == []


def test_failed_resend_keeps_the_earlier_link(
    client, mailbox, monkeypatch, refusing_port, project, manager, recipient
):
    send_invite(client, manager, project, recipient.email)
    monkeypatch.setattr(get_settings(), "smtp_port", refusing_port)

    send_invite(client, manager, project, recipient.email)

    assert find_invite(client, recipient, get_last_token(mailbox)).json()["status"] == "pending"


def test_invites_to_one_recipient_are_rate_limited(client, project, manager, recipient):
    responses = [send_invite(client, manager, project, recipient.email) for _ in range(11)]

    assert [response.status_code for response in responses] == [200] * 10 + [429]


def test_invites_of_one_sender_are_rate_limited(client, monkeypatch, project, manager):
    monkeypatch.setattr(invites, "INVITES_PER_SENDER", RateLimit("test-invites", "1 per hour"))
    send_invite(client, manager, project, generate_email())

    response = send_invite(client, manager, project, generate_email())

    assert get_error(response) == (429, "rate_limited")


def test_revoked_invite_leaves_the_list(client, project, manager):
    invite = factories.create_invite(project)

    client.delete(f"/projects/{project.id}/invites/{invite.id}", headers=manager.headers)

    assert list_invites(client, manager, project) == []


def test_invite_of_another_project_cannot_be_revoked(client, project, manager, outsider):
    invite = factories.create_invite(factories.create_project(outsider))

    path = f"/projects/{project.id}/invites/{invite.id}"

    assert get_error(client.delete(path, headers=manager.headers)) == (404, "not_found")


def test_invite_reaches_an_open_socket(client, project, manager):
    with connect_socket(client, project, manager.access_token) as socket:
        socket.receive_json()

        send_invite(client, manager, project, generate_email())

        assert socket.receive_json() == {"type": "team"}


def test_landing_page_links_to_the_app(client):
    assert 'href="trenchlog://invite/abc123"' in client.get("/invite/abc123").text


def test_landing_page_uses_the_language_of_the_browser(client):
    response = client.get("/invite/abc123", headers={"Accept-Language": "de-DE,de;q=0.9"})

    assert "In Trenchlog öffnen" in response.text


def test_landing_page_keeps_a_mangled_token_as_text(client):
    assert 'href="trenchlog://invite/abc%22%3E"' in client.get('/invite/abc">').text
