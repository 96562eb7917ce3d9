import type { WidgetBridge } from '../widget';

export const iosWidgetBridge: WidgetBridge = {};
