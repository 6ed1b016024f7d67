const ScheduleEditorScreen = () => null;

export default ScheduleEditorScreen;
