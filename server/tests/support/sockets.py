import asyncio
import json

from websockets.asyncio.client import ClientConnection, connect

from tests.support.waiting import TIMEOUT_SECONDS


class EventSocket(ClientConnection):
    """A real WebSocket connection to `/ws`."""

    async def send_json(self, **message):
        await self.send(json.dumps(message))

    async def receive_event(self, *event_types):
        """Return the next event that has one of `event_types`, skipping the others."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                event = json.loads(await self.recv())
                if event["type"] in event_types:
                    return event

    async def authenticate_user(self, user):
        await self.send_json(type="authenticate", token=user.token)
        await self.receive_event("heartbeat")

    async def subscribe_to_pairs(self, *pair_codes):
        await self.send_json(type="subscribe", pairs=pair_codes)
        await self.receive_event("heartbeat")

    async def wait_for_close_code(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            await self.wait_closed()
        return self.close_code


def connect_to_port(port, *, max_queue=None):
    """Open an unauthenticated `EventSocket`, as an async context manager."""
    return connect(
        f"ws://127.0.0.1:{port}/ws",
        create_connection=EventSocket,
        open_timeout=TIMEOUT_SECONDS,
        max_queue=max_queue,
        proxy=None,
    )
