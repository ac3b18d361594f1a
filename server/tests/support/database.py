from contextlib import asynccontextmanager

from sqlalchemy import text

from pipkin.core.bulk import build_bulk_insert
from pipkin.core.clock import floor_to_minute, list_minutes
from pipkin.core.database import Base
from pipkin.market.models import PriceTick
from pipkin.market.rules import HISTORY_DURATION
from pipkin.market.ticks import build_tick_rows
from tests.support.stand_ins import START_PRICES, START_TIME
from tests.support.waiting import wait_until

INSERT_INITIAL_TICKS = build_bulk_insert(
    PriceTick,
    build_tick_rows(
        dict.fromkeys(
            list_minutes(floor_to_minute(START_TIME) - HISTORY_DURATION, START_TIME), START_PRICES
        )
    ),
)


async def reset_database(app):
    """Leave only the pairs and the hour of ticks that ends at `START_TIME`."""
    deletions = "".join(
        f"DELETE FROM {table.name};"
        for table in reversed(Base.metadata.sorted_tables)
        if table.name != "pairs"
    )
    async with app.state.session_factory.begin() as session:
        # One round trip. TRUNCATE is slower on tables this small.
        await session.execute(
            text(f"DO $$ BEGIN {deletions} UPDATE pairs SET active = true WHERE NOT active; END $$")
        )
        await session.execute(INSERT_INITIAL_TICKS)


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
