from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from trenchlog.config import get_settings
from trenchlog.translation import Language

templates = Environment(
    loader=PackageLoader("trenchlog.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class MailLink:
    label: str
    url: str


@dataclass(frozen=True)
class MailContent:
    """Plain text only: the HTML part escapes every value."""

    language: Language
    subject: str
    heading: str
    body: str
    footer: str
    code: str | None = None
    link: MailLink | None = None


def clean_header_text(text: str) -> str:
    """Join the lines, and separate "=?", which would start an encoded word (RFC 2047)."""
    return " ".join(text.split()).replace("=?", "= ?")


def build_message(recipient: str, content: MailContent) -> EmailMessage:
    settings = get_settings()
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = recipient
    message["Subject"] = clean_header_text(content.subject)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(templates.get_template("message.txt").render(content=content))
    message.add_alternative(
        templates.get_template("message.html").render(content=content), subtype="html"
    )
    return message
