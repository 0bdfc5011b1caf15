"""Recognises a statement that has the words of a command but asks for no record."""

from belfry.ai.names import RELATIVE_NAMES, find_names
from belfry.ai.text import compile_words
from belfry.assistant.changes.verbs import PAST_FORM
from belfry.assistant.context import UserContext
from belfry.assistant.parsing.tagging import NAME, tag_names
from belfry.assistant.parsing.vocabulary import CREATION_VERB, PLACING_VERB

PAST_ACTION_PATTERN = compile_words(r"(?:i|we) (?:(?!booked)\w+[^e]ed|told|said|went|saw|met|had|was|were)")
RELATION = (
    rf"(?:{'|'.join(sorted(set().union(*RELATIVE_NAMES)))}|sister|brother|son|daughter|wife|husband|partner"
    r"|aunt|uncle|cousin|niece|nephew|\w*friend|\w*mate|neighbou?r|colleague|co-?worker|boss)"
)
THIRD_PERSON_PATTERN = compile_words(
    rf"(?:he|she|(?:my|our|an?) (?:\w+ )?(?:{RELATION}|{NAME})|{NAME})"
    rf"(?: (?:just|also|still|often|\w+ly))? (?:\w+[^s\W]s|{PAST_FORM}|spent)"
)
REQUEST_PATTERN = compile_words(rf"i|me|we|us|{CREATION_VERB}|{PLACING_VERB}|track")


def is_about_another_person(text: str, context: UserContext) -> bool:
    """A member of a shared space is left out, because what they pay can be the user's expense too."""
    if REQUEST_PATTERN.search(text) or find_names(text, context.other_members):
        return False
    return bool(THIRD_PERSON_PATTERN.match(tag_names(text, context.contacts).text))
