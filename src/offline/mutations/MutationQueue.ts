import { createStore } from 'zustand';

import { ApiError } from '../../api/ApiError';
import type { Services } from '../../services/Services';
import { reportPendingCount } from '../../stores/pendingChangesStore';
import type { StorageScope } from '../../stores/storageScope';
import { generateId } from '../../utils/ids';
import { dependsOn, isImageMutation, selectWithDependents, supersedes } from './dependencies';
import { QueueStorage } from './QueueStorage';
import { ReplayLoop, type StepResult } from './ReplayLoop';
import { sendEntry } from './sendEntry';
import type { Mutation, MutationOutcome, QueueEntry, QueueSnapshot } from './types';

/** How long a form waits for the server before it closes and leaves its write in the queue. */
const SUBMIT_TIMEOUT_MS = 8_000;

type QueueServices = Pick<Services, 'crashReporter' | 'fileStorage' | 'network'>;

/** A call of `submit` that is still waiting for the server's answer. */
interface Submission {
  resolve(outcome: MutationOutcome): void;
  /** Takes the write out of the queue first, because its form still holds the input. */
  reject(error: ApiError): Promise<void>;
}

/**
 * Stores each write before sending it, and replays the stored writes in order. Image changes
 * replay in a second loop, the upload queue, so that a slow upload delays no other write.
 */
export class MutationQueue {
  readonly store = createStore<QueueSnapshot>(() => ({ pending: [], refused: [], synced: [] }));

  private readonly storage: QueueStorage;
  private readonly writeLoop: ReplayLoop;
  private readonly uploadLoop: ReplayLoop;
  private readonly submissions = new Map<string, Submission>();
  private entries: QueueEntry[] = [];
  private lastSequence = 0;
  private loadPromise?: Promise<void>;
  private isStopped = false;

  /**
   * `refetchQueries` resolves once the screens show the server's current data. `uploadWalkIns`
   * resolves to whether the server has every guest that this phone registered at the door.
   */
  constructor(
    private readonly scope: StorageScope,
    private readonly services: QueueServices,
    private readonly refetchQueries: () => Promise<void>,
    private readonly uploadWalkIns: () => Promise<boolean>,
  ) {
    this.storage = new QueueStorage(scope, services.fileStorage);
    this.writeLoop = new ReplayLoop(
      () => this.replayEntry(this.findNextWrite()),
      () => {
        this.submissions.forEach((submission) => submission.resolve('queued'));
        void this.releaseSyncedEntries();
        void this.uploadLoop.run();
      },
    );
    this.uploadLoop = new ReplayLoop(
      () => this.replayEntry(this.findNextUpload()),
      () => void this.releaseSyncedEntries(),
    );
  }

  async start(): Promise<void> {
    this.setStopped(false);
    await this.replay();
  }

  stop(): void {
    this.setStopped(true);
  }

  /** Sends what is pending now, without waiting for the retry delay. */
  async replay(): Promise<void> {
    await this.loadEntries();
    await this.writeLoop.run();
  }

  /**
   * Queues `mutation`, or merges it into the refused entry `amendsId`, and waits briefly for the
   * server. A refusal in that time rejects, and leaves the queue as it was.
   */
  async submit(mutation: Mutation, amendsId?: string): Promise<MutationOutcome> {
    await this.loadEntries();
    const amendedEntry = this.entries.find(
      ({ id, resource, refusal }) => id === amendsId && resource === mutation.resource && refusal,
    );
    const entry = amendedEntry
      ? amendEntry(amendedEntry, mutation)
      : { ...mutation, id: generateId(), sequence: ++this.lastSequence };
    await this.saveEntry(entry);
    const rollBack = () =>
      amendedEntry ? this.saveEntry(amendedEntry) : this.deleteEntries([entry]);
    const outcome = isImageMutation(entry) ? 'queued' : await this.waitForOutcome(entry, rollBack);
    await this.deleteEntries(
      this.entries.filter((other) => other.sequence < entry.sequence && supersedes(entry, other)),
    );
    if (isImageMutation(entry)) void this.uploadLoop.run();
    return outcome;
  }

  /** Sends a refused entry again as it is. */
  async retry(entry: QueueEntry): Promise<void> {
    await this.saveEntry({ ...entry, refusal: undefined });
    await this.replay();
  }

  /** Deletes a refused entry and the entries that depend on it. */
  discard(entry: QueueEntry): Promise<void> {
    return this.deleteEntries(selectWithDependents(this.entries, ({ id }) => id === entry.id));
  }

  private setStopped(isStopped: boolean): void {
    this.isStopped = isStopped;
    this.writeLoop.setEnabled(!isStopped);
    this.uploadLoop.setEnabled(!isStopped);
  }

  private loadEntries(): Promise<void> {
    return (this.loadPromise ??= this.storage.loadEntries().then((entries) => {
      this.lastSequence = Math.max(0, ...entries.map(({ sequence }) => sequence));
      this.setEntries(entries);
    }));
  }

