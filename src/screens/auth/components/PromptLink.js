import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { sizes } from '../../../theme';

const PromptLink = ({ prompt, title, onPress }) => (
  <Touchable onPress={onPress} style={styles.link}>
    <AppText color="mutedText" align="center">
      {prompt}{' '}
      <AppText variant="bodyStrong" color="primary">
        {title}
      </AppText>
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
});

export default PromptLink;
