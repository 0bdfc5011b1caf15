"""Every module that declares tables, for the migrations."""

from belfry.accounts import models as accounts_models
from belfry.accounts.auth import models as auth_models
from belfry.channels import models as channels_models
from belfry.contacts import models as contacts_models
from belfry.core.database import Base
from belfry.exports import models as exports_models
from belfry.images import models as images_models
from belfry.imports import models as imports_models
from belfry.invitations import models as invitations_models
from belfry.money.bills import models as bills_models
from belfry.money.exchange_rates import models as exchange_rates_models
from belfry.money.expenses import models as expenses_models
from belfry.money.spaces import models as spaces_models
from belfry.notes import models as notes_models
from belfry.notifications import models as notifications_models
from belfry.planner.events import models as events_models
from belfry.planner.habits import models as habits_models
from belfry.planner.tasks import models as tasks_models
from belfry.reminders import models as reminders_models
from belfry.reminders.delivery import models as delivery_models
from belfry.reminders.delivery import sent_messages
from belfry.reminders.history import models as history_models
from belfry.reminders.replies import models as replies_models
from belfry.sync import models as sync_models
from belfry.teams import models as teams_models
from belfry.teams.attendance import models as attendance_models
from belfry.teams.business import models as business_models

MODEL_MODULES = [
    accounts_models,
    attendance_models,
    auth_models,
    bills_models,
    business_models,
    channels_models,
    contacts_models,
    delivery_models,
    events_models,
    exchange_rates_models,
    expenses_models,
    exports_models,
    habits_models,
    history_models,
    images_models,
    imports_models,
    invitations_models,
    notes_models,
    notifications_models,
    reminders_models,
    replies_models,
    sent_messages,
    spaces_models,
    sync_models,
    tasks_models,
    teams_models,
]
METADATA = Base.metadata
