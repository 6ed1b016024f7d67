import { useTranslation } from 'react-i18next';
import { Divider } from '../../../../components';
import AmountRow from '../../../../components/orders/AmountRow';

/** The deductions from a gross amount, and what the store keeps. */
const NetAmountRows = ({ figures, currency }) => {
  const { t } = useTranslation('sales');
  const deductions = [
    { label: t('breakdown.refunds'), amountCents: figures.refundedCents },
    { label: t('breakdown.fee'), amountCents: figures.feeCents },
  ].filter(deduction => deduction.amountCents > 0);

  return (
    <>
      {deductions.map(({ label, amountCents }) => (
        <AmountRow
          key={label}
          label={label}
          amountCents={-amountCents}
          currency={currency}
        />
      ))}
      <Divider />
      <AmountRow
        isTotal
        label={t('breakdown.net')}
        amountCents={figures.netCents}
        currency={currency}
      />
    </>
  );
};

export default NetAmountRows;
