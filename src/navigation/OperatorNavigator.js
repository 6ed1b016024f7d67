import { useOwnStore } from '../hooks/useOwnStore';
import ListingEditorScreen from '../screens/operator/ListingEditorScreen';
import ScheduleEditorScreen from '../screens/operator/ScheduleEditorScreen';
import SchedulesScreen from '../screens/operator/SchedulesScreen';
import StoreOrderDetailScreen from '../screens/operator/StoreOrderDetailScreen';
import StoreSettingsScreen from '../screens/operator/StoreSettingsScreen';
import StoreSetupScreen from '../screens/operator/StoreSetupScreen';
import OperatorTabs from './OperatorTabs';
import OwnStorePlaceholder from './OwnStorePlaceholder';
import { SCREEN_OPTIONS, Stack, renderStackScreens } from './navigators';
import { SHARED_SCREENS } from './sharedScreens';

const SCREENS = {
  StoreOrderDetail: StoreOrderDetailScreen,
  StoreSetup: StoreSetupScreen,
  StoreSettings: StoreSettingsScreen,
  ListingEditor: ListingEditorScreen,
  Schedules: SchedulesScreen,
  ScheduleEditor: ScheduleEditorScreen,
  ...SHARED_SCREENS,
};

const OperatorNavigator = () => {
  const ownStoreQuery = useOwnStore();

  if (!ownStoreQuery.data) {
    return <OwnStorePlaceholder query={ownStoreQuery} />;
  }

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={OperatorTabs} />
      {renderStackScreens(SCREENS)}
    </Stack.Navigator>
  );
};

export default OperatorNavigator;
