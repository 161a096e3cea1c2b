import { z } from 'zod';

/** The body of an import route. */
export const importFileSchema = z
  .custom<Buffer>(Buffer.isBuffer, 'must be a file sent as application/octet-stream')
  .meta({ type: 'string', format: 'binary' });
