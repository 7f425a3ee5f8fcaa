import { formatInstant } from '@flight-logger/core';

import type { RuntimeServices } from '../services';
import { readJson, writeJson } from '../storage/storedValue';

const STORAGE_KEY = 'diagnosticLog';
const MAX_LINE_COUNT = 200;
const MAX_MESSAGE_LENGTH = 300;

// An error message can quote its input. A position is a decimal number or a long run of digits.
const PRIVATE_TEXT = /\S+@\S+|[\w.-]{40,}|\d+([.,:]\d+)+|\d{4,}/g;

/** Recent faults, for a pilot to send to support. It holds no positions, emails or tokens. */
export class DiagnosticLog {
  private lines: string[];

  constructor(private readonly services: Pick<RuntimeServices, 'keyValueStore' | 'clock'>) {
    this.lines = readJson<string[]>(services.keyValueStore, STORAGE_KEY) ?? [];
  }

  /** Never throws. operation is a constant that names what failed. */
  recordError(operation: string, error: unknown): void {
    const message = String(error).slice(0, MAX_MESSAGE_LENGTH).replace(PRIVATE_TEXT, '#');
    const entry = `${operation}: ${message}`;
    if (this.lines.at(-1)?.endsWith(entry)) {
      return;
    }
    const time = formatInstant(this.services.clock.getTimeMs());
    this.lines = [...this.lines, `${time} ${entry}`].slice(-MAX_LINE_COUNT);
    try {
      writeJson(this.services.keyValueStore, STORAGE_KEY, this.lines);
    } catch {
      // The disk is full. The line stays in memory and is stored with the next one.
    }
  }

  getText(): string {
    return this.lines.join('\n');
  }
}
