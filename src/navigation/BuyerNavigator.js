import { useSelector } from 'react-redux';

import { selectNeedsLocationPrompt } from '../redux/locationSlice';
import CartScreen from '../screens/buyer/CartScreen';
import ChangeLocationScreen from '../screens/buyer/ChangeLocationScreen';
import ListingDetailScreen from '../screens/buyer/ListingDetailScreen';
import LocationPromptScreen from '../screens/buyer/LocationPromptScreen';
import OrderDetailScreen from '../screens/buyer/OrderDetailScreen';
import StoreMapScreen from '../screens/buyer/StoreMapScreen';
import StoreScreen from '../screens/buyer/StoreScreen';
import StoreSetupScreen from '../screens/operator/StoreSetupScreen';
import BuyerTabs from './BuyerTabs';
import { SCREEN_OPTIONS, Stack, renderStackScreens } from './navigators';
import { SHARED_SCREENS } from './sharedScreens';

const SCREENS = {
  ChangeLocation: ChangeLocationScreen,
  ListingDetail: ListingDetailScreen,
  Store: StoreScreen,
  StoreMap: StoreMapScreen,
  Cart: CartScreen,
  OrderDetail: OrderDetailScreen,
  StoreSetup: StoreSetupScreen,
  ...SHARED_SCREENS,
};

const BuyerNavigator = () => {
  const needsLocationPrompt = useSelector(selectNeedsLocationPrompt);

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {needsLocationPrompt ? (
        <Stack.Screen name="LocationPrompt" component={LocationPromptScreen} />
      ) : (
        <Stack.Screen name="Tabs" component={BuyerTabs} />
      )}
      {renderStackScreens(SCREENS)}
    </Stack.Navigator>
  );
};

export default BuyerNavigator;
