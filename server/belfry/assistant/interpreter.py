"""Turns a message into a reply. It keeps no state: the app sends back the open card or question."""

import re
from collections.abc import Sequence

from pydantic import ValidationError

from belfry.ai.categories import CategoryProposer
from belfry.ai.drafts.prompts import find_addressee
from belfry.ai.embeddings.encoder import SentenceEncoder
from belfry.ai.text import normalize_punctuation
from belfry.assistant.alerts.builder import build_alert_card, is_alert_command
from belfry.assistant.cards import Card
from belfry.assistant.changes.builder import is_change_command, read_change_cards
from belfry.assistant.commands import (
    Command,
    Intent,
    MissingDetailError,
    UnsupportedCommandError,
    build_task_offer,
)
from belfry.assistant.context import UserContext
from belfry.assistant.creation.builders import build_new_cards
from belfry.assistant.follow_ups.amendments import (
    AMENDMENT_OPENING_PATTERN,
    CARD_REFERENCE_PATTERN,
    amend_card,
    is_explicit_amendment,
)
from belfry.assistant.follow_ups.answers import apply_answer, can_replace_words
from belfry.assistant.follow_ups.conversions import find_conversion
from belfry.assistant.follow_ups.small_talk import AGREEMENT_PATTERN, reply_to_small_talk
from belfry.assistant.parsing.clauses import EXPLICIT_OPENING_PATTERN, split_commands
from belfry.assistant.parsing.intents import (
    Classification,
    classify_command,
    create_intent_classifier,
    find_answered_intent,
    is_interrogative,
)
from belfry.assistant.parsing.phrasing import remove_courtesy, simplify_message
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.stated_intents import is_own_action
from belfry.assistant.parsing.unused_words import check_unused_words
from belfry.assistant.queries import Query
from belfry.assistant.questions.builder import build_queries, refine_query
from belfry.assistant.questions.kinds import find_query_kind, require_query_kind
from belfry.assistant.replies import CAPABILITIES, ReplyBuilder
from belfry.assistant.schemas import MAX_COMMAND_COUNT, AssistantQuestion, AssistantReply

UNCLEAR_AMENDMENT = "I couldn't work out that change. Try “make it 6pm”, or tap Edit on the card."


def _reply_to_query_follow_up(message: str, query: Query, context: UserContext) -> ReplyBuilder | None:
    refined_query = refine_query(query, message, context)
    return ReplyBuilder(intents=[Intent.QUERY], queries=[refined_query]) if refined_query else None


def _refers_to_open_card(message: str, context: UserContext) -> bool:
    if AMENDMENT_OPENING_PATTERN.match(message):
        return True
    return bool(CARD_REFERENCE_PATTERN.search(message)) and not (
        EXPLICIT_OPENING_PATTERN.match(message)
        or is_interrogative(message)
        or is_alert_command(message, context)
        or is_change_command(message, context)
    )


def _reply_to_amendment(message: str, card: Card, context: UserContext) -> ReplyBuilder | None:
    try:
        if amended_card := amend_card(card, message, context):
            return ReplyBuilder(
                ["Updated." if amended_card != card else "The card already says that."],
                amended_card=amended_card,
            )
        explanation = UNCLEAR_AMENDMENT
    except UnsupportedCommandError as error:
        explanation = error.explanation
    except (MissingDetailError, ValidationError):
        explanation = UNCLEAR_AMENDMENT
    return ReplyBuilder([explanation]) if _refers_to_open_card(message, context) else None


def _is_separate_alert(message: str, question: AssistantQuestion, context: UserContext) -> bool:
    """True if `message` addresses a named team and is no title, nor the words asked for that team."""
    addressee = find_addressee(message, context.teams)
    if question.detail == "title" or not (addressee and addressee.teams):
        return False
    open_addressee = find_addressee(question.commands[0].text, context.teams)
    if question.detail == "content" and open_addressee and open_addressee.teams == addressee.teams:
        return False
    return is_alert_command(message, context)


def _can_be_change(command: Command) -> bool:
    """False for "is the dentist cancelled", which has the words of a change but only asks."""
    return not (find_answered_intent(command) or is_interrogative(command.text))


