"""The injected source of the current time, and calendar arithmetic."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo

JST = ZoneInfo("Asia/Tokyo")
ONE_MINUTE = timedelta(minutes=1)


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def floor_to_minute(timestamp: datetime) -> datetime:
    return timestamp.replace(second=0, microsecond=0)


def ceil_to_minute(timestamp: datetime) -> datetime:
    minute = floor_to_minute(timestamp)
    return minute if minute == timestamp else minute + ONE_MINUTE


def list_minutes(start: datetime, end: datetime) -> list[datetime]:
    """Return each whole minute from `start` to `end`, both inclusive."""
    first_minute = ceil_to_minute(start)
    minute_count = (end - first_minute) // ONE_MINUTE + 1
    return [first_minute + index * ONE_MINUTE for index in range(minute_count)]


def get_jst_date(timestamp: datetime) -> date:
    return timestamp.astimezone(JST).date()


def get_jst_midnight(day: date) -> datetime:
    """Return 00:00 JST of `day`, in UTC."""
    return datetime.combine(day, time.min, JST).astimezone(UTC)


def get_week_start(timestamp: datetime) -> datetime:
    """Return Monday 00:00 JST of the week that contains `timestamp`, in UTC."""
    day = get_jst_date(timestamp)
    return get_jst_midnight(day - timedelta(days=day.weekday()))
