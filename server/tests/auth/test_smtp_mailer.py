import pytest

from pipkin.auth.errors import MailUnavailableError
from pipkin.auth.mailer import SmtpMailer
from pipkin.core.language import Language
from pipkin.core.settings import SmtpSettings
from tests.support.smtp import serve_smtp


async def send_login_code(port, *, language=Language.ENGLISH, **overrides):
    # Every field is given, so that no SMTP_ variable of the environment applies.
    values = {"encryption": "starttls", "username": None, "password": None} | overrides
    settings = SmtpSettings(host="127.0.0.1", port=port, sender="login@example.com", **values)
    await SmtpMailer(settings).send_login_code(
        email="kumo@example.com", code="012345", language=language
    )


async def test_message_goes_from_the_sender_to_the_user(smtp_server):
    await send_login_code(smtp_server.port)

    [message] = smtp_server.messages
    assert (message["From"], message["To"]) == ("Pipkin <login@example.com>", "kumo@example.com")


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_phrase"),
    [
        (Language.ENGLISH, "012345 is your Pipkin code", "It works for 10 minutes."),
        (Language.JAPANESE, "【ピプキン】認証コード 012345", "有効期限は10分です。"),
    ],
)
async def test_message_is_in_the_users_language(
    smtp_server, language, expected_subject, expected_phrase
):
    await send_login_code(smtp_server.port, language=language)

    [message] = smtp_server.messages
    assert message["Subject"] == expected_subject
    assert expected_phrase in message.get_content()
    assert "012345" in message.get_content().splitlines()


async def test_mailer_authenticates(smtp_server):
    await send_login_code(smtp_server.port, username="pipkin", password="test-password")

    assert smtp_server.credentials == [("pipkin", "test-password")]


async def test_mailer_supports_implicit_tls(trusted_certificate_authority):
    async with serve_smtp(encryption="tls") as server:
        await send_login_code(server.port, encryption="tls")

    assert len(server.messages) == 1


async def test_server_without_tls_receives_nothing():
    async with serve_smtp(encryption=None) as server:
        with pytest.raises(MailUnavailableError):
            await send_login_code(server.port)

    assert server.messages == []


async def test_server_with_an_untrusted_certificate_receives_nothing():
    async with serve_smtp(encryption="starttls") as server:
        with pytest.raises(MailUnavailableError):
            await send_login_code(server.port)

    assert server.messages == []


async def test_unreachable_server_is_logged_without_the_recipient(closed_port, caplog):
    with pytest.raises(MailUnavailableError):
        await send_login_code(closed_port)

    assert "SMTP delivery through 127.0.0.1 failed: SMTPConnectError" in caplog.messages
    assert "kumo@example.com" not in caplog.text
