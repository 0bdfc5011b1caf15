"""Dates in messages and reports."""

from datetime import date


def format_day_and_month(day: date) -> str:
    return f"{day.day} {day:%b}"


def format_date_with_weekday(day: date) -> str:
    return f"{day:%a} {format_day_and_month(day)}"


def format_date_with_year(day: date) -> str:
    return f"{format_day_and_month(day)} {day:%Y}"
