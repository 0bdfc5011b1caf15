"""Dates in messages and reports."""

from datetime import date

MAX_DAYS_WITHOUT_YEAR = 180


def format_day_and_month(day: date) -> str:
    return f"{day.day} {day:%b}"


def format_date_with_weekday(day: date) -> str:
    return f"{day:%a} {format_day_and_month(day)}"


def format_upcoming_date(day: date, today: date) -> str:
    """Add the year to a distant `day`, which would be read as one in the current year."""
    is_distant = day.year > today.year and day.toordinal() - today.toordinal() > MAX_DAYS_WITHOUT_YEAR
    return f"{day:%a} {format_date_with_year(day)}" if is_distant else format_date_with_weekday(day)


def format_date_with_year(day: date) -> str:
    return f"{format_day_and_month(day)} {day:%Y}"
