from pathlib import Path
from uuid import NAMESPACE_URL, uuid5

import aiofiles
import aiofiles.os

from pipkin.core.language import Language


class FileMailer:
    """Prints each login code and writes the newest of each address to a file."""

    def __init__(self, output_directory: Path) -> None:
        self._output_directory = output_directory

    async def send_login_code(self, *, email: str, code: str, language: Language) -> None:
        await aiofiles.os.makedirs(self._output_directory, exist_ok=True)
        async with aiofiles.open(self._get_path(email), "w") as file:
            await file.write(code)
        print(f"Login code for {email}: {code}", flush=True)

    async def read_login_code(self, email: str) -> str | None:
        try:
            async with aiofiles.open(self._get_path(email)) as file:
                return await file.read()
        except FileNotFoundError:
            return None

    def _get_path(self, email: str) -> Path:
        # An address may contain "/" or exceed the length of a file name.
        return self._output_directory / f"{uuid5(NAMESPACE_URL, email)}.txt"
