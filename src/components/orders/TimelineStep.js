import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

const MARKER_SIZE = 24;

const MARKERS = {
  done: { fill: 'primary', border: 'primary', icon: 'check' },
  stopped: { fill: 'mutedText', border: 'mutedText', icon: 'close' },
  upcoming: { fill: 'surface', border: 'fieldOutline' },
};

const Connector = ({ targetStep }) => {
  const { colors } = useTheme();
  const color = targetStep?.state === 'upcoming' ? 'outline' : 'primary';

  return (
    <View
      style={[
        styles.connector,
        targetStep && { backgroundColor: colors[color] },
      ]}
    />
  );
};

const TimelineStep = ({ step, nextStep, isFirst, isVertical, timeZone }) => {
  const { t } = useTranslation('orders');
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const marker = MARKERS[step.state];
  const label = t(`common:orderStatuses.${step.status}`);
  const time = step.createdAt && formatTime(step.createdAt, timeZone);

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}, ${time ?? t('timeline.upcoming')}`}
      style={isVertical ? styles.row : styles.column}
    >
      <View style={[styles.track, !isVertical && styles.stretched]}>
        {!isVertical && <Connector targetStep={isFirst ? null : step} />}
        <View
          style={[
            styles.marker,
            {
              backgroundColor: colors[marker.fill],
              borderColor: colors[marker.border],
            },
          ]}
        >
          {marker.icon && (
            <Icon name={marker.icon} size={15} color="onPrimary" />
          )}
        </View>
        {!isVertical && <Connector targetStep={nextStep} />}
      </View>
      <AppText
        variant="label"
        color={time ? 'text' : 'mutedText'}
        align={isVertical ? undefined : 'center'}
        style={isVertical ? styles.rowLabel : styles.columnLabel}
      >
        {label}
      </AppText>
      <AppText variant="caption" color="mutedText">
        {time}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { flexDirection: 'row', alignItems: 'center' },
  stretched: { alignSelf: 'stretch' },
  connector: { flex: 1, height: 3 },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderRadius: MARKER_SIZE / 2,
  },
  columnLabel: { marginTop: 6 },
  rowLabel: { flex: 1 },
});

export default TimelineStep;
