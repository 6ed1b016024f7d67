const SchedulesScreen = () => null;

export default SchedulesScreen;
