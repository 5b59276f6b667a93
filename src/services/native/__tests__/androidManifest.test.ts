import { readFileSync } from 'node:fs';
import { ACCOUNT_PATHS, PUBLIC_PATHS } from '@/navigation/deepLinks';

type Screens = Record<string, string | { path?: string; screens?: Screens }>;

function listPaths(screens: Screens = {}): string[] {
  return Object.values(screens).flatMap(screen =>
    typeof screen === 'string' ? screen : (screen.path ?? listPaths(screen.screens))
  );
}

const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
const linkPaths = listPaths({ ...PUBLIC_PATHS, ...ACCOUNT_PATHS } as Screens);

it.each(linkPaths)('declares the host of skyfolio://%s', path => {
  expect(manifest).toContain(`<data android:host="${path.split('/')[0]}" />`);
});
