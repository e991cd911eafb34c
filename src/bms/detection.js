import { CodedError, ErrorCode } from '../domain/errors';
import { FAMILIES } from './registry';
import { PROBE_TIMEOUT_MS, RESPONSE_TIMEOUT_MS } from './requestQueue';

/** Every family's `probe`, then every family's `probeAfterTimeout`. */
function listProbes(families, timeoutMs) {
  return ['probe', 'probeAfterTimeout'].flatMap(method =>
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
  const hintedFamilies = FAMILIES.filter(({ maker }) => maker === makerHint);
  const otherFamilies = FAMILIES.filter(({ maker }) => maker !== makerHint);
  const probes = [
    ...listProbes(hintedFamilies, RESPONSE_TIMEOUT_MS),
    ...listProbes(otherFamilies, PROBE_TIMEOUT_MS),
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
