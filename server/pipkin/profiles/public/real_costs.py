"""Restates a trade record with the spread that a broker would have charged."""

import math
from decimal import Decimal

from pipkin.profiles.public.schemas import RealCostEstimate
from pipkin.trading.models import TradeRecord

# One illustrative figure for every pair, not a quote from any broker.
EXAMPLE_SPREAD_PIPS = Decimal("0.5")


def estimate_real_costs(record: TradeRecord) -> RealCostEstimate:
    spread_cost_jpy = math.ceil(EXAMPLE_SPREAD_PIPS * record.total_pip_value_jpy)
    return RealCostEstimate(
        trade_count=record.trade_count,
        total_pnl_jpy=record.total_pnl_jpy,
        example_spread_pips=EXAMPLE_SPREAD_PIPS,
        spread_cost_jpy=spread_cost_jpy,
        pnl_after_spread_jpy=record.total_pnl_jpy - spread_cost_jpy,
        max_drawdown_percent=round(100 * record.max_drawdown, 1),
    )
