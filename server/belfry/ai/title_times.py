from belfry.ai.dates.context import DateContext
from belfry.ai.dates.parser import parse_date_phrase
from belfry.ai.schemas import TitleTime
from belfry.ai.text import build_title, mask_spans


def parse_title_time(text: str, dates: DateContext) -> TitleTime | None:
    """Split "dentist tomorrow 3pm" into a title and a future time, or return None if it lacks either."""
    phrase = parse_date_phrase(text, dates)
    if phrase is None or phrase.start_at <= dates.now or phrase.times_of_day:
        return None
    title = build_title(mask_spans(text, phrase.spans))
    if not title:
        return None
    return TitleTime(
        title=title,
        due_at=phrase.start_at,
        end_at=phrase.end_at,
        has_time=phrase.has_time,
        repeat_rule=phrase.repeat_rule,
    )
