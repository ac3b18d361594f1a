import asyncio
import inspect

# Only a failing test waits this long, so it is generous enough for a loaded machine.
TIMEOUT_SECONDS = 45
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(get_condition):
    """Poll the function or coroutine function `get_condition` and return its first true value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            value = get_condition()
            if inspect.isawaitable(value):
                value = await value
            if value:
                return value
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
