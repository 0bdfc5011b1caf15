"""Every router of the API."""

from belfry.account_data.router import router as account_data_router
from belfry.accounts.auth.router import router as auth_router
from belfry.accounts.router import router as accounts_router
from belfry.assistant.router import router as assistant_router
from belfry.channels.router import router as channels_router
from belfry.contacts.router import router as contacts_router
from belfry.entrypoints.monitoring.router import router as monitoring_router
from belfry.entrypoints.sync_api.mutations_router import router as mutations_router
from belfry.entrypoints.sync_api.router import router as sync_router
from belfry.exports.router import router as downloads_router
from belfry.images.router import router as images_router
from belfry.imports.router import router as imports_router
from belfry.invitations.router import router as invitations_router
from belfry.money.bills.router import router as bills_router
from belfry.money.debt_reminders.router import router as debt_reminders_router
from belfry.money.exchange_rates.router import router as exchange_rates_router
from belfry.money.expenses.router import router as expenses_router
from belfry.money.exports.router import router as exports_router
from belfry.money.spaces.router import router as spaces_router
from belfry.notes.router import router as notes_router
from belfry.notifications.router import router as notifications_router
from belfry.planner.events.router import router as events_router
from belfry.planner.habits.router import router as habits_router
from belfry.planner.tasks.router import router as tasks_router
from belfry.recipient_page.router import router as recipient_page_router
from belfry.reminders.channel_tests import router as channel_tests_router
from belfry.reminders.delivery.router import router as delivery_router
from belfry.reminders.history.router import router as history_router
from belfry.reminders.pauses.router import router as pauses_router
from belfry.reminders.replies.router import router as replies_router
from belfry.reminders.router import router as reminders_router
from belfry.reminders.send_forecasts import router as send_forecasts_router
from belfry.teams.attendance.router import router as attendance_router
from belfry.teams.business.router import router as business_router
from belfry.teams.router import router as teams_router

ROUTERS = [
    account_data_router,
    accounts_router,
    assistant_router,
    attendance_router,
    auth_router,
    bills_router,
    business_router,
    channel_tests_router,
    channels_router,
    contacts_router,
    debt_reminders_router,
    delivery_router,
    downloads_router,
    events_router,
    exchange_rates_router,
    expenses_router,
    exports_router,
    habits_router,
    history_router,
    images_router,
    imports_router,
    invitations_router,
    monitoring_router,
    notes_router,
    notifications_router,
    pauses_router,
    recipient_page_router,
    reminders_router,
    replies_router,
    send_forecasts_router,
    spaces_router,
    sync_router,
    mutations_router,
    tasks_router,
    teams_router,
]
