from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import scenarios
from dev.demo.conversations import load_demo_conversations
from dev.demo.economic_events import load_sample_events
from dev.demo.price_history import fill_price_history
from dev.demo.simulation import SimulatedMarket
from dev.demo.storage import store_accounts
from dev.demo.users import MID_LEVEL_EMAIL, RESET_EMAIL, DemoUser, build_users_by_email
from pipkin.auth.models import User
from pipkin.core.clock import floor_to_minute
from pipkin.market.models import Pair

SCENARIOS_BY_EMAIL = {
    MID_LEVEL_EMAIL: scenarios.simulate_mid_level_account,
    RESET_EMAIL: scenarios.simulate_bankrupt_account,
}


async def load_demo_data(session: AsyncSession, *, now: datetime) -> None:
    """Update the sample events. Create the demo users and their activity, unless one exists."""
    await load_sample_events(session, now=now)
    users_by_email = build_users_by_email()
    if not await session.scalar(select(exists().where(User.email.in_(users_by_email)))):
        await _load_accounts(session, users_by_email, now)
        await load_demo_conversations(session, users=list(users_by_email.values()), now=now)


async def _load_accounts(
    session: AsyncSession, users_by_email: dict[str, DemoUser], now: datetime
) -> None:
    pairs = await session.scalars(select(Pair).where(Pair.active).order_by(Pair.sort_order))
    start = floor_to_minute(now - scenarios.DEMO_DURATION)
    market = SimulatedMarket(pairs.all(), await fill_price_history(session, start=start, end=now))
    accounts_by_id = {}
    for email, user in users_by_email.items():
        simulate_account = SCENARIOS_BY_EMAIL.get(email, scenarios.simulate_random_account)
        accounts_by_id[user.id] = simulate_account(market, user.id, now)
    await store_accounts(session, users_by_email=users_by_email, accounts_by_id=accounts_by_id)
