import type { ReactNode } from 'react';

/** In a browser a sheet is not dragged, which keeps the gesture libraries out of the first load. */
export const SheetGrip = ({ children }: { children: ReactNode }) => children;
