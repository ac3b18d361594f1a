import json
from datetime import datetime
from decimal import Decimal
from pathlib import Path

import pytest

from pipkin.trading.rules import (
    Direction,
    calculate_margin,
    calculate_pips,
    calculate_pnl,
    calculate_price_gain,
    get_settlement_time,
)

# The app's tests read the same file.
TRADE_CASES = json.loads((Path(__file__).parents[1] / "data/trade_cases.json").read_text())
PIP_SIZES = {"JPY": Decimal("0.01"), "USD": Decimal("0.0001")}


def get_price_gain(case):
    return calculate_price_gain(
        direction=Direction(case["direction"]),
        entry_price=Decimal(case["entry_price"]),
        exit_price=Decimal(case["exit_price"]),
    )


@pytest.mark.parametrize("case", TRADE_CASES["pnl"])
def test_pnl_truncates_toward_zero(case):
    pnl_jpy = calculate_pnl(
        price_gain=get_price_gain(case),
        lots=case["lots"],
        jpy_conversion_rate=Decimal(case["jpy_conversion_rate"]),
    )

    assert pnl_jpy == case["expected_jpy"]


@pytest.mark.parametrize("case", TRADE_CASES["pnl"])
def test_pips_have_one_decimal(case):
    pip_size = PIP_SIZES[case["pair_code"][-3:]]

    pips = calculate_pips(price_gain=get_price_gain(case), pip_size=pip_size)

    assert str(pips) == case["expected_pips"]


@pytest.mark.parametrize("case", TRADE_CASES["margin"])
def test_margin_rounds_up(case):
    margin_jpy = calculate_margin(
        lots=case["lots"],
        price=Decimal(case["price"]),
        jpy_conversion_rate=Decimal(case["jpy_conversion_rate"]),
    )

    assert margin_jpy == case["expected_jpy"]


@pytest.mark.parametrize(
    ("entry_at", "expected"),
    [
        ("2027-01-06T09:41:18Z", "2027-01-06T10:42:00Z"),
        ("2027-01-06T09:41:00Z", "2027-01-06T10:41:00Z"),
        ("2027-01-06T09:41:00.000001Z", "2027-01-06T10:42:00Z"),
        ("2027-12-31T22:59:59Z", "2028-01-01T00:00:00Z"),
    ],
)
def test_settlement_time_rounds_up_to_the_minute(entry_at, expected):
    assert get_settlement_time(datetime.fromisoformat(entry_at)) == datetime.fromisoformat(expected)
