import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Header, IconButton } from '../../../../components';
import Avatar from '../../../../components/account/Avatar';
import { LIMITED_FONT_SCALE, spacing, useTheme } from '../../../../theme';

const MenuHeader = ({ user }) => {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <Header>
      <View style={styles.row}>
        <Avatar
          name={user.displayName}
          size={56}
          style={[styles.avatar, { borderColor: colors.onHeader }]}
        />
        <View style={styles.texts}>
          <AppText variant="title" color="onHeader" numberOfLines={1}>
            {user.displayName}
          </AppText>
          <AppText
            variant="caption"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {user.email}
          </AppText>
        </View>
        <IconButton
          icon="pencil-outline"
          label={t('menu.editProfile')}
          onPress={() => navigation.navigate('Profile')}
        />
      </View>
    </Header>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: { borderWidth: 1.5 },
  texts: { flex: 1 },
});

export default MenuHeader;
