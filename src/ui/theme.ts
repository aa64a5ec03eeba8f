import { useColorScheme } from 'react-native';

import { type Colours, DARK, LIGHT } from './tokens';

export const useTheme = (): Colours => (useColorScheme() === 'dark' ? DARK : LIGHT);

const sheets = new Map<Colours, WeakMap<object, unknown>>([
  [LIGHT, new WeakMap()],
  [DARK, new WeakMap()],
]);

function stylesFor<Styles>(colours: Colours, makeStyles: (colours: Colours) => Styles): Styles {
  const made = sheets.get(colours);
  if (!made?.has(makeStyles)) made?.set(makeStyles, makeStyles(colours));
  return made?.get(makeStyles) as Styles;
}

/** A style sheet for the current theme, made once for each theme. */
export function useStyles<Styles>(makeStyles: (colours: Colours) => Styles): Styles {
  return stylesFor(useTheme(), makeStyles);
}
