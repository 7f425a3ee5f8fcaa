// Over twice the length of XCTRC, the longest sentence.
const MAX_LINE_LENGTH = 256;

/** Reassembles lines of ASCII from Bluetooth packets, which split them at any byte. */
export class VarioLineBuffer {
  /** Undefined while the rest of an overlong line is being discarded. */
  private partialLine: string | undefined = '';

  /** Returns the lines that the packet completes, without their line endings. */
  addPacket(packet: Iterable<number>): string[] {
    const lines: string[] = [];
    for (const byte of packet) {
      const character = String.fromCharCode(byte);
      // "$" always starts a sentence, so a lost line ending does not cost the next one too.
      if (character === '\n' || character === '\r' || character === '$') {
        if (this.partialLine) {
          lines.push(this.partialLine);
        }
        this.partialLine = character === '$' ? character : '';
      } else if (this.partialLine !== undefined) {
        const isFull = this.partialLine.length >= MAX_LINE_LENGTH;
        this.partialLine = isFull ? undefined : this.partialLine + character;
      }
    }
    return lines;
  }
}
