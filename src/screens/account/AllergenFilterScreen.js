import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Notice,
  Screen,
  SectionTitle,
} from '../../components';
import AllergenChips from '../../components/listings/AllergenChips';
import { useAllergenFilter } from '../../hooks/useAllergenFilter';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';

const AllergenFilterScreen = () => {
  const { t } = useTranslation('browse');
  const onSaved = useCloseWithToast(t('allergenFilter.saved'));
  const filter = useAllergenFilter();
  const allowLeave = useLeaveConfirmation(filter.isDirty);

  const handleSave = async () => {
    if (await filter.save()) {
      allowLeave();
      onSaved();
    }
  };

  return (
    <Screen
      title={t('allergenFilter.title')}
      subtitle={t('allergenFilter.subtitle')}
      footer={
        <>
          <Notice message={filter.errorMessage} />
          <Button title={t('common:actions.save')} onPress={handleSave} />
        </>
      }
    >
      <SectionTitle
        title={t('filters.allergens')}
        actionTitle={filter.allergens.length > 0 && t('allergenFilter.clear')}
        onActionPress={() => filter.setAllergens([])}
      />
      <Card>
        <AllergenChips
          label={t('filters.allergens')}
          values={filter.allergens}
          onChange={filter.setAllergens}
        />
        <AppText variant="secondary" color="mutedText">
          {t('allergenFilter.explanation')}
        </AppText>
      </Card>
      <Notice tone="info" message={t('allergenFilter.caution')} />
    </Screen>
  );
};

export default AllergenFilterScreen;
