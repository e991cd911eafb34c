import { DALY_FAMILY } from './daly/family';
import { JBD_FAMILY } from './jbd/family';
import { JK_FAMILY } from './jk/family';

/** In probe order. docs/devices.md describes what an entry provides. */
export const FAMILIES = [JBD_FAMILY, JK_FAMILY, DALY_FAMILY];

export const SUPPORTED_BOARDS = FAMILIES.flatMap(
  family => family.supportedBoards,
);
