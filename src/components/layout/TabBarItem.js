import { StyleSheet, View } from 'react-native';
import { fonts, spacing } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Icon from '../Icon';
import { TAB_ROLE } from '../tabRole';
import Touchable from '../Touchable';

const TabBarItem = ({ options, isFocused, onPress }) => {
  const {
    title,
    tabBarIconName,
    tabBarInactiveIconName = tabBarIconName,
    tabBarBadge,
  } = options;
  const color = isFocused ? 'primary' : 'mutedText';

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isFocused}
      aria-label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={isFocused ? tabBarIconName : tabBarInactiveIconName}
          size={24}
          color={color}
        />
        <Badge count={tabBarBadge} style={styles.badge} />
      </View>
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[styles.label, !isFocused && styles.inactiveLabel]}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
  badge: { position: 'absolute', top: -6, left: 16 },
  label: { fontSize: 12 },
  inactiveLabel: { fontFamily: fonts.semiBold },
});

export default TabBarItem;
