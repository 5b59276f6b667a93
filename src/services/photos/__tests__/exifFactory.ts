import type { Coordinates } from '@/types/media';

const TIFF_HEADER = Buffer.from('4d4d002a00000008', 'hex');
const FIELD_TYPES = { ascii: 2, long: 4, rational: 5 };
const ENTRY_BYTE_COUNT = 12;
const RATIONAL_DENOMINATOR = 1_000_000;

interface Field {
  tag: number;
  type: number;
  count: number;
  value: Buffer;
}

interface ExifValues {
  /** As cameras write it: `2026:06:01 23:30:00`. */
  time?: string;
  offset?: string;
  coordinates?: Coordinates;
}

function encodeIntegers(byteCount: number, ...values: number[]): Buffer {
  const buffer = Buffer.alloc(byteCount * values.length);
  values.forEach((value, index) => buffer.writeUIntBE(value, index * byteCount, byteCount));
  return buffer;
}

function createTextField(tag: number, text: string): Field {
  return { tag, type: FIELD_TYPES.ascii, count: text.length + 1, value: Buffer.from(`${text}\0`) };
}

function createDegreesField(tag: number, degrees: number): Field {
  const numerator = Math.round(Math.abs(degrees) * RATIONAL_DENOMINATOR);
  const value = encodeIntegers(4, numerator, RATIONAL_DENOMINATOR, 0, 1, 0, 1);
  return { tag, type: FIELD_TYPES.rational, count: 3, value };
}

function createPointerField(tag: number, offset: number): Field {
  return { tag, type: FIELD_TYPES.long, count: 1, value: encodeIntegers(4, offset) };
}

/** An image file directory at `offset`, followed by the values that are over four bytes long. */
function encodeDirectory(fields: Field[], offset: number): Buffer {
  let longValues = Buffer.alloc(0);
  const entries = fields.map(({ tag, type, count, value }) => {
    const valueOffset = offset + 6 + fields.length * ENTRY_BYTE_COUNT + longValues.length;
    const isInline = value.length <= 4;
    longValues = isInline ? longValues : Buffer.concat([longValues, value]);
    const slot = isInline ? value : encodeIntegers(4, valueOffset);
    const parts = [encodeIntegers(2, tag, type), encodeIntegers(4, count), slot];
    return Buffer.concat(parts, ENTRY_BYTE_COUNT);
  });
  return Buffer.concat([encodeIntegers(2, fields.length), ...entries, Buffer.alloc(4), longValues]);
}

/** A JPEG that has an EXIF segment and no pixels. */
export function createExifJpeg({ time, offset, coordinates }: ExifValues): Uint8Array<ArrayBuffer> {
  const timeFields = [
    ...(time ? [createTextField(0x9003, time)] : []),
    ...(offset ? [createTextField(0x9011, offset)] : []),
  ];
  const gpsFields = coordinates
    ? [
        createTextField(1, coordinates.lat < 0 ? 'S' : 'N'),
        createDegreesField(2, coordinates.lat),
        createTextField(3, coordinates.lon < 0 ? 'W' : 'E'),
        createDegreesField(4, coordinates.lon),
      ]
    : [];
  const timeOffset = TIFF_HEADER.length + 6 + 2 * ENTRY_BYTE_COUNT;
  const timeDirectory = encodeDirectory(timeFields, timeOffset);
  const gpsOffset = timeOffset + timeDirectory.length;
  const pointers = [createPointerField(0x8769, timeOffset), createPointerField(0x8825, gpsOffset)];
  const segment = Buffer.concat([
    Buffer.from('Exif\0\0'),
    TIFF_HEADER,
    encodeDirectory(pointers, TIFF_HEADER.length),
    timeDirectory,
    encodeDirectory(gpsFields, gpsOffset),
  ]);
  const header = encodeIntegers(2, 0xffd8, 0xffe1, segment.length + 2);
  return new Uint8Array(Buffer.concat([header, segment, encodeIntegers(2, 0xffd9)]));
}
