import { defineConfig } from 'drizzle-kit';
import { drizzleOptions } from './src/db/database.ts';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/*/tables.ts',
  out: './migrations',
  casing: drizzleOptions.casing,
});
