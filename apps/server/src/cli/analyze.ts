import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { analyse } from '@pumpfoil/core/analysis/analyse';
import { type ImportResult, readActivities } from '@pumpfoil/core/import/read-activities';
import type { FileSource } from '@pumpfoil/core/import/source';
import { type Analysed, formatRefusal, formatReport, type Refused } from './analyze-report.ts';

type Outcome = Analysed | Refused;

/** Nothing is stored, so the ids of converted files belong to nobody. */
const NO_ACCOUNT = { accountId: '' };

const SYSTEM_ERRORS: Partial<Record<string, Refused['error']>> = {
  ENOENT: { code: 'file_not_found', message: 'There is no such file.' },
  EACCES: { code: 'file_unreadable', message: 'You have no permission to read the file.' },
};

/** Prints a report, or a line of JSON, for each activity in the files. Resolves to the exit code. */
export async function analyzeFiles(files: string[], { json }: { json: boolean }): Promise<number> {
  // Unheard, a closed pipe would end the process with a stack trace. `print` gets the same error.
  process.stdout.on('error', () => {});
  let exitCode = 0;
  for (const file of files) {
    for await (const outcome of analyzeFile(file)) {
      if ('error' in outcome) exitCode = 1;
      const isStillRead = await show(outcome, json);
      if (!isStillRead) return exitCode;
    }
  }
  return exitCode;
}

async function show(outcome: Outcome, json: boolean): Promise<boolean> {
  if (json) return print(JSON.stringify(outcome));
  if ('analysis' in outcome) return print(formatReport(outcome));
  console.error(formatRefusal(outcome));
  return true;
}

/** Resolves to false once the reader has left, as `head` does. */
function print(text: string): Promise<boolean> {
  return new Promise((resolve, reject) => {
    process.stdout.write(`${text}\n`, (error) => {
      if (error && !(isSystemError(error) && error.code === 'EPIPE')) reject(error);
      else resolve(!error);
    });
  });
}

const isSystemError = (error: unknown): error is Error & { code: string } =>
  error instanceof Error && 'syscall' in error && 'code' in error;

async function* analyzeFile(file: string): AsyncGenerator<Outcome> {
  let descriptor: number | undefined;
  try {
    const stats = statSync(file);
    if (!stats.isFile()) {
      const message = stats.isDirectory()
        ? 'This is a folder. Name the files in it.'
        : 'This is a pipe or a device. Save it to a file first.';
      return yield { file, error: { code: 'file_unreadable', message } };
    }
    descriptor = openSync(file, 'r');
    let startMs = performance.now();
    for await (const result of readActivities(fileSource(file, stats.size, descriptor), NO_ACCOUNT)) {
      yield outcomeOf(result, startMs);
      startMs = performance.now();
    }
  } catch (error) {
    if (!isSystemError(error)) throw error;
    const message = `The file cannot be read (${error.message}).`;
    yield { file, error: SYSTEM_ERRORS[error.code] ?? { code: 'file_unreadable', message } };
  } finally {
    if (descriptor !== undefined) closeSync(descriptor);
  }
}

const fileSource = (name: string, size: number, descriptor: number): FileSource => ({
  name,
  size,
  async read(offset, length) {
    const bytes = new Uint8Array(length);
    readSync(descriptor, bytes, 0, length, offset);
    return bytes;
  },
});

function outcomeOf(result: ImportResult, startMs: number): Outcome {
  const file = result.name;
  if ('error' in result) return { file, error: { code: result.error.code, message: result.error.message } };
  const { recording, notices } = result;
  const { rawDistanceM, analysis } = analyse(recording);
  const elapsedMs = performance.now() - startMs;
  return {
    file,
    startedAt: recording.startedAt,
    rawDistanceM,
    elapsedMs,
    analysis,
    ...(notices.length > 0 && { notices }),
  };
}
