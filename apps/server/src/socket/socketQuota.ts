import { MAX_SOCKETS_PER_PILOT } from '@flight-logger/contract';

/** Counts each pilot's authenticated sockets on this process. */
export class SocketQuota {
  private readonly countByPilotId = new Map<string, number>();

  /** Returns false, and counts nothing, if the pilot already has MAX_SOCKETS_PER_PILOT. */
  acquire(pilotId: string): boolean {
    const socketCount = this.countByPilotId.get(pilotId) ?? 0;
    if (socketCount >= MAX_SOCKETS_PER_PILOT) {
      return false;
    }
    this.countByPilotId.set(pilotId, socketCount + 1);
    return true;
  }

  release(pilotId: string): void {
    const socketCount = this.countByPilotId.get(pilotId) ?? 0;
    if (socketCount > 1) {
      this.countByPilotId.set(pilotId, socketCount - 1);
    } else {
      this.countByPilotId.delete(pilotId);
    }
  }
}
