import { useTranslation } from 'react-i18next';

import { useGetListingQuery, useGetSchedulesInfiniteQuery } from '../../api';
import { useOwnStore } from '../../hooks/useOwnStore';
import { getPageItems } from '../../utils/pages';
import PendingFormScreen from './components/form/PendingFormScreen';
import ScheduleForm from './components/schedules/ScheduleForm';

const NOT_FOUND_ERROR = { status: 404, code: 'notFound' };

/** Edits the schedule `scheduleId`, or creates one for the listing `listingId`. */
const ScheduleEditorScreen = ({ route }) => {
  const { scheduleId, listingId } = route.params;
  const { t } = useTranslation('storeListings');
  const { data: store } = useOwnStore();
  const listingQuery = useGetListingQuery({ listingId }, { skip: !listingId });
  const schedulesQuery = useGetSchedulesInfiniteQuery(store.id, {
    skip: !scheduleId,
  });
  const schedule =
    schedulesQuery.data &&
    getPageItems(schedulesQuery.data).find(({ id }) => id === scheduleId);
  const listing = schedule?.listing ?? listingQuery.data;
  const title = scheduleId ? t('schedules.editTitle') : t('schedules.newTitle');

  if (!listing) {
    const query = scheduleId ? schedulesQuery : listingQuery;
    return (
      <PendingFormScreen
        title={title}
        query={query}
        error={query.isSuccess ? NOT_FOUND_ERROR : query.error}
      />
    );
  }
  return (
    <ScheduleForm
      title={title}
      store={store}
      listing={listing}
      schedule={schedule}
    />
  );
};

export default ScheduleEditorScreen;
