import { useState } from 'react';
import { useStore } from 'zustand';

import { useSetting } from './useSetting';
import { useTimeContext } from './useTimeContext';
import { useServices } from '../contexts/ServicesContext';
import { createWidgetContent, type WidgetContent } from '../domain/widgetContent';
import { createWidgetSnapshot, getWidgetState, type WidgetState } from '../domain/widgetSnapshot';

const EXAMPLE_HPA = 1013.2;

interface WidgetPictures {
  state: WidgetState;
  selectState: (state: WidgetState) => void;
  /** null in the empty state. */
  content: WidgetContent | null;
  /** Whether `content` is an example, because no reading is stored. */
  isExample: boolean;
}

/** Previews the latest reading in the widgets' current state, until another state is selected. */
export function useWidgetPictures(): WidgetPictures {
  const { latest, window } = useStore(useServices().stores.pressure, ({ overview }) => overview);
  const unit = useSetting('unit');
  const timeContext = useTimeContext();
  const [selectedState, selectState] = useState<WidgetState | null>(null);

  const snapshot = latest
    ? createWidgetSnapshot(latest.reading, latest.trend, unit)
    : createWidgetSnapshot({ hPa: EXAMPLE_HPA, takenAt: window.end }, 'steady', unit);
  const state = selectedState ?? getWidgetState(latest && snapshot, window.end);
  const content =
    state === 'empty' ? null : createWidgetContent(snapshot, state === 'stale', timeContext);
  return { state, selectState, content, isExample: content !== null && latest === null };
}
