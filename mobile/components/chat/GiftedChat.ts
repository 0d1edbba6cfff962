import { lazy } from 'react';
import type Library from './chatLibrary';

/** Larger than all our screens together, so it loads when a chat is first opened. It shares no code with them. */
export const GiftedChat = lazy(() => import('./chatLibrary')) as unknown as typeof Library;
