import { createContext } from 'react';

/** The month on screen. The pages on both sides of it are also mounted, ready for a swipe. */
export const VisibleMonthContext = createContext('');
