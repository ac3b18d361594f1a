"""FastAPI dependencies that every feature uses.

Each is `async` because FastAPI runs a synchronous dependency in a worker thread.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.core.clock import Clock
from pipkin.core.database import SessionFactory
from pipkin.core.language import Language, parse_accept_language
from pipkin.core.settings import Settings


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Run the request in one transaction, except a GET, which saves BEGIN and COMMIT.

    A read loses nothing by that: at READ COMMITTED, each statement has its own snapshot anyway.
    """
    state = request.app.state
    session_factory: SessionFactory = (
        state.autocommit_session_factory if request.method == "GET" else state.session_factory
    )
    async with session_factory.begin() as session:
        yield session


async def get_request_time(request: Request) -> datetime:
    clock: Clock = request.app.state.clock
    return clock.get_time()


async def get_request_language(request: Request) -> Language:
    return parse_accept_language(request.headers.get("accept-language", ""))


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


# scope="function" commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
RequestTime = Annotated[datetime, Depends(get_request_time)]
RequestLanguage = Annotated[Language, Depends(get_request_language)]
ApplicationSettings = Annotated[Settings, Depends(get_settings)]
