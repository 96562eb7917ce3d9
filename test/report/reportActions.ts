import { openTab, pressButton } from '../actions';
import type { DeviceOptions } from '../createDevice';
import type { Fakes } from '../fakes/createFakes';
import { renderApp } from '../renderApp';

export async function openReportScreen(options: DeviceOptions = {}) {
  const app = await renderApp(options);
  await openTab('Settings');
  await pressButton('PDF report');
  return app;
}

/** Presses Create PDF and returns the shared document, as HTML and as the text of its body. */
export async function createReport(fakes: Fakes) {
  await pressButton('Create PDF');
  const html = fakes.files.sharedFiles.at(-1).text;
  const body = html.slice(html.indexOf('<body>'), html.indexOf('</body>'));
  return { html, text: body.replace(/(?:<[^>]*>|\s)+/g, ' ') };
}
