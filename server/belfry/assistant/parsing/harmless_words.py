"""The only words that a command may leave unread, because they state nothing but its intent."""

from belfry.ai.text import split_keywords
from belfry.ai.word_lists import read_word_list
from belfry.assistant.commands import Intent

FRAME_WORDS = split_keywords(read_word_list("frame_words") + " hey hi kindly now ok okay pls plz see thanks")
QUESTION_WORDS = split_keywords(read_word_list("question_words"))
STATISTIC_WORDS = split_keywords("average biggest usually")
WORDS_BY_INTENT = {
    # Unlike a question word, a filler can also be the subject: "when is my run".
    Intent.QUERY: (QUESTION_WORDS - STATISTIC_WORDS) | split_keywords(read_word_list("question_fillers")),
    Intent.SET_BUDGET: split_keywords(
        "adjust allocate allow allowance aside below budget cap category change exceed go keep let limit max "
        "maximum more most myself no only over spend spending than under update"
    ),
    Intent.DRAFT_TEAM_ALERT: split_keywords(
        "advise alert all announce announcement ask blast broadcast compose draft drop everybody everyone "
        "first group heads inform know let line message msg note notice notify out over pass ping prepare "
        "quickly real remind reminder right say saying send shoot shout something team tell telling them "
        "then tone update via warn way whole word write"
    ),
    Intent.CHANGE_RECORD: split_keywords(
        "all already back balance bank cash debt everything finally full had has he her him his money off "
        "over owe owed she their them they towards transfer was"
    ),
}


def is_harmless_word(word: str, intent: Intent) -> bool:
    return not split_keywords(word) - FRAME_WORDS - WORDS_BY_INTENT.get(intent, frozenset())
