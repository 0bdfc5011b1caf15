from babel import Locale, UnknownLocaleError

DEFAULT_LOCALE = "en-US"
# English with the day-first dates that most regions use.
INTERNATIONAL_ENGLISH = Locale("en", "001")


def parse_locale(language_tag: str) -> Locale:
    """Parse a BCP 47 tag. Phones also report pairs that CLDR lacks, such as "en-BR"."""
    try:
        return Locale.parse(language_tag.replace("-", "_"))
    except (UnknownLocaleError, ValueError):
        return INTERNATIONAL_ENGLISH
