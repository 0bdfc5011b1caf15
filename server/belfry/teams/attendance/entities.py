from belfry.sync.registry import create_owned_entity
from belfry.teams.attendance.models import Attendance
from belfry.teams.attendance.schemas import AttendanceRecord

ENTITIES = [create_owned_entity(Attendance, AttendanceRecord)]
