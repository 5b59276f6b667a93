export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

/** An upright JPEG in temporary storage. `width` and `height` are in pixels. */
export interface JpegFile extends Size {
  uri: string;
  byteCount: number;
}
