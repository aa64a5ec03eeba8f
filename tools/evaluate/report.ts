import { markdownTable } from 'markdown-table';

export const percent = <Item>(items: Item[], holds: (item: Item) => boolean): string =>
  items.length === 0 ? '–' : `${((100 * items.filter(holds).length) / items.length).toFixed(1)} %`;

export function printTable(title: string, header: string[], rows: (string | number)[][]): void {
  console.log(`\n## ${title}\n\n${markdownTable([header, ...rows.map((row) => row.map(String))])}`);
}
