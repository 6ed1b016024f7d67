import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import Toast from './Toast';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext(null);

export const useToast = () => useContext(ToastContext);

/** Shows one toast at a time: a new one replaces the current one. */
const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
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
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
};

export default ToastProvider;
