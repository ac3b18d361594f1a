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
DATABASE_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1

# Each process reads these once per event, because they can exceed the size limit of an envelope.
AUTHOR_RELATIONSHIPS_QUERY = """
    SELECT
        ARRAY(
            SELECT blocked_id FROM blocks WHERE blocker_id = $1
            UNION ALL
            SELECT blocker_id FROM blocks WHERE blocked_id = $1
        ),
        ARRAY(SELECT follower_id FROM follows WHERE followee_id = $1)
"""


async def listen_for_events(*, database_url: str, hub: EventHub) -> None:
    """Pass published events to `hub` until cancelled, reconnecting after any failure."""
    while True:
        try:
            await _listen_until_failure(database_url, hub)
        except Exception as error:
            logger.warning("The event listener has no database connection: %r", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_until_failure(database_url: str, hub: EventHub) -> None:
    # One queue for all events, so that none overtakes an event that is waiting for its query.
    envelopes: asyncio.Queue[Envelope] = asyncio.Queue()

    def handle_notification(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        envelopes.put_nowait(Envelope.model_validate_json(str(payload)))

    connection = await asyncpg.connect(database_url, timeout=DATABASE_TIMEOUT_SECONDS)
    try:
        await connection.add_listener(EVENT_CHANNEL, handle_notification)
        hub.is_listening.set()
        while True:
            try:
                async with asyncio.timeout(PROBE_INTERVAL_SECONDS):
                    envelope = await envelopes.get()
            except TimeoutError:
                await connection.execute("SELECT 1", timeout=DATABASE_TIMEOUT_SECONDS)
            else:
                await _dispatch_envelope(connection, hub, envelope)
            # A timer for each event of a batch would cost more than dispatching it.
            while not envelopes.empty():
                await _dispatch_envelope(connection, hub, envelopes.get_nowait())
    finally:
        hub.stop_listening()
        connection.terminate()


async def _dispatch_envelope(
    connection: asyncpg.Connection, hub: EventHub, envelope: Envelope
) -> None:
    if envelope.author_id is None:
        hub.dispatch_event(envelope)
        return
    [(blocked_ids, follower_ids)] = await connection.fetch(
        AUTHOR_RELATIONSHIPS_QUERY, envelope.author_id, timeout=DATABASE_TIMEOUT_SECONDS
    )
    hub.dispatch_event(envelope, blocked_ids=set(blocked_ids), follower_ids=set(follower_ids))


async def send_heartbeats(*, clock: Clock, hub: EventHub) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        hub.dispatch_event(Envelope(event_json=serialize_heartbeat(clock)))


def serialize_heartbeat(clock: Clock) -> str:
    return HeartbeatEvent(server_time=clock.get_time()).model_dump_json()
