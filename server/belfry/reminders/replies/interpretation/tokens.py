"""Splits a reply into tokens in standard spelling. An unknown word or symbol is kept as it is."""

import re
import unicodedata

from rapidfuzz.distance import DamerauLevenshtein

from belfry.reminders.replies.interpretation.vocabulary import STANDARD_SPELLINGS

SEPARATOR = ","
APPROVAL = "<approval>"
HEART = "<heart>"
SMILE = "<smile>"

CHARACTERS_BY_TOKEN = {
    SEPARATOR: '\n.,;:!¡-\u2013\u2014()[]*_~"“”„«»•·。、،',
    APPROVAL: "👍👌✅✔✓☑🆗💯🫡🤙",
    HEART: "❤♥♡❣🧡💛💚💙💜🤍🤎🩷🩵💕💖💗💓💞💝🫶",
    SMILE: "☺🙂😊😀😃😄😁😉😇😎😘😗😙😚🥰😍🤗🥳🙏👋👏🙌💪🎉✨⭐🌟🌞☀🌹🌸🌷🌻💐💋💊☕",
}
TOKENS_BY_CHARACTER = {
    character: token for token, characters in CHARACTERS_BY_TOKEN.items() for character in characters
}
EMOJI_BY_EMOTICON_PATTERN = {
    re.compile(r"[:;=]-?(\)+|d\b|\])|\^_?\^"): "🙂",
    re.compile(r"[:;=]-?[(\[]|\)-?:"): "🙁",
    re.compile(r"<3+"): "❤",
    re.compile(r"\(y\)"): "👍",
}
# Apostrophes, accents, variation selectors and skin tones.
IGNORED_CHARACTER_PATTERN = re.compile("['`\u2018\u2019\u02bc\u0300-\u036f\ufe0e\ufe0f\U0001f3fb-\U0001f3ff]")
TOKEN_PATTERN = re.compile(r"[0-9]{1,2}[:.][0-9]{2}(?![0-9])|[^\W_]+|\S|\n")
ELONGATED_WORDS = ("done", "yes", "yeah", "yep", "yup", "ok", "okay", "no", "stop", "thanks", "please", "hi")
# A word is listed only if no English word one edit away from it would change a reply's meaning.
FUZZY_WORDS = (
    *("confirm", "confirmed", "completed", "finished", "already", "tablets", "medicine", "medication"),
    *("unsubscribe", "reminder", "reminders", "reminding", "messages", "messaging", "contacting"),
    *("appointment", "sweetheart", "breakfast", "definitely", "absolutely", "unfortunately", "received"),
)
CORRECT_WORDS = frozenset(
    (*FUZZY_WORDS, "complete", "tablet", "message", "medicines", "medications", "receive", "confirms")
)


def remove_invisible_characters(text: str) -> str:
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower case, without accents and apostrophes."""
    return re.findall(r"[^\W_]+", _fold_text(text))


def split_tokens(text: str) -> list[str]:
    text = re.sub(r"\bo[. ]k\b", "ok", _fold_text(text)).replace("e-mail", "email").replace(" n ", " and ")
    for pattern, emoji in EMOJI_BY_EMOTICON_PATTERN.items():
        text = pattern.sub(emoji, text)
    return [token for item in TOKEN_PATTERN.findall(text) for token in _standardize_token(item).split()]


def _fold_text(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text.replace("\N{ACUTE ACCENT}", "'").casefold())
    return unicodedata.normalize("NFC", IGNORED_CHARACTER_PATTERN.sub("", decomposed_text))


def _standardize_token(token: str) -> str:
    if spelling := TOKENS_BY_CHARACTER.get(token) or STANDARD_SPELLINGS.get(token):
        return spelling
    if match := re.fullmatch(r"([a-z]{2,})([0-9]+)|([0-9]+)([a-z]+)", token):
        return " ".join(_standardize_token(part) for part in match.groups() if part)
    word = _correct_typo(token)
    return STANDARD_SPELLINGS.get(word, word)


def _correct_typo(token: str) -> str:
    if token in CORRECT_WORDS:
        return token
    shortened_token = re.sub(r"(.)\1+", r"\1", token)
    if shortened_token in ELONGATED_WORDS:
        return shortened_token
    return next((word for word in FUZZY_WORDS if DamerauLevenshtein.distance(token, word) == 1), token)
