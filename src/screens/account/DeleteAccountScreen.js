import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDeleteMeMutation } from '../../api';
import {
  Button,
  Card,
  Notice,
  Screen,
  useDialog,
  useToast,
} from '../../components';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { selectMode, selectRoles } from '../../redux/sessionSlice';
import DataExportRow from './components/DataExportRow';
import DeletionSummary from './components/DeletionSummary';

const ORDER_TABS = { buyer: 'Orders', operator: 'StoreOrders' };

const DeleteAccountScreen = ({ navigation }) => {
  const { t } = useTranslation('account');
  const dialog = useDialog();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const hasStore = useSelector(selectRoles).includes('operator');
  const orderTab = ORDER_TABS[useSelector(selectMode)];
  const [deleteMe, { error }] = useDeleteMeMutation();

  const confirmDeletion = async () => {
    const isConfirmed = await dialog.confirm({
      title: t('deletion.question'),
      message: t('deletion.warning'),
      confirmTitle: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && !(await deleteMe()).error) {
      showToast(t('deletion.done'));
    }
  };

  const errorNotice =
    error?.code === 'openOrdersExist' ? (
      <Notice
        message={
          hasStore ? t('deletion.openStoreOrders') : getErrorMessage(error)
        }
        actionTitle={orderTab && t('deletion.viewOrders')}
        onActionPress={() => navigation.popTo('Tabs', { screen: orderTab })}
      />
    ) : (
      <Notice message={getErrorMessage(error)} />
    );

  return (
    <Screen
      title={t('routes.DeleteAccount')}
      subtitle={t('deletion.subtitle')}
      footer={
        <>
          {errorNotice}
          <Button
            title={t('deletion.submit')}
            variant="danger"
            icon="delete-outline"
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <DeletionSummary hasStore={hasStore} />
      <Card>
        <DataExportRow />
      </Card>
    </Screen>
  );
};

export default DeleteAccountScreen;
