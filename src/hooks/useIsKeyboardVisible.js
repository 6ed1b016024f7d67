import { useKeyboardHeight } from './useKeyboardHeight';

export const useIsKeyboardVisible = () => useKeyboardHeight() > 0;
