import { useTranslation } from 'react-i18next';
import BottomSheet from './overlays/BottomSheet';
import Button from './Button';

/** The sheet around a date or time picker that has no dialog of its own. */
const DateTimeSheet = ({
  mode,
  isValid = true,
  onDone,
  onCancel,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <BottomSheet
      isVisible
      title={
        mode === 'date' ? t('controls.chooseDate') : t('controls.chooseTime')
      }
      onClose={onCancel}
      footer={
        <Button
          title={t('actions.done')}
          disabled={!isValid}
          onPress={onDone}
        />
      }
    >
      {children}
    </BottomSheet>
  );
};

export default DateTimeSheet;
