import { type ReactNode, useDeferredValue } from 'react';

/** Draws its children just after the rest of the page, so that what is out of sight never delays a touch. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

/** About as many rows as a phone shows at once. */
const FIRST_ROWS = 8;

/** A long list whose first rows do not wait for the others. */
export function LongList({ children }: { children: ReactNode[] }): ReactNode {
  return (
    <>
      {children.slice(0, FIRST_ROWS)}
      <BelowTheFold>{children.slice(FIRST_ROWS)}</BelowTheFold>
    </>
  );
}
