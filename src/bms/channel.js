import { extractFrames } from './frameParser';
import { createRequestQueue } from './requestQueue';

/**
 * Subscribes to one GATT layout and gives drivers frames in place of bytes.
 * Returns null if the device lacks the layout.
 */
export function openChannel(peripheral, gattLayout, scheduler) {
  let frameFormats = [];
  let remainder = [];
  let onFrame = null;

  const writeBytes = bytes => characteristics.write(bytes);
  const { receiveFrame, ...queue } = createRequestQueue(scheduler, writeBytes);

  function receiveChunk(chunk) {
    const result = extractFrames(frameFormats, remainder, chunk);
    remainder = result.remainder;
    result.frames.forEach(frame => {
      onFrame?.(frame);
      receiveFrame(frame);
      scheduler.notifyWaiters();
    });
  }

  const characteristics = peripheral.openChannel(gattLayout, receiveChunk);
  if (!characteristics) {
    return null;
  }

  return {
    ...queue,
    /** Bypasses the queue; only for the last frame before a disconnect. */
    writeBytes,
    waitForValue: scheduler.waitForValue,
    /** Makers share layouts, so detection changes formats on one subscription. */
    setFrameFormats(formats) {
      frameFormats = formats;
    },
    /** `listener` receives every frame, requested or not. */
    setFrameListener(listener) {
      onFrame = listener;
    },
    close: () => characteristics.close(),
  };
}
