from lastloaf.listings.models import Listing
from lastloaf.schedules import editing
from lastloaf.schedules.models import Schedule
from lastloaf.schedules.schemas import ScheduleFieldsSchema

SCHEDULE_BODY = {
    "weekdays": [1, 2, 3, 4, 5, 6, 7],
    "publishTime": "15:00",
    "pickupStartTime": "18:00",
    "pickupEndTime": "19:00",
    "quantity": 4,
}


def create_schedule(listing: Listing) -> Schedule:
    values = ScheduleFieldsSchema().load(SCHEDULE_BODY)
    return editing.create_schedule(listing.store, listing.id, **values)
