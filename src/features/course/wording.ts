import { type PhoneticSymbol, symbolById, tipFor } from '@/catalogue';
import { counted } from '@/ui';

import type { Mistake, Session, SessionItem } from './plan/record';
import { secondsLeft } from './plan/session';

export function describeTimeLeft(session: Session): string {
  const minutes = Math.max(1, Math.round(secondsLeft(session) / 60));
  return `${counted(minutes, 'minute')}${session.stepsDone > 0 ? ' left' : ''}`;
}

export const describeRest = (days: number): string =>
  days <= 1 ? 'again tomorrow' : `again in ${days} days`;

export const symbolOf = (item: SessionItem): PhoneticSymbol => symbolById(item.symbolId)!;

export const glyphsOf = ({ items }: Session): string =>
  items.map((item) => symbolOf(item).glyph).join('\u2002');

/** A session's sounds, for screen readers. */
export const namesOf = ({ items }: Session): string =>
  items.map((item) => `${symbolOf(item).name} (${item.reason})`).join('; ');

export const adviceFor = (symbol: PhoneticSymbol, made: Mistake | undefined): string =>
  tipFor(symbol.id, 'sound', made) ?? symbol.description;
