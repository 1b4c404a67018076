import logging

import aiosmtplib

from trenchlog.config import SmtpSecurity, get_settings
from trenchlog.errors import ApiError, ErrorCode, build_field_error
from trenchlog.mail.content import MailContent, build_message

SMTP_TIMEOUT_S = 10

logger = logging.getLogger(__name__)


async def send_mail(recipient: str, content: MailContent) -> None:
    settings = get_settings()
    try:
        await aiosmtplib.send(
            build_message(recipient, content),
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security is SmtpSecurity.TLS,
            start_tls=settings.smtp_security is SmtpSecurity.STARTTLS,
            timeout=SMTP_TIMEOUT_S,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The SMTP server's reply can quote the message, so only the error type is logged.
        logger.error("Sending mail through %s failed: %s", settings.smtp_host, type(error).__name__)
        if isinstance(error, aiosmtplib.SMTPRecipientsRefused) and error.recipients[0].code >= 500:
            raise build_field_error("email") from None
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE) from None
