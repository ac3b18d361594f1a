"""Assembles the application from its collaborators."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI

from pipkin.api import create_api
from pipkin.auth.mailer import Mailer
from pipkin.core.clock import Clock
from pipkin.core.database import create_database_engine, create_session_factory
from pipkin.core.settings import Settings
from pipkin.jobs import MinuteJob, load_shipped_content
from pipkin.market.price_feed import PriceFeed
from pipkin.realtime.hub import EventHub
from pipkin.realtime.listener import listen_for_events, send_heartbeats

MAX_SOCKET_MESSAGE_BYTES = 4096
# At Python's default, a settlement batch or a broadcast causes full collections of the heap.
GC_ALLOCATION_THRESHOLD = 50_000


def create_app(settings: Settings, clock: Clock, mailer: Mailer, price_feed: PriceFeed) -> FastAPI:
    database_url = str(settings.database_url)
    engine = create_database_engine(database_url)
    session_factory = create_session_factory(engine)
    hub = EventHub()
    minute_job = MinuteJob(session_factory=session_factory, clock=clock, price_feed=price_feed)

    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[None]:
        # Scheduled first, so that a minute that begins during startup still gets its run.
        minute_job.schedule_runs()
        await load_shipped_content(session_factory, now=clock.get_time())
        async with minute_job.hold_lock():
            await minute_job.run_steps()
        tasks = [
            asyncio.create_task(listen_for_events(database_url=database_url, hub=hub)),
            asyncio.create_task(send_heartbeats(clock=clock, hub=hub)),
        ]
        minute_job.scheduler.start()
        yield
        minute_job.scheduler.shutdown()
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
        await engine.dispose()

    app = create_api(lifespan)
    app.state.settings = settings
    app.state.clock = clock
    app.state.mailer = mailer
    app.state.session_factory = session_factory
    app.state.autocommit_session_factory = create_session_factory(
        engine.execution_options(isolation_level="AUTOCOMMIT")
    )
    app.state.hub = hub
    app.state.minute_job = minute_job
    return app


def create_server(app: FastAPI, *, host: str, port: int) -> uvicorn.Server:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        access_log=False,
        # This implementation without compression needs a quarter of the memory per socket.
        ws="websockets-sansio",
        ws_per_message_deflate=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=10,
    )
    return uvicorn.Server(config)
