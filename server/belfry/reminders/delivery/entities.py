from dataclasses import replace

from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.delivery.summaries import SyncedOccurrenceRecord, load_synced_occurrences
from belfry.sync.registry import create_owned_entity

ENTITIES = [
    replace(create_owned_entity(Occurrence, SyncedOccurrenceRecord), load_records=load_synced_occurrences)
]
