import { openTab } from '../fixtures';
import { captureScreen } from './captureScreen';

captureScreen('settings', 'row-states', (page) => openTab(page, 'Settings'));
