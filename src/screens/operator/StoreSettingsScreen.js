import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateStoreMutation } from '../../api';
import FormScreen from '../../components/form/FormScreen';
import SubmitButton from '../../components/form/SubmitButton';
import { useApiForm } from '../../hooks/useApiForm';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useOwnStore } from '../../hooks/useOwnStore';
import { createValidator } from '../../utils/forms';
import ClosedUntilCard from './components/store/ClosedUntilCard';
import StoreFormSections from './components/store/StoreFormSections';
import StoreStatusNotice from './components/store/StoreStatusNotice';
import { storeSchema, toStoreChanges, toStoreValues } from './forms/storeForm';

const StoreSettingsScreen = () => {
  const { t } = useTranslation('storeSetup');
  const { data: store } = useOwnStore();
  const [updateStore] = useUpdateStoreMutation();
  const [initialValues] = useState(() => toStoreValues(store));
  const { formik } = useApiForm({
    initialValues,
    validate: createValidator(storeSchema),
    save: values =>
      updateStore({
        storeId: store.id,
        ...toStoreChanges(initialValues, values),
      }),
    onSaved: useCloseWithToast(t('settings.saved')),
  });

  return (
    <FormScreen
      formik={formik}
      title={t('settings.title')}
      subtitle={store.name}
      footer={<SubmitButton title={t('settings.save')} />}
    >
      <StoreStatusNotice />
      <StoreFormSections store={store} />
      <ClosedUntilCard store={store} />
    </FormScreen>
  );
};

export default StoreSettingsScreen;
