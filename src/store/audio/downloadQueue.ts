import { createTaskQueue, type EnqueueTask } from '../../services/taskQueue';
import type { ThunkContext } from '../store';

interface DownloadQueue {
  /** Transfers and directory clean-ups run one at a time. */
  enqueueTask: EnqueueTask;
  /** The latest download attempt of each track, by track id. */
  abortControllers: Map<string, AbortController>;
}

const queuesByContext = new WeakMap<ThunkContext, DownloadQueue>();

/** Each store has its own queue. */
export function getDownloadQueue(context: ThunkContext): DownloadQueue {
  const queue = queuesByContext.get(context) ?? {
    enqueueTask: createTaskQueue(),
    abortControllers: new Map(),
  };
  queuesByContext.set(context, queue);
  return queue;
}
