import asyncio
from decimal import Decimal

import httpx
import pytest

from tests.support.api_user import read_json
from tests.support.database import block_writes, wait_for_blocked_backends
from tests.support.sockets import connect_to_port


@pytest.fixture
async def servers(app, start_server_process):
    """Two server processes on the database of `app`."""
    servers = [await start_server_process("tests.support.frozen_server") for _ in range(2)]
    for server in servers:
        await server.wait_until_listening()
    return servers


async def run_job(server, *, after_minutes):
    read_json(await server.send_request("POST", f"/test/run-job?after_minutes={after_minutes}"))


async def run_jobs_simultaneously(servers, *, after_minutes):
    await asyncio.gather(*(run_job(server, after_minutes=after_minutes) for server in servers))


async def test_each_minute_has_one_tick_per_pair(servers, execute_sql):
    for _ in range(3):
        await run_jobs_simultaneously(servers, after_minutes=1)

    tick_counts = await execute_sql(
        "SELECT to_char(at AT TIME ZONE 'UTC', 'HH24:MI'), count(*) FROM price_ticks"
        " WHERE at > '2027-01-06T00:41:00Z' GROUP BY at ORDER BY at"
    )
    assert tick_counts == [("00:42", 6), ("00:43", 6), ("00:44", 6)]


async def test_socket_on_either_process_receives_every_event_once(servers, user):
    await user.open_prediction()
    async with (
        connect_to_port(servers[0].port) as first_socket,
        connect_to_port(servers[1].port) as second_socket,
    ):
        for socket in (first_socket, second_socket):
            await socket.authenticate_user(user)
            await socket.subscribe_to_pairs("USD/JPY")

        for minute_count in (1, 60, 1):
            await run_jobs_simultaneously(servers, after_minutes=minute_count)

        for socket in (first_socket, second_socket):
            events = [await socket.receive_event("tick", "prediction.settled") for _ in range(4)]
            assert [(event["type"], event.get("at")) for event in events] == [
                ("tick", "2027-01-06T00:42:00Z"),
                ("tick", "2027-01-06T01:42:00Z"),
                ("prediction.settled", None),
                ("tick", "2027-01-06T01:43:00Z"),
            ]


async def test_batch_of_a_killed_process_is_settled_once(
    servers, user, market, session_factory, execute_sql
):
    killed_server, surviving_server = servers
    for _ in range(3):
        await user.open_prediction()
    await market.set_prices({"USD/JPY": Decimal("150.100")})

    # Notifications are a batch's last write: its cash, XP and results are already written.
    async with block_writes(session_factory, "notifications"):
        job_request = asyncio.create_task(run_job(killed_server, after_minutes=61))
        await wait_for_blocked_backends(execute_sql, backend_count=1)
        await killed_server.kill()
    with pytest.raises(httpx.TransportError):
        await job_request
    # The lock is free once PostgreSQL has noticed that the process is gone.
    async with market.minute_job.hold_lock():
        assert (await user.get_account())["cash_jpy"] == 1_000_000

    await run_job(surviving_server, after_minutes=62)

    account = await user.get_account()
    assert (account["cash_jpy"], account["xp"], account["open_predictions"]) == (1_003_000, 60, [])
    assert await execute_sql("SELECT count(*) FROM notifications") == [(3,)]
