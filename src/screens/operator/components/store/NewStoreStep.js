import { useTranslation } from 'react-i18next';

import { useCreateStoreMutation } from '../../../../api';
import FormScreen from '../../../../components/form/FormScreen';
import SubmitButton from '../../../../components/form/SubmitButton';
import { useApiForm } from '../../../../hooks/useApiForm';
import { createValidator } from '../../../../utils/forms';
import {
  EMPTY_STORE_VALUES,
  storeSchema,
  toStoreBody,
} from '../../forms/storeForm';
import SetupProgress from './SetupProgress';
import StoreFormSections from './StoreFormSections';

const NewStoreStep = ({ onCreated }) => {
  const { t } = useTranslation('storeSetup');
  const [createStore] = useCreateStoreMutation();
  const { formik } = useApiForm({
    initialValues: EMPTY_STORE_VALUES,
    validate: createValidator(storeSchema),
    save: values => createStore(toStoreBody(values)),
    onSaved: onCreated,
  });

  return (
    <FormScreen
      formik={formik}
      title={t('setup.title')}
      subtitle={t('setup.detailsStep')}
      headerContent={<SetupProgress stepNumber={1} />}
      footer={<SubmitButton title={t('setup.continue')} />}
    >
      <StoreFormSections />
    </FormScreen>
  );
};

export default NewStoreStep;
