import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Screen } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { selectMode, selectUser } from '../../redux/sessionSlice';
import DataExportRow from './components/DataExportRow';
import ImpactSummary from './components/menu/ImpactSummary';
import MenuHeader from './components/menu/MenuHeader';
import MenuSection from './components/menu/MenuSection';
import ModeCard from './components/menu/ModeCard';
import RouteRow from './components/menu/RouteRow';
import SignOutButton from './components/menu/SignOutButton';

const MenuScreen = () => {
  const { t } = useTranslation('account');
  const { formatAllergens } = useFormatters();
  const language = useLanguage();
  const user = useSelector(selectUser);
  const mode = useSelector(selectMode);

  return (
    <Screen header={<MenuHeader user={user} />}>
      {mode === 'buyer' && <ImpactSummary />}
      <ModeCard />
      {mode === 'operator' && (
        <MenuSection title={t('menu.store')}>
          <RouteRow routeName="StoreSettings" icon="store-cog-outline" />
          <RouteRow routeName="Schedules" icon="calendar-sync-outline" />
        </MenuSection>
      )}
      <MenuSection title={t('menu.preferences')}>
        {mode === 'buyer' && (
          <RouteRow
            routeName="AllergenFilter"
            icon="peanut-off-outline"
            subtitle={formatAllergens(user.excludedAllergens)}
          />
        )}
        <RouteRow routeName="NotificationSettings" icon="bell-outline" />
        <RouteRow
          routeName="Language"
          icon="translate"
          value={t(`common:languages.${language}`)}
        />
      </MenuSection>
      <MenuSection title={t('menu.contact')}>
        {mode !== 'support' && (
          <RouteRow routeName="SupportThreads" icon="lifebuoy" />
        )}
        <RouteRow routeName="FollowUs" icon="heart-outline" />
      </MenuSection>
      <MenuSection title={t('menu.account')}>
        <RouteRow routeName="Profile" icon="account-outline" />
        <RouteRow routeName="Password" icon="lock-outline" />
        <DataExportRow />
        <RouteRow
          routeName="DeleteAccount"
          icon="delete-outline"
          isDestructive
        />
      </MenuSection>
      <SignOutButton />
    </Screen>
  );
};

export default MenuScreen;
