"""An SMTP server on an ephemeral loopback port, with its own certificate authority."""

import asyncio
import email
import email.policy
import ssl
from contextlib import asynccontextmanager

import trustme
from aiosmtpd.smtp import SMTP, AuthResult

CERTIFICATE_AUTHORITY = trustme.CA()


class RecordingHandler:
    def __init__(self):
        self.port = None
        self.messages = []
        self.credentials = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    def record_credentials(self, server, session, envelope, mechanism, credentials):
        self.credentials.append((credentials.login.decode(), credentials.password.decode()))
        return AuthResult(success=True)


@asynccontextmanager
async def serve_smtp(*, encryption):
    """Yield the server's `RecordingHandler`. `encryption` is "starttls", "tls" or None."""
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    CERTIFICATE_AUTHORITY.issue_cert("127.0.0.1").configure_cert(tls_context)
    handler = RecordingHandler()

    def create_protocol():
        return SMTP(
            handler,
            hostname="localhost",
            tls_context=tls_context if encryption == "starttls" else None,
            authenticator=handler.record_credentials,
        )

    server = await asyncio.get_running_loop().create_server(
        create_protocol, "127.0.0.1", 0, ssl=tls_context if encryption == "tls" else None
    )
    _, handler.port = server.sockets[0].getsockname()
    async with server:
        yield handler
