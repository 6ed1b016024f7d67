import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../../components';
import HeaderTitle from '../../../../components/layout/HeaderTitle';
import { LIMITED_FONT_SCALE, spacing } from '../../../../theme';
import { useSearchArea } from '../../hooks/useSearchArea';

const PlaceButton = () => {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  const { distance, place } = useSearchArea();

  return (
    <Touchable
      aria-label={t('home.changeLocation', { distance, place })}
      onPress={() => navigation.navigate('ChangeLocation')}
    >
      <AppText
        variant="caption"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {t('home.within', { distance })}
      </AppText>
      <View style={styles.row}>
        <HeaderTitle numberOfLines={1} style={styles.place}>
          {place}
        </HeaderTitle>
        <Icon name="chevron-down" color="onHeader" />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  place: { flexShrink: 1 },
});

export default PlaceButton;
