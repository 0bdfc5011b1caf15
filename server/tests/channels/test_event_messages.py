import pytest

from belfry.channels.voice.script import build_key_prompt
from belfry.channels.whatsapp.payloads import render_template_message
from belfry.core.protocols.channel_sender import RecipientAction, ResponseKind
from tests.channels.helpers import build_reminder


@pytest.mark.parametrize(
    ("response_kind", "expected"),
    [(ResponseKind.YES_OR_NO, ["Yes", "No", "Stop"]), (ResponseKind.NONE, ["Stop"])],
)
def test_whatsapp_buttons_match_the_question(response_kind, expected):
    assert render_template_message(build_reminder(response_kind=response_kind))[1] == expected


@pytest.mark.parametrize(
    ("response_kind", "expected"),
    [(ResponseKind.YES_OR_NO, RecipientAction.DECLINE), (ResponseKind.DONE, None)],
)
def test_key_3_declines_only_an_event(response_kind, expected):
    assert build_key_prompt(build_reminder(response_kind=response_kind), "3", None).action is expected
