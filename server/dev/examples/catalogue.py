"""A valid request for every route, for the access tests and the API benchmark."""

from dev.examples import accounts, ai, imports, links, messages, money, notes, planner, reminders, services

PUBLIC_EXAMPLES = [*services.PUBLIC_EXAMPLES, *accounts.PUBLIC_EXAMPLES, *links.PUBLIC_EXAMPLES]
SERVICE_EXAMPLES = services.EXAMPLES
# One account can send these in order, because its deletion is last.
SESSION_EXAMPLES = [
    *ai.EXAMPLES,
    *imports.EXAMPLES,
    *messages.EXAMPLES,
    *money.EXAMPLES,
    *notes.EXAMPLES,
    *planner.EXAMPLES,
    *reminders.EXAMPLES,
    *links.EXAMPLES,
    *accounts.EXAMPLES,
]
ALL_EXAMPLES = [*PUBLIC_EXAMPLES, *SERVICE_EXAMPLES, *SESSION_EXAMPLES]