class Interpreter:
    def __init__(self, encoder: SentenceEncoder, category_proposer: CategoryProposer) -> None:
        self._classifier = create_intent_classifier(encoder)
        self._category_proposer = category_proposer

    def interpret_message(
        self,
        message: str,
        context: UserContext,
        open_card: Card | None = None,
        open_question: AssistantQuestion | None = None,
        previous_query: Query | None = None,
    ) -> AssistantReply:
        message = re.sub(" +", " ", normalize_punctuation(message))
        if previous_query and not is_explicit_amendment(message):
            # The conversation has moved on, so "tomorrow?" continues the query.
            open_card = None
        reply = reply_to_small_talk(message, open_card, open_question)
        if not reply and open_question:
            reply = self._reply_to_answer(message, open_question, context)
        if not reply and previous_query and not open_card:
            reply = _reply_to_query_follow_up(message, previous_query, context)
        if not reply and open_card and (conversion := find_conversion(open_card, message, context.dates)):
            reply = self._run_commands([conversion], context)
            reply.dismissed_card_id = open_card.id
        if not reply and open_card:
            reply = _reply_to_amendment(remove_courtesy(message, context), open_card, context)
        return (reply or self._run_message(message, context)).build_reply()

    def _reply_to_answer(
        self, message: str, question: AssistantQuestion, context: UserContext
    ) -> ReplyBuilder:
        """A message that does not answer `question` is a new command, or gets the question again."""
        is_typed = message not in question.answers
        new_reply = self._run_message(message, context) if is_typed else ReplyBuilder()
        is_new_command = bool(new_reply.cards or new_reply.queries)
        if is_typed and EXPLICIT_OPENING_PATTERN.match(message):
            return new_reply
        if _is_separate_alert(message, question, context):
            return new_reply
        # Any text can stand in for a command's words, so a whole command must not be taken for that.
        if question.span and (
            new_reply.queries or (new_reply.cards and not can_replace_words(question, message))
        ):
            return new_reply
        if not AGREEMENT_PATTERN.fullmatch(message):
            is_verbatim = not is_typed or question.detail == "content"
            answer = message if is_verbatim else remove_courtesy(message, context)
            reply = self._run_commands(apply_answer(question, answer), context)
            if reply.cards or not reply.question or reply.question.text != question.text:
                return reply
        return (
            new_reply if is_new_command else ReplyBuilder(["Sorry, I didn't catch that."], question=question)
        )

    def _run_message(self, message: str, context: UserContext) -> ReplyBuilder:
        texts = split_commands(simplify_message(message, context), context)
        return self._run_commands([Command(text=text, answers={}) for text in texts], context)

    def _run_commands(self, commands: list[Command], context: UserContext) -> ReplyBuilder:
        if len(commands) > MAX_COMMAND_COUNT:
            return ReplyBuilder(
                [f"That's a lot at once. Send me up to {MAX_COMMAND_COUNT} things at a time."]
            )
        reply = ReplyBuilder()
        for command in commands:
            try:
                self._run_command(command, context, reply)
            except MissingDetailError as error:
                reply.add_unfinished_command(command, error)
            except UnsupportedCommandError as error:
                reply.sentences.append(error.explanation)
            except ValidationError:
                reply.sentences.append(
                    "Part of that is too long or out of range. Please check it and try again."
                )
        return reply

    def _run_command(self, command: Command, context: UserContext, reply: ReplyBuilder) -> None:
        state = ParseState(command, context)
        cards: Sequence[Card] = []
        queries: Sequence[Query] = []
        # The classifier's examples cannot know this user's teams, people and records.
        if is_alert_command(command.text, context):
            classification = Classification(Intent.DRAFT_TEAM_ALERT)
        elif find_query_kind(state):
            classification = Classification(Intent.QUERY)
        elif _can_be_change(command) and (cards := read_change_cards(state)):
            classification = Classification(Intent.CHANGE_RECORD)
        else:
            classification = classify_command(command, context, self._classifier)
        reply.intents.append(classification.intent)
        match classification.intent:
            case Intent.CHANGE_RECORD:
                pass
            case Intent.UNSUPPORTED if is_own_action(command.text):
                raise build_task_offer("I can't do that myself.")
            case Intent.UNSUPPORTED:
                raise UnsupportedCommandError(f"I can't do that. {CAPABILITIES}")
            case Intent.QUERY:
                queries = build_queries(require_query_kind(state, classification.query_probabilities), state)
            case Intent.DRAFT_TEAM_ALERT:
                cards = [build_alert_card(state)]
            case _:
                cards = build_new_cards(classification.intent, state, self._category_proposer)
        check_unused_words(state, classification.intent)
        reply.cards.extend(cards)
        reply.queries.extend(queries)
