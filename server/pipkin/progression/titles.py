"""The catalog of titles. A new title is one more entry in `TITLES`; the app needs no change."""

from collections.abc import Mapping
from typing import Literal

from pipkin.core.language import LocalizedText
from pipkin.core.schemas import Schema

Metric = Literal[
    "trade_count",
    "win_count",
    "best_win_streak",
    "full_hour_count",
    "pair_count",
    "level",
    "read_lesson_count",
    "lesson_count",
]
Metrics = Mapping[Metric, int]


class Title(Schema):
    """A title is earned when the user's `metric` reaches `target`."""

    code: str
    icon: str
    """The name of an Ionicons glyph."""
    metric: Metric
    target: int | Metric
    name: LocalizedText
    rule: LocalizedText

    def get_target(self, metrics: Metrics) -> int:
        return self.target if isinstance(self.target, int) else metrics[self.target]


def list_qualified_title_codes(metrics: Metrics) -> list[str]:
    """Return the titles whose rule `metrics` meets. Titles of other metrics are skipped."""
    return [
        title.code
        for title in TITLES
        if title.metric in metrics and metrics[title.metric] >= title.get_target(metrics)
    ]


TITLES = (
    Title(
        code="first_trade",
        icon="rocket",
        metric="trade_count",
        target=1,
        name=LocalizedText(en="First Trade", ja="はじめての取引"),
        rule=LocalizedText(en="Finish your first trade.", ja="はじめての取引を決済する"),
    ),
    Title(
        code="first_win",
        icon="star",
        metric="win_count",
        target=1,
        name=LocalizedText(en="First Win", ja="はじめての勝利"),
        rule=LocalizedText(en="Finish a trade with a profit.", ja="取引で利益を出す"),
    ),
    Title(
        code="first_lesson",
        icon="book",
        metric="read_lesson_count",
        target=1,
        name=LocalizedText(en="First Lesson", ja="学びの第一歩"),
        rule=LocalizedText(en="Read a lesson to the end.", ja="レッスンを1つ最後まで読む"),
    ),
    Title(
        code="full_hour_1",
        icon="time",
        metric="full_hour_count",
        target=1,
        name=LocalizedText(en="Full Hour", ja="じっくり1時間"),
        rule=LocalizedText(
            en="Hold a trade for the full hour.", ja="途中で決済せず1時間持ち続ける"
        ),
    ),
    Title(
        code="win_streak_3",
        icon="flame",
        metric="best_win_streak",
        target=3,
        name=LocalizedText(en="3-Win Streak", ja="3連勝"),
        rule=LocalizedText(en="Win 3 trades in a row.", ja="3回続けて利益を出す"),
    ),
    Title(
        code="trades_10",
        icon="analytics",
        metric="trade_count",
        target=10,
        name=LocalizedText(en="Know Yourself", ja="己を知る"),
        rule=LocalizedText(
            en="Finish 10 trades to get your analysis.", ja="10回取引して分析を解放する"
        ),
    ),
    Title(
        code="full_hour_10",
        icon="hourglass",
        metric="full_hour_count",
        target=10,
        name=LocalizedText(en="Full Hour ×10", ja="待てる人"),
        rule=LocalizedText(
            en="Hold 10 trades for the full hour.", ja="1時間持ち続けた取引が10回になる"
        ),
    ),
    Title(
        code="lessons_6",
        icon="bulb",
        metric="read_lesson_count",
        target=6,
        name=LocalizedText(en="Keen Student", ja="勉強家"),
        rule=LocalizedText(en="Read 6 lessons.", ja="レッスンを6つ読む"),
    ),
    Title(
        code="level_5",
        icon="trending-up",
        metric="level",
        target=5,
        name=LocalizedText(en="Level 5", ja="レベル5"),
        rule=LocalizedText(en="Reach level 5.", ja="レベル5に到達する"),
    ),
    Title(
        code="five_pairs",
        icon="earth",
        metric="pair_count",
        target=5,
        name=LocalizedText(en="Five Pairs", ja="5通貨ペア"),
        rule=LocalizedText(
            en="Finish trades in 5 different pairs.", ja="5種類の通貨ペアで取引する"
        ),
    ),
    Title(
        code="wins_25",
        icon="trophy",
        metric="win_count",
        target=25,
        name=LocalizedText(en="25 Wins", ja="通算25勝"),
        rule=LocalizedText(en="Win 25 trades in total.", ja="利益の出た取引が25回になる"),
    ),
    Title(
        code="graduate",
        icon="school",
        metric="read_lesson_count",
        target="lesson_count",
        name=LocalizedText(en="Graduate", ja="スクール卒業"),
        rule=LocalizedText(en="Read every lesson.", ja="すべてのレッスンを読む"),
    ),
    Title(
        code="full_hour_50",
        icon="shield-checkmark",
        metric="full_hour_count",
        target=50,
        name=LocalizedText(en="Steady Hand", ja="不動心"),
        rule=LocalizedText(
            en="Hold 50 trades for the full hour.", ja="1時間持ち続けた取引が50回になる"
        ),
    ),
    Title(
        code="trades_100",
        icon="layers",
        metric="trade_count",
        target=100,
        name=LocalizedText(en="100 Trades", ja="百戦錬磨"),
        rule=LocalizedText(en="Finish 100 trades.", ja="100回取引する"),
    ),
    Title(
        code="win_streak_10",
        icon="bonfire",
        metric="best_win_streak",
        target=10,
        name=LocalizedText(en="10-Win Streak", ja="10連勝"),
        rule=LocalizedText(en="Win 10 trades in a row.", ja="10回続けて利益を出す"),
    ),
    Title(
        code="level_10",
        icon="ribbon",
        metric="level",
        target=10,
        name=LocalizedText(en="Level 10", ja="レベル10"),
        rule=LocalizedText(en="Reach level 10.", ja="レベル10に到達する"),
    ),
)
