"""The demo users. Each nickname ends with a marker that identifies it as demo data."""

from dataclasses import dataclass
from uuid import NAMESPACE_URL, UUID, uuid5

from pipkin.core.language import Language

MID_LEVEL_EMAIL = "demo@example.com"
RESET_EMAIL = "reset@example.com"

NICKNAME_SUFFIXES = {Language.ENGLISH: "_demo", Language.JAPANESE: "_デモ"}
NICKNAME_STEMS = {
    Language.ENGLISH: """
        sora Olive carrytrader Iris pipsqueak Maple nightowl Juniper tokyo_open Ember
        longwick Quartz bluefin Willow dojistar Cedar yenwatcher Nova slowhand Fern
        greenbar Aspen kiwi Robin onelot Vega teabreak Hazel uptick Zephyr
        cablecar Indigo earlybird Sage rangebound Lark matcha Pebble fibonacci Dune
        trendline Onyx quietbull Birch wavelet Koi sleepybear Jade lunchtrade Gale
        candlelit Umber northstar Wren breakout Yarrow espresso Moss halfpip Atlas
    """,
    Language.JAPANESE: """
        みなと ゆず こはる 円安ウォッチ つばさ あおい ドル円一筋 ひなた 朝活 もみじ
        ローソク足 さくら 夜ふかし かえで 順張り なぎ おにぎり すばる 逆張り ほたる
        ポンド好き りんご 一ロット いぶき 抹茶 たんぽぽ コツコツ うみ 昼休み ねこまた
        押し目 きなこ 豪ドル派 しずく 見習い とまと レンジ待ち ふうりん 北風 めだか
        損切り上手 くるみ 週末 せせらぎ ユーロ党 ちどり 三日月 のどか 陽線 やまびこ
        チャート部 わかば 小春日和 まめしば 青空 むぎ ピップス えだまめ 雪どけ るり
    """,
}


@dataclass(frozen=True)
class DemoUser:
    id: UUID
    nickname: str
    language: Language


def build_users_by_email() -> dict[str, DemoUser]:
    """Return the mid-level login first and the reset login last. Languages alternate between."""
    users = {MID_LEVEL_EMAIL: _build_user("haru", Language.ENGLISH)}
    for stems in zip(*(text.split() for text in NICKNAME_STEMS.values()), strict=True):
        for language, stem in zip(NICKNAME_STEMS, stems, strict=True):
            users[f"user{len(users)}@demo.example.com"] = _build_user(stem, language)
    users[RESET_EMAIL] = _build_user("reset", Language.ENGLISH)
    return users


def _build_user(stem: str, language: Language) -> DemoUser:
    nickname = stem + NICKNAME_SUFFIXES[language]
    return DemoUser(id=uuid5(NAMESPACE_URL, nickname), nickname=nickname, language=language)
