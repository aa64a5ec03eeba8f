import { type ReactNode, useDeferredValue } from 'react';

/** Draws its children just after the rest of the page, so that what is out of sight never delays a touch. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

/** A long list whose `first` items, about a screenful, do not wait for the others. */
export function LongList({ first, children }: { first: number; children: ReactNode[] }): ReactNode {
  return (
    <>
      {children.slice(0, first)}
      <BelowTheFold>{children.slice(first)}</BelowTheFold>
    </>
  );
}
