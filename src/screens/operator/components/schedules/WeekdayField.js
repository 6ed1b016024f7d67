import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  AppText,
  FieldFrame,
  Touchable,
  useFieldError,
} from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { radii, sizes, spacing, useTheme } from '../../../../theme';
import { WEEKDAYS } from '../../forms/scheduleForm';

// Seven touch targets with their gaps, inside a card and the screen margin.
const MIN_WIDTH_FOR_ONE_ROW = 388;

/** Equal toggles, bound to the Formik field `weekdays`. */
const WeekdayField = () => {
  const { t } = useTranslation('storeListings');
  const { colors } = useTheme();
  const { formatWeekday } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const [{ value: weekdays }, , { setValue }] = useField('weekdays');
  const error = useFieldError('weekdays');
  const label = t('schedules.weekdays');
  const isOneRow = width / fontScale >= MIN_WIDTH_FOR_ONE_ROW;

  return (
    <FieldFrame label={label} error={error}>
      <View
        role="group"
        aria-label={label}
        style={[styles.days, !isOneRow && styles.wrappedDays]}
      >
        {WEEKDAYS.map(weekday => {
          const isSelected = weekdays.includes(weekday);
          const toggledWeekdays = isSelected
            ? weekdays.filter(other => other !== weekday)
            : [...weekdays, weekday];
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => setValue(toggledWeekdays)}
              style={[
                styles.day,
                isOneRow ? styles.rowDay : styles.wrappedDay,
                isSelected
                  ? {
                      backgroundColor: colors.primary,
                      borderColor: colors.primary,
                    }
                  : { borderColor: colors.fieldBorder },
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'mutedText'}
              >
                {formatWeekday(weekday)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: 3 },
  wrappedDays: { flexWrap: 'wrap', gap: spacing.sm },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderRadius: radii.iconButton,
  },
  rowDay: { flex: 1 },
  wrappedDay: { minWidth: '22%' },
});

export default WeekdayField;
