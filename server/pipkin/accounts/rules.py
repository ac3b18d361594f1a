"""Nicknames, stamina and goals, as pure functions."""

import unicodedata
from dataclasses import dataclass
from datetime import date, datetime, timedelta

import regex

from pipkin.core.clock import get_jst_date

STARTING_CASH_JPY = 1_000_000
MAX_GOAL_JPY = 1_000_000_000

MIN_NICKNAME_LENGTH = 2
MAX_NICKNAME_LENGTH = 20
# U+2800, the blank Braille pattern, is invisible although Unicode classes it as a symbol.
INVISIBLE_CHARACTER = regex.compile(r"[\p{C}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}\u2800]")

MAX_STAMINA = 10
STAMINA_INTERVAL = timedelta(minutes=15)


def parse_nickname(text: str) -> str:
    """Validate NFKC-normalized `text` and collapse its runs of spaces."""
    if INVISIBLE_CHARACTER.search(text):
        raise ValueError("must not contain control or invisible characters")
    nickname = " ".join(text.split())
    if not MIN_NICKNAME_LENGTH <= len(nickname) <= MAX_NICKNAME_LENGTH:
        raise ValueError(f"must have {MIN_NICKNAME_LENGTH} to {MAX_NICKNAME_LENGTH} characters")
    return nickname


def get_nickname_key(nickname: str) -> str:
    """Return the form in which nicknames are compared."""
    return unicodedata.normalize("NFKC", nickname.casefold())


@dataclass(frozen=True)
class Stamina:
    points: int
    updated_at: datetime
    """The time from which the next point accrues."""

    @property
    def next_point_at(self) -> datetime | None:
        return None if self.points == MAX_STAMINA else self.updated_at + STAMINA_INTERVAL


def regenerate_stamina(stored: Stamina, now: datetime) -> Stamina:
    """Add the points gained by `now`, keeping the progress toward the next one."""
    gained_points = max(0, (now - stored.updated_at) // STAMINA_INTERVAL)
    if stored.points + gained_points >= MAX_STAMINA:
        return Stamina(MAX_STAMINA, now)
    return Stamina(
        stored.points + gained_points, stored.updated_at + gained_points * STAMINA_INTERVAL
    )


def calculate_goal_progress(*, amount_jpy: int, total_assets_jpy: int) -> int:
    """Return the whole percentage of the way from the starting cash to `amount_jpy`."""
    percent = 100 * (total_assets_jpy - STARTING_CASH_JPY) // (amount_jpy - STARTING_CASH_JPY)
    return min(100, max(0, percent))


def is_goal_expired(target_date: date, now: datetime) -> bool:
    """A goal runs to the end of `target_date` in JST."""
    return get_jst_date(now) > target_date
