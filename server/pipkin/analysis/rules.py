"""The five scores and the trading style, as pure functions."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from statistics import pstdev
from typing import NamedTuple, get_args

from pipkin.analysis.schemas import AnalysisFigures, AnalysisResponse, AnalysisScores, TradingStyle
from pipkin.trading.rules import LotCount

REQUIRED_TRADE_COUNT = 10
MAX_ANALYZED_TRADE_COUNT = 100
MAX_LOTS: int = max(get_args(LotCount))

MIN_PATIENT_DISCIPLINE = 50
MIN_CHALLENGER_STRENGTH = 60
MIN_SHARPSHOOTER_WIN_RATE = 65
MIN_EXPLORER_DIVERSIFICATION = 75


class SettledTrade(NamedTuple):
    pair_code: str
    lots: int
    pnl_jpy: int
    closed_early: bool


def analyze_trades(
    trades: Sequence[SettledTrade], *, tradable_pair_codes: set[str]
) -> AnalysisResponse:
    trade_count = len(trades)
    if trade_count < REQUIRED_TRADE_COUNT:
        return AnalysisResponse(
            required_trade_count=REQUIRED_TRADE_COUNT,
            remaining_trade_count=REQUIRED_TRADE_COUNT - trade_count,
        )

    pnl_amounts = [trade.pnl_jpy for trade in trades]
    total_lots = sum(trade.lots for trade in trades)
    used_pair_codes = {trade.pair_code for trade in trades}
    figures = AnalysisFigures(
        trade_count=trade_count,
        win_count=sum(pnl_jpy > 0 for pnl_jpy in pnl_amounts),
        used_pair_count=len(used_pair_codes),
        # A used pair that has since become inactive still counts, so the share stays within 100%.
        unlocked_pair_count=len(tradable_pair_codes | used_pair_codes),
        average_lots=_round_half_up(Decimal(10 * total_lots) / trade_count) / 10,
        full_hour_count=sum(not trade.closed_early for trade in trades),
        average_pnl_jpy=_round_half_up(Decimal(sum(pnl_amounts)) / trade_count),
        pnl_standard_deviation_jpy=_round_half_up(pstdev(map(Decimal, pnl_amounts))),
    )
    scores = AnalysisScores(
        win_rate=_calculate_percent(figures.win_count, trade_count),
        diversification=_calculate_percent(figures.used_pair_count, figures.unlocked_pair_count),
        competitive_strength=_calculate_percent(total_lots, MAX_LOTS * trade_count),
        discipline=_calculate_percent(figures.full_hour_count, trade_count),
        consistency=calculate_consistency(pnl_amounts),
    )
    return AnalysisResponse(
        required_trade_count=REQUIRED_TRADE_COUNT,
        remaining_trade_count=0,
        scores=scores,
        figures=figures,
        style=classify_style(scores),
    )


def calculate_consistency(pnl_amounts: Sequence[int]) -> int:
    """Return 100 minus the coefficient of variation of `pnl_amounts`, and at least 0."""
    # Scaling by the count makes the mean an integer, so that a score ending in .5 is exact.
    scaled_mean = sum(pnl_amounts)
    scaled_deviation = pstdev(Decimal(pnl_jpy * len(pnl_amounts)) for pnl_jpy in pnl_amounts)
    if scaled_deviation == 0:
        return 100
    if scaled_mean == 0:
        return 0
    return max(0, _round_half_up(100 - scaled_deviation / abs(scaled_mean)))


def classify_style(scores: AnalysisScores) -> TradingStyle:
    is_patient = scores.discipline >= MIN_PATIENT_DISCIPLINE
    if scores.competitive_strength >= MIN_CHALLENGER_STRENGTH:
        return "patient_challenger" if is_patient else "swift_challenger"
    if scores.win_rate >= MIN_SHARPSHOOTER_WIN_RATE:
        return "patient_sharpshooter" if is_patient else "swift_sharpshooter"
    if scores.diversification >= MIN_EXPLORER_DIVERSIFICATION:
        return "patient_explorer" if is_patient else "swift_explorer"
    return "patient_specialist" if is_patient else "swift_specialist"


def _calculate_percent(numerator: int, denominator: int) -> int:
    return _round_half_up(Decimal(100 * numerator) / denominator)


def _round_half_up(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))
