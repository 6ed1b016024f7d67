import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import SheetPanel from './SheetPanel';

/** Closes on a drag, a press outside or Android's back, if isDismissible. */
const BottomSheet = ({
  isVisible,
  isDismissible = true,
  onClose,
  ...panelProps
}) => {
  const handleRequestClose = () => {
    if (isDismissible) {
      onClose();
    }
  };

  // No exit animation: iOS cannot present a dialog or the photo picker while
  // another modal is being dismissed.
  return isVisible ? (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={handleRequestClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <SheetPanel
          isDismissible={isDismissible}
          onClose={onClose}
          {...panelProps}
        />
      </GestureHandlerRootView>
    </Modal>
  ) : null;
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default BottomSheet;
