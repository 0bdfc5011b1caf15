from datetime import datetime, time, timedelta
from itertools import pairwise, takewhile

from belfry.core.repeats.recurrence import Schedule

parse_instant = datetime.fromisoformat


def list_shown_steps(reminder, occurrences, end_at):
    """Return the `(time, channel)` of the steps until `end_at` that the synced records promise."""
    sequences = [
        (
            parse_instant(delivery["due_at"]),
            [delivery["next_channel"], *delivery["later_channels"]],
            parse_instant(occurrence["expires_at"]),
        )
        for occurrence in occurrences.values()
        for delivery in occurrence["deliveries"]
        if delivery["due_at"] and delivery["next_channel"]
    ]
    times = {entry["slot"]: time.fromisoformat(entry["time"]) for entry in reminder["times_of_day"]}
    schedule = Schedule(
        parse_instant(reminder["due_at"]), reminder["time_zone"], reminder["repeat_rule"], times
    )
    pairs = pairwise(schedule.iterate_planned_occurrences(parse_instant(reminder["next_due_at"])))
    for planned, following in takewhile(lambda pair: pair[0].due_at <= end_at, pairs):
        if planned.key not in occurrences:
            channels = reminder["channels"] * (1 + reminder["retry_count"])
            sequences += [(planned.due_at, channels, following.due_at)] * len(reminder["recipient_ids"])
    gap = timedelta(minutes=reminder["escalation_minutes"])
    return sorted(
        (step_at, channel)
        for start_at, channels, expires_at in sequences
        for index, channel in enumerate(channels)
        if (step_at := start_at + index * gap) < expires_at and step_at <= end_at
    )
