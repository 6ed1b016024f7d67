import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '../../../../components';
import { getNextKeyProps } from '../../../../components/form/returnKeys';
import { LIMITED_FONT_SCALE, spacing } from '../../../../theme';
import {
  formatCardNumber,
  formatCvc,
  formatExpiry,
} from '../../../../utils/cardDetails';

const CardFields = ({ isEditable }) => {
  const { t } = useTranslation('checkout');
  const { submitForm } = useFormikContext();
  const expiryRef = useRef(null);
  const cvcRef = useRef(null);

  const sharedProps = {
    editable: isEditable,
    inputMode: 'numeric',
    autoCorrect: false,
  };

  return (
    <>
      <FormField
        {...sharedProps}
        name="number"
        format={formatCardNumber}
        label={t('card.number')}
        placeholder={t('card.numberPlaceholder')}
        icon="credit-card-outline"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        autoComplete="cc-number"
        {...getNextKeyProps(expiryRef)}
      />
      <View style={styles.row}>
        <FormField
          {...sharedProps}
          name="expiry"
          format={formatExpiry}
          ref={expiryRef}
          label={t('card.expiry')}
          placeholder={t('card.expiryPlaceholder')}
          autoComplete="cc-exp"
          {...getNextKeyProps(cvcRef)}
          style={styles.field}
        />
        <FormField
          {...sharedProps}
          name="cvc"
          format={formatCvc}
          ref={cvcRef}
          label={t('card.cvc')}
          placeholder={t('card.cvcPlaceholder')}
          autoComplete="cc-csc"
          secureTextEntry
          returnKeyType="done"
          onSubmitEditing={submitForm}
          style={styles.field}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});

export default CardFields;
