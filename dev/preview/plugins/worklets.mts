import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/**
 * Applies the worklets Babel plugin, without which gestures and animations do nothing. Unlike the
 * `babel` option of `rnw`, it also runs on pre-bundled dependencies and skips unrelated modules.
 */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /\.(js|tsx?)$/,
        code: /['"](worklet|react-native-(reanimated|gesture-handler|worklets))['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
