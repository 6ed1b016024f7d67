import SupportOrderScreen from '../screens/support/SupportOrderScreen';
import SupportTabs from './SupportTabs';
import { SCREEN_OPTIONS, Stack, renderStackScreens } from './navigators';
import { SHARED_SCREENS } from './sharedScreens';

const SCREENS = {
  SupportOrder: SupportOrderScreen,
  ...SHARED_SCREENS,
};

const SupportNavigator = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="Tabs" component={SupportTabs} />
    {renderStackScreens(SCREENS)}
  </Stack.Navigator>
);

export default SupportNavigator;
