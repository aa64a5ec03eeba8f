const TABLE_DIRECTORY_AT = 12;
const TABLE_RECORD_BYTES = 16;
const NAME_HEADER_BYTES = 6;
const NAME_RECORD_BYTES = 12;

export interface FontNames {
  copyright: string;
  family: string;
  style: string;
  postScriptName: string;
}

/** The OpenType `name` table, for Windows and Unicode in US English, which every platform reads. */
function nameTable({ copyright, family, style, postScriptName }: FontNames): Buffer {
  // In the order of their name ids, 0 to 6.
  const names = [
    copyright,
    family,
    style,
    postScriptName,
    `${family} ${style}`,
    'Version 1.0',
    postScriptName,
  ];
  const strings = names.map((name) => Buffer.from(name, 'utf16le').swap16());
  const records = Buffer.alloc(NAME_HEADER_BYTES + NAME_RECORD_BYTES * names.length);
  records.writeUInt16BE(names.length, 2);
  records.writeUInt16BE(records.length, 4);
  let offset = 0;
  strings.forEach((string, id) => {
    [3, 1, 0x409, id, string.length, offset].forEach((field, place) =>
      records.writeUInt16BE(field, NAME_HEADER_BYTES + NAME_RECORD_BYTES * id + 2 * place),
    );
    offset += string.length;
  });
  return Buffer.concat([records, ...strings]);
}

function checksum(table: Buffer): number {
  const padded = Buffer.concat([table, Buffer.alloc(3)]);
  let sum = 0;
  for (let at = 0; at < table.length; at += 4) sum = (sum + padded.readUInt32BE(at)) >>> 0;
  return sum;
}

/**
 * Gives a TrueType font new names. A subset is a modified version, which the Open Font Licence does not let keep
 * a reserved name such as "Charis". The old names are blanked, and the new table goes at the end of the file.
 */
export function renameFont(source: Buffer, names: FontNames): Buffer {
  const table = nameTable(names);
  const tableAt = Math.ceil(source.length / 4) * 4;
  const font = Buffer.alloc(tableAt + Math.ceil(table.length / 4) * 4);
  source.copy(font);
  table.copy(font, tableAt);

  const recordOf = (tag: string): number => {
    for (let index = 0; index < font.readUInt16BE(4); index++) {
      const at = TABLE_DIRECTORY_AT + TABLE_RECORD_BYTES * index;
      if (font.toString('latin1', at, at + 4) === tag) return at;
    }
    throw new Error(`the font has no "${tag}" table`);
  };
  const record = recordOf('name');
  const oldAt = font.readUInt32BE(record + 8);
  font.fill(0, oldAt, oldAt + font.readUInt32BE(record + 12));
  [checksum(table), tableAt, table.length].forEach((field, place) =>
    font.writeUInt32BE(field, record + 4 + 4 * place),
  );

  const adjustmentAt = font.readUInt32BE(recordOf('head') + 8) + 8;
  font.writeUInt32BE(0, adjustmentAt);
  font.writeUInt32BE((0xb1b0afba - checksum(font)) >>> 0, adjustmentAt);
  return font;
}
