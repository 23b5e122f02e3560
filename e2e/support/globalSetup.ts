import {exec} from 'node:child_process';
import {promisify} from 'node:util';
import {dropDatabase} from '../../server/dev/localDatabases.js';
import {createE2eTemplate} from '../../server/test/createE2eTemplate.js';
import {PREVIEW_PROJECT_DIRECTORY} from './previewDirectory.js';

async function exportPreview(): Promise<void> {
  await promisify(exec)('npx expo export --platform web --no-minify', {
    cwd: PREVIEW_PROJECT_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: undefined,
    },
  });
}

export default async function setUpEnvironment(): Promise<() => Promise<void>> {
  await exportPreview();
  const template = await createE2eTemplate();
  process.env.E2E_TEMPLATE_DATABASE = template.name;
  return () => dropDatabase(template.url);
}
