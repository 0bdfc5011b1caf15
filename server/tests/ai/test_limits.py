from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock
from zoneinfo import ZoneInfo

import pytest

from belfry.ai import action_items
from belfry.ai.action_items import find_action_items
from belfry.ai.dates import recognizer


@pytest.mark.parametrize("text", ["in 1 day " * 55, "in 1d " * 30, "in a week " * 30, "1-" * 250], ids=len)
def test_text_over_the_limits_does_not_reach_the_recognizer(monkeypatch, date_context, text):
    monkeypatch.setattr(recognizer, "load_recognizer", Mock(side_effect=AssertionError))

    assert recognizer.find_mentions(text, date_context) == []


def test_only_the_changed_sentence_is_parsed_again(monkeypatch, date_context):
    find_action_items("Call the glazier tomorrow\nBook the piano", date_context)
    parse_title_time = Mock(wraps=action_items.parse_title_time)
    monkeypatch.setattr(action_items, "parse_title_time", parse_title_time)
    later_context = replace(date_context, now=date_context.now + timedelta(seconds=5))

    find_action_items("Call the glazier tomorrow\nBook the piano tuner", later_context)

    assert [call.args[0] for call in parse_title_time.call_args_list] == ["Book the piano tuner"]


def test_cached_sentence_is_not_shared_between_time_zones(date_context):
    paris_context = replace(date_context, now=date_context.now.astimezone(ZoneInfo("Europe/Paris")))

    [london_item] = find_action_items("Call the vet tomorrow at 3pm", date_context)
    [paris_item] = find_action_items("Call the vet tomorrow at 3pm", paris_context)

    assert london_item.due_at - paris_item.due_at == timedelta(hours=1)
