import type { PickedFile } from '../../src/gateways/files';
import type { TextFile } from '../../test/fakes/FakeFileGateway';
import type { Fakes } from '../../test/fakes/createFakes';

function downloadFile({ name, text }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = name;
  link.click();
}

function openFileChooser(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

/** Drives the fakes from the browser's theme, motion setting, tab visibility and files. */
export function connectFakesToBrowser({
  accessibility,
  appearance,
  files,
  lifecycle,
}: Fakes): void {
  const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
  const applyColorScheme = (): void =>
    appearance.setSystemColorScheme(darkSchemeQuery.matches ? 'dark' : 'light');
  appearance.subscribe(() => {
    document.body.style.colorScheme = appearance.getColorScheme();
  });
  darkSchemeQuery.addEventListener('change', applyColorScheme);
  applyColorScheme();

  accessibility.isReduceMotionEnabled = matchMedia('(prefers-reduced-motion: reduce)').matches;
  document.addEventListener('visibilitychange', () =>
    lifecycle.setState(document.visibilityState === 'hidden' ? 'background' : 'active'),
  );
  files.shares.subscribe(downloadFile);
  files.pickFile = openFileChooser;
}
