"""A sample calendar: one week of events with invented figures, repeated around today."""

import csv
from datetime import date, datetime, time, timedelta
from pathlib import Path
from uuid import NAMESPACE_OID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.core.bulk import build_bulk_insert
from pipkin.core.clock import JST, get_jst_date
from pipkin.news.models import EconomicEvent
from pipkin.news.rules import CALENDAR_LOOKAHEAD, CALENDAR_LOOKBACK, MAX_IMPORTANCE, Country

SCHEDULE_PATH = Path(__file__).with_suffix(".csv")

EventRow = dict[str, object]


async def load_sample_events(session: AsyncSession, *, now: datetime) -> None:
    """Add the missing events around `now`, and the actual values of those that have passed."""
    rows = [*_build_scheduled_events(now), _build_upcoming_event(now)]
    statement = build_bulk_insert(EconomicEvent, rows)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[EconomicEvent.id],
            set_={"actual": statement.excluded.actual},
            where=EconomicEvent.actual.is_(None),
        )
    )


def _build_scheduled_events(now: datetime) -> list[EventRow]:
    with SCHEDULE_PATH.open(encoding="utf-8", newline="") as schedule_file:
        schedule = list(csv.DictReader(schedule_file))
    day_offsets = range(-CALENDAR_LOOKBACK.days, CALENDAR_LOOKAHEAD.days + 1)
    days = [get_jst_date(now) + timedelta(days=offset) for offset in day_offsets]
    return [
        _build_scheduled_event(entry, day, now)
        for day in days
        for entry in schedule
        if int(entry["iso_weekday"]) == day.isoweekday()
    ]


def _build_scheduled_event(entry: dict[str, str], day: date, now: datetime) -> EventRow:
    at = datetime.combine(day, time.fromisoformat(entry["time_jst"]), JST)
    return {
        "id": uuid5(NAMESPACE_OID, f"{at} {entry['name_en']}"),
        "at": at,
        "country": entry["country"],
        "name_en": entry["name_en"],
        "name_ja": entry["name_ja"],
        "importance": int(entry["importance"]),
        "forecast": entry["forecast"],
        "previous": entry["previous"],
        "actual": entry["actual"] if at <= now else None,
    }


def _build_upcoming_event(now: datetime) -> EventRow:
    """Build an event on the next full hour, which shows the order warning and the notification.

    Its id depends on the date alone, so a restart on the same day adds no second one.
    """
    return {
        "id": uuid5(NAMESPACE_OID, f"{get_jst_date(now)} upcoming"),
        "at": now.replace(minute=0, second=0, microsecond=0) + timedelta(hours=1),
        "country": Country.JAPAN,
        "name_en": "Bank of Japan Governor speaks",
        "name_ja": "日銀総裁の発言",
        "importance": MAX_IMPORTANCE,
        "forecast": None,
        "previous": None,
        "actual": None,
    }
