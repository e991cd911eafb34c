import { CodedError, ErrorCode } from '../domain/errors';
import { FAMILIES } from './registry';
import { PROBE_TIMEOUT_MS, RESPONSE_TIMEOUT_MS } from './requestQueue';

/** Each family's status probe, and then each family's fallback for silence. */
function listProbes(families, timeoutMs) {
  return ['probe', 'probeAfterSilence'].flatMap(method =>
    families
      .filter(family => family[method])
      .flatMap(family =>
        family.gattLayouts.map(gattLayout => ({
          family,
          gattLayout,
          timeoutMs,
          runProbe: family[method],
        })),
      ),
  );
}

/**
 * Resolves `{maker, driver}` for the first family that gets a valid reply. The
 * advertised maker goes first, then every other whose GATT layout fits.
 */
export async function detectDriver(makerHint, getChannel, context) {
  const hinted = FAMILIES.filter(({ maker }) => maker === makerHint);
  const others = FAMILIES.filter(({ maker }) => maker !== makerHint);
  const probes = [
    ...listProbes(hinted, RESPONSE_TIMEOUT_MS),
    ...listProbes(others, PROBE_TIMEOUT_MS),
  ];

  let hasHintedLayout = false;
  for (const { family, gattLayout, timeoutMs, runProbe } of probes) {
    const channel = getChannel(gattLayout);
    if (channel) {
      hasHintedLayout ||= family.maker === makerHint;
      channel.setFrameFormats(family.frameFormats);
      const driver = await runProbe(channel, { ...context, timeoutMs });
      if (driver) {
        return { maker: family.maker, driver };
      }
    }
  }

  throw hasHintedLayout
    ? new CodedError(
        ErrorCode.RESPONSE_TIMEOUT,
        `No reply to the ${makerHint} probe`,
      )
    : new CodedError(
        ErrorCode.UNRECOGNIZED_DEVICE,
        'The device answers no supported protocol',
      );
}
