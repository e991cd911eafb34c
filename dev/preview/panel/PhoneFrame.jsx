import { useSyncExternalStore } from 'react';

const SCREEN_WIDTH_PX = 390;
const SCREEN_HEIGHT_PX = 844;
// The bezel and the page margin, above and below.
const VERTICAL_SPACING_PX = 56;

function subscribeToResize(listener) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

function getScale() {
  return Math.min(
    1,
    (window.innerHeight - VERTICAL_SPACING_PX) / SCREEN_HEIGHT_PX,
  );
}

/** The iframe gives the app a phone's window size, also when it is scaled to fit. */
export function PhoneFrame() {
  const scale = useSyncExternalStore(subscribeToResize, getScale);
  const query = new URLSearchParams(window.location.search);
  query.set('frame', 'none');

  return (
    <div
      className="phone"
      style={{
        width: SCREEN_WIDTH_PX * scale,
        height: SCREEN_HEIGHT_PX * scale,
      }}
    >
      <iframe
        title="Cellwright"
        src={`?${query}`}
        width={SCREEN_WIDTH_PX}
        height={SCREEN_HEIGHT_PX}
        style={{ scale }}
      />
    </div>
  );
}
