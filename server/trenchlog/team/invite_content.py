"""The invite email, and the page that its link opens."""

from functools import partial
from urllib.parse import quote

from jinja2 import Environment, PackageLoader, StrictUndefined

from trenchlog.config import get_settings
from trenchlog.mail.content import MailContent, MailLink
from trenchlog.projects.models import Project
from trenchlog.team.schemas import InviteInput
from trenchlog.team.tokens import INVITE_LIFETIME
from trenchlog.translation import Catalogue, Language
from trenchlog.users.models import User

APP_URL_PREFIX = "trenchlog://"

catalogue = Catalogue("trenchlog.team")
templates = Environment(
    loader=PackageLoader("trenchlog.team"), autoescape=True, undefined=StrictUndefined
)


def build_invite_mail(
    inviter: User, project: Project, invite: InviteInput, token: str, language: Language
) -> MailContent:
    get_text = partial(
        catalogue.get_text,
        language,
        inviter=inviter.display_name or inviter.email,
        project=project.name,
        email=invite.email,
        days=INVITE_LIFETIME.days,
    )
    return MailContent(
        language=language,
        subject=get_text("mail_subject"),
        heading=get_text("mail_heading"),
        body=get_text(f"mail_body_{invite.role}"),
        footer=get_text("mail_footer"),
        link=MailLink(get_text("mail_link"), get_settings().build_public_url(f"/invite/{token}")),
    )


def render_landing_page(token: str, language: Language) -> str:
    """The page reads no invite, so a link scanner or a forwarded link learns nothing from it."""
    return templates.get_template("landing_page.html").render(
        language=language,
        get_text=partial(catalogue.get_text, language),
        app_url=f"{APP_URL_PREFIX}invite/{quote(token, safe='')}",
    )
