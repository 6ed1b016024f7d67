import { useToast } from '../components';
import { useCloseScreen } from './useCloseScreen';

/** Returns a form's `onSaved`, which shows `message` and closes the screen. */
export const useCloseWithToast = message => {
  const { showToast } = useToast();
  const closeScreen = useCloseScreen();

  return () => {
    showToast(message);
    closeScreen();
  };
};
