import { rmSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createWebServer, type PageSettings } from '../../server/web/webServer';
import { buildWeb, EXPO_CLI, EXPO_ENV, WEB_BUILD } from '../build/webBuild';
import { startGoogleStandIn } from '../google-stand-in/server';
import { startLocalIssuer } from '../local-issuer/issuer';
import { freePort, LOOPBACK, runAlongside, startBackend, untilAnswering } from './backend';

async function serveBuild(port: number, settings: PageSettings) {
  console.log('Building the web app. The first time takes a minute or two.');
  buildWeb();
  await untilAnswering(`${settings.apiUrl}/health`);
  await (await createWebServer(WEB_BUILD, settings)).listen({ port, host: LOOPBACK });
}

/** Metro serves the source as it changes, to the browser and to a phone's development build. */
async function serveSource(port: number, settings: PageSettings) {
  await untilAnswering(`${settings.apiUrl}/health`);
  writeFileSync('public/settings.json', JSON.stringify(settings));
  process.on('exit', () => rmSync('public/settings.json', { force: true }));
  runAlongside(['--dns-result-order=ipv4first', EXPO_CLI, 'start', '--localhost', '--port', String(port)], {
    ...EXPO_ENV,
    EXPO_PUBLIC_API_URL: settings.apiUrl,
    EXPO_PUBLIC_GEMINI_URL: settings.geminiUrl,
    EXPO_PUBLIC_LOCAL_ISSUER: settings.localIssuer,
  });
  await untilAnswering(`http://${LOOPBACK}:${port}/settings.json`);
}

async function main() {
  const { values } = parseArgs({ options: { 'stand-in': { type: 'boolean' }, watch: { type: 'boolean' } } });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  const port = await freePort(Number(process.env.PORT ?? 8081));
  const apiPort = await freePort(Number(process.env.API_PORT ?? 0));
  const googleWebClientId = process.env.GOOGLE_CLIENT_IDS?.split(',')[0];
  const settings: PageSettings = {
    apiUrl: `http://${LOOPBACK}:${apiPort}`,
    googleWebClientId,
    localIssuer: googleWebClientId ? undefined : (await startLocalIssuer({})).url,
    geminiUrl: values['stand-in'] ? (await startGoogleStandIn({})).url : undefined,
  };

  startBackend(apiPort, port, settings.localIssuer);
  await (values.watch ? serveSource : serveBuild)(port, settings);
  console.log(`\nCaption Studio is at http://${LOOPBACK}:${port}`);
  console.log(`  Backend: ${settings.apiUrl}`);
  if (settings.localIssuer) console.log(`  Local sign-in: ${settings.localIssuer}`);
  if (settings.geminiUrl) console.log(`  Google stand-in: ${settings.geminiUrl}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(error.code === 'EADDRINUSE' ? `${error.message}. Choose another with PORT=…` : error.message);
  process.exit(1);
});
