import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { parsePrice } from '../../../../utils/money';
import FieldRow from '../form/FieldRow';
import FormSection from '../form/FormSection';
import PriceSummary from './PriceSummary';

const PriceSection = ({ store, listing }) => {
  const { t } = useTranslation('storeListings');
  const { values, setValues } = useFormikContext();
  const { formatPriceInput, getCurrencySymbol } = useFormatters();
  const { currency } = store;
  const { keptPercentSaved } = values;
  const soldCount = listing ? listing.quantityTotal - listing.quantityLeft : 0;
  const priceProps = {
    prefix: getCurrencySymbol(currency),
    placeholder: formatPriceInput(0, currency),
    inputMode: 'decimal',
    enterKeyHint: 'done',
  };

  const applyKeptDiscount = originalPrice => {
    if (keptPercentSaved === null) {
      return;
    }
    const { cents } = parsePrice(originalPrice, currency);
    const priceCents = Math.round((cents * (100 - keptPercentSaved)) / 100);
    const price = cents ? formatPriceInput(priceCents, currency) : '';
    setValues({ ...values, originalPrice, price });
  };

  const overrideKeptDiscount = price =>
    setValues({ ...values, price, keptPercentSaved: null });

  return (
    <FormSection
      title={t('editor.priceSection')}
      fieldNames={['originalPrice', 'price', 'quantity']}
    >
      <FieldRow>
        <FormField
          name="originalPrice"
          label={t('editor.originalPrice')}
          onChangeText={applyKeptDiscount}
          {...priceProps}
        />
        <FormField
          name="price"
          label={t('editor.price')}
          hint={
            keptPercentSaved === null
              ? undefined
              : t('editor.keptDiscount', { percent: keptPercentSaved })
          }
          onChangeText={overrideKeptDiscount}
          {...priceProps}
        />
      </FieldRow>
      <PriceSummary
        store={store}
        originalPriceCents={parsePrice(values.originalPrice, currency).cents}
        priceCents={parsePrice(values.price, currency).cents}
      />
      <FormField
        name="quantity"
        label={t('editor.quantity')}
        hint={
          soldCount > 0
            ? t('editor.quantityHint', { count: soldCount })
            : undefined
        }
        icon="package-variant-closed"
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
      />
    </FormSection>
  );
};

export default PriceSection;
