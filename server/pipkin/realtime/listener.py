"""Background tasks that feed the hub."""

import asyncio
import logging

import asyncpg

from pipkin.core.clock import Clock
from pipkin.core.events import EVENT_CHANNEL, Envelope
from pipkin.realtime.hub import EventHub
from pipkin.realtime.schemas import HeartbeatEvent

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 20
PROBE_INTERVAL_SECONDS = 1
PROBE_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1


async def listen_for_events(*, database_url: str, hub: EventHub) -> None:
    """Pass published events to `hub` until cancelled, reconnecting after any failure."""
    while True:
        try:
            await _listen_until_failure(database_url, hub)
        except Exception as error:
            logger.warning("The event listener has no database connection: %r", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_until_failure(database_url: str, hub: EventHub) -> None:
    def handle_notification(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        hub.dispatch_event(Envelope.model_validate_json(str(payload)))

    connection = await asyncpg.connect(database_url, timeout=PROBE_TIMEOUT_SECONDS)
    try:
        await connection.add_listener(EVENT_CHANNEL, handle_notification)
        hub.is_listening.set()
        while True:
            await asyncio.sleep(PROBE_INTERVAL_SECONDS)
            await connection.execute("SELECT 1", timeout=PROBE_TIMEOUT_SECONDS)
    finally:
        hub.stop_listening()
        connection.terminate()


async def send_heartbeats(*, clock: Clock, hub: EventHub) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        hub.dispatch_event(Envelope(event_json=serialize_heartbeat(clock)))


def serialize_heartbeat(clock: Clock) -> str:
    return HeartbeatEvent(server_time=clock.get_time()).model_dump_json()
