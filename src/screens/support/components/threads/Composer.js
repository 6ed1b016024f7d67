import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  AppText,
  Icon,
  Notice,
  TextField,
  Touchable,
} from '../../../../components';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { usePendingPress } from '../../../../hooks/usePendingPress';
import { radii, sizes, spacing, useTheme } from '../../../../theme';
import {
  MAX_MESSAGE_LENGTH,
  useMessageDraft,
} from '../../hooks/useMessageDraft';

const COUNTER_THRESHOLD = 0.9 * MAX_MESSAGE_LENGTH;

const Composer = ({ onSend }) => {
  const { t } = useTranslation('support');
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { draft, setDraft, characterCount, error, sendDraft } =
    useMessageDraft(onSend);
  const { isPending, handlePress } = usePendingPress(sendDraft);
  const limit = formatNumber(MAX_MESSAGE_LENGTH);
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  const canSend = isOnline && characterCount > 0 && !isTooLong;

  return (
    <>
      <Notice message={getErrorMessage(error)} />
      <Notice message={isTooLong && t('errors:fields.maxLength', { limit })} />
      <View style={styles.row}>
        {/* maxLength would silently truncate pasted text. */}
        <TextField
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          multiline
          value={draft}
          onChangeText={setDraft}
          style={styles.field}
          inputStyle={styles.input}
        />
        <Touchable
          aria-label={t('composer.send')}
          aria-busy={isPending}
          disabled={!canSend}
          onPress={handlePress}
          style={[
            styles.sendButton,
            { backgroundColor: colors.primary },
            !canSend && styles.disabled,
          ]}
        >
          {isPending ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon name="send" color="onPrimary" />
          )}
        </Touchable>
      </View>
      {characterCount > COUNTER_THRESHOLD && (
        <AppText variant="caption" color={isTooLong ? 'error' : 'mutedText'}>
          {`${formatNumber(characterCount)} / ${limit}`}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: sizes.touchTarget, maxHeight: 116, paddingTop: 13 },
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.field,
    height: sizes.field,
    borderRadius: radii.field,
  },
  disabled: { opacity: 0.45 },
});

export default Composer;
