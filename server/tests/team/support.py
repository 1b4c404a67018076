import re

from sqlalchemy import select

from tests.support import generate_client_address
from trenchlog.auth.codes import issue_code
from trenchlog.database import open_privileged_session
from trenchlog.models import Membership


def send_invite(client, account, project, email, role="welder", language="en"):
    return client.post(
        f"/projects/{project.id}/invites",
        json={"email": email, "role": role},
        headers={**account.headers, "Accept-Language": language},
    )


def list_invites(client, account, project):
    return client.get(f"/projects/{project.id}/invites", headers=account.headers).json()["items"]


def get_last_token(mailbox):
    return re.search(r"/invite/(\w+)", mailbox.get_last_body())[1]


def find_invite(client, account, token):
    return client.post("/me/invites/lookup", json={"token": token}, headers=account.headers)


def accept_invite(client, account, invite_id):
    return client.post(f"/me/invites/{invite_id}/acceptance", headers=account.headers)


def change_role(client, account, project, member, role):
    path = f"/projects/{project.id}/members/{member.id}"
    return client.put(path, json={"role": role}, headers=account.headers)


def remove_member(client, account, project, member):
    return client.delete(f"/projects/{project.id}/members/{member.id}", headers=account.headers)


def request_deletion(client, account, successors=None):
    body = {"successors": {str(key): str(value) for key, value in (successors or {}).items()}}
    return client.post("/me/deletion-request", json=body, headers=account.headers)


def sign_in(client, email):
    code = issue_code(email.lower(), generate_client_address())
    return client.post("/auth/session", json={"email": email, "code": code}).json()


def get_roles(project):
    """Return the project's roles by user id."""
    statement = select(Membership.user_id, Membership.role).filter_by(project_id=project.id)
    with open_privileged_session() as session:
        return dict(session.execute(statement).all())
