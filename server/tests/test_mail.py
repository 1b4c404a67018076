from pathlib import Path
from string import Formatter

import pytest

import trenchlog
from trenchlog.mail.content import MailContent, build_message
from trenchlog.translation import Catalogue, Language

PACKAGES = [
    f"trenchlog.{path.parent.name}" for path in Path(trenchlog.__file__).parent.glob("*/messages")
]


def build_mail(text):
    content = MailContent(Language.EN, subject=text, heading=text, body=text, footer=text)
    return build_message("name@example.com", content)


def get_placeholders(messages):
    return {
        key: {name for _, name, _, _ in Formatter().parse(text) if name}
        for key, text in messages.items()
    }


def test_markup_stays_text_in_the_html_part():
    message = build_mail("Main <North> & Co")

    assert "<North>" not in message.get_body(["html"]).get_content()
    assert "Main <North> & Co" in message.get_body(["plain"]).get_content()


def test_newline_in_the_subject_adds_no_header():
    message = build_mail("Site\r\nBcc: other@example.com")

    assert message["Subject"] == "Site Bcc: other@example.com"
    assert message["Bcc"] is None


@pytest.mark.parametrize("package", PACKAGES)
def test_translations_have_the_english_keys_and_placeholders(package):
    messages = Catalogue(package).messages

    for language, translated in messages.items():
        assert get_placeholders(translated) == get_placeholders(messages[Language.EN]), language
