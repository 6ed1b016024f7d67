import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import Toast from './Toast';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext(null);

export const useToast = () => useContext(ToastContext);

/** Shows one toast at a time: a new one replaces the current one. */
const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  // Read here, because a Toast mounts after the keyboard's event.
  const keyboardHeight = useKeyboardHeight();
  const actions = useMemo(
    () => ({
      showToast: (message, { tone = 'success' } = {}) =>
        setToast({ message, tone }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && (
        <Toast key={toast.message} keyboardHeight={keyboardHeight} {...toast} />
      )}
    </ToastContext>
  );
};

export default ToastProvider;
