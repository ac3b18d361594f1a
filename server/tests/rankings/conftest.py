import pytest

from pipkin.rankings import service


@pytest.fixture
def refresh_rankings(session_factory, clock):
    async def run_refresh():
        async with session_factory.begin() as session:
            await service.refresh_rankings(session, now=clock.time)

    return run_refresh
