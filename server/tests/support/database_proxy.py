import asyncio
from contextlib import suppress

TLS_REQUEST = bytes.fromhex("00000008 04d2162f")
STARTING_UP_FIELDS = b"SFATAL\0C57P03\0Mthe database system is starting up\0\0"
STARTING_UP_ERROR = b"E" + (4 + len(STARTING_UP_FIELDS)).to_bytes(4) + STARTING_UP_FIELDS


class DatabaseProxy:
    """Forwards connections to PostgreSQL, and simulates a restart without stopping it."""

    def __init__(self, upstream_host, upstream_port):
        self._upstream_address = (upstream_host, upstream_port)
        self._is_available = True
        self._client_writers = set()

    async def start_outage(self):
        """Close every connection, and refuse new ones until `end_outage`."""
        self._is_available = False
        for writer in list(self._client_writers):
            writer.close()
            await writer.wait_closed()

    def end_outage(self):
        self._is_available = True

    async def handle_connection(self, client_reader, client_writer):
        if not self._is_available:
            await _refuse_connection(client_reader, client_writer)
            return
        self._client_writers.add(client_writer)
        upstream_reader, upstream_writer = await asyncio.open_connection(*self._upstream_address)
        await asyncio.gather(
            _copy_stream(client_reader, upstream_writer),
            _copy_stream(upstream_reader, client_writer),
        )
        self._client_writers.remove(client_writer)


async def _refuse_connection(reader, writer):
    """Answer the startup message as PostgreSQL does while it is starting."""
    if await reader.read(65_536) == TLS_REQUEST:
        writer.write(b"N")
        await reader.read(65_536)
    writer.write(STARTING_UP_ERROR)
    writer.close()


async def _copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65_536):
            writer.write(data)
            await writer.drain()
    writer.close()
