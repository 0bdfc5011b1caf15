import secrets
from textwrap import wrap

# People type these codes, so the characters that look alike (0 and o; 1, i and l) are left out.
CODE_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"
CODE_LENGTH = 12


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    return "".join(character for character in text.lower() if character.isalnum())


def format_code(code: str) -> str:
    return "-".join(wrap(code.upper(), 4))
