/** Bundles the code that runs outside the app's runtime: the two web view pages and the server's engine. */
import { build, type BuildOptions } from 'esbuild';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { loadEnvironment } from '../dev/environment';
import { getServerUrls } from './serverUrls';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

const SANDBOX_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval'; worker-src blob:; child-src blob:";
const EDITOR_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:";

async function bundleScript(
  entryPoint: string,
  options: BuildOptions = {},
): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    format: 'iife',
    platform: 'browser',
    target: ['chrome100', 'ios15.5'],
    // Strict mode keeps user code from reaching the engine's functions through `caller`.
    banner: { js: '"use strict";' },
    ...options,
    write: false,
  });
  return outputFiles[0].text;
}

/** esbuild leaves regular expressions unescaped, and Hermes stores a non-ASCII string at twice the size. */
function escapeNonAscii(script: string): string {
  return script.replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function createPage(policy: string, script: string): string {
  // esbuild escapes `</script`, but not `<!--`, which also changes where a script element ends.
  const inlineScript = escapeNonAscii(script).replaceAll('<!--', '\\x3C!--');
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">',
    `</head><body><script>${inlineScript}</script></body></html>`,
  ].join('');
}

async function writeOutput(relativePath: string, text: string): Promise<void> {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, text);
}

function writePageModule(name: string, html: string): Promise<void> {
  return writeOutput(
    `src/generated/${name}.ts`,
    `export const ${name}: string = ${JSON.stringify(html)};\n`,
  );
}

async function buildSandboxPage(): Promise<void> {
  const workerSource = await bundleScript('webview/sandbox/worker.ts');
  const script = await bundleScript('webview/sandbox/main.ts', {
    define: { WORKER_SOURCE: JSON.stringify(workerSource) },
  });
  await writePageModule('sandboxPage', createPage(SANDBOX_POLICY, script));
}

async function buildEditorPage(): Promise<void> {
  const script = await bundleScript('webview/editor/main.ts');
  await writePageModule('editorPage', createPage(EDITOR_POLICY, script));
}

async function buildServerEngine(): Promise<void> {
  const hostDirectory = 'server/rowpress/sandbox/host';
  const contextSource = await bundleScript(`${hostDirectory}/context.ts`);
  const script = await bundleScript(`${hostDirectory}/main.ts`, {
    define: { CONTEXT_SOURCE: JSON.stringify(contextSource) },
    format: 'esm',
    external: ['node:vm'],
  });
  await writeOutput('build/engine/host.js', script);
}

function writeServerUrls(): Promise<void> {
  loadEnvironment();
  const declarations = Object.entries(getServerUrls(process.env)).map(
    ([name, url]) => `export const ${name} = ${JSON.stringify(url)};\n`,
  );
  return writeOutput('src/generated/serverUrls.ts', declarations.join(''));
}

Promise.all([
  writeServerUrls(),
  buildServerEngine(),
  buildSandboxPage(),
  buildEditorPage(),
]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
