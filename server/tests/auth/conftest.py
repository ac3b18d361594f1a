import pytest

from tests.support.smtp import CERTIFICATE_AUTHORITY, serve_smtp


@pytest.fixture
def trusted_certificate_authority(monkeypatch):
    with CERTIFICATE_AUTHORITY.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


@pytest.fixture
async def smtp_server(trusted_certificate_authority):
    async with serve_smtp(encryption="starttls") as server:
        yield server
