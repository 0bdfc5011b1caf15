"""A reference model of an attendee, who knows only the text of their messages."""

import re
from datetime import datetime, timedelta

PERIODS = {"day": timedelta(days=1), "week": timedelta(weeks=1), "2 weeks": timedelta(weeks=2)}


def parse_time(text, sent_at):
    text = text if "," in text else f"{sent_at:%a %d %b}, {text}"
    return datetime.strptime(f"2027 {text} +0000", "%Y %a %d %b, %H:%M %z")


def parse_listed_starts(label_pattern, content, sent_at):
    lines = re.findall(f"{label_pattern} (.*)", content.body or "")
    return {parse_time(text, sent_at) for line in lines for text in line.split("; ")}


def parse_announced_dates(content, sent_at):
    """Return a `(start_at, location)` for each date that a message announces."""
    if content.title.startswith("Cancelled"):
        return set()
    start_at, body = parse_time(content.time_text, sent_at), content.body or ""
    location = next(iter(re.findall(r"Where: (.*)", body)), None)
    dates = {(start_at, location)}
    if match := re.search(r"Then every (day|week|2 weeks).* until (.*)", body):
        while (start_at := start_at + PERIODS[match[1]]) < parse_time(f"{match[2]}, 23:59", sent_at):
            dates.add((start_at, location))
    if match := re.search(r"Also (.*)", body):
        for time_text, own_location in re.findall(r"(\w[^;(]*:\d\d)(?: \((.*?)\))?", match[1]):
            stated_location = None if own_location == "no location" else own_location or location
            dates.add((parse_time(time_text, sent_at), stated_location))
    return dates


class AttendeeModel:
    def __init__(self):
        self.locations_by_start = {}
        self.cancelled_starts = set()
        # The expected starts that only a previous number was told of.
        self.misdirected_starts = set()

    def change_number(self):
        self.misdirected_starts = set(self.locations_by_start)

    def read_message(self, content, sent_at, stored_dates):
        """Assert that the message agrees with `stored_dates`, and update what the attendee expects."""
        start_at = parse_time(content.time_text, sent_at)
        stored_starts = {each for each, _ in stored_dates}
        announced_dates = parse_announced_dates(content, sent_at)
        cancelled_starts = parse_listed_starts("[Cc]ancelled:", content, sent_at)
        if not announced_dates:
            cancelled_starts.add(start_at)
        if "later dates" in (content.body or ""):
            cancelled_starts |= {
                told_start
                for told_start in {*self.locations_by_start, *stored_starts}
                if told_start > start_at
            }
        assert announced_dates <= stored_dates, content
        assert cancelled_starts.isdisjoint(stored_starts), content

        moved_starts = parse_listed_starts("Previously", content, sent_at)
        if moved_starts:
            assert moved_starts.isdisjoint(stored_starts - dict(announced_dates).keys()), content
            # A notice of several moves names only the first previous time.
            outdated_starts = sorted(self.locations_by_start.keys() - stored_starts - cancelled_starts)
            moved_starts.update(outdated_starts[: len(announced_dates)])
        for told_start in cancelled_starts | moved_starts:
            self.locations_by_start.pop(told_start, None)
        self.misdirected_starts &= self.locations_by_start.keys() - dict(announced_dates).keys()
        self.locations_by_start.update(announced_dates)
        self.cancelled_starts = (self.cancelled_starts | cancelled_starts) - self.locations_by_start.keys()

    def remove_past_dates(self, now):
        self.locations_by_start = {key: value for key, value in self.locations_by_start.items() if key > now}
