import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** A sheet of react-native-web is a child of the body with a z-index of 9999. */
const OVERLAY_STYLE: CSSProperties = {
  display: 'flex',
  inset: 0,
  position: 'fixed',
  zIndex: 10_000,
};

/** Makes the siblings of `overlay` inert, and returns a function that restores them. */
function disableSiblings(overlay: HTMLDivElement): () => void {
  const siblings = Array.from(document.body.children).filter((element) => element !== overlay);
  siblings.forEach((element) => element.setAttribute('inert', ''));
  return () => siblings.forEach((element) => element.removeAttribute('inert'));
}

interface BrowserWindowOverlayProps {
  children: ReactNode;
}

export function BrowserWindowOverlay({ children }: BrowserWindowOverlayProps): ReactElement {
  return createPortal(
    <div ref={disableSiblings} style={OVERLAY_STYLE}>
      {children}
    </div>,
    document.body,
  );
}
