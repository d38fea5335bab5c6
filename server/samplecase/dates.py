"""Converts between instants and calendar days in a company's time zone."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_today(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone))


def get_day_end(day: date, time_zone: str) -> datetime:
    """Returns the exclusive end of day, which is the start of the next day."""
    return get_day_start(day + timedelta(days=1), time_zone)