  private waitForOutcome(
    entry: QueueEntry,
    rollBack: () => Promise<void>,
  ): Promise<MutationOutcome> {
    return new Promise((resolve, reject) => {
      const stopWaiting = () => {
        clearTimeout(timer);
        this.submissions.delete(entry.id);
      };
      const submission: Submission = {
        resolve(outcome) {
          stopWaiting();
          resolve(outcome);
        },
        async reject(error) {
          stopWaiting();
          await rollBack().finally(() => reject(error));
        },
      };
      const timer = setTimeout(() => submission.resolve('queued'), SUBMIT_TIMEOUT_MS);
      this.submissions.set(entry.id, submission);
      void this.writeLoop.run();
    });
  }

  private findNextWrite(): QueueEntry | undefined {
    return this.store.getState().pending.find((entry) => !isImageMutation(entry));
  }

  private findNextUpload(): QueueEntry | undefined {
    const { pending } = this.store.getState();
    return pending.find(
      (entry) => isImageMutation(entry) && !pending.some((other) => dependsOn(entry, other)),
    );
  }

  private async replayEntry(entry: QueueEntry | undefined): Promise<StepResult> {
    if (!entry || !this.services.network.isOnline()) return 'idle';
    try {
      if (entry.resource === 'badge' && !(await this.uploadWalkIns())) return 'paused';
      const refusal = await this.sendOrGetRefusal(entry);
      // The entry may have been superseded while its request was in flight.
      if (this.entries.includes(entry)) {
        await (refusal ? this.recordRefusal(entry, refusal) : this.recordSuccess(entry));
      }
      return 'progressed';
    } catch (error) {
      if (!(error instanceof ApiError)) this.services.crashReporter.recordError(error);
      return 'paused';
    }
  }

  /** Rejects with a transient error, which pauses the loop. */
  private async sendOrGetRefusal(entry: QueueEntry): Promise<ApiError | null> {
    try {
      await sendEntry(this.services.fileStorage, this.scope, entry);
      return null;
    } catch (error) {
      if (error instanceof ApiError && !error.isTransient) return error;
      throw error;
    }
  }

  private async recordSuccess(entry: QueueEntry): Promise<void> {
    this.store.setState(({ synced }) => ({ synced: [...synced, entry] }));
    await this.deleteEntries([entry]);
    this.submissions.get(entry.id)?.resolve('saved');
  }

  private async recordRefusal(entry: QueueEntry, error: ApiError): Promise<void> {
    const { code, message, fieldErrors } = error;
    const submission = this.submissions.get(entry.id);
    await (submission
      ? submission.reject(error)
      : this.saveEntry({ ...entry, refusal: { code, message, fieldErrors } }));
    // A refusal often means that the record changed on the server.
    void this.refetchQueries();
  }

  /** Synced entries stay in the overlay during the refetch, so that no row disappears briefly. */
  private async releaseSyncedEntries(): Promise<void> {
    const { synced } = this.store.getState();
    if (synced.length === 0 || !this.services.network.isOnline()) return;
    await this.refetchQueries();
    if (!this.services.network.isOnline()) return;
    this.store.setState((state) => ({
      synced: state.synced.filter((entry) => !synced.includes(entry)),
    }));
  }

  private async saveEntry(entry: QueueEntry): Promise<void> {
    // Sign-out has erased the scope, or will; a late answer must not write to it again.
    if (this.isStopped) throw new Error('The mutation queue is stopped.');
    await this.storage.saveEntry(entry);
    this.setEntries([...this.entries.filter(({ sequence }) => sequence !== entry.sequence), entry]);
  }

  private async deleteEntries(entries: readonly QueueEntry[]): Promise<void> {
    // Dependents go first, so that a crash leaves none without the entry that it needs.
    for (const entry of [...entries].reverse()) {
      await this.storage.deleteEntry(entry);
      this.setEntries(this.entries.filter(({ id }) => id !== entry.id));
    }
  }

  private setEntries(entries: QueueEntry[]): void {
    this.entries = entries.sort((first, second) => first.sequence - second.sequence);
    const refused = selectWithDependents(this.entries, ({ refusal }) => refusal !== undefined);
    const pending = this.entries.filter((entry) => !refused.includes(entry));
    this.store.setState({ pending, refused });
    if (!this.isStopped) reportPendingCount(this.scope, 'mutations', this.entries.length);
  }
}

/** Keeps the position and action of `entry`. The changed body needs a new idempotency key. */
function amendEntry(entry: QueueEntry, { action, request, preview, title }: Mutation): QueueEntry {
  const { method, url } = action === entry.action ? request : entry.request;
  return {
    ...entry,
    id: generateId(),
    title,
    request: { method, url, body: { ...entry.request.body, ...request.body } },
    preview: { ...entry.preview, ...preview },
    refusal: undefined,
  };
}
