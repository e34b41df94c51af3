// Builds both release bundles, checks that they hold no dev or test module, and compiles them.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const HERMESC_BY_HOST = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectDirectory = path.resolve(import.meta.dirname, '..');
const resolvePath = (...segments) => path.join(projectDirectory, ...segments);
const runCommand = (command, args) =>
  execFileSync(command, args, {cwd: projectDirectory, stdio: 'inherit'});

const assertOnlyAppModules = sourceMapPath => {
  const modulePaths = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map(source =>
    path.relative(projectDirectory, source),
  );
  if (!modulePaths.includes('App.js')) {
    throw new Error(`${sourceMapPath} does not list App.js, so its paths cannot be checked`);
  }
  const forbiddenPaths = modulePaths.filter(modulePath =>
    /^(dev|test|bench)[\\/]/.test(modulePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`${sourceMapPath} lists ${forbiddenPaths.join(', ')}`);
  }
};

for (const platform of ['android', 'ios']) {
  const outputDirectory = resolvePath('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, {recursive: true});
  runCommand(process.execPath, [
    resolvePath('node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertOnlyAppModules(`${bundlePath}.map`);
  const hermescPath = resolvePath(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(`Compiled ${path.relative(projectDirectory, bundlePath)}.hbc`);
}
