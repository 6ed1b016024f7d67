import { createContext } from 'react';

/** Apart from DialogProvider, which imports Button through Dialog. */
export const DialogOpenContext = createContext(false);
