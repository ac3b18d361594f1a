from contextlib import asynccontextmanager

from sqlalchemy import text, update

from pipkin.core.database import Base
from pipkin.market.models import Pair
from tests.support.waiting import wait_until


async def reset_database(app):
    """Leave only the pairs and what the first run of the minute job creates."""
    async with app.state.session_factory.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            if table is not Pair.__table__:
                await session.execute(table.delete())
        await session.execute(update(Pair).values(active=True))
    await app.state.minute_job.run_steps()


@asynccontextmanager
async def block_writes(session_factory, table_name):
    """Suspend every transaction at its first write to, or row lock in, `table_name`."""
    async with session_factory.begin() as session:
        await session.execute(text(f"LOCK TABLE {table_name} IN EXCLUSIVE MODE"))
        yield


async def wait_for_blocked_backends(execute_sql, *, backend_count):
    """Wait until `backend_count` backends of the test database wait for a lock; return the pids."""

    async def list_blocked_pids():
        rows = await execute_sql(
            "SELECT pid FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock'"
            " AND backend_type = 'client backend'"
        )
        return [row.pid for row in rows] if len(rows) >= backend_count else None

    return await wait_until(list_blocked_pids)
