import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import { ModelUnavailableError, type InferenceOptions, type ModelStatus } from '../visionProvider.ts';
import type { ModelMessage, ModelMethod, ModelOutputs, ModelRequest } from './protocol.ts';

export const MAX_QUEUE_LENGTH = 32;
const INFERENCE_TIMEOUT_MS = 60_000;
const MIN_RESTART_DELAY_MS = 500;
const MAX_RESTART_DELAY_MS = 15 * 60_000;
const RESTART_BACKOFF_FACTOR = 8;

const CHILD_ENVIRONMENT = {
  ORT_DISABLE_TELEMETRY: '1',
  // With its default dynamic threshold, glibc retains about 350 MB of buffers that only loading needs.
  MALLOC_MMAP_THRESHOLD_: String(2 ** 20),
};

export interface WorkerEntry {
  path: string;
  execArgv: string[];
}

interface ActiveRequest {
  resolve(output: ModelOutputs[ModelMethod]): void;
  reject(error: Error): void;
}

/** Supervises the child process that runs the model: queues requests and restarts it with exponential backoff. */
export function startModelProcess(worker: WorkerEntry, workerArguments: string[], logger: Logger) {
  const requestQueue = pLimit(1);
  // Admits one background request to requestQueue at a time, so an interactive request waits for at most one.
  const backgroundQueue = pLimit(1);
  const readyListeners = new Set<() => void>();
  let status: ModelStatus = { state: 'unavailable' };
  let child: ChildProcess | undefined;
  let activeRequest: ActiveRequest | undefined;
  let restartTimer: NodeJS.Timeout | undefined;
  let restartDelayMs = MIN_RESTART_DELAY_MS;

  function handleMessage(message: ModelMessage): void {
    switch (message.type) {
      case 'progress':
        if (status.state === 'loading' && Math.floor(message.progress * 10) > Math.floor(status.progress * 10)) {
          logger.info(`vision model loading: ${Math.round(message.progress * 100)}%`);
        }
        status = { state: 'loading', progress: message.progress };
        break;
      case 'ready':
        status = { state: 'ready', modelId: message.modelId };
        restartDelayMs = MIN_RESTART_DELAY_MS;
        logger.info({ modelId: message.modelId, processId: child?.pid }, 'vision model ready');
        for (const listener of readyListeners) listener();
        break;
      case 'loadError':
        scheduleRestart(message.message);
        break;
      case 'result':
        activeRequest?.resolve(message.output);
        break;
      case 'requestError':
        activeRequest?.reject(new Error(message.message));
    }
  }

  function spawnChild(): void {
    status = { state: 'loading', progress: 0 };
    const spawnedChild = fork(worker.path, workerArguments, {
      execArgv: worker.execArgv,
      env: { ...process.env, ...CHILD_ENVIRONMENT },
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    child = spawnedChild;
    const isCurrent = () => child === spawnedChild;
    spawnedChild.stderr?.on('data', (chunk) => logger.warn({ stderr: String(chunk) }, 'vision model output'));
    spawnedChild.on('message', (message: ModelMessage) => isCurrent() && handleMessage(message));
    spawnedChild.on('error', (error) => isCurrent() && scheduleRestart(error.message));
    spawnedChild.on('exit', (code, signal) => isCurrent() && scheduleRestart(`process exited with ${signal ?? code}`));
  }

  function killChild(reason: string): void {
    status = { state: 'unavailable' };
    child?.kill('SIGKILL');
    child = undefined;
    activeRequest?.reject(new ModelUnavailableError(reason));
  }

  function scheduleRestart(reason: string): void {
    killChild(reason);
    logger.warn({ reason, restartDelayMs }, 'vision model unavailable');
    restartTimer = setTimeout(spawnChild, restartDelayMs);
    restartDelayMs = Math.min(restartDelayMs * RESTART_BACKOFF_FACTOR, MAX_RESTART_DELAY_MS);
  }

  async function sendRequest<Method extends ModelMethod>(request: ModelRequest<Method>, signal?: AbortSignal) {
    signal?.throwIfAborted();
    if (status.state !== 'ready') throw new ModelUnavailableError(`the vision model is ${status.state}`);
    const timer = setTimeout(scheduleRestart, INFERENCE_TIMEOUT_MS, `inference exceeded ${INFERENCE_TIMEOUT_MS} ms`);
    try {
      return await new Promise<ModelOutputs[Method]>((resolve, reject) => {
        activeRequest = { resolve: (output) => resolve(output as ModelOutputs[Method]), reject };
        child?.send(request);
      });
    } finally {
      clearTimeout(timer);
      activeRequest = undefined;
    }
  }

  spawnChild();

  return {
    getStatus: () => status,

    subscribeToReady(listener: () => void): () => void {
      readyListeners.add(listener);
      return () => readyListeners.delete(listener);
    },

    async runRequest<Method extends ModelMethod>(request: ModelRequest<Method>, options: InferenceOptions = {}) {
      if (requestQueue.pendingCount + backgroundQueue.pendingCount >= MAX_QUEUE_LENGTH) {
        throw new ModelUnavailableError(`the inference queue is at MAX_QUEUE_LENGTH (${MAX_QUEUE_LENGTH})`);
      }
      const enqueueRequest = () => requestQueue(() => sendRequest(request, options.signal));
      return options.priority === 'background' ? backgroundQueue(enqueueRequest) : enqueueRequest();
    },

    async close(): Promise<void> {
      clearTimeout(restartTimer);
      const exit = child && once(child, 'exit');
      killChild('the server is stopping');
      await exit;
    },
  };
}
