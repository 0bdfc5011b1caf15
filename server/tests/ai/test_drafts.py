import pytest

from belfry.core.errors import ApiError


def test_three_tones_say_the_same(ai, date_context):
    drafts = ai.draft_alert("remind everyone to bring their boots tmrw", "Hikers", date_context)

    assert drafts.model_dump() == {
        "friendly": "Hi Hikers! Please bring your boots on Saturday 9 January. Thanks!",
        "formal": "To all members of Hikers: Please bring your boots on Saturday 9 January. Thank you.",
        "urgent": "URGENT, Hikers: Please bring your boots on Saturday 9 January. "
        "Please confirm you have seen this.",
    }


@pytest.mark.parametrize(
    ("prompt", "expected_body"),
    [
        ("meeting moved to monday 3pm", "Meeting moved to Monday 11 January at 3pm."),
        ("let the hikers know that im late", "I'm late."),
        ("tell them not to park outside", "Please do not park outside. Thanks!"),
        ("tomorrow's walk is off", "Saturday's (9 January) walk is off."),
        ("ask everyone if they can drive", "Please let me know if you can drive. Thanks!"),
        ("we meet every Monday", "We meet every Monday."),
        ("Sunday was great!", "Sunday was great!"),
        ("the AGM is on Monday 1 March", "The AGM is on Monday 1 March."),
        ("tell Ana if you can't come", "Tell Ana if you can't come."),
    ],
)
def test_draft_adds_dates_but_no_other_facts(ai, date_context, prompt, expected_body):
    assert ai.draft_alert(prompt, "Hikers", date_context).friendly == f"Hi Hikers! {expected_body}"


def test_longest_prompt_fits_an_alert(ai, date_context):
    assert len(ai.draft_alert("tomorrow, " * 40, "T" * 60, date_context).urgent) <= 600


def test_prompt_without_content_is_refused(ai, date_context):
    with pytest.raises(ApiError, match="nothing to tell"):
        ai.draft_alert("tell the team", "Hikers", date_context)
