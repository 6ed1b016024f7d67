import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createValidator } from '../../utils/forms';
import AppText from '../AppText';
import Button from '../Button';
import ChipGroup from '../chips/ChipGroup';
import FormField from '../form/FormField';
import Notice from '../Notice';
import BottomSheet from '../overlays/BottomSheet';
import { useOrderErrorMessage } from './useOrderErrorMessage';

const MAX_REASON_LENGTH = 300;

const validateReason = createValidator(
  z.object({
    reason: z.string().trim().min(1, 'storeOrders:reason.required'),
  }),
);

/** Open while mounted. `onSubmit(reason)` rejects with an API error. */
const ReasonSheet = ({
  title,
  message,
  suggestions,
  submitTitle,
  onSubmit,
  onClose,
}) => {
  const { t } = useTranslation('storeOrders');
  const isOnline = useIsOnline();
  const getErrorMessage = useOrderErrorMessage();
  const formik = useFormik({
    initialValues: { reason: '' },
    validate: validateReason,
    onSubmit: ({ reason }, { setStatus }) => {
      setStatus(undefined);
      return onSubmit(reason.trim()).then(onClose, setStatus);
    },
  });

  return (
    <BottomSheet
      isVisible
      isDismissible={!formik.isSubmitting}
      title={title}
      onClose={onClose}
      footer={
        <>
          <Notice
            message={
              isOnline
                ? getErrorMessage(formik.status)
                : t('common:states.offlineBanner')
            }
          />
          <Button
            title={submitTitle}
            disabled={!isOnline}
            onPress={formik.submitForm}
          />
        </>
      }
    >
      <AppText color="mutedText">{message}</AppText>
      <ChipGroup
        label={t('reason.suggestions')}
        options={suggestions.map(label => ({ value: label, label }))}
        value={formik.values.reason}
        onChange={reason => formik.setFieldValue('reason', reason)}
      />
      <FormikProvider value={formik}>
        <FormField
          name="reason"
          label={t('reason.label')}
          hint={t('reason.hint')}
          maxLength={MAX_REASON_LENGTH}
          multiline
          hasCounter
        />
      </FormikProvider>
    </BottomSheet>
  );
};

export default ReasonSheet;
