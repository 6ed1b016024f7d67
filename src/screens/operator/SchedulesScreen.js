import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSchedulesInfiniteQuery } from '../../api';
import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  SkeletonList,
} from '../../components';
import { useOwnStore } from '../../hooks/useOwnStore';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import ListingPickerSheet from './components/schedules/ListingPickerSheet';
import ScheduleCard from './components/schedules/ScheduleCard';
import ClosedUntilCard from './components/store/ClosedUntilCard';
import StoreStatusNotice from './components/store/StoreStatusNotice';

const SchedulesScreen = () => {
  const { t } = useTranslation('storeListings');
  const { data: store } = useOwnStore();
  const schedulesQuery = useGetSchedulesInfiniteQuery(store.id);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const hasSchedules = schedulesQuery.data?.pages[0].items.length > 0;
  useRefetchOnFocus(schedulesQuery);

  return (
    <Screen
      title={t('schedules.title')}
      subtitle={store.name}
      isScrollable={false}
      footer={
        <Button
          title={t('schedules.newTitle')}
          icon="plus"
          disabled={store.status !== 'active'}
          onPress={() => setIsPickerVisible(true)}
        />
      }
    >
      <PagedList
        query={schedulesQuery}
        header={<StoreStatusNotice />}
        footer={hasSchedules && <ClosedUntilCard store={store} />}
        skeleton={<SkeletonList variant="card" />}
        empty={
          <EmptyState
            title={t('schedules.emptyTitle')}
            message={t('schedules.emptyMessage')}
          />
        }
        renderItem={({ item }) => (
          <ScheduleCard schedule={item} store={store} />
        )}
      />
      {isPickerVisible && (
        <ListingPickerSheet
          storeId={store.id}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </Screen>
  );
};

export default SchedulesScreen;
