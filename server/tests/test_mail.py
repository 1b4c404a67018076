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
