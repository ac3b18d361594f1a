"""Fixtures for API tests, which run on a real PostgreSQL database with real commits."""

import asyncio
import socket
from contextlib import AsyncExitStack
from itertools import count
from types import SimpleNamespace
from unittest.mock import patch
from uuid import UUID, uuid4

import httpx
import pytest
from sqlalchemy import text, update

from dev.app import create_dev_settings
from dev.controls import MarketControls
from dev.database import drop_database, execute_database_command, get_database_url, prepare_database
from dev.price_feeds import PausableFeed
from pipkin.accounts.models import Profile
from pipkin.app import create_app, create_server
from pipkin.auth.service import create_user_session
from pipkin.core.database import create_database_engine
from pipkin.profiles.account.service import create_account
from tests.support.api_user import ApiUser
from tests.support.database import reset_database
from tests.support.server_process import ServerProcess
from tests.support.sockets import connect_to_port
from tests.support.stand_ins import ConstantFeed, FrozenClock, RecordingMailer
from tests.support.waiting import wait_until


@pytest.fixture(scope="session")
async def database_url():
    url = get_database_url(f"pipkin_test_{uuid4().hex}")
    await prepare_database(url)
    await execute_database_command(url, "ALTER DATABASE %I SET synchronous_commit = off")
    yield url
    await drop_database(url)


@pytest.fixture(scope="session")
async def engine(database_url):
    """Shared by all tests, because connecting and compiling statements dominate a short test."""
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
def clock():
    return FrozenClock()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def price_feed():
    return PausableFeed(ConstantFeed())


@pytest.fixture
async def app(database_url, engine, clock, mailer, price_feed):
    """The application on an emptied database. Its scheduler and event listener are not running."""
    with patch("pipkin.app.create_database_engine", return_value=engine):
        app = create_app(create_dev_settings(database_url), clock, mailer, price_feed)
    await reset_database(app)
    return app


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def market(app, clock, session_factory):
    return MarketControls(clock, session_factory, app.state.minute_job)


@pytest.fixture
def simulate_outage(market, price_feed):
    """Advance the clock by `minutes` without ticks. The feed works again afterwards."""

    async def advance_without_ticks(*, minutes):
        price_feed.paused = True
        await market.advance_clock(minutes=minutes)
        price_feed.paused = False

    return advance_without_ticks


@pytest.fixture
def execute_sql(session_factory):
    """Run and commit one statement, as an operator would, and return its rows."""

    async def execute_statement(statement, **parameters):
        async with session_factory.begin() as session:
            result = await session.execute(text(statement), parameters)
            return result.all() if result.returns_rows else []

    return execute_statement


@pytest.fixture
async def client(app):
    """A client that is not signed in."""
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


@pytest.fixture
def sign_in_user(app, clock, session_factory):
    """Start a session for `email`. A new user has no profile."""

    async def start_user_session(email):
        async with session_factory.begin() as session:
            login = await create_user_session(session, email=email, now=clock.time)
        return ApiUser(app, user_id=str(login.user_id), token=login.token)

    return start_user_session


@pytest.fixture
def create_user(sign_in_user, clock, session_factory):
    """Create a signed-in user. Keyword arguments set columns of the profile."""
    user_numbers = count(1)

    async def create_signed_in_user(nickname=None, **profile_values):
        user_number = next(user_numbers)
        user = await sign_in_user(f"user{user_number}@example.com")
        user_id = UUID(user.id)
        async with session_factory.begin() as session:
            nickname = nickname or f"user{user_number}"
            await create_account(session, user_id=user_id, nickname=nickname, now=clock.time)
            if profile_values:
                await session.execute(
                    update(Profile).where(Profile.id == user_id).values(profile_values)
                )
        return user

    return create_signed_in_user


@pytest.fixture
async def user(create_user):
    return await create_user()


@pytest.fixture
async def second_session(user, sign_in_user, execute_sql):
    """`user`, signed in on another device."""
    [(email,)] = await execute_sql("SELECT email FROM users WHERE id = :id", id=user.id)
    return await sign_in_user(email)


@pytest.fixture
async def live_server(app):
    """`app` served on an ephemeral loopback `port`, with its event listener running."""
    server = create_server(app, host="127.0.0.1", port=0)
    server_task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started and app.state.hub.is_listening.is_set())
    # Tests run the job through `market`, never by the system clock.
    app.state.minute_job.scheduler.pause()
    _, port = server.servers[0].sockets[0].getsockname()
    yield SimpleNamespace(port=port)
    server.should_exit = True
    await server_task


@pytest.fixture
async def connect_socket(live_server):
    """Open an `EventSocket` to `live_server`, authenticated as `user` if one is given."""
    async with AsyncExitStack() as exit_stack:

        async def open_socket(user=None):
            websocket = await exit_stack.enter_async_context(connect_to_port(live_server.port))
            if user is not None:
                await websocket.authenticate_user(user)
            return websocket

        yield open_socket


@pytest.fixture
async def start_server_process(database_url, tmp_path):
    """Run `python -m module_name` on the test database. Keyword arguments set its environment."""
    processes = []

    async def start_process(module_name, *arguments, **environment):
        process = ServerProcess(log_path=tmp_path / f"server{len(processes)}.log")
        await process.start(module_name, arguments, {"DATABASE_URL": database_url} | environment)
        processes.append(process)
        return process

    yield start_process
    for process in processes:
        await process.kill()


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections. It stays bound, so nothing else can take it."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]
