import pytest

from trenchlog.mail.content import MailContent, build_message
from trenchlog.translation import Language


def build_mail(text):
    content = MailContent(Language.EN, subject=text, heading=text, body=text, footer=text)
    return build_message("name@example.com", content)


def test_markup_stays_text_in_the_html_part():
    message = build_mail("Main <North> & Co")

    assert "<North>" not in message.get_body(["html"]).get_content()
    assert "Main <North> & Co" in message.get_body(["plain"]).get_content()


def test_newline_in_the_subject_adds_no_header():
    message = build_mail("Site\r\nBcc: other@example.com")

    assert message["Subject"] == "Site Bcc: other@example.com"
    assert message["Bcc"] is None


@pytest.mark.parametrize("encoded_text", ["=0D=0ABcc:_other@example.com", "=FF"])
def test_encoded_word_in_the_subject_is_not_decoded(encoded_text):
    message = build_mail(f"Site =?utf-8?q?{encoded_text}?=")

    assert message["Subject"] == f"Site = ?utf-8?q?{encoded_text}?="
