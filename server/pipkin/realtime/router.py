import asyncio
from contextlib import suppress
from typing import NoReturn

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from pipkin.auth.service import Identity, authenticate_token
from pipkin.core.clock import Clock
from pipkin.core.database import SessionFactory, is_connection_failure
from pipkin.core.errors import ApiError
from pipkin.realtime.hub import EventHub, Subscriber
from pipkin.realtime.listener import serialize_heartbeat
from pipkin.realtime.schemas import AuthenticateMessage, CloseCode, SubscribeMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        await websocket.close(await _serve_until_close(websocket))


async def _serve_until_close(websocket: WebSocket) -> CloseCode:
    hub: EventHub = websocket.app.state.hub
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            identity = await _authenticate_socket(websocket, hub)
        if not hub.is_listening.is_set():
            return CloseCode.TRY_AGAIN_LATER
        return await _exchange_messages(websocket, hub, Subscriber(identity))
    except ApiError:
        return CloseCode.UNAUTHORIZED
    except ValidationError:
        return CloseCode.INVALID_MESSAGE
    except TimeoutError:
        return CloseCode.TRY_AGAIN_LATER
    except Exception as error:
        if not is_connection_failure(error):
            raise
        return CloseCode.TRY_AGAIN_LATER


async def _authenticate_socket(websocket: WebSocket, hub: EventHub) -> Identity:
    """Read the token from the first message; a token in the URL would reach the logs."""
    session_factory: SessionFactory = websocket.app.state.session_factory
    clock: Clock = websocket.app.state.clock
    message = AuthenticateMessage.model_validate_json(await _receive_text(websocket))
    # Waiting after the check instead would miss a sign-out that happens during the wait.
    await hub.is_listening.wait()
    async with session_factory.begin() as session:
        return await authenticate_token(session, token=message.token, now=clock.get_time())


async def _exchange_messages(
    websocket: WebSocket, hub: EventHub, subscriber: Subscriber
) -> CloseCode:
    hub.add_subscriber(subscriber)
    futures: list[asyncio.Future[CloseCode]] = [
        subscriber.close_code,
        asyncio.create_task(_receive_subscriptions(websocket, subscriber)),
        asyncio.create_task(_send_events(websocket, subscriber)),
    ]
    try:
        finished_futures, _ = await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
        return finished_futures.pop().result()
    finally:
        hub.remove_subscriber(subscriber)
        for future in futures:
            future.cancel()


async def _receive_subscriptions(websocket: WebSocket, subscriber: Subscriber) -> NoReturn:
    while True:
        subscriber.send_event(serialize_heartbeat(websocket.app.state.clock))
        message = SubscribeMessage.model_validate_json(await _receive_text(websocket))
        subscriber.pair_codes = frozenset(message.pairs)


async def _send_events(websocket: WebSocket, subscriber: Subscriber) -> NoReturn:
    while True:
        await websocket.send_text(await subscriber.queue.get())


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next message. A binary message gives an empty string, which fails validation."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
