import { createPlanPdf } from '../../../dev/seed/createPlanPdf.js';
import { getButton } from './locators.js';

export const PLAN_FILE = {
  name: 'مخطط الدور الأرضي.pdf',
  mimeType: 'application/pdf',
  buffer: createPlanPdf(),
};

/** Presses the button `buttonName` and answers the file dialog that it opens. */
export async function attachFiles(page, files = [PLAN_FILE], buttonName = 'أرفق ملفًا') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await fileChooser.setFiles(files);
}
