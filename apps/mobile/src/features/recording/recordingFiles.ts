import type { FileStore } from '../../services/fileStore';
import type { PilotData } from '../../sync/pilotData';
import { RecordingFile } from './recordingFile';

const EXTENSION = '.igc';

function getDirectory(data: PilotData): string {
  return `${data.directory}/recordings`;
}

/** The files of recordings that are not in the logbook yet. The directory is the only index. */
export class RecordingFiles {
  // A file outlives its recording here, with any fixes that a full disk kept in memory.
  private readonly entryById = new Map<string, { pilotId: string; file: RecordingFile }>();

  constructor(private readonly fileStore: FileStore) {}

  getFile(data: PilotData, id: string): RecordingFile {
    const file =
      this.entryById.get(id)?.file ??
      new RecordingFile(this.fileStore, `${getDirectory(data)}/${id}${EXTENSION}`);
    this.entryById.set(id, { pilotId: data.pilotId, file });
    return file;
  }

  listIds(data: PilotData): string[] {
    const storedIds = this.fileStore
      .listFiles(getDirectory(data))
      .map((fileName) => fileName.replace(EXTENSION, ''));
    const openIds = [...this.entryById]
      .filter(([, { pilotId }]) => pilotId === data.pilotId)
      .map(([id]) => id);
    return [...new Set([...storedIds, ...openIds])];
  }

  deleteFile(data: PilotData, id: string): void {
    this.fileStore.deleteFile(this.getFile(data, id).path);
    this.entryById.delete(id);
  }
}
