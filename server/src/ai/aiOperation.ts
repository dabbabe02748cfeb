import { ApiError } from '../http/apiError.ts';

/** Runs `operation` with a deadline that holds even if it ignores `signal`. Failures become `ai_unavailable`. */
export async function runAiOperation<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const { signal } = controller;
  const timer = setTimeout(() => controller.abort(new Error(`operation exceeded timeoutMs (${timeoutMs})`)), timeoutMs);
  const timeout = new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
  try {
    return await Promise.race([operation(signal), timeout]);
  } catch (cause) {
    throw cause instanceof ApiError ? cause : new ApiError('ai_unavailable', 'the AI provider failed', { cause });
  } finally {
    clearTimeout(timer);
  }
}
