import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { fonts } from '../../../../theme';

const PickupTime = ({ listing }) => {
  const { formatPickupWindow } = useFormatters();

  return (
    <View style={styles.row}>
      <Icon name="clock-outline" size={16} color="primary" />
      <AppText variant="secondary" style={styles.text}>
        {formatPickupWindow(listing, listing.store.timeZone)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1, fontFamily: fonts.semiBold },
});

export default PickupTime;
