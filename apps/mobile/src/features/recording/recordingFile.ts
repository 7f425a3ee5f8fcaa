import {
  DAY_MS,
  formatIgcFix,
  formatIgcHeader,
  HOUR_MS,
  MAX_IGC_SIZE_BYTES,
  MIN_FIX_COUNT,
  parseIgc,
  type TrackPoint,
} from '@flight-logger/core';

import type { FileStore } from '../../services/fileStore';

const LINE_BREAK = '\r\n';
const FIX_LINE_LENGTH = formatIgcFix({ timeMs: 0, lat: 0, lon: 0, gpsAltM: 0 }).length;
// Bounds the cost of a failed write, however long the disk has been full.
const MAX_LINES_PER_WRITE = 100;

interface FileContent {
  text: string;
  /** Unfiltered, and empty if there are too few fixes for an IGC file. */
  points: TrackPoint[];
}

/** Returns the non-empty lines, each with a line break, without the NUL bytes of a power loss. */
function splitLines(text: string): string[] {
  return (text.match(/[ -~]+/g) ?? []).map((line) => line + LINE_BREAK);
}

function isFixLine(line: string): boolean {
  return line.startsWith('B');
}

/** Omits the partial and repeated lines that interrupted writes leave. */
function parseLines(allLines: string[]): FileContent {
  const lines = [...new Set(allLines)].filter(
    (line) => !isFixLine(line) || line.length === FIX_LINE_LENGTH,
  );
  const text = lines.join('');
  const hasEnoughFixes = lines.filter(isFixLine).length >= MIN_FIX_COUNT;
  return { text, points: hasEnoughFixes ? parseIgc(text).points : [] };
}

/** Fixes carry no date, and readers infer midnight only across a short gap. */
function needsDateHeader(previousMs: number, timeMs: number): boolean {
  const isNewDay = Math.floor(timeMs / DAY_MS) !== Math.floor(previousMs / DAY_MS);
  return isNewDay && timeMs - previousMs > HOUR_MS;
}

/** The IGC file of a recording. It is only ever appended to, so no crash can damage earlier fixes. */
export class RecordingFile {
  private readonly pendingLines: string[] = [];
  private isCreated: boolean;
  private mayEndMidLine = true;
  private fixCount = 0;

  constructor(
    private readonly fileStore: FileStore,
    readonly path: string,
  ) {
    this.isCreated = fileStore.hasFile(path);
  }

  /** True after three days of fixes: half of the largest file that can be saved. */
  get isNearSizeLimit(): boolean {
    return this.fixCount * FIX_LINE_LENGTH >= MAX_IGC_SIZE_BYTES / 2;
  }

  /** Throws if the write fails. The fix then stays in memory and is written with the next one. */
  appendFix(point: TrackPoint, previousMs = point.timeMs): void {
    if (!this.isCreated && this.pendingLines.length === 0) {
      this.pendingLines.push(...splitLines(formatIgcHeader({ startMs: point.timeMs })));
    } else if (needsDateHeader(previousMs, point.timeMs)) {
      const headerLines = splitLines(formatIgcHeader({ startMs: point.timeMs }));
      this.pendingLines.push(...headerLines.filter((line) => line.startsWith('HFDTE')));
    }
    this.pendingLines.push(formatIgcFix(point));
    this.fixCount++;
    this.writePendingLines();
  }

  /** Throws if the disk is full. */
  writePendingLines(): void {
    while (this.pendingLines.length > 0) {
      this.writeText(this.pendingLines.slice(0, MAX_LINES_PER_WRITE).join(''));
      this.pendingLines.splice(0, MAX_LINES_PER_WRITE);
    }
  }

  /** Returns every fix so far, including those that could not be written. */
  async readContent(): Promise<FileContent> {
    // A write during the read would remove these lines without adding them to the text.
    const pendingLines = [...this.pendingLines];
    return parseLines([...splitLines(await this.readText()), ...pendingLines]);
  }

  /** Reads what an earlier run of the app wrote. Append nothing until it has settled. */
  async reopenFile(): Promise<FileContent> {
    const text = await this.readText();
    this.mayEndMidLine = !text.endsWith(LINE_BREAK);
    const lines = splitLines(text);
    this.fixCount = lines.filter(isFixLine).length;
    // A power loss can empty a new file. The next fix then replaces it, with a complete header.
    this.isCreated = this.fixCount > 0;
    return parseLines(lines);
  }

  private async readText(): Promise<string> {
    return this.isCreated
      ? new TextDecoder().decode(await this.fileStore.readBytes(this.path))
      : '';
  }

  private writeText(text: string): void {
    if (this.isCreated) {
      const bytes = new TextEncoder().encode(this.mayEndMidLine ? LINE_BREAK + text : text);
      this.mayEndMidLine = true;
      this.fileStore.appendBytes(this.path, bytes);
    } else {
      this.fileStore.writeBytes(this.path, new TextEncoder().encode(text));
      this.isCreated = true;
    }
    this.mayEndMidLine = false;
  }
}
