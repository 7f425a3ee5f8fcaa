import { clampNumber, interpolateNumber } from '@flight-logger/core';
import sharp from 'sharp';

/** Terrarium encoding stores (elevation + this offset) as red * 256 + green + blue / 256. */
export const TERRARIUM_OFFSET_M = 32_768;

/** A square of elevations, row by row. */
export interface ElevationRaster {
  size: number;
  elevationsM: Float32Array;
}

export async function decodeTerrariumTile(image: Buffer): Promise<ElevationRaster> {
  // A colour profile would change the encoded values.
  const { data, info } = await sharp(image, { ignoreIcc: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const elevationsM = new Float32Array(info.width * info.height);
  for (let index = 0; index < elevationsM.length; index++) {
    const offset = index * info.channels;
    elevationsM[index] =
      data[offset] * 256 + data[offset + 1] + data[offset + 2] / 256 - TERRARIUM_OFFSET_M;
  }
  return { size: info.width, elevationsM };
}

/** Interpolates between the four samples around a fractional index; the edges extend outwards. */
export function interpolateElevationM(
  { size, elevationsM }: ElevationRaster,
  column: number,
  row: number,
): number {
  const x = clampNumber(column, 0, size - 1);
  const y = clampNumber(row, 0, size - 1);
  const left = Math.min(size - 2, Math.floor(x));
  const top = Math.min(size - 2, Math.floor(y));
  const interpolateRow = (rowIndex: number): number => {
    const index = rowIndex * size + left;
    return interpolateNumber(elevationsM[index], elevationsM[index + 1], x - left);
  };
  return interpolateNumber(interpolateRow(top), interpolateRow(top + 1), y - top);
}
