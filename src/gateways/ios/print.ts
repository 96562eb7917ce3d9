import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PrintGateway } from '../print';

export const iosPrintGateway: PrintGateway = {
  async printToFile({ html, pageFormat: { width, height, margin }, baseName }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
    });
    // expo-print names the file with a UUID, which the recipient would see.
    const file = new File(uri);
    file.rename(`${baseName}.pdf`);
    return file.uri;
  },
};
