/* eslint-disable -- UNIMPLEMENTED */
import type { WidgetBridge } from '../../src/gateways/widget';

export class FakeWidgetBridge implements WidgetBridge {}
