import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { transformAsync } from '@babel/core';
import { transformWithOxc } from 'vite';

const isOurs = (id) => !id.includes('node_modules');

/** Takes `x.web.js` in place of `x.js` where the app has such a twin. */
export const webTwins = () => ({
  name: 'web-twins',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^\..*\.js$/ },
    handler: (source, importer) => {
      if (!importer || !isOurs(importer)) return null;
      const twin = path.resolve(path.dirname(importer), source.replace(/\.js$/, '.web.js'));
      return twin !== importer && fs.existsSync(twin) ? twin : null;
    },
  },
});

const USES_WORKLETS = /@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler)/;

/** Compiles JSX in `.js` files, and the worklets without which drags do nothing. */
export const nativeSyntax = () => ({
  name: 'native-syntax',
  enforce: 'pre',
  transform: {
    filter: {
      id: {
        include: /\.js$/,
        exclude: /node_modules\/(?!.*(react-native|bottom-sheet))|react-native-web\//,
      },
    },
    handler: async (source, id) => {
      const { code } = await transformWithOxc(source, id, { lang: 'jsx', sourcemap: false });
      const hasWorklets = isOurs(id)
        ? USES_WORKLETS.test(source)
        : USES_WORKLETS.test(id) && /worklet|useAnimated|useDerived|Gesture/.test(source);
      if (!hasWorklets) return { code, map: null };
      const plugins = [
        [
          'react-native-worklets/plugin',
          { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
        ],
      ];
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        babelrc: false,
        plugins,
      });
      return { code: result.code, map: null };
    },
  },
});

/** Writes the service worker that lets the app reload with no network, and a gzip of each file. */
export const offlineFiles = () => ({
  name: 'offline-files',
  writeBundle: ({ dir }) => {
    const names = fs
      .readdirSync(dir, { recursive: true })
      .filter((name) => fs.statSync(path.join(dir, name)).isFile());
    const hash = createHash('sha256');
    for (const name of names) {
      const bytes = fs.readFileSync(path.join(dir, name));
      hash.update(bytes);
      fs.writeFileSync(path.join(dir, `${name}.gz`), gzipSync(bytes));
    }
    const files = names.map((name) =>
      name === 'index.html' ? '/' : `/${name.replaceAll(path.sep, '/')}`,
    );
    const worker = fs.readFileSync(new URL('offline.js', import.meta.url), 'utf8');
    fs.writeFileSync(
      path.join(dir, 'offline.js'),
      `const BUILD = ${JSON.stringify({ name: hash.digest('hex'), files })};\n${worker}`,
    );
  },
});
