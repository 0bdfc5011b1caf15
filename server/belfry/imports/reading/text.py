import re
import unicodedata

MAX_NAME_LENGTH = 60
# A download's counter and the project id in a Todoist backup precede the extension.
FILE_SUFFIX_PATTERN = re.compile(r"( ?\(\d+\)| \[\w+\])?\.\w{3,4}$")
ACCENT_PATTERN = re.compile("[\u0300-\u036f]")


def normalize_text(text: str) -> str:
    """Return `text` in lower case, without accents and with single spaces, for comparisons."""
    if text.isascii():
        return " ".join(text.lower().split())
    return " ".join(ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text.casefold())).split())


def shorten_text(text: str, max_length: int) -> str:
    """Return `text` as one line of at most `max_length` characters."""
    line = " ".join(text.split())
    return line if len(line) <= max_length else f"{line[: max_length - 1]}…"


def derive_name(file_name: str, default_name: str) -> str:
    return shorten_text(FILE_SUFFIX_PATTERN.sub("", file_name), MAX_NAME_LENGTH) or default_name
