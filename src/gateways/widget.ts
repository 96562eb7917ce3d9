/* eslint-disable -- UNIMPLEMENTED */
export interface WidgetBridge {}
