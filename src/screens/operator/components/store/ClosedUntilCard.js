import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateStoreMutation } from '../../../../api';
import { AppText, Button, Card, DateTimeField } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useMutationToast } from '../../../../hooks/useMutationToast';
import { getStoreDate, isStoreClosed } from '../../../../utils/storeHours';
import { addDays, toInstant } from '../../../../utils/wallTime';

const getStartOfTomorrow = store =>
  new Date(
    toInstant(
      { date: addDays(getStoreDate(store), 1), time: '00:00' },
      store.timeZone,
    ),
  );

/** Saves at once, independently of any form around it. */
const ClosedUntilCard = ({ store }) => {
  const { t } = useTranslation('storeSetup');
  const { formatDate } = useFormatters();
  const reportMutation = useMutationToast();
  const [updateStore, { isLoading }] = useUpdateStoreMutation();
  const [minimumDate] = useState(() => getStartOfTomorrow(store));
  const isClosed = isStoreClosed(store);

  const saveClosedUntil = closedUntil =>
    reportMutation(
      updateStore({ storeId: store.id, closedUntil }),
      isStoreClosed({ ...store, closedUntil })
        ? t('closure.saved', { date: formatDate(closedUntil) })
        : t('closure.reopened'),
    );

  return (
    <Card>
      <AppText variant="sectionTitle">{t('closure.title')}</AppText>
      <DateTimeField
        mode="date"
        label={t('closure.label')}
        hint={t('closure.hint')}
        value={isClosed ? store.closedUntil : null}
        minimumDate={minimumDate}
        timeZone={store.timeZone}
        disabled={isLoading}
        onChange={saveClosedUntil}
      />
      {isClosed && (
        <Button
          title={t('closure.reopen')}
          variant="secondary"
          isCompact
          onPress={() => saveClosedUntil(null)}
        />
      )}
    </Card>
  );
};

export default ClosedUntilCard;
