import pytest

from pipkin.analysis.rules import (
    SettledTrade,
    analyze_trades,
    calculate_consistency,
    classify_style,
)
from pipkin.analysis.schemas import AnalysisScores

LEVEL_3_PAIR_CODES = {"USD/JPY", "EUR/JPY", "GBP/JPY", "AUD/JPY"}


def build_trades(count, pair_code="USD/JPY", lots=1, pnl_jpy=100, closed_early=False):
    return count * [SettledTrade(pair_code, lots, pnl_jpy, closed_early)]


def calculate_scores(trades):
    return analyze_trades(trades, tradable_pair_codes=LEVEL_3_PAIR_CODES).scores


def test_win_rate_counts_zero_pnl_as_a_trade_but_not_as_a_win():
    trades = build_trades(6) + build_trades(3, pnl_jpy=-100) + build_trades(1, pnl_jpy=0)

    assert calculate_scores(trades).win_rate == 60


def test_diversification_is_the_share_of_unlocked_pairs_used():
    trades = build_trades(8) + build_trades(1, "EUR/JPY") + build_trades(1, "AUD/JPY")

    assert calculate_scores(trades).diversification == 75


def test_diversification_stays_at_100_when_a_used_pair_is_no_longer_tradable():
    trades = build_trades(5, "USD/JPY") + build_trades(5, "EUR/JPY")

    analysis = analyze_trades(trades, tradable_pair_codes={"USD/JPY"})

    assert analysis.scores.diversification == 100


def test_competitive_strength_is_the_average_lots_relative_to_10():
    trades = build_trades(6, lots=5) + build_trades(4, lots=2)

    assert calculate_scores(trades).competitive_strength == 38


def test_discipline_is_the_share_of_trades_held_for_the_full_hour():
    trades = build_trades(7) + build_trades(3, closed_early=True)

    assert calculate_scores(trades).discipline == 70


def test_a_score_of_62_point_5_rounds_up():
    trades = build_trades(10) + build_trades(6, pnl_jpy=-100)

    assert calculate_scores(trades).win_rate == 63


@pytest.mark.parametrize(
    ("pnl_amounts", "expected_score"),
    [
        pytest.param([1100, -900], 90, id="population deviation 1000, mean 100"),
        pytest.param([-1100, 900], 90, id="negative mean"),
        pytest.param([250, -50], 99, id="98.5 rounds up"),
        pytest.param([1001, -999], 0, id="clamped at 0"),
        pytest.param([-300, -300], 100, id="deviation 0"),
        pytest.param([0, 0], 100, id="deviation 0 and mean 0"),
        pytest.param([500, -500], 0, id="mean 0"),
    ],
)
def test_consistency(pnl_amounts, expected_score):
    assert calculate_consistency(pnl_amounts) == expected_score


@pytest.mark.parametrize(
    ("discipline", "competitive_strength", "win_rate", "diversification", "expected_style"),
    [
        (50, 60, 65, 75, "patient_challenger"),
        (50, 59, 65, 75, "patient_sharpshooter"),
        (50, 59, 64, 75, "patient_explorer"),
        (50, 59, 64, 74, "patient_specialist"),
        (49, 60, 65, 75, "swift_challenger"),
        (49, 59, 65, 75, "swift_sharpshooter"),
        (49, 59, 64, 75, "swift_explorer"),
        (49, 59, 64, 74, "swift_specialist"),
    ],
)
def test_style(discipline, competitive_strength, win_rate, diversification, expected_style):
    scores = AnalysisScores(
        win_rate=win_rate,
        diversification=diversification,
        competitive_strength=competitive_strength,
        discipline=discipline,
        consistency=90,
    )

    assert classify_style(scores) == expected_style
