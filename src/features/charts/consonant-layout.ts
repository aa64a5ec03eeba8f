import type { ConsonantFeatures, Manner, PhoneticSymbol, Place } from '@/catalogue';

type Consonant = PhoneticSymbol & { features: ConsonantFeatures };

/** `pairs`: the column holds voiceless and voiced partners, and is wider where there is room. */
export const MANNER_COLUMNS: { title: string; manners: Manner[]; pairs: boolean }[] = [
  { title: 'Stop', manners: ['plosive'], pairs: true },
  { title: 'Affricate', manners: ['affricate'], pairs: true },
  { title: 'Fricative', manners: ['fricative'], pairs: true },
  { title: 'Nasal', manners: ['nasal'], pairs: false },
  { title: 'Liquid, glide', manners: ['tap', 'lateral', 'approximant'], pairs: false },
];

/** From the lips to the throat. */
const PLACES: Record<Place, string> = {
  bilabial: 'Both lips',
  labiodental: 'Lip and teeth',
  dental: 'Teeth',
  alveolar: 'Gum ridge',
  postalveolar: 'Behind the ridge',
  'alveolo-palatal': 'Ridge and palate',
  palatal: 'Hard palate',
  velar: 'Soft palate',
  uvular: 'Uvula',
  glottal: 'Throat',
};

export interface PlaceRow {
  place: Place;
  title: string;
  /** One list for each of MANNER_COLUMNS, a voiceless sound before its voiced partner. */
  cells: Consonant[][];
}

/** Special symbols that are consonants in their own right (French j, English ɾ) are in the table too. */
function isInTable(symbol: PhoneticSymbol): symbol is Consonant {
  const { features, group, glyph, phones } = symbol;
  return (
    features.kind === 'consonant' && (group === 'consonant' || (glyph.length === 1 && phones.includes(glyph)))
  );
}

export function placeRows(symbols: PhoneticSymbol[]): PlaceRow[] {
  const rank = ({ features: { secondary, voiced } }: Consonant): number =>
    2 * Number(!!secondary) + Number(voiced);
  const consonants = symbols.filter(isInTable).sort((a, b) => rank(a) - rank(b) || a.order - b.order);
  return (Object.entries(PLACES) as [Place, string][])
    .map(([place, title]) => ({
      place,
      title,
      cells: MANNER_COLUMNS.map(({ manners }) =>
        consonants.filter(({ features }) => features.place === place && manners.includes(features.manner)),
      ),
    }))
    .filter(({ cells }) => cells.flat().length > 0);
}
