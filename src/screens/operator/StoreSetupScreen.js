import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useOwnStore } from '../../hooks/useOwnStore';
import { selectRoles } from '../../redux/sessionSlice';
import { ThemeProvider } from '../../theme';
import PendingFormScreen from './components/form/PendingFormScreen';
import NewStoreStep from './components/store/NewStoreStep';
import PayoutStep from './components/store/PayoutStep';
import StoreOpenStep from './components/store/StoreOpenStep';

const StoreSetupScreen = () => {
  const { t } = useTranslation('storeSetup');
  const isOperator = useSelector(selectRoles).includes('operator');
  // The token gains the operator role a moment after the store is created.
  const [createdStore, setCreatedStore] = useState(null);
  const storeQuery = useOwnStore({ skip: !isOperator && !createdStore });
  const store = storeQuery.data ?? createdStore;

  const renderStep = () => {
    if (store) {
      return store.status === 'active' ? (
        <StoreOpenStep store={store} />
      ) : (
        <PayoutStep store={store} />
      );
    }
    return isOperator ? (
      <PendingFormScreen title={t('setup.title')} query={storeQuery} />
    ) : (
      <NewStoreStep onCreated={setCreatedStore} />
    );
  };

  return <ThemeProvider role="operator">{renderStep()}</ThemeProvider>;
};

export default StoreSetupScreen;
