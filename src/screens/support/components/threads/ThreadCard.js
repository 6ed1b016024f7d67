import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconTile } from '../../../../components';
import Avatar from '../../../../components/account/Avatar';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useFormatters } from '../../../../hooks/useFormatters';
import { spacing } from '../../../../theme';
import { useThreadLabels } from '../../hooks/useThreadLabels';
import ThreadStatusTag from './ThreadStatusTag';

const ThreadCard = ({ thread, side }) => {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const { formatTimeAgo } = useFormatters();
  const { userName, subject, getAuthorName, getMessageText } = useThreadLabels({
    thread,
    side,
  });
  const { id: threadId, order, lastMessage } = thread;
  const isAgent = side === 'agent';
  const details = [isAgent && subject, order?.storeName].filter(Boolean);

  return (
    <Card
      onPress={() => navigation.navigate('SupportThread', { threadId })}
      style={styles.card}
    >
      <View style={styles.row}>
        {isAgent ? (
          <Avatar name={userName} />
        ) : (
          <IconTile
            icon={order ? 'receipt-text-outline' : 'message-text-outline'}
          />
        )}
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={1}>
            {isAgent ? userName : subject}
          </AppText>
          {details.length > 0 && (
            <AppText variant="secondary" color="mutedText" numberOfLines={1}>
              {details.join(' · ')}
            </AppText>
          )}
        </View>
      </View>
      {lastMessage && (
        <AppText numberOfLines={2}>
          {lastMessage.authorRole !== 'user' && (
            <AppText variant="bodyStrong">{`${getAuthorName(lastMessage)}: `}</AppText>
          )}
          {getMessageText(lastMessage)}
        </AppText>
      )}
      <View style={styles.footer}>
        <ThreadStatusTag status={thread.status} side={side} />
        <AppText variant="caption" color="mutedText">
          {formatTimeAgo(thread.updatedAt, currentTime)}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

export default memo(ThreadCard);
