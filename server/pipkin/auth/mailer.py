"""Delivery of login codes."""

import logging
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from pipkin.auth.errors import MailUnavailableError
from pipkin.auth.rules import CODE_LIFETIME
from pipkin.core.clock import ONE_MINUTE
from pipkin.core.language import Language
from pipkin.core.settings import SmtpSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10
SUBJECT_TEMPLATES = {
    Language.ENGLISH: "{code} is your Pipkin code",
    Language.JAPANESE: "【ピプキン】認証コード {code}",
}
BODY_TEMPLATES = {
    Language.ENGLISH: (
        "Enter this code in Pipkin to sign in:\n\n{code}\n\n"
        "It works for {minutes} minutes. If you did not ask for it, you can ignore this e-mail.\n"
    ),
    Language.JAPANESE: (
        "ピプキンのアプリに、次の認証コードを入力してください。\n\n{code}\n\n"
        "有効期限は{minutes}分です。お心当たりがない場合は、このメールを破棄してください。\n"
    ),
}


class Mailer(Protocol):
    async def send_login_code(self, *, email: str, code: str, language: Language) -> None:
        """Deliver `code` to `email`, or raise `MailUnavailableError`."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_login_code(self, *, email: str, code: str, language: Language) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._build_message(email=email, code=code, language=language),
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.encryption == "tls",
                start_tls=settings.encryption == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error's text can quote the recipient, so only its type is logged.
            logger.error("SMTP delivery through %s failed: %s", settings.host, type(error).__name__)
            raise MailUnavailableError from None

    def _build_message(self, *, email: str, code: str, language: Language) -> EmailMessage:
        sender = Address("Pipkin", addr_spec=self._settings.sender)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = email
        message["Subject"] = SUBJECT_TEMPLATES[language].format(code=code)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender.domain)
        body = BODY_TEMPLATES[language].format(code=code, minutes=CODE_LIFETIME // ONE_MINUTE)
        message.set_content(body, cte="quoted-printable")
        return message
