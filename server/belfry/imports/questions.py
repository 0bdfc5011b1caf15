from enum import StrEnum


class ImportQuestion(StrEnum):
    """Something that the file leaves open. An import is refused until the user has answered."""

    COLUMNS = "columns"
    SPENDING_SIGN = "spending_sign"
    DECIMAL_SEPARATOR = "decimal_separator"
    OWN_PERSON = "own_person"
    RATE = "rate"
