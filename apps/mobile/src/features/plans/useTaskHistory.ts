import type { Task } from '@flight-logger/core';
import { useState } from 'react';

interface Revision {
  task: Task;
  mergeKey?: string;
  previous?: Revision;
}

export interface TaskHistory {
  task: Task;
  canUndo: boolean;
  /** Consecutive edits with the same mergeKey, such as keystrokes in a field, are undone together. */
  setTask(task: Task, mergeKey?: string): void;
  undoEdit(): void;
}

export function useTaskHistory(initialTask: Task): TaskHistory {
  const [revision, setRevision] = useState<Revision>({ task: initialTask });
  return {
    task: revision.task,
    canUndo: revision.previous !== undefined,
    setTask(task, mergeKey) {
      if (task === revision.task) {
        return;
      }
      const isMerged = mergeKey !== undefined && mergeKey === revision.mergeKey;
      setRevision({ task, mergeKey, previous: isMerged ? revision.previous : revision });
    },
    undoEdit: () => setRevision(revision.previous ?? revision),
  };
}
