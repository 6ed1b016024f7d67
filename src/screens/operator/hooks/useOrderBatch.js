import { useTranslation } from 'react-i18next';
import {
  useConfirmOrdersMutation,
  useMarkOrdersReadyMutation,
} from '../../../api';
import { useDialog, useToast } from '../../../components';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useOwnStore } from '../../../hooks/useOwnStore';
import { getPageItems } from '../../../utils/pages';

const MAX_BATCH_SIZE = 100;

const loadAllOrderIds = async query => {
  let { data } = query;
  while (data.pages.at(-1).nextCursor) {
    data = await query.fetchNextPage().unwrap();
  }
  return getPageItems(data).map(order => order.id);
};

const sendInBatches = async (mutate, storeId, orderIds) => {
  const skippedOrders = [];
  for (let index = 0; index < orderIds.length; index += MAX_BATCH_SIZE) {
    const result = await mutate({
      storeId,
      orderIds: orderIds.slice(index, index + MAX_BATCH_SIZE),
    }).unwrap();
    skippedOrders.push(...result.skippedOrders);
  }
  return skippedOrders;
};

/**
 * Returns a function that moves every order of `query` to its next status, or
 * undefined if `group` has no batch action.
 */
export const useOrderBatch = (group, query) => {
  const { t } = useTranslation('storeOrders');
  const { data: store } = useOwnStore();
  const { showToast } = useToast();
  const dialog = useDialog();
  const showError = useErrorToast();
  const [confirmOrders] = useConfirmOrdersMutation();
  const [markOrdersReady] = useMarkOrdersReadyMutation();
  const mutate = { new: confirmOrders, confirmed: markOrdersReady }[group];

  const describeSkippedOrder = ({ number, status }) =>
    t('batch.skippedOrder', {
      number,
      status: t(`common:orderStatuses.${status}`),
    });

  const reportResult = (orderCount, skippedOrders) => {
    const summary = t(`batch.${group}.result`, {
      count: orderCount - skippedOrders.length,
    });
    if (skippedOrders.length === 0) {
      showToast(summary);
      return;
    }
    dialog.alert({
      title: t('batch.skippedTitle', { count: skippedOrders.length }),
      message: [...skippedOrders.map(describeSkippedOrder), summary].join('\n'),
    });
  };

  const advanceAllOrders = async () => {
    try {
      // An order that arrives while the dialog is open is not included.
      const orderIds = await loadAllOrderIds(query);
      const isAccepted = await dialog.confirm({
        title: t(`batch.${group}.title`, { count: orderIds.length }),
        message: t(`batch.${group}.message`),
        confirmTitle: t(`batch.${group}.action`),
      });
      if (isAccepted) {
        const skippedOrders = await sendInBatches(mutate, store.id, orderIds);
        reportResult(orderIds.length, skippedOrders);
      }
    } catch (error) {
      showError(error);
    }
  };

  return mutate && advanceAllOrders;
};
