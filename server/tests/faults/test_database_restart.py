"""The application reaches PostgreSQL through a proxy, whose outage stands for a restart."""

import asyncio
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.database import get_database_url
from pipkin.core.database import create_database_engine
from tests.support.api_user import read_error
from tests.support.database import block_writes, wait_for_blocked_backends
from tests.support.database_proxy import DatabaseProxy
from tests.support.waiting import wait_until


@pytest.fixture
def proxy():
    url = make_url(get_database_url())
    return DatabaseProxy(url.host or "localhost", url.port or 5432)


@pytest.fixture
async def database_url(database_url, proxy):
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0) as server:
        host, port = server.sockets[0].getsockname()
        yield make_url(database_url).set(host=host, port=port).render_as_string(hide_password=False)


@pytest.fixture
async def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
def restart_database(app, live_server, proxy):
    async def interrupt_connections():
        is_listening = app.state.hub.is_listening
        await proxy.start_outage()
        await wait_until(lambda: not is_listening.is_set())
        proxy.end_outage()
        await wait_until(is_listening.is_set)

    return interrupt_connections


async def test_requests_during_an_outage_get_503(user, proxy):
    await proxy.start_outage()

    # The first request finds a pooled connection and the second has to connect.
    responses = [await user.get("/account"), await user.get("/account")]

    assert list(map(read_error, responses)) == [(503, "service_unavailable")] * 2


async def test_outage_closes_the_sockets(user, proxy, connect_socket):
    socket = await connect_socket(user)

    await proxy.start_outage()

    assert await socket.wait_for_close_code() == 1013


async def test_socket_opened_during_an_outage_is_told_to_retry(user, proxy, connect_socket):
    await proxy.start_outage()
    socket = await connect_socket()

    await socket.send_json(type="authenticate", token=user.token)

    assert await socket.wait_for_close_code() == 1013


async def test_first_job_after_a_restart_settles_on_time(app, user, clock, restart_database):
    prediction = await user.open_prediction()
    await restart_database()
    clock.time += timedelta(minutes=61)

    await app.state.minute_job.run_unless_locked()

    assert (await user.get_prediction(prediction))["exit_at"] == "2027-01-06T01:42:00Z"


async def test_listener_recovers_after_a_restart(user, market, restart_database, connect_socket):
    await restart_database()
    socket = await connect_socket(user)
    await socket.subscribe_to_pairs("USD/JPY")

    await market.advance_clock(minutes=1)

    assert (await socket.receive_event("tick"))["at"] == "2027-01-06T00:42:00Z"


@pytest.fixture
def terminate_at_write(session_factory, execute_sql):
    """Run `coroutine`, and end its backend as a shutdown does when it writes to `table_name`."""

    async def run_and_terminate(coroutine, *, table_name):
        async with block_writes(session_factory, table_name):
            task = asyncio.create_task(coroutine)
            [pid] = await wait_for_blocked_backends(execute_sql, backend_count=1)
            await execute_sql("SELECT pg_terminate_backend(:pid)", pid=pid)
            return await task

    return run_and_terminate


async def test_order_interrupted_by_a_shutdown_can_be_retried(user, terminate_at_write):
    prediction_id = str(uuid4())
    response = await terminate_at_write(user.send_order(id=prediction_id), table_name="predictions")
    assert read_error(response) == (503, "service_unavailable")

    await user.open_prediction(id=prediction_id)

    assert (await user.get_account())["stamina"] == 9


async def test_batch_interrupted_by_a_shutdown_is_settled_once(
    user, market, terminate_at_write, restart_database
):
    await user.open_prediction()
    await market.set_prices({"USD/JPY": Decimal("150.100")})
    with pytest.raises(DBAPIError):
        await terminate_at_write(market.advance_clock(minutes=60), table_name="notifications")
    await restart_database()

    await market.set_prices({"USD/JPY": Decimal("155.000")})

    account = await user.get_account()
    assert (account["cash_jpy"], account["xp"]) == (1_001_000, 20)
