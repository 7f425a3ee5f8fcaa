import type { ExternalFile } from '../../apps/mobile/src/services/externalFiles';
import { pressButton } from './app';
import type { TestPhone } from './phone';

/** Opens Import from Home and chooses files in the document picker. */
export async function pickImportFiles(phone: TestPhone, ...files: ExternalFile[]): Promise<void> {
  phone.services.externalFiles.selectedFiles = files;
  await pressButton('Import');
  await pressButton('Choose files');
}
