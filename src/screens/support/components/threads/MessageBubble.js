import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import {
  LIMITED_FONT_SCALE,
  radii,
  spacing,
  useTheme,
} from '../../../../theme';

const VARIANT_COLORS = {
  sent: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  received: { fill: 'surface', border: 'outline', content: 'text' },
  system: {
    fill: 'warningContainer',
    border: 'warningContainer',
    content: 'warning',
  },
};

const MessageBubble = ({ variant, authorName, text, sentAt }) => {
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const { fill, border, content } = VARIANT_COLORS[variant];
  const isSent = variant === 'sent';

  return (
    <View accessible style={[styles.message, isSent && styles.sentMessage]}>
      <View
        style={[
          styles.bubble,
          isSent ? styles.sentBubble : styles.receivedBubble,
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
      >
        <AppText selectable color={content}>
          {text}
        </AppText>
      </View>
      <AppText
        variant="caption"
        color="mutedText"
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.caption}
      >
        {`${formatDateTime(sentAt)} · ${authorName}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: spacing.xs },
  sentMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  sentBubble: { borderBottomRightRadius: 6 },
  receivedBubble: { borderBottomLeftRadius: 6 },
  caption: { maxWidth: '85%', paddingHorizontal: spacing.xs },
});

export default memo(MessageBubble);
