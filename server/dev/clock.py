from datetime import UTC, datetime, timedelta


class OffsetClock:
    """The system clock, moved forward by an adjustable offset."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def advance_to(self, target_time: datetime) -> None:
        """Move to `target_time`, unless it has passed."""
        self._offset = max(self._offset, target_time - datetime.now(UTC))
