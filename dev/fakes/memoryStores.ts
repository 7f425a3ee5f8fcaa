import type { Bytes, FileStore } from '../../apps/mobile/src/services/fileStore';
import type { KeyValueStore } from '../../apps/mobile/src/services/keyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly valueByKey = new Map<string, string>();

  getItem(key: string): string | undefined {
    return this.valueByKey.get(key);
  }

  setItem(key: string, value: string): void {
    this.valueByKey.set(key, value);
  }

  deleteItem(key: string): void {
    this.valueByKey.delete(key);
  }

  getKeys(): string[] {
    return [...this.valueByKey.keys()];
  }
}

export class MemoryFileStore implements FileStore {
  isDiskFull = false;
  readonly chunksByPath = new Map<string, Uint8Array[]>();

  hasFile(path: string): boolean {
    return this.chunksByPath.has(path);
  }

  listFiles(directory: string): string[] {
    const relativePaths = this.listPaths(directory).map((path) => path.slice(directory.length + 1));
    return relativePaths.filter((path) => !path.includes('/'));
  }

  async readBytes(path: string): Promise<Bytes> {
    const chunks = this.chunksByPath.get(path);
    if (!chunks) {
      throw new Error(`File ${path} does not exist`);
    }
    const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  writeBytes(path: string, bytes: Uint8Array): void {
    this.requireFreeSpace();
    this.chunksByPath.set(path, [new Uint8Array(bytes)]);
  }

  appendBytes(path: string, bytes: Uint8Array): void {
    this.requireFreeSpace();
    const chunks = this.chunksByPath.get(path) ?? [];
    chunks.push(new Uint8Array(bytes));
    this.chunksByPath.set(path, chunks);
  }

  deleteFile(path: string): void {
    this.chunksByPath.delete(path);
  }

  deleteDirectory(directory: string): void {
    this.listPaths(directory).forEach((path) => this.deleteFile(path));
  }

  private listPaths(directory: string): string[] {
    return [...this.chunksByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  private requireFreeSpace(): void {
    if (this.isDiskFull) {
      throw new Error('ENOSPC: no space left on device');
    }
  }
}
