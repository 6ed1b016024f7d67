import { useFormikContext } from 'formik';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card } from '../../../../components';
import { FormScrollContext } from '../../../../components/form/FormScreen';
import { spacing } from '../../../../theme';

/** Scrolls into view after a submission whose first error is in `fieldNames`. */
const FormSection = ({ title, fieldNames, children }) => {
  const { values, errors, submitCount, isSubmitting } = useFormikContext();
  const scrollRef = useContext(FormScrollContext);
  const sectionRef = useRef(null);

  const revealError = useEffectEvent(() => {
    const firstInvalidName = Object.keys(values).find(name => errors[name]);
    if (fieldNames.includes(firstInvalidName)) {
      sectionRef.current.measureLayout(
        scrollRef.current.getInnerViewRef(),
        (_x, y) => scrollRef.current?.scrollTo({ y: y - spacing.md }),
      );
    }
  });

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      revealError();
    }
  }, [submitCount, isSubmitting]);

  return (
    <Card ref={sectionRef} style={styles.section}>
      {title ? <AppText variant="sectionTitle">{title}</AppText> : null}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  section: { gap: 14, paddingBottom: spacing.lg },
});

export default FormSection;
