import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetRatingQuery, useRateOrderMutation } from '../../../../api';
import {
  AppText,
  Button,
  Card,
  Icon,
  Notice,
  Touchable,
} from '../../../../components';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { sizes, spacing } from '../../../../theme';

const STAR_COUNTS = [1, 2, 3, 4, 5];

const RatingCard = ({ order }) => {
  const { t } = useTranslation('orders');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { currentData: rating } = useGetRatingQuery(order.id);
  const [rateOrder, { error, isSuccess }] = useRateOrderMutation();
  const [selectedStars, setSelectedStars] = useState(0);
  useAnnouncement(isSuccess && t('rating.thanks'));

  if (!rating) {
    return null;
  }
  const isRated = rating.stars !== null || isSuccess;
  const stars = rating.stars ?? selectedStars;
  const title = isRated
    ? t('rating.thanks')
    : t('rating.question', { store: order.store.name });

  return (
    <Card>
      <AppText variant="cardTitle" align="center">
        {title}
      </AppText>
      <View role="radiogroup" aria-label={title} style={styles.stars}>
        {STAR_COUNTS.map(count => (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('rating.stars', { count })}
            aria-checked={count === stars}
            disabled={isRated}
            onPress={() => setSelectedStars(count)}
            style={styles.star}
          >
            <Icon
              name={count <= stars ? 'star' : 'star-outline'}
              color={count <= stars ? 'star' : 'mutedText'}
              size={36}
            />
          </Touchable>
        ))}
      </View>
      {!isRated && <Notice message={getErrorMessage(error)} />}
      {!isRated && stars > 0 && (
        <Button
          title={t('rating.submit')}
          disabled={!isOnline}
          onPress={() => rateOrder({ orderId: order.id, stars })}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  star: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});

export default RatingCard;
