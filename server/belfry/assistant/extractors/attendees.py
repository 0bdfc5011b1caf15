"""Reads the client or the team of an event. Either is sent messages about it."""

from belfry.ai.context import NamedRecord
from belfry.ai.text import compile_words
from belfry.assistant.commands import MissingDetailError
from belfry.assistant.context import KnownContact
from belfry.assistant.extractors.recipients import require_one_record
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.tagging import NAME, tag_names
from belfry.assistant.parsing.unused_words import KEEP_ANSWER, build_unused_words_error, is_kept_in_title

CLIENT_PATTERN = compile_words(
    rf"(?:(?:with|for|w/|see|seeing|meet(?: with)?) )?(?:(?:my )?client )?(?P<name>{NAME})"
    r"(?!'?s? (?:birthday|wedding|party|leaving))(?:'s| is)?"
    r"(?: (?:coming|booked|wants(?: to (?:book|come))?|would like|needs|has(?: booked)?))?"
    r"(?: in(?! \d| the| an? )| down)?"
)
UNKNOWN_CLIENT_PATTERN = compile_words(
    r"(?<=book )(?!me |it |time |an? |the )\w+(?: \w+)?(?= in (?:for|on|at)\b)"
)
TEAM_PATTERN = compile_words(
    rf"(?:and )?(?P<preposition>for|with|invite|inviting) (?:(?:the|my|our|whole|all) )*(?P<name>{NAME})"
    rf"(?: team| {NAME})?(?! (?:meeting|lunch|dinner|practice|match|training|photo|party)\b|')(?: to(?= \D))?"
)


def claim_client(state: ParseState) -> KnownContact | None:
    clients = state.context.clients
    tagged = tag_names(state.remainder, state.context.contacts)
    mentions = [
        (match, name)
        for match in CLIENT_PATTERN.finditer(tagged.text)
        for name in tagged.list_names(match.span("name"))
        if any(contact.is_client for contact in name.records)
    ]
    if len(mentions) > 1:
        raise build_unused_words_error(state, mentions[1][0].span())
    if mentions:
        match, name = mentions[0]
        contact = require_one_record(name, state)
        state.claim_spans([match.span()] if contact.is_client else [])
        return contact if contact.is_client else None
    unknown = UNKNOWN_CLIENT_PATTERN.search(state.remainder)
    if unknown and clients and not is_kept_in_title(state, unknown.span()):
        question = f"I can't find “{unknown[0]}” among your clients. Who is it for?"
        raise MissingDetailError(
            "recipient", question, [KEEP_ANSWER, *(client.name for client in clients)], unknown.span()
        )
    return None


def claim_team(state: ParseState) -> NamedRecord | None:
    tagged = tag_names(state.remainder, state.context.teams)
    match = TEAM_PATTERN.search(tagged.text)
    if match is None or is_kept_in_title(state, match.span()):
        return None
    team = require_one_record(tagged.list_names(match.span("name"))[0], state)
    words = state.command.text[slice(*match.span())].lower()
    # "Dinner with the family" may describe the event without asking Belfry to text anyone.
    if "team" not in words and (match["preposition"].lower() == "with" or team.name.lower() not in words):
        question = f"Is {team.name} invited, or is that part of the title?"
        raise MissingDetailError("unused_words", question, [f"Invite {team.name}", KEEP_ANSWER], match.span())
    state.claim_spans([match.span()])
    return team
