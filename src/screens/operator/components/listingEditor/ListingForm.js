import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components';
import FormScreen from '../../../../components/form/FormScreen';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { spacing } from '../../../../theme';
import { useListingForm } from '../../hooks/useListingForm';
import StoreStatusNotice from '../store/StoreStatusNotice';
import FoodLabelSections from './FoodLabelSections';
import ItemSection from './ItemSection';
import PickupSection from './PickupSection';
import PriceSection from './PriceSection';

const ListingForm = ({
  title,
  store,
  listing,
  initialValues,
  onAddAnother,
}) => {
  const { t } = useTranslation('storeListings');
  const { formik, isPublished, submitListing } = useListingForm({
    store,
    listing,
    initialValues,
  });
  const { isNarrow, hasLargeText } = useLayoutSize();
  const canPublish = store.status === 'active';
  const status = canPublish ? 'active' : 'draft';
  // A narrow or enlarged footer has room for the primary action only.
  const hasWideFooter = !isNarrow && !hasLargeText;

  const addAnotherButton = !listing && (
    <Button
      title={t('editor.saveAndAddAnother')}
      variant="secondary"
      isCompact
      disabled={formik.isSubmitting}
      onPress={() => submitListing({ status, onSuccess: onAddAnother })}
      style={hasWideFooter && styles.secondaryAction}
    />
  );

  const footer = isPublished ? (
    <Button title={t('editor.saveChanges')} onPress={() => submitListing()} />
  ) : (
    <View style={styles.actions}>
      {hasWideFooter && addAnotherButton}
      <Button
        title={canPublish ? t('editor.publish') : t('editor.saveDraft')}
        disabled={formik.isSubmitting}
        onPress={() => submitListing({ status })}
        style={styles.primaryAction}
      />
    </View>
  );

  return (
    <FormScreen
      formik={formik}
      title={title}
      subtitle={store.name}
      footer={footer}
    >
      {!canPublish && <StoreStatusNotice />}
      <ItemSection />
      <PriceSection store={store} listing={listing} />
      <PickupSection timeZone={store.timeZone} />
      <FoodLabelSections timeZone={store.timeZone} isPublished={isPublished} />
      {!hasWideFooter && addAnotherButton}
      {canPublish && !isPublished && (
        <Button
          title={t('editor.saveDraft')}
          variant="text"
          icon="file-edit-outline"
          disabled={formik.isSubmitting}
          onPress={() => submitListing({ status: 'draft' })}
        />
      )}
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  secondaryAction: { flexShrink: 1, maxWidth: '55%' },
  primaryAction: { flex: 1 },
});

export default ListingForm;
