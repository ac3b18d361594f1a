"""Routes events to the sockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import Container, Iterable
from itertools import chain
from uuid import UUID

from pipkin.auth.service import Identity
from pipkin.core.events import Envelope
from pipkin.realtime.schemas import CloseCode

MAX_QUEUE_SIZE = 256


class Subscriber:
    """One socket's subscriptions and its bounded queue of outgoing messages."""

    def __init__(self, identity: Identity) -> None:
        self.identity = identity
        self.pair_codes: frozenset[str] = frozenset()
        self.queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUE_SIZE)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def send_event(self, event_json: str) -> None:
        try:
            self.queue.put_nowait(event_json)
        except asyncio.QueueFull:
            self.request_close(CloseCode.TRY_AGAIN_LATER)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class EventHub:
    def __init__(self) -> None:
        self._subscribers_by_user_id: defaultdict[UUID, set[Subscriber]] = defaultdict(set)
        self.is_listening = asyncio.Event()
        """Set while this process receives events from the database."""

    def add_subscriber(self, subscriber: Subscriber) -> None:
        self._subscribers_by_user_id[subscriber.identity.user_id].add(subscriber)

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        user_id = subscriber.identity.user_id
        self._subscribers_by_user_id[user_id].remove(subscriber)
        if not self._subscribers_by_user_id[user_id]:
            del self._subscribers_by_user_id[user_id]

    def dispatch_event(
        self,
        envelope: Envelope,
        *,
        blocked_ids: Container[UUID] = (),
        follower_ids: Container[UUID] = (),
    ) -> None:
        """Queue the event. `blocked_ids` and `follower_ids` refer to `envelope.author_id`."""
        for subscriber in self._list_subscribers(envelope.user_id):
            if subscriber.identity.user_id in blocked_ids:
                continue
            if envelope.session_id and envelope.session_id != subscriber.identity.session_id:
                continue
            if envelope.pair_code and envelope.pair_code not in subscriber.pair_codes:
                continue
            if envelope.event_json is None:
                subscriber.request_close(CloseCode.UNAUTHORIZED)
            elif envelope.follower_event_json and subscriber.identity.user_id in follower_ids:
                subscriber.send_event(envelope.follower_event_json)
            else:
                subscriber.send_event(envelope.event_json)

    def stop_listening(self) -> None:
        """Close every socket. Events are not replayed, so clients must reconnect and refetch."""
        self.is_listening.clear()
        for subscriber in self._list_subscribers(user_id=None):
            subscriber.request_close(CloseCode.TRY_AGAIN_LATER)

    def _list_subscribers(self, user_id: UUID | None) -> Iterable[Subscriber]:
        if user_id is not None:
            return self._subscribers_by_user_id.get(user_id, ())
        return chain.from_iterable(self._subscribers_by_user_id.values())
