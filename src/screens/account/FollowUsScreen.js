import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetSocialLinksQuery } from '../../api';
import {
  Card,
  EmptyState,
  MenuRow,
  QueryState,
  Screen,
  SkeletonList,
} from '../../components';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { spacing } from '../../theme';

const NETWORKS = {
  instagram: { name: 'Instagram', icon: 'instagram' },
  facebook: { name: 'Facebook', icon: 'facebook' },
  tiktok: { name: 'TikTok', icon: 'music-note' },
  x: { name: 'X', icon: 'alpha-x-box' },
  youtube: { name: 'YouTube', icon: 'youtube' },
  linkedin: { name: 'LinkedIn', icon: 'linkedin' },
  mastodon: { name: 'Mastodon', icon: 'mastodon' },
  bluesky: { name: 'Bluesky', icon: 'butterfly' },
};

const FollowUsScreen = () => {
  const { t } = useTranslation('account');
  const openUrl = useOpenUrl();
  const linksQuery = useGetSocialLinksQuery();

  const introduction = (
    <EmptyState
      pose="base"
      title={t('followUs.title')}
      message={t('followUs.message')}
      style={styles.introduction}
    />
  );

  const renderLinks = links => (
    <>
      {introduction}
      <Card>
        {links
          // A newer server may list a network that this release does not know.
          .filter(({ network }) => network in NETWORKS)
          .map(({ network, url }) => (
            <MenuRow
              key={network}
              icon={NETWORKS[network].icon}
              title={NETWORKS[network].name}
              trailingIcon="open-in-new"
              accessibilityHint={t('followUs.hint')}
              onPress={() => openUrl(url)}
            />
          ))}
      </Card>
    </>
  );

  return (
    <Screen title={t('routes.FollowUs')}>
      <QueryState
        query={linksQuery}
        skeleton={
          <>
            {introduction}
            <SkeletonList variant="row" />
          </>
        }
      >
        {links =>
          links.length > 0 ? (
            renderLinks(links)
          ) : (
            <EmptyState
              title={t('followUs.emptyTitle')}
              message={t('followUs.emptyMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { flexGrow: 0, paddingBottom: spacing.sm },
});

export default FollowUsScreen;
