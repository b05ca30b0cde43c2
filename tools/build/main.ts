import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { compressWeb } from './compressWeb';
import { buildWeb, filesUnder, WEB_BUILD } from './webBuild';

const OUT = process.argv[2] ?? 'dist';

/** These read files that lie beside their code, so they are copied whole instead of bundled. */
const UNBUNDLED = ['@electric-sql/pglite', '@fastify/swagger-ui'];

function copyPackage(name: string) {
  const [from, to] = [join('node_modules', name), join(OUT, 'node_modules', name)];
  if (existsSync(to) || !existsSync(from)) return;
  cpSync(from, to, { recursive: true });
  for (const manifest of filesUnder(from).filter((file) =>
    /node_modules[/\\](@[^/\\]+[/\\])?[^/\\]+[/\\]package\.json$/.test(file),
  )) {
    const { dependencies = {} } = JSON.parse(readFileSync(manifest, 'utf8')) as { dependencies?: object };
    Object.keys(dependencies).forEach(copyPackage);
  }
}

if (process.argv[2] && existsSync(OUT)) throw new Error(`${OUT} already exists.`);
rmSync(OUT, { recursive: true, force: true });

buildWeb();
cpSync(WEB_BUILD, join(OUT, 'web'), { recursive: true });
compressWeb(join(OUT, 'web'));

buildSync({
  entryPoints: {
    server: 'server/main.ts',
    'grant-pro': 'server/grantPro.ts',
    'web-server': 'server/web/main.ts',
  },
  outdir: OUT,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: [...UNBUNDLED, 'pg-native'],
  logLevel: 'warning',
});
cpSync('server/migrations', join(OUT, 'migrations'), { recursive: true });
UNBUNDLED.forEach(copyPackage);
writeFileSync(join(OUT, 'package.json'), '{ "private": true, "type": "commonjs" }\n');

console.log(
  `${OUT} runs from any folder, with Node alone: server.js is the backend and web-server.js serves the app.`,
);
