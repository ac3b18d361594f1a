import asyncio
import os
import re
import sys
from contextlib import suppress
from pathlib import Path

import httpx

from tests.support.waiting import TIMEOUT_SECONDS, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
# The developer's own settings must not reach a process under test.
SETTING_PREFIXES = ("SMTP_", "PRICE_", "PARTNER_", "CONTACT_")
LISTENING_MESSAGE = re.compile(r"Uvicorn running on http://127\.0\.0\.1:(\d+)")


class ServerProcess:
    """A server in a process of its own, on an ephemeral loopback port."""

    def __init__(self, *, log_path):
        self._log_path = log_path
        self._process = None
        self.port = None

    async def start(self, module_name, arguments, environment):
        inherited_environment = {
            name: value
            for name, value in os.environ.items()
            if not name.startswith(SETTING_PREFIXES)
        }
        with self._log_path.open("w") as log_file:
            self._process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", module_name, "--host=127.0.0.1", "--port=0", *arguments),
                cwd=SERVER_DIRECTORY,
                env=inherited_environment | environment,
                stdout=log_file,
                stderr=log_file,
            )

    def read_log(self):
        return self._log_path.read_text()

    async def wait_until_listening(self):
        def find_listening_message():
            assert self._process.returncode is None, self.read_log()
            return LISTENING_MESSAGE.search(self.read_log())

        self.port = int((await wait_until(find_listening_message))[1])

    async def send_request(self, method, path, **options):
        async with httpx.AsyncClient(timeout=TIMEOUT_SECONDS, trust_env=False) as client:
            return await client.request(method, f"http://127.0.0.1:{self.port}{path}", **options)

    async def wait_for_exit_code(self):
        return await asyncio.wait_for(self._process.wait(), TIMEOUT_SECONDS)

    async def terminate(self):
        self._process.terminate()
        await self.wait_for_exit_code()

    async def kill(self):
        with suppress(ProcessLookupError):
            self._process.kill()
        await self.wait_for_exit_code()
