import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card } from '../../../../components';
import { spacing } from '../../../../theme';
import { useScrollIntoView } from './useScrollIntoView';

/** Scrolls into view after a submission whose first error is in `fieldNames`. */
const FormSection = ({ title, fieldNames, children }) => {
  const { values, errors, submitCount, isSubmitting } = useFormikContext();
  const { viewRef, scrollIntoView } = useScrollIntoView();

  const revealError = useEffectEvent(() => {
    const firstInvalidName = Object.keys(values).find(name => errors[name]);
    if (fieldNames.includes(firstInvalidName)) {
      scrollIntoView();
    }
  });

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      revealError();
    }
  }, [submitCount, isSubmitting]);

  return (
    <Card ref={viewRef} style={styles.section}>
      {title ? <AppText variant="sectionTitle">{title}</AppText> : null}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  section: { gap: 14, paddingBottom: spacing.lg },
});

export default FormSection;
