/** Usage: npm run -s inspect -- KIND FILE... Prints one JSON line per file. */
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

/** Each kind is a module in this directory that exports `inspectFile`. */
interface Inspector {
  inspectFile: (fileName: string, bytes: Uint8Array) => object | Promise<object>;
}

const KINDS = ['receipt', 'import', 'sale'];

async function main(): Promise<void> {
  const [kind = '', ...paths] = process.argv.slice(2);
  if (!KINDS.includes(kind) || paths.length === 0) {
    console.error(`Usage: npm run -s inspect -- ${KINDS.join('|')} FILE...`);
    process.exitCode = 2;
    return;
  }
  const { inspectFile }: Inspector = await import(`./${kind}.ts`);
  for (const path of paths) {
    try {
      const bytes = new Uint8Array(readFileSync(path));
      console.log(JSON.stringify(await inspectFile(basename(path), bytes)));
    } catch (error) {
      console.log(JSON.stringify({ error: error instanceof Error ? error.message : error }));
      process.exitCode = 1;
    }
  }
}

void main();
