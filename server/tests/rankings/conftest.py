from decimal import Decimal

import pytest

from pipkin.rankings import service
from tests.support.trading import complete_trade


@pytest.fixture
def refresh_rankings(session_factory, clock):
    async def run_refresh():
        async with session_factory.begin() as session:
            await service.refresh_rankings(session, now=clock.time)

    return run_refresh


@pytest.fixture
def insert_profiles(execute_sql):
    """Insert one profile for each of `cash_amounts`."""

    async def insert_with_cash(cash_amounts):
        await execute_sql(
            """
            WITH new_users AS (
                SELECT gen_random_uuid() AS id, cash_jpy
                FROM unnest(CAST(:cash_amounts AS bigint[])) AS cash_jpy
            ), inserted_users AS (
                INSERT INTO users (id, email) SELECT id, id || '@example.com' FROM new_users
            )
            INSERT INTO profiles (id, nickname, nickname_key, cash_jpy)
            SELECT id, id, id, cash_jpy FROM new_users
            """,
            cash_amounts=list(cash_amounts),
        )

    return insert_with_cash


@pytest.fixture
def create_ranked_user(create_user, market, refresh_rankings):
    """Create a user with one settled prediction of `pnl_jpy`, and refresh the rankings."""

    async def create_with_pnl(nickname, *, pnl_jpy):
        user = await create_user(nickname)
        await complete_trade(user, market, price_change=Decimal(pnl_jpy) / 10_000)
        await refresh_rankings()
        return user

    return create_with_pnl
