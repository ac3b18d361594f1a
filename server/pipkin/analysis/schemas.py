from typing import Literal

from pipkin.core.schemas import Schema

TradingStyle = Literal[
    "patient_challenger",
    "patient_sharpshooter",
    "patient_explorer",
    "patient_specialist",
    "swift_challenger",
    "swift_sharpshooter",
    "swift_explorer",
    "swift_specialist",
]


class AnalysisScores(Schema):
    """Each score is from 0 to 100."""

    win_rate: int
    diversification: int
    competitive_strength: int
    discipline: int
    consistency: int


class AnalysisFigures(Schema):
    """The figures behind the scores, from the newest 100 settled predictions."""

    trade_count: int
    win_count: int
    used_pair_count: int
    unlocked_pair_count: int
    average_lots: float
    """Rounded to one decimal."""
    full_hour_count: int
    average_pnl_jpy: int
    pnl_standard_deviation_jpy: int


class AnalysisResponse(Schema):
    """`scores`, `figures` and `style` are null until `remaining_trade_count` is 0."""

    required_trade_count: int
    remaining_trade_count: int
    scores: AnalysisScores | None = None
    figures: AnalysisFigures | None = None
    style: TradingStyle | None = None
    """Patient users mostly hold the full hour, and swift ones mostly close early. A challenger
    uses many lots, a sharpshooter wins often, an explorer uses most pairs and a specialist few."""
