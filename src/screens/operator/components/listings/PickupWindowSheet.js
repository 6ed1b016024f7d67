import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button } from '../../../../components';
import { createValidator } from '../../../../utils/forms';
import {
  createWindowSchema,
  toPickupWindow,
  toWindowValues,
} from '../../forms/windowForm';
import PickupWindowFields from '../form/PickupWindowFields';

const PickupWindowSheet = ({ pickupWindow, timeZone, onChange, onClose }) => {
  const { t } = useTranslation('storeListings');
  const formik = useFormik({
    initialValues: toWindowValues(pickupWindow, timeZone),
    validate: createValidator(createWindowSchema(timeZone)),
    onSubmit: async values => {
      onChange(toPickupWindow(values, timeZone));
      onClose();
    },
  });

  return (
    <BottomSheet
      isVisible
      title={t('window.title')}
      footer={<Button title={t('window.apply')} onPress={formik.submitForm} />}
      onClose={onClose}
    >
      <FormikProvider value={formik}>
        <PickupWindowFields timeZone={timeZone} />
      </FormikProvider>
    </BottomSheet>
  );
};

export default PickupWindowSheet;
