import asyncio
import json

import pytest

from pipkin.core.events import Envelope


async def test_sign_out_closes_the_socket(user, connect_socket):
    websocket = await connect_socket(user)

    await user.post("/auth/signout")

    assert await websocket.wait_for_close_code() == 4401


async def test_sign_out_leaves_other_sessions_connected(user, second_session, connect_socket):
    websocket = await connect_socket(second_session)
    prediction = await user.open_prediction()

    await user.post("/auth/signout")

    await second_session.close_prediction(prediction)
    assert (await websocket.receive_event("prediction.settled"))["id"] == prediction["id"]


async def test_unknown_token_closes_the_socket(connect_socket):
    websocket = await connect_socket()

    await websocket.send_json(type="authenticate", token="unknown")

    assert await websocket.wait_for_close_code() == 4401


async def test_subscription_before_authentication_closes_the_socket(connect_socket):
    websocket = await connect_socket()

    await websocket.send_json(type="subscribe", pairs=["USD/JPY"])

    assert await websocket.wait_for_close_code() == 1008


async def test_socket_that_never_authenticates_times_out(connect_socket, monkeypatch):
    monkeypatch.setattr("pipkin.realtime.router.AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    websocket = await connect_socket()

    assert await websocket.wait_for_close_code() == 1013


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [
        pytest.param("{", 1008, id="malformed"),
        pytest.param('{"type": "unknown"}', 1008, id="unknown type"),
        pytest.param('{"type": "subscribe", "pairs": ["\\ud800"]}', 1008, id="lone surrogate"),
        pytest.param(b'{"type": "subscribe", "pairs": []}', 1008, id="binary"),
        pytest.param(" " * 4097, 1009, id="oversized"),
    ],
)
async def test_invalid_message_closes_the_socket(user, connect_socket, message, expected_code):
    websocket = await connect_socket(user)

    await websocket.send(message)

    assert await websocket.wait_for_close_code() == expected_code


@pytest.fixture
async def stalled_socket(app, user, connect_socket):
    """A socket that stopped reading while its kernel buffers, and then its queue, filled up."""
    websocket = await connect_socket(user)
    websocket.transport.pause_reading()
    envelope = Envelope(event_json=json.dumps({"type": "x" * 100_000}), user_id=user.id)
    for _ in range(1000):
        app.state.hub.dispatch_event(envelope)
        await asyncio.sleep(0)
    yield websocket
    websocket.transport.abort()


async def test_stalled_client_is_disconnected(stalled_socket):
    stalled_socket.transport.resume_reading()

    assert await stalled_socket.wait_for_close_code() == 1013


async def test_stalled_client_does_not_block_others(stalled_socket, user, market, connect_socket):
    websocket = await connect_socket(user)
    await websocket.subscribe_to_pairs("USD/JPY")

    await market.advance_clock(minutes=1)

    assert (await websocket.receive_event("tick"))["at"] == "2027-01-06T00:42:00Z"
