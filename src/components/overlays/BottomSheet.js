import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import SheetPanel from './SheetPanel';

/**
 * Closes on a drag, a press outside or Android's back, if isDismissible.
 * iOS calls `onDismiss` once a sheet that is no longer visible has left the screen.
 */
const BottomSheet = ({
  isVisible,
  isDismissible = true,
  onClose,
  onDismiss,
  ...panelProps
}) => {
  // A Modal would otherwise cover the screen that a link or notification opens.
  const isShown = useIsFocused() && isVisible;

  // The sheet cannot avoid a keyboard that was open before it.
  useEffect(() => {
    if (isShown) {
      Keyboard.dismiss();
    }
  }, [isShown]);

  const handleRequestClose = () => {
    if (isDismissible) {
      onClose();
    }
  };

  return (
    <Modal
      visible={isShown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={handleRequestClose}
      onDismiss={onDismiss}
    >
      <GestureHandlerRootView style={styles.root}>
        <SheetPanel
          isDismissible={isDismissible}
          onClose={onClose}
          {...panelProps}
        />
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default BottomSheet;
