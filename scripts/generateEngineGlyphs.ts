/**
 * Extracts the engine logos from `simple-icons`, whose single entry point would add megabytes to the bundle.
 * Run with `npx tsx scripts/generateEngineGlyphs.ts`.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { siMariadb, siMongodb, siMysql, siPostgresql, siRedis, siSqlite } from 'simple-icons';

const OUTPUT_PATH = path.join(__dirname, '../src/ui/generated/engineGlyphs.json');

const icons = [siPostgresql, siMysql, siMariadb, siSqlite, siMongodb, siRedis];
const pathsByEngine = Object.fromEntries(icons.map((icon) => [icon.slug, icon.path]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(pathsByEngine, null, 2)}\n`);
