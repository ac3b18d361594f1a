import pytest

from pipkin.jobs import load_shipped_content


@pytest.fixture
async def lessons(user, session_factory, clock):
    """The shipped lessons, as the API lists them before any is read."""
    await load_shipped_content(session_factory, now=clock.time)
    return (await user.get_json("/lessons"))["items"]
