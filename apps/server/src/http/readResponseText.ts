/** Reads an upstream response. Stops and returns undefined as soon as it exceeds maxByteCount. */
export async function readResponseText(
  response: Response,
  maxByteCount: number,
): Promise<string | undefined> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) {
      return undefined;
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}
