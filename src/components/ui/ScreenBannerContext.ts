import { createContext, type ReactNode } from 'react';

/** A node that every Screen with a header displays under that header. */
export const ScreenBannerContext = createContext<ReactNode>(null);
