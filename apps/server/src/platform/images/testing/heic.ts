/** One tile of the colour `GROUND`, as x265 codes it: sharp cannot write HEIC. */
const TILE = {
  side: 512,
  setup:
    'AQNwAAAAAAAAAAAAWvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAWroCQCEAAQAsQgEBA3AAAAMAkAAAAwAAAwBaoAQCAIBZbqSSmubgQEDAgAAAAwCAAAADAIQiAAEAB0QBwXKwYkA=',
  picture:
    'AAAA1igBrxMQallddZVS5qhw0//9+1Ff9Our/pR8tJ5vZDua7O2YEUtpQAACNAADhAAcwAAAAwJyowIpbSgAAEaAAJQABVAAAAMAAAMAAAMAX0CTAADHAAcwAAADAAADAAADAAADAAADAbWHAAADAAADAAADAAADAAADAAADAAADAQ0AAAMAAAMAAAMAAAMAAAMAAAMAAAMB2QAAAwAAAwAAAwAAAwAAAwAAAwAAW8AAAAMAAAMAAAMAAAMAAAMAAAMAA9oAAAMAAAMAAAMAAAMAAAMAAAMADMg=',
};

const short = (value: number) => Buffer.from([value >> 8, value]);
const long = (value: number) => Buffer.concat([short(value >>> 16), short(value)]);

function box(type: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([long(8 + body.length), Buffer.from(type), body]);
}

/** A plain blue HEIC laid out as a phone's is: a grid of tiles, here turned a quarter. The size is as stored. */
export function heicOf(width: number, height: number, stated = { width, height }): Buffer {
  const [columns, rows] = [Math.ceil(width / TILE.side), Math.ceil(height / TILE.side)];
  const grid = Buffer.concat([Buffer.from([0, 0, rows - 1, columns - 1]), short(width), short(height)]);
  const picture = Buffer.from(TILE.picture, 'base64');
  const tileIds = Array.from({ length: columns * rows }, (_, index) => short(index + 2));
  const [gridId, items] = [short(1), tileIds.length + 1];

  const brands = box('ftyp', Buffer.from('heic\0\0\0\0mif1heic'));
  const dataAt = brands.length + 8;
  const place = (id: Buffer, at: number, { length }: Buffer) =>
    Buffer.concat([id, short(0), short(1), long(at), long(length)]);
  const entry = (id: Buffer, type: string) =>
    box('infe', long(2 << 24), id, short(0), Buffer.from(`${type}\0`));
  const properties = box(
    'ipco',
    box('hvcC', Buffer.from(TILE.setup, 'base64')),
    box('ispe', long(0), long(TILE.side), long(TILE.side)),
    box('ispe', long(0), long(stated.width), long(stated.height)),
    box('irot', Buffer.from([3])),
  );
  const has = (id: Buffer, ...indexes: number[]) =>
    Buffer.from([...id, indexes.length, ...indexes.map((index) => 0x80 | index)]);
  const meta = box(
    'meta',
    long(0),
    box('hdlr', long(0), long(0), Buffer.from('pict'), Buffer.alloc(13)),
    box('pitm', long(0), gridId),
    box(
      'iloc',
      long(0),
      short(0x4400),
      short(items),
      place(gridId, dataAt, grid),
      ...tileIds.map((id) => place(id, dataAt + grid.length, picture)),
    ),
    box('iinf', long(0), short(items), entry(gridId, 'grid'), ...tileIds.map((id) => entry(id, 'hvc1'))),
    box('iref', long(0), box('dimg', gridId, short(tileIds.length), ...tileIds)),
    box(
      'iprp',
      properties,
      box('ipma', long(0), long(items), has(gridId, 3, 4), ...tileIds.map((id) => has(id, 1, 2))),
    ),
  );
  return Buffer.concat([brands, box('mdat', grid, picture), meta]);
}
