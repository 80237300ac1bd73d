import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FILE_ERROR_CODES, FileError } from '@pumpfoil/core/recording/file-error';
import { ApiError } from '../api/api-error.ts';
import { t } from './errors/strings.ts';
import { errorText } from './errors.ts';

test('each fault of a file has a sentence of its own', () => {
  const sentences = FILE_ERROR_CODES.map((code) => errorText(new FileError(code, '')));
  assert.equal(new Set([...sentences, t('unknown')]).size, FILE_ERROR_CODES.length + 1);
});

test('a code that the app does not know is explained by its status', () => {
  assert.equal(errorText(new ApiError('new_code', 404)), t('not_found'));
  assert.equal(errorText(new ApiError('http_502', 502)), t('server_fault'));
  assert.equal(errorText(new DOMException('', 'QuotaExceededError')), t('storage_full'));
  for (const error of [new Error('inner detail'), new ApiError('constructor', 418), null, 'text']) {
    assert.equal(errorText(error), t('unknown'));
  }
});
