import { AppError } from '../utils/AppError';

/** Converts the rejection of an `import()` to the reason `load_failed`. */
export function throwLoadError(cause) {
  throw new AppError('load_failed', 'a web chunk did not load', { cause });
}
